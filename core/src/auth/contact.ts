import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';

import type { Profile } from '../profile/schemas';

/** A mobile number in E.164, or an e-mail address in lower case. */
export type Contact =
  | { kind: 'phone'; address: string; country: string | undefined }
  | { kind: 'email'; address: string };

const MAX_CONTACT_LENGTH = 254;
const emailSchema = z.email();

export function parseContact(text: string): Contact | undefined {
  const trimmed = text.trim();
  if (trimmed.includes('@')) {
    // A Turkish keyboard capitalises i as İ, whose lower case is i plus a combining dot.
    const address = trimmed.replace(/İ/g, 'i').toLowerCase();
    return emailSchema.safeParse(address).success ? { kind: 'email', address } : undefined;
  }
  const phone = parsePhoneNumberFromString(trimmed, { defaultCountry: 'TR' });
  return phone?.isValid()
    ? { kind: 'phone', address: phone.number, country: phone.country }
    : undefined;
}

/** A profile has a phone number or an e-mail address, and never both. */
export function getProfileContact({
  phone,
  email,
}: Pick<Profile, 'phone' | 'email'>): Pick<Contact, 'kind' | 'address'> {
  return phone === null
    ? { kind: 'email', address: email ?? '' }
    : { kind: 'phone', address: phone };
}

export const contactSchema = z
  .string('required')
  .trim()
  .min(1, 'required')
  .max(MAX_CONTACT_LENGTH, 'invalidContact')
  .transform(parseContact)
  .pipe(z.custom<Contact>((contact) => contact !== undefined, 'invalidContact'));
