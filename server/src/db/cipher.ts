import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import { attempt } from 'es-toolkit';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Encrypts with the first of `keys`. Returns the nonce, the ciphertext and the tag. */
export function encryptText([key]: Buffer[], additionalData: string, text: string): Buffer {
  if (key === undefined) throw new Error('keys is empty');
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, nonce);
  cipher.setAAD(Buffer.from(additionalData));
  return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]);
}

/** Tries each key, since the tag shows which one is right. Null if none is. */
export function decryptText(
  keys: Buffer[],
  additionalData: string,
  encrypted: Buffer,
): { text: string; isUnderFirstKey: boolean } | null {
  for (const [index, key] of keys.entries()) {
    const [, text] = attempt(() => decryptWithKey(key, additionalData, encrypted));
    if (text !== null) return { text, isUnderFirstKey: index === 0 };
  }
  return null;
}

function decryptWithKey(key: Buffer, additionalData: string, encrypted: Buffer): string {
  const nonce = encrypted.subarray(0, NONCE_BYTES);
  const ciphertext = encrypted.subarray(NONCE_BYTES, -TAG_BYTES);
  const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTES });
  decipher.setAAD(Buffer.from(additionalData));
  decipher.setAuthTag(encrypted.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}
