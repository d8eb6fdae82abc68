import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { Zone, ZoneUpdate } from '@farm/core/zones/schemas';

import type { Outbox } from '../../../offline/outbox/outbox';
import { defineWriteKind } from '../../../offline/outbox/write';

export interface ZoneChange {
  fieldId: string;
  zoneId: string;
  update: ZoneUpdate;
  enteredOn: CalendarDate;
}

export const zoneWriteKind = defineWriteKind<ZoneChange>('zone');

const getRecordKey = (zone: Zone) => `zone:${zone.id}`;

/** Each function resolves once its write is stored on the phone. */
export function createZoneWrites(outbox: Outbox, today: CalendarDate) {
  function addUpdate(zone: Zone, update: ZoneUpdate) {
    const payload = { fieldId: zone.fieldId, zoneId: zone.id, update, enteredOn: today };
    return outbox.addWrites([zoneWriteKind.buildWrite({ recordKey: getRecordKey(zone), payload })]);
  }

  return {
    visitZone: async (zone: Zone) => {
      // A visit is recorded without a tap, so it must not supersede a refused resolution.
      const hasWrite = outbox.getWrites().some((write) => write.recordKey === getRecordKey(zone));
      if (zone.state === 'open' && !hasWrite) await addUpdate(zone, { state: 'visited' });
    },
    resolveZone: (zone: Zone, finding: Zone['finding']) =>
      addUpdate(zone, { state: 'resolved', finding }),
  };
}
