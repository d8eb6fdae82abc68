import { enqueueJob } from '../../jobs/enqueue-job';
import type { Jobs } from '../../jobs/job';
import type { Services } from '../../services';
import type { WeatherServices } from '../weather/refresh-weather';
import { checkClimate } from './check-climate';

/** In the bank's time zone. */
const CHECK_START_HOUR = 6;

type AlertServices = WeatherServices & Pick<Services, 'settings'>;

export function createAlertJobs(services: AlertServices): Jobs<'checkClimate' | 'sweepAlerts'> {
  return {
    checkClimate: { pool: 'alerts', run: () => checkClimate(services) },
    sweepAlerts: { pool: 'alerts', schedule: '*/5 * * * *', run: () => sweepAlerts(services) },
  };
}

/** One rule covers the morning's run, its retries and the catch-up after downtime. */
async function sweepAlerts({ db, clock, settings }: AlertServices): Promise<void> {
  if (getHour(clock.now(), settings.TIME_ZONE) < CHECK_START_HOUR) return;
  const checkedDay = await db
    .selectFrom('checkedDays')
    .select('day')
    .where('day', '=', clock.getToday())
    .executeTakeFirst();
  if (checkedDay) return;
  await enqueueJob(db, 'checkClimate', {}, { key: 'checkClimate' });
}

function getHour(instant: Date, timeZone: string): number {
  return Number(instant.toLocaleString('en-US', { timeZone, hour: 'numeric', hourCycle: 'h23' }));
}
