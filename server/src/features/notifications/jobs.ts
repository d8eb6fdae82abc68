import type { Jobs } from '../../jobs/job';
import { purgeNotifications } from './inbox';
import { checkPushReceipts } from './push-receipts';
import { type PushServices, sendPushes } from './send-pushes';

export function createNotificationJobs(
  services: PushServices,
): Jobs<'sendPushes' | 'checkPushReceipts' | 'purgeNotifications'> {
  return {
    sendPushes: { pool: 'push', schedule: '* * * * *', run: () => sendPushes(services) },
    checkPushReceipts: {
      pool: 'general',
      schedule: '*/5 * * * *',
      run: () => checkPushReceipts(services),
    },
    purgeNotifications: {
      pool: 'general',
      schedule: '40 * * * *',
      run: () => purgeNotifications(services.db, services.clock.now()),
    },
  };
}
