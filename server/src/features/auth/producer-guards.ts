import { MINUTE_MS } from '@farm/core/calendar/durations';

import type { AccessGuards } from '../../http/handlers';
import { ProblemError } from '../../http/problem-error';
import type { Services } from '../../services';
import { createSessionResumer } from './sessions';

const RECENT_SIGN_IN_MINUTES = 10;

export function createProducerGuards({
  db,
  pool,
  clock,
}: Pick<Services, 'db' | 'pool' | 'clock'>): Pick<AccessGuards, 'producer' | 'recentProducer'> {
  const resumeSession = createSessionResumer({ db, pool });

  async function authenticate(token: string) {
    const session = await resumeSession(token, clock.now());
    if (!session) throw new ProblemError('unauthenticated', 'The token is unknown or has expired');
    const authenticatedAt = session.reauthenticatedAt ?? session.signedInAt;
    return { ownerId: session.ownerId, sessionId: session.id, authenticatedAt };
  }

  return {
    producer: authenticate,
    recentProducer: async (token) => {
      const caller = await authenticate(token);
      const elapsedMs = clock.now().getTime() - caller.authenticatedAt.getTime();
      if (elapsedMs > RECENT_SIGN_IN_MINUTES * MINUTE_MS) {
        throw new ProblemError(
          'recentSignInRequired',
          `This route requires a sign-in within the last ${RECENT_SIGN_IN_MINUTES} minutes`,
        );
      }
      return caller;
    },
  };
}
