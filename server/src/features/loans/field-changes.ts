import { getCurrentRecord } from '@farm/core/fields/season';
import { isSamePolygon } from '@farm/core/geometry/polygon';
import type { FieldChange } from '@farm/core/loans/review-schemas';
import { getCropCheck } from '@farm/core/record/crop-check';
import { declaredActivitySchema, type FieldRecord } from '@farm/core/record/schemas';
import { differenceBy, isEqual, keyBy } from 'es-toolkit';

import type { RecordSource } from '../record/record-sources';

/** `allActivities` also holds those between seasons, so that one moved there is not `removed`. */
export function listFieldChanges(
  frozen: FieldRecord,
  current: FieldRecord,
  allActivities: RecordSource['activities'],
): FieldChange[] {
  return [
    ...compareBoundaries(frozen, current),
    ...compareDeclarations(frozen, current),
    ...compareActivities(frozen, current, allActivities),
    ...compareCropChecks(frozen, current),
    ...compareActivityChecks(frozen, current),
    ...compareZones(frozen, current),
  ];
}

function* compareBoundaries(frozen: FieldRecord, current: FieldRecord): Generator<FieldChange> {
  const { polygon, areaHa } = current.field;
  if (!isSamePolygon(frozen.field.polygon, polygon)) yield { kind: 'redrawn', polygon, areaHa };
}

function* compareDeclarations(frozen: FieldRecord, current: FieldRecord): Generator<FieldChange> {
  const { before, after, addedRecords } = matchSeasonRecords(frozen, current);
  if (before.crop !== after.crop) {
    yield { kind: 'cropChanged', before: before.crop, after: after.crop };
  }
  if (before.sowingDate !== after.sowingDate) {
    yield { kind: 'sowingDateChanged', before: before.sowingDate, after: after.sowingDate };
  }
  for (const { crop, startDate } of addedRecords) {
    yield { kind: 'seasonStarted', crop, start: startDate };
  }
}

function* compareActivities(
  frozen: FieldRecord,
  current: FieldRecord,
  allActivities: RecordSource['activities'],
): Generator<FieldChange> {
  const activitiesById = keyBy(allActivities, getId);
  for (const activity of listActivities(frozen)) {
    const before = declaredActivitySchema.parse(activity);
    const after = declaredActivitySchema.optional().parse(activitiesById[activity.id]);
    if (!after) yield { kind: 'activityRemoved', activity };
    else if (!isEqual(before, after)) yield { kind: 'activityEdited', before, after };
  }
  for (const activity of differenceBy(listActivities(current), listActivities(frozen), getId)) {
    yield { kind: 'activityAdded', activity };
  }
}

function* compareCropChecks(frozen: FieldRecord, current: FieldRecord): Generator<FieldChange> {
  const records = matchSeasonRecords(frozen, current);
  for (const season of frozen.seasons) {
    const { crop, start } = season;
    const currentStart = start === records.before.startDate ? records.after.startDate : start;
    const currentSeason = current.seasons.find((candidate) => candidate.start === currentStart);
    if (!currentSeason || currentSeason.cropCheck === season.cropCheck) continue;
    const checks = { before: getCropCheck(season), after: getCropCheck(currentSeason) };
    yield { kind: 'cropCheckChanged', crop, start, ...checks };
  }
}

function* compareActivityChecks(frozen: FieldRecord, current: FieldRecord): Generator<FieldChange> {
  const activitiesById = keyBy(listActivities(current), getId);
  for (const { check: before, ...activity } of listActivities(frozen)) {
    const after = activitiesById[activity.id]?.check;
    if (before && after && before.verdict !== after.verdict) {
      yield { kind: 'activityCheckChanged', activity, before, after };
    }
  }
}

function* compareZones(frozen: FieldRecord, current: FieldRecord): Generator<FieldChange> {
  for (const zone of differenceBy(listZones(current), listZones(frozen), getId)) {
    yield { kind: 'zoneAdded', zone };
  }
}

/** Only a field's newest season record can be edited, and none is deleted, so indexes are stable. */
function matchSeasonRecords(frozen: FieldRecord, current: FieldRecord) {
  const frozenCount = frozen.field.seasonRecords.length;
  return {
    before: getCurrentRecord(frozen.field.seasonRecords),
    after: getCurrentRecord(current.field.seasonRecords.slice(0, frozenCount)),
    addedRecords: current.field.seasonRecords.slice(frozenCount),
  };
}

function listActivities({ seasons }: FieldRecord) {
  return seasons.flatMap(({ declared }) => declared.activities);
}

function listZones({ seasons }: FieldRecord) {
  return seasons.flatMap(({ observed }) => observed.zones);
}

function getId({ id }: { id: string }): string {
  return id;
}
