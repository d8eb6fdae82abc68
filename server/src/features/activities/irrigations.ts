import { convertToDepthMm } from '@farm/core/activities/units';
import type { Irrigation } from '@farm/core/water/water-balance';
import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../db/database';

/** The logged irrigations by field id. A field with none has no entry. */
export async function readIrrigations(
  db: Database,
  fieldIds: string[],
): Promise<Record<string, Irrigation[]>> {
  const rows = await db
    .selectFrom('activities')
    .innerJoin('fields', 'fields.id', 'fieldId')
    .select(['fieldId', 'date', 'qty', 'unit', 'areaHa'])
    .where('fieldId', '=', sql<string>`any(${fieldIds})`)
    .where('type', '=', 'irrigation')
    .execute();
  const irrigations = rows.map(({ fieldId, date, qty, unit, areaHa }) => ({
    fieldId,
    date,
    amountMm: qty === null ? null : convertToDepthMm({ qty: Number(qty), unit }, areaHa),
  }));
  return groupBy(irrigations, ({ fieldId }) => fieldId);
}
