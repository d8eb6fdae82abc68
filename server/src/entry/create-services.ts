import type { Clock } from '@farm/core/calendar/clock';
import type { Logger } from 'pino';

import { createDatabase, createPool } from '../db/database';
import { createDirectoryFileStore } from '../providers/file-store/directory-file-store';
import { createS3FileStore } from '../providers/file-store/s3-file-store';
import { createStacImageryProvider } from '../providers/imagery/stac-imagery-provider';
import { createSmtpMailSender } from '../providers/mail/smtp-mail-sender';
import { createExpoPushSender } from '../providers/push/expo-push-sender';
import { createKannelSmsSender } from '../providers/sms/kannel-sms-sender';
import { createSoilGridsProvider } from '../providers/soil/soilgrids-provider';
import { createOpenMeteoProvider } from '../providers/weather/open-meteo-provider';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { threadTasks } from '../thread-tasks';
import { createThreadPools } from '../threads/thread-pools';
import { createBankClock } from './create-bank-clock';

/** Connects nothing yet. End `pool` to release the database connections. */
export function createServices(
  settings: Settings,
  clock: Clock,
  log: Logger,
  threadUrl: URL,
): Services {
  const pool = createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, log);
  return {
    settings,
    log,
    clock: createBankClock(clock, settings.TIME_ZONE),
    pool,
    db: createDatabase(pool),
    fileStore: settings.FILE_STORE_BUCKET
      ? createS3FileStore(settings, settings.FILE_STORE_BUCKET)
      : createDirectoryFileStore(settings.FILE_STORE_DIRECTORY),
    archive: createArchive(settings),
    mail: createSmtpMailSender(settings),
    sms: createKannelSmsSender(settings),
    push: createExpoPushSender(settings),
    imagery: createStacImageryProvider(settings, log),
    weather: createOpenMeteoProvider(settings),
    soil: createSoilGridsProvider(settings),
    threads: createThreadPools(threadTasks, threadUrl),
  };
}

function createArchive(settings: Settings): Services['archive'] {
  if (settings.ARCHIVE_BUCKET) return createS3FileStore(settings, settings.ARCHIVE_BUCKET);
  return settings.ARCHIVE_DIRECTORY ? createDirectoryFileStore(settings.ARCHIVE_DIRECTORY) : null;
}
