import { TOTP } from 'otpauth';

import type { Settings } from '../../settings';
import { decryptTotpSeed } from './totp-seed';

const ISSUER = 'Farm Monitoring Loan';
const ALLOWED_DRIFT_STEPS = 1;

interface TotpAccount {
  email: string;
  totpSeed: string;
  lastTotpStep: number;
}

export function createTotp(settings: Settings, { email, totpSeed }: TotpAccount): TOTP {
  return new TOTP({ issuer: ISSUER, label: email, secret: decryptTotpSeed(settings, totpSeed) });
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
