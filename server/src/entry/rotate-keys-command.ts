import { rotateApplicationKeys } from '../features/loans/key-rotation';
import { rotateTotpSeedKeys } from '../features/staff/totp-seed';
import type { Services } from '../services';
import { UsageError } from './usage-error';

const EXIT_CODES = { complete: 0, needsInvitations: 4 };

export async function runRotateKeysCommand(
  services: Pick<Services, 'db' | 'settings'>,
  args: string[],
) {
  if (args.length > 0) throw new UsageError('Usage: npm start -- rotate-keys');

  // Applications are last, because the check at start-up reads one to detect an interrupted run.
  const { changedCount: seedCount, lockedOutEmails } = await rotateTotpSeedKeys(services);
  const applicationCount = await rotateApplicationKeys(services);
  return {
    exitCode: lockedOutEmails.length > 0 ? EXIT_CODES.needsInvitations : EXIT_CODES.complete,
    lines: [
      `Rewritten under the newest keys: applications ${applicationCount}, TOTP seeds ${seedCount}.`,
      ...lockedOutEmails.map(
        (email) =>
          `No key decrypts the TOTP seed of ${email}. Set PREVIOUS_HASH_KEY, or invite the member again.`,
      ),
    ],
  };
}
