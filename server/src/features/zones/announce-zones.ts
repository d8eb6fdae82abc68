import { addDays } from '@farm/core/calendar/calendar-date';
import { differenceBy } from 'es-toolkit';
import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../db/database';
import type { BankClock } from '../../services';
import { addNotifications } from '../notifications/add-notifications';
import type { Replacement } from './zone-writes';

/** The catalogue lists some passes ten days late. An older one is read only after downtime. */
const MAX_FRESH_SCENE_AGE_DAYS = 14;

/**
 * Notifies once for each field and fresh scene that raised open zones. A scene is fresh when it
 * comes from a recent pass and is later than every scene that was compared before, or replaces the
 * latest: the tiles of one pass arrive in any order.
 */
export async function announceNewZones(
  trx: DatabaseTransaction,
  replacements: Replacement[],
  clock: BankClock,
): Promise<void> {
  const newZones = replacements.flatMap(({ stored, recomputed, startDate, comparedThrough }) =>
    differenceBy(recomputed.zones, stored.zones, ({ id }) => id).filter(
      ({ firstSeen }) =>
        comparedThrough === null || firstSeen > comparedThrough || startDate === comparedThrough,
    ),
  );
  const oldestFreshDay = addDays(clock.getToday(), -MAX_FRESH_SCENE_AGE_DAYS);
  const zoneIds = newZones
    .filter(({ firstSeen }) => firstSeen >= oldestFreshDay)
    .map(({ id }) => id);
  if (zoneIds.length === 0) return;

  const source = sql`
    select zones.owner_id, field_id, first_seen::text, jsonb_build_object(
      'kind', 'zone',
      'capturedAt', first_seen,
      'zoneIds', jsonb_agg(zones.id),
      'areaHa', sum(area_ha)
    )
    from zones
    where id = any(${zoneIds}) and state = 'open' and (
      select origin = 'pass' from scenes where field_id = zones.field_id and captured_at = first_seen
    )
    group by zones.owner_id, field_id, first_seen`;
  await addNotifications(trx, source, clock.now());
}
