import { basename } from 'node:path';

import { sql } from 'kysely';

import type { Cluster } from './cluster';
import type { Scenario } from './scenario';
import { LOAD_ACTIVITY_TYPE } from './write-load';

const UNFINISHED_WORK = sql<{ name: string }>`
  select name from (values
    ('pass', exists (
      select from fields where (select count(*) from scenes where field_id = fields.id) = 1
        and exists (select from field_imagery where field_id = fields.id and history_due_at is null)
    )),
    ('history', exists (select from field_imagery where history_due_at is not null)),
    ('zones', exists (select from field_imagery where scenes_changed_from is not null)),
    ('causes', exists (select from zones where moisture_request_id is not null)),
    ('alerts', not exists (select from checked_days)),
    ('notices', exists (select from pending_announcements)),
    ('pushes', exists (select from pushes)),
    ('archive', exists (select from application_events where is_export_pending)),
    ('purge', exists (select from orphan_files where delete_after <= now()))
  ) as work (name, is_unfinished)
  where is_unfinished`;

export async function listUnfinishedWork({ services: { db } }: Cluster) {
  return (await UNFINISHED_WORK.execute(db)).rows.map(({ name }) => name);
}

/** What the scenario produced, without the ids and instants that differ between runs. */
export async function readResults({ cluster, producers }: Scenario) {
  const { services, standIns } = cluster;
  const selectRows = async (query: string) => (await sql.raw(query).execute(services.db)).rows;
  return {
    scenes: await selectRows(`
      select name, captured_at, status, mean_index, version, md5(grid) as grid_hash
      from scenes join fields on fields.id = field_id order by name, captured_at`),
    zones: await selectRows(`
      select name, first_seen, state, zones.polygon, soil_moisture
      from zones join fields on fields.id = field_id order by name`),
    notifications: await selectRows(`
      select phone, kind, name, content - 'zoneIds' - 'campaignId' - 'applicationId' as content
      from notifications join profiles on profiles.id = owner_id
      left join fields on fields.id = field_id order by phone, kind, name`),
    score: await selectRows(`
      select phone, reason, points
      from score_events join profiles on profiles.id = owner_id order by phone, reason, points`),
    pushTitles: producers.map(({ pushToken }) =>
      standIns.push
        .listMessages(pushToken)
        .map(({ title }) => title)
        .sort(),
    ),
    archivedStatuses: listObjectKeys(cluster, 'archive').map((key) => basename(key).split('-')[0]),
    leakedPhotoKeys: await listLeakedPhotoKeys(cluster),
  };
}

/** The load's activities, each with its photo's id if the store holds the file. */
export async function readStoredWrites(cluster: Cluster) {
  const storedKeys = new Set<string | null>(listObjectKeys(cluster, 'photos'));
  const activities = await cluster.services.db
    .selectFrom('activities')
    .select(['id', 'photoId', 'photoKey'])
    .where('type', '=', LOAD_ACTIVITY_TYPE)
    .execute();
  return new Map(
    activities.map(({ id, photoId, photoKey }) => [id, storedKeys.has(photoKey) ? photoId : null]),
  );
}

/** Files that no activity refers to, and that no purge will delete. */
async function listLeakedPhotoKeys(cluster: Cluster) {
  const { rows } = await sql<{ key: string }>`
    select unnest(${listObjectKeys(cluster, 'photos')}::text[]) as key
    except select photo_key from activities
    except select key from orphan_files`.execute(cluster.services.db);
  return rows.map(({ key }) => key);
}

function listObjectKeys({ standIns }: Cluster, bucket: string) {
  const prefix = `${bucket}/`;
  return [...standIns.s3.objects.keys()]
    .filter((path) => path.startsWith(prefix))
    .map((path) => path.slice(prefix.length));
}
