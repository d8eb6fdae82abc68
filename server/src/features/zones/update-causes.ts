import { keyBy } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database, DatabaseTransaction } from '../../db/database';
import type { Services } from '../../services';
import { assessSoilMoisture, type SoilMoisture } from '../analysis/soil-moisture';
import { enqueueFieldJob } from '../fields/field-jobs';
import { bumpLockedFieldRevisions, lockFields } from '../fields/field-revisions';
import { readFields } from '../fields/field-store';

export type CauseServices = Pick<Services, 'db' | 'clock' | 'log' | 'weather' | 'soil'>;

interface Assessment {
  zoneId: string;
  requestId: string | null;
  soilMoisture: SoilMoisture;
}

/** Makes the soil moisture of the fields' zones due again, or no longer due without irrigation. */
export async function requestCauses(trx: DatabaseTransaction, fieldIds: string[]): Promise<void> {
  if (fieldIds.length === 0) return;
  await sql`
    update zones set moisture_request_id = case when irrigated then gen_random_uuid() end
    from fields
    where fields.id = any(${fieldIds}) and field_id = fields.id
  `.execute(trx);
}

export async function enqueueDueCauses(
  trx: DatabaseTransaction,
  fieldIds: string[],
): Promise<void> {
  const rows = await selectDueZones(trx, fieldIds).select('fieldId').distinct().execute();
  if (rows.length === 0) return;
  const dueFieldIds = rows.map(({ fieldId }) => fieldId);
  await enqueueFieldJob(trx, 'updateZoneCauses', dueFieldIds);
}

/** A zone whose weather is missing stays due, and the sweep queues it again. */
export async function updateZoneCauses(services: CauseServices, fieldIds: string[]): Promise<void> {
  const assessments = await assessDueZones(services, fieldIds);
  if (assessments.length === 0) return;
  await services.db.transaction().execute(async (trx) => {
    await lockFields(trx, fieldIds);
    await bumpLockedFieldRevisions(trx, await saveAssessments(trx, assessments));
  });
}

async function assessDueZones(services: CauseServices, fieldIds: string[]): Promise<Assessment[]> {
  // Zones are read before fields, so an edit that these fields lack also replaces these requests.
  const zones = await selectDueZones(services.db, fieldIds)
    .select(['id as zoneId', 'moistureRequestId as requestId', 'fieldId', 'firstSeen as date'])
    .execute();
  const fieldsById = keyBy(await readFields(services.db, fieldIds), ({ id }) => id);
  const requests = zones.flatMap((zone) => {
    const field = fieldsById[zone.fieldId];
    return field ? [{ ...zone, field }] : [];
  });

  const results = await assessSoilMoisture(services, requests);
  return requests.flatMap(({ zoneId, requestId }, index) => {
    const soilMoisture = results[index];
    return soilMoisture && soilMoisture.status !== 'weatherMissing'
      ? [{ zoneId, requestId, soilMoisture }]
      : [];
  });
}

/** A provisional assessment is saved and stays due. Returns the ids of the fields that changed. */
async function saveAssessments(
  trx: DatabaseTransaction,
  assessments: Assessment[],
): Promise<string[]> {
  const { rows } = await sql<{ fieldId: string; isChanged: boolean }>`
    update zones set
      soil_moisture = "soilMoisture",
      moisture_request_id = case when ("soilMoisture"->'isProvisional')::boolean then "requestId" end
    from jsonb_to_recordset(${JSON.stringify(assessments)})
      as assessments ("zoneId" uuid, "requestId" uuid, "soilMoisture" jsonb)
    join zones as previous on previous.id = "zoneId"
    where zones.id = "zoneId" and zones.moisture_request_id = "requestId"
    returning zones.field_id, previous.soil_moisture is distinct from "soilMoisture" as is_changed
  `.execute(trx);
  return rows.filter(({ isChanged }) => isChanged).map(({ fieldId }) => fieldId);
}

function selectDueZones(db: Database, fieldIds: string[]) {
  return db
    .selectFrom('zones')
    .where('fieldId', '=', sql<string>`any(${fieldIds})`)
    .where('moistureRequestId', 'is not', null);
}
