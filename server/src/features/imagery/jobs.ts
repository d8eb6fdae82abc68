import type { Jobs } from '../../jobs/job';
import { resumeFailedHistories } from './history-queue';
import { purgeReadItems, requeueUnreadItems } from './item-queue';
import { enqueueHistoryJob, readNextHistoryStep } from './read-histories';
import { readImageryItem } from './read-imagery-item';
import type { ImageryServices } from './read-scenes';
import { purgeExpiredGrids } from './scene-store';
import { searchAreas } from './search-areas';

export function createImageryJobs(
  services: ImageryServices,
): Jobs<'readFieldHistories' | 'readOlderHistories' | 'readImageryItem' | 'sweepImagery'> {
  const { db, clock } = services;
  return {
    readFieldHistories: {
      pool: 'fieldHistory',
      // Finds the step of a killed worker once its claim expires.
      schedule: '* * * * *',
      run: async () => {
        await readNextHistoryStep(services, 'recent');
        // This job is also queued for an earlier sowing date, which leaves only older days to read.
        await enqueueHistoryJob(db, 'older');
      },
    },
    readOlderHistories: { pool: 'imagery', run: () => readNextHistoryStep(services, 'older') },
    readImageryItem: { pool: 'imagery', run: ({ itemId }) => readImageryItem(services, itemId) },
    sweepImagery: {
      pool: 'imagery',
      schedule: '*/10 * * * *',
      run: async () => {
        await resumeFailedHistories(db);
        await enqueueHistoryJob(db, 'recent');
        await purgeReadItems(db, clock.now());
        await requeueUnreadItems(db);
        await searchAreas(services);
        await purgeExpiredGrids(db, clock.getToday());
      },
    },
  };
}
