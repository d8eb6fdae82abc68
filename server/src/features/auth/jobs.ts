import { HOUR_MS } from '@farm/core/calendar/durations';

import type { Jobs } from '../../jobs/job';
import type { Services } from '../../services';
import { deleteExpiredSessions } from './sessions';

// A code outlives its expiry by this long, so that a late attempt is told that it expired.
const EXPIRED_CODE_RETENTION_MS = HOUR_MS;

export function createAuthJobs({
  db,
  clock,
}: Pick<Services, 'db' | 'clock'>): Jobs<'purgeExpiredCredentials'> {
  return {
    purgeExpiredCredentials: {
      pool: 'general',
      schedule: '20 * * * *',
      run: async () => {
        const codeCutoff = new Date(clock.now().getTime() - EXPIRED_CODE_RETENTION_MS);
        await db.deleteFrom('signInCodes').where('expiresAt', '<', codeCutoff).execute();
        await db.deleteFrom('rateLimits').where('expire', '<', Date.now()).execute();
        await deleteExpiredSessions(db, clock.now());
      },
    },
  };
}
