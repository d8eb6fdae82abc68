import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import { isBareGroundExpected } from '@farm/core/fields/crop-stage';
import type { FieldOverview } from '@farm/core/overview/schemas';

/** The app knows only the current season, so this is false for past scenes from before it. */
export function isBareGroundExpectedOn(field: FieldOverview, date: CalendarDate): boolean {
  const { latestScene, season, sowingDate } = field;
  if (date === latestScene?.capturedAt) return latestScene.isBareGroundExpected;
  const record = { crop: season.crop, sowingDate, startDate: season.start, endDate: season.end };
  return date >= season.start && isBareGroundExpected([record], date);
}
