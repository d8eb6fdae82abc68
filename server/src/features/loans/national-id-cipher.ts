import { decryptText, encryptText } from '../../db/cipher';
import { type Settings, SettingsError } from '../../settings';

type KeySettings = Pick<Settings, 'NATIONAL_ID_KEYS'>;

/** `applicationId` is authenticated, so the result does not decrypt in another application's row. */
export function encryptNationalId(
  settings: KeySettings,
  applicationId: string,
  nationalId: string,
): Buffer {
  return encryptText(decodeKeys(settings), applicationId, nationalId);
}

export function decryptNationalId(
  settings: KeySettings,
  applicationId: string,
  encrypted: Buffer,
): string {
  const decrypted = decryptText(decodeKeys(settings), applicationId, encrypted);
  if (decrypted) return decrypted.text;
  throw new SettingsError(`No key in NATIONAL_ID_KEYS decrypts application ${applicationId}`);
}

export function isUnderNewestKey(
  settings: KeySettings,
  applicationId: string,
  encrypted: Buffer,
): boolean {
  return decryptText(decodeKeys(settings), applicationId, encrypted)?.isUnderFirstKey ?? false;
}

function decodeKeys(settings: KeySettings): Buffer[] {
  return settings.NATIONAL_ID_KEYS.map((key) => Buffer.from(key, 'base64'));
}
