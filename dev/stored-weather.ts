import type { Database } from '@farm/server/db/database';

/** Keeps the locations, whose elevations do not change. */
export async function deleteStoredWeather(db: Database): Promise<void> {
  await db.deleteFrom('weatherDays').execute();
}
