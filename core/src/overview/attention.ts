import type { Outlook } from '../analysis/schemas';
import { addDays, type CalendarDate } from '../calendar/calendar-date';
import type { IrrigationAdvice } from '../water/schemas';
import { type DailyWeather, listSeriesDays } from '../weather/daily-weather';
import { hasHazard, hasUnknownHazard, type Hazard, hazardSchema } from '../weather/hazards';
import type { FieldOverview } from './schemas';

/** After today, which counts too. */
const LOOKAHEAD_DAYS = 2;
const MAX_NEW_ZONE_AGE_DAYS = 14;

export type AttentionKind = Hazard | 'zone' | 'irrigation';

type AttentionField = Pick<FieldOverview, 'id' | 'name' | 'openZones'>;

interface Finding {
  kind: AttentionKind;
  /** The first day of a hazard or a water shortage, or the day a zone was first seen. */
  date: CalendarDate;
  zoneId?: string;
}

export interface AttentionItem extends Finding {
  field: AttentionField;
}

export interface AttentionGroup {
  kind: AttentionKind;
  firstItem: AttentionItem;
  /** Earliest first. */
  items: AttentionItem[];
}

interface AttentionInput {
  today: CalendarDate;
  fields: AttentionField[];
  /** May be from an earlier day, and may name deleted fields. */
  outlook: Outlook | undefined;
  /** The zones whose visit or resolution `fields` does not reflect yet. */
  handledZoneIds: string[];
}

/** What needs attention across `fields`: one group a kind, most urgent first. */
export function computeAttention({ today, fields, outlook, handledZoneIds }: AttentionInput) {
  const lastDate = addDays(today, LOOKAHEAD_DAYS);
  const firstZoneDate = addDays(today, -MAX_NEW_ZONE_AGE_DAYS);
  const fieldOutlooks = new Map(outlook?.fields.map((entry) => [entry.fieldId, entry]));
  const items: AttentionItem[] = [];
  let isForecastComplete = true;

  for (const field of fields) {
    const { forecastIndex = null, irrigation } = fieldOutlooks.get(field.id) ?? {};
    const forecast = forecastIndex === null ? undefined : outlook?.forecasts[forecastIndex];
    const forecastDays = forecast ? listSeriesDays(forecast.daily) : [];
    const days = forecastDays.filter(({ date }) => date >= today && date <= lastDate);
    const hasUnknownDays = days.length <= LOOKAHEAD_DAYS || days.some(hasUnknownHazard);
    if (hasUnknownDays || forecast?.isStale) isForecastComplete = false;

    const findings = [
      ...findHazards(days),
      ...findNewZones(field, firstZoneDate, handledZoneIds),
      ...findShortages(irrigation, today, lastDate),
    ];
    items.push(...findings.map((finding) => ({ ...finding, field })));
  }
  return { groups: groupItems(items), isForecastComplete };
}

function findHazards(days: DailyWeather[]): Finding[] {
  return hazardSchema.options.flatMap((hazard) => {
    const firstDay = days.find((day) => hasHazard(day, hazard));
    return firstDay ? [{ kind: hazard, date: firstDay.date }] : [];
  });
}

function findNewZones(
  field: AttentionField,
  firstDate: CalendarDate,
  handledZoneIds: string[],
): Finding[] {
  return field.openZones
    .filter(({ id, firstSeen }) => firstSeen >= firstDate && !handledZoneIds.includes(id))
    .map(({ id, firstSeen }) => ({ kind: 'zone', date: firstSeen, zoneId: id }));
}

function findShortages(
  advice: IrrigationAdvice | undefined,
  today: CalendarDate,
  lastDate: CalendarDate,
): Finding[] {
  if (advice?.status !== 'advised' || advice.throughDate < today) return [];
  if (!advice.shortage || advice.shortage.date > lastDate) return [];
  const { date } = advice.shortage;
  return [{ kind: 'irrigation', date: date < today ? today : date }];
}

/** Hazards lead, earliest first, since a crop can be protected only before they arrive. */
function groupItems(allItems: AttentionItem[]): AttentionGroup[] {
  function buildGroups(kinds: readonly AttentionKind[]) {
    return kinds.flatMap((kind) => {
      const items = allItems.filter((item) => item.kind === kind).sort(compareDates);
      const firstItem = items.at(0);
      return firstItem ? [{ kind, firstItem, items }] : [];
    });
  }

  const hazardGroups = buildGroups(hazardSchema.options).sort((first, second) =>
    compareDates(first.firstItem, second.firstItem),
  );
  return [...hazardGroups, ...buildGroups(['zone', 'irrigation'])];
}

function compareDates(first: Finding, second: Finding): number {
  return Date.parse(first.date) - Date.parse(second.date);
}
