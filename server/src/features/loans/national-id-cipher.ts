import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import { attempt } from 'es-toolkit';

import type { Settings } from '../../settings';

type KeySettings = Pick<Settings, 'NATIONAL_ID_KEYS'>;

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/**
 * Returns the nonce, the ciphertext and the tag. `applicationId` is authenticated with them, so the
 * result does not decrypt in another application's row.
 */
export function encryptNationalId(
  { NATIONAL_ID_KEYS: [key] }: KeySettings,
  applicationId: string,
  nationalId: string,
): Buffer {
  if (key === undefined) throw new Error('NATIONAL_ID_KEYS has no key');
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, Buffer.from(key, 'base64'), nonce);
  cipher.setAAD(Buffer.from(applicationId));
  return Buffer.concat([nonce, cipher.update(nationalId), cipher.final(), cipher.getAuthTag()]);
}

/** Tries each key, since the tag shows which one is right. */
export function decryptNationalId(
  { NATIONAL_ID_KEYS: keys }: KeySettings,
  applicationId: string,
  encrypted: Buffer,
): string {
  for (const key of keys) {
    const [, nationalId] = attempt(() => decryptWithKey(key, applicationId, encrypted));
    if (nationalId !== null) return nationalId;
  }
  throw new Error(`No key in NATIONAL_ID_KEYS decrypts application ${applicationId}`);
}

function decryptWithKey(key: string, applicationId: string, encrypted: Buffer): string {
  const nonce = encrypted.subarray(0, NONCE_BYTES);
  const ciphertext = encrypted.subarray(NONCE_BYTES, -TAG_BYTES);
  const decipher = createDecipheriv(ALGORITHM, Buffer.from(key, 'base64'), nonce, {
    authTagLength: TAG_BYTES,
  });
  decipher.setAAD(Buffer.from(applicationId));
  decipher.setAuthTag(encrypted.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}
