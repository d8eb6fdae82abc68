import { hkdfSync } from 'node:crypto';

import { Secret } from 'otpauth';

import { decryptText, encryptText } from '../../db/cipher';
import { listHashKeys } from '../../db/keyed-hash';
import type { Services } from '../../services';
import { type Settings, SettingsError } from '../../settings';

// The length that RFC 4226 recommends.
const SEED_BYTES = 20;
const KEY_BYTES = 32;
const KEY_PURPOSE = 'staff-totp';

/** A random seed, encrypted under `HASH_KEY` so that the database alone yields no code. */
export function generateTotpSeed(settings: Settings): string {
  return encryptSeed(settings, new Secret({ size: SEED_BYTES }).base32);
}

/** Returns the seed in base32. */
export function decryptTotpSeed(settings: Settings, totpSeed: string): string {
  const decrypted = tryDecryptSeed(settings, totpSeed);
  if (decrypted) return decrypted.text;
  throw new SettingsError('Neither HASH_KEY nor PREVIOUS_HASH_KEY decrypts the TOTP seed');
}

/** Encrypts each seed under `HASH_KEY`. `lockedOutEmails` have a seed that no key decrypts. */
export function rotateTotpSeedKeys({ db, settings }: Pick<Services, 'db' | 'settings'>) {
  return db.transaction().execute(async (trx) => {
    const members = await trx
      .selectFrom('staffMembers')
      .select(['id', 'email', 'totpSeed'])
      .where('status', '<>', 'deactivated')
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    let changedCount = 0;
    const lockedOutEmails: string[] = [];
    for (const member of members) {
      const decrypted = tryDecryptSeed(settings, member.totpSeed);
      if (!decrypted) {
        lockedOutEmails.push(member.email);
      } else if (!decrypted.isUnderFirstKey) {
        const totpSeed = encryptSeed(settings, decrypted.text);
        await trx
          .updateTable('staffMembers')
          .set({ totpSeed })
          .where('id', '=', member.id)
          .execute();
        changedCount += 1;
      }
    }
    return { changedCount, lockedOutEmails };
  });
}

function encryptSeed(settings: Settings, seed: string): string {
  return encryptText(deriveKeys(settings), KEY_PURPOSE, seed).toString('base64');
}

function tryDecryptSeed(settings: Settings, totpSeed: string) {
  return decryptText(deriveKeys(settings), KEY_PURPOSE, Buffer.from(totpSeed, 'base64'));
}

function deriveKeys(settings: Settings): Buffer[] {
  return listHashKeys(settings).map((hashKey) =>
    Buffer.from(hkdfSync('sha256', hashKey, '', KEY_PURPOSE, KEY_BYTES)),
  );
}
