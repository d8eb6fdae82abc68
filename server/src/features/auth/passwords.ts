import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in whether they compose a letter such as ş into one code point.
const UNICODE_FORM = 'NFKC';

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(UNICODE_FORM));
}

/** Takes as long without a hash as with one, so that timing reveals no account. */
export async function verifyPassword(
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize(UNICODE_FORM));
  await hashPassword(password);
  return false;
}
