import { listVertices } from '@farm/core/geometry/polygon';
import type { FieldRecord } from '@farm/core/record/schemas';
import { sumBy } from 'es-toolkit';

import { ProblemError } from '../../http/problem-error';

const MAX_SEASON_COUNT = 300;
const MAX_ENTRY_COUNT = 10_000;

/** Bounds the memory and the time of the export's PDF, which is laid out as one document. */
export function assertRecordsWithinLimits(records: FieldRecord[]): void {
  // A field without a season still takes a page.
  const seasonCount = sumBy(records, ({ seasons }) => Math.max(seasons.length, 1));
  const entryCount = sumBy(records, countEntries);
  if (seasonCount <= MAX_SEASON_COUNT && entryCount <= MAX_ENTRY_COUNT) return;
  throw new ProblemError(
    'recordsTooLarge',
    `fieldIds hold ${seasonCount} seasons (at most ${MAX_SEASON_COUNT}) and ${entryCount} activities, zones and vertices (at most ${MAX_ENTRY_COUNT})`,
  );
}

function countEntries({ field, seasons }: FieldRecord): number {
  return (
    sumBy(field.polygon.coordinates, (ring) => listVertices(ring).length) +
    sumBy(seasons, ({ declared, observed }) => declared.activities.length + observed.zones.length)
  );
}
