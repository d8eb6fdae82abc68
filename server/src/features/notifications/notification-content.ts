import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { NotificationTarget } from '@farm/core/notifications/schemas';
import type { Language } from '@farm/core/text/language';
import type { Hazard } from '@farm/core/weather/hazards';

export interface NotificationText {
  title: string;
  body: string;
}

export interface ClimateContent {
  kind: 'climate';
  /** The day of the check. */
  day: CalendarDate;
  hazard: Hazard;
  hazardDates: CalendarDate[];
  /** The most severe value on `hazardDates`, in °C or mm. */
  peakValue: number;
}

export interface ZoneContent {
  kind: 'zone';
  capturedAt: CalendarDate;
  zoneIds: string[];
  areaHa: number;
}

/** `text` appears only in the inbox, never in a push. */
export type BankContent = { text: Record<Language, NotificationText> } & (
  { kind: 'campaign'; campaignId: string } | { kind: 'application'; applicationId: string }
);

export interface FieldReference {
  fieldId: string;
  fieldName: string;
}

/** A notification's stored content, with its field where its kind has one. */
export type NotificationContent = ((ClimateContent | ZoneContent) & FieldReference) | BankContent;

export function getTarget(content: NotificationContent): NotificationTarget {
  switch (content.kind) {
    case 'climate':
      return { type: 'weather', fieldId: content.fieldId };
    case 'zone': {
      const [zoneId, ...otherZoneIds] = content.zoneIds;
      return zoneId && otherZoneIds.length === 0
        ? { type: 'zone', fieldId: content.fieldId, zoneId }
        : { type: 'satellite', fieldId: content.fieldId };
    }
    case 'campaign':
      return { type: 'campaign', campaignId: content.campaignId };
    case 'application':
      return { type: 'application', applicationId: content.applicationId };
  }
}
