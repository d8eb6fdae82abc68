import { addDays } from '@farm/core/calendar/calendar-date';
import { differenceBy } from 'es-toolkit';
import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../db/database';
import type { BankClock } from '../../services';
import { addNotifications } from '../notifications/add-notifications';
import type { OutdatedField } from './outdated-fields';
import type { Replacement } from './zone-writes';

/** The catalogue lists some passes ten days late. An older one is read only after downtime. */
const MAX_FRESH_SCENE_AGE_DAYS = 14;

/**
 * Notifies once for each field and fresh scene that raised open zones. A scene is fresh when it
 * comes from a recent pass and is later than every scene that was compared before.
 */
export async function announceNewZones(
  trx: DatabaseTransaction,
  fields: OutdatedField[],
  replacements: Replacement[],
  clock: BankClock,
): Promise<void> {
  const newZoneIds = replacements
    .flatMap(({ stored, recomputed }) =>
      differenceBy(recomputed.zones, stored.zones, ({ id }) => id),
    )
    .map(({ id }) => id);
  if (newZoneIds.length === 0) return;

  const source = sql`
    select zones.owner_id, field_id, first_seen::text, jsonb_build_object(
      'kind', 'zone',
      'capturedAt', first_seen,
      'zoneIds', jsonb_agg(zones.id),
      'areaHa', sum(area_ha)
    )
    from zones
    join scenes using (field_id)
    join unnest(
      ${fields.map(({ fieldId }) => fieldId)}::uuid[],
      ${fields.map(({ comparedThrough }) => comparedThrough)}::date[]
    ) as previous (field_id, compared_through) using (field_id)
    where zones.id = any(${newZoneIds}) and state = 'open'
      and captured_at = first_seen and origin = 'pass'
      and captured_at >= ${addDays(clock.getToday(), -MAX_FRESH_SCENE_AGE_DAYS)}
      and (compared_through is null or captured_at > compared_through)
    group by zones.owner_id, field_id, first_seen`;
  await addNotifications(trx, source, clock.now());
}
