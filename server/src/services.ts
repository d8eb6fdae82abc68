import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { Clock } from '@farm/core/calendar/clock';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Database } from './db/database';
import type { FileStore } from './features/activities/file-store';
import type { MailSender, SmsSender } from './features/auth/message-senders';
import type { ImageryProvider } from './features/imagery/imagery-provider';
import type { PushSender } from './features/notifications/push-sender';
import type { SoilProvider } from './features/soil/soil-provider';
import type { WeatherProvider } from './features/weather/weather-provider';
import type { Settings } from './settings';
import type { threadTasks } from './thread-tasks';
import type { ThreadPools } from './threads/thread-pools';

export interface BankClock extends Clock {
  /** The current calendar day in the bank's time zone. */
  getToday: () => CalendarDate;
}

/** Everything an entry point hands in. A function takes a `Pick` of the ones it uses. */
export interface Services {
  settings: Settings;
  log: Logger;
  clock: BankClock;
  db: Database;
  /** The pool under `db`, for libraries that take a `pg` pool. */
  pool: Pool;
  fileStore: FileStore;
  /** The bank's store for loan files, where the settings name one. */
  archive: Pick<FileStore, 'putFile'> | null;
  mail: MailSender;
  sms: SmsSender;
  push: PushSender;
  imagery: ImageryProvider;
  weather: WeatherProvider;
  soil: SoilProvider;
  threads: ThreadPools<typeof threadTasks>;
}
