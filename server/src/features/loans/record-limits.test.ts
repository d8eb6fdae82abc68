import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import {
  buildRecordedActivity,
  buildRecordedSeason,
  buildTestRecord,
} from '../../../../test/support/test-records';
import { assertRecordsWithinLimits } from './record-limits';

const RECTANGLE_VERTEX_COUNT = 4;

function buildThreeSeasonRecords(fieldCount: number) {
  return range(fieldCount).map(() => buildTestRecord(range(3).map(() => buildRecordedSeason())));
}

function buildRecordsWithEntries(entryCount: number) {
  const activities = range(entryCount - RECTANGLE_VERTEX_COUNT).map(() => buildRecordedActivity());
  return [buildTestRecord([buildRecordedSeason({ declared: { activities } })])];
}

test('300 seasons are accepted', () => {
  expect(() => assertRecordsWithinLimits(buildThreeSeasonRecords(100))).not.toThrow();
});

test('more than 300 seasons are refused', () => {
  expect(() => assertRecordsWithinLimits(buildThreeSeasonRecords(101))).toThrow('303 seasons');
});

test('10,000 entries are accepted', () => {
  expect(() => assertRecordsWithinLimits(buildRecordsWithEntries(10_000))).not.toThrow();
});

test('more than 10,000 entries are refused', () => {
  expect(() => assertRecordsWithinLimits(buildRecordsWithEntries(10_001))).toThrow(
    '10001 activities',
  );
});
