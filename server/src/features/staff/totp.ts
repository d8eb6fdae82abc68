import { hkdfSync } from 'node:crypto';

import { Secret, TOTP } from 'otpauth';

import type { Settings } from '../../settings';

const ISSUER = 'Farm Monitoring Loan';
// The length that RFC 4226 recommends.
const SECRET_BYTES = 20;
const ALLOWED_DRIFT_STEPS = 1;

interface TotpAccount {
  email: string;
  totpSeed: string;
  lastTotpStep: number;
}

/** The secret depends on `HASH_KEY`, so the database alone yields no code. */
export function createTotp(settings: Settings, { email, totpSeed }: TotpAccount): TOTP {
  const buffer = hkdfSync('sha256', settings.HASH_KEY, totpSeed, 'staff-totp', SECRET_BYTES);
  return new TOTP({ issuer: ISSUER, label: email, secret: new Secret({ buffer }) });
}

/** The time step of `code`, or undefined unless it is correct and later than `lastTotpStep`. */
export function findUnusedTotpStep(
  settings: Settings,
  account: TotpAccount,
  code: string,
): number | undefined {
  const totp = createTotp(settings, account);
  const timestamp = Date.now();
  const driftSteps = totp.validate({ token: code, timestamp, window: ALLOWED_DRIFT_STEPS });
  if (driftSteps === null) return undefined;
  const step = totp.counter({ timestamp }) + driftSteps;
  return step > account.lastTotpStep ? step : undefined;
}
