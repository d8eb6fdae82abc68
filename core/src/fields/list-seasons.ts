import { addDays, addMonths, type CalendarDate } from '../calendar/calendar-date';
import { getLatestUsualStart } from '../crops/crop-figures';
import { findSeasonOn, type Season, type SeasonRecord } from './season';

/** Every season so far and any planned one, newest first. A recurring record gives one a year. */
export function listSeasons(records: SeasonRecord[], today: CalendarDate): Season[] {
  return records
    .flatMap((record, index) => {
      const nextStart = records[index + 1]?.startDate;
      return listPossibleStarts(
        record,
        nextStart && nextStart <= today ? addDays(nextStart, -1) : today,
      );
    })
    .flatMap((start) => {
      const season = findSeasonOn(records, start);
      return season?.start === start ? [season] : [];
    })
    .reverse();
}

function listPossibleStarts({ crop, startDate }: SeasonRecord, lastDate: CalendarDate) {
  const starts = [startDate];
  let usualStart = addMonths(getLatestUsualStart(crop, startDate), 12);
  while (usualStart <= lastDate) {
    starts.push(usualStart);
    usualStart = addMonths(usualStart, 12);
  }
  return starts;
}
