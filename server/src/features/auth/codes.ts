import { randomInt } from 'node:crypto';

import type { Contact } from '@farm/core/auth/contact';
import { CODE_LENGTH } from '@farm/core/auth/schemas';
import { MINUTE_MS } from '@farm/core/calendar/durations';
import type { Language } from '@farm/core/text/language';

import type { DatabaseTransaction } from '../../db/database';
import { computeKeyedHash } from '../../db/keyed-hash';
import { ProblemError } from '../../http/problem-error';
import { consumeRateLimit, getClientNetwork, type RateLimit } from '../../http/rate-limits';
import type { Services } from '../../services';
import { CODE_LIFETIME_MINUTES, composeCodeMessage } from './code-message';

const MAX_ATTEMPTS_PER_CODE = 5;

const CODES_PER_CONTACT: RateLimit = {
  name: 'codesPerContact',
  maxPerHour: 5,
  problemCode: 'tooManyCodes',
};

// A whole village can share one carrier address.
const CODES_PER_ADDRESS: RateLimit = {
  name: 'codesPerAddress',
  maxPerHour: 300,
  problemCode: 'rateLimited',
};

export type CodeServices = Pick<Services, 'db' | 'pool' | 'clock' | 'settings' | 'mail' | 'sms'>;

/** Replaces the contact's code with a new one and delivers it. */
export async function sendCode(
  services: CodeServices,
  request: { contact: Contact; language: Language; clientAddress: string },
): Promise<void> {
  const { db, clock, settings, mail, sms } = services;
  const { contact, language, clientAddress } = request;
  if (contact.kind === 'phone' && !settings.SMS_COUNTRIES.includes(contact.country ?? '')) {
    const countries = settings.SMS_COUNTRIES.join(', ');
    throw new ProblemError('smsCountryUnsupported', `SMS is sent only to numbers in ${countries}`);
  }
  await consumeRateLimit(services, CODES_PER_ADDRESS, getClientNetwork(clientAddress));
  await consumeRateLimit(services, CODES_PER_CONTACT, contact.address);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const row = {
    ...hashCode(settings, contact.address, code),
    attemptCount: 0,
    expiresAt: new Date(clock.now().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await db
    .insertInto('signInCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('contactHash').doUpdateSet(row))
    .execute();

  const sender = contact.kind === 'email' ? mail : sms;
  try {
    await sender.send({ to: contact.address, ...composeCodeMessage(code, language) });
  } catch (cause) {
    throw new ProblemError('codeDeliveryFailed', 'The code could not be delivered', { cause });
  }
}

/** Checks the code, then runs `action` in the transaction that consumes it. */
export async function redeemCode<Result>(
  { db, clock, settings }: Pick<Services, 'db' | 'clock' | 'settings'>,
  { contact, code }: { contact: Pick<Contact, 'address'>; code: string },
  action: (trx: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  const { contactHash, codeHash } = hashCode(settings, contact.address, code);

  // Outside the transaction, so that a failed attempt still counts.
  const issuedCode = await db
    .updateTable('signInCodes')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('contactHash', '=', contactHash)
    .returning(['codeHash', 'attemptCount', 'expiresAt'])
    .executeTakeFirstOrThrow(createInvalidCodeError);
  if (issuedCode.expiresAt <= clock.now()) {
    throw new ProblemError('expiredCode', `A code expires after ${CODE_LIFETIME_MINUTES} minutes`);
  }
  if (issuedCode.attemptCount > MAX_ATTEMPTS_PER_CODE) {
    throw new ProblemError(
      'tooManyCodeAttempts',
      `A code allows ${MAX_ATTEMPTS_PER_CODE} attempts`,
    );
  }
  // Not left to the deletion, which could match a newer code that has not counted this attempt.
  if (issuedCode.codeHash !== codeHash) throw createInvalidCodeError();

  return db.transaction().execute(async (trx) => {
    await trx
      .deleteFrom('signInCodes')
      .where('contactHash', '=', contactHash)
      .where('codeHash', '=', codeHash)
      .returning('contactHash')
      .executeTakeFirstOrThrow(createInvalidCodeError);
    return action(trx);
  });
}

function createInvalidCodeError(): ProblemError {
  return new ProblemError('invalidCode', 'The code is wrong or has been used');
}

function hashCode(settings: Services['settings'], address: string, code: string) {
  return {
    contactHash: computeKeyedHash(settings, address),
    codeHash: computeKeyedHash(settings, `${address}:${code}`),
  };
}
