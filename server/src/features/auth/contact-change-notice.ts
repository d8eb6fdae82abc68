import { getProfileContact } from '@farm/core/auth/contact';
import type { Profile } from '@farm/core/profile/schemas';

import type { Services } from '../../services';

export type NoticeServices = Pick<Services, 'log' | 'mail' | 'sms'>;

/** Each text fits one SMS, and omits the new contact, as the old one may have a new holder. */
const NOTICES = {
  tr: {
    subject: 'Giriş bilginiz değişti',
    text: 'Giriş bilginiz değişti. Siz değiştirmediyseniz hemen bankayı arayın.',
  },
  en: {
    subject: 'Your sign-in details changed',
    text: 'The phone number or e-mail you sign in with was changed. If this was not you, call the bank now.',
  },
};

/** Logs a failed delivery and does not throw, because an unreachable contact is a reason to change it. */
export async function notifyPreviousContact(
  { log, mail, sms }: NoticeServices,
  previousProfile: Pick<Profile, 'phone' | 'email' | 'language'>,
): Promise<void> {
  const { kind, address } = getProfileContact(previousProfile);
  const sender = kind === 'email' ? mail : sms;
  try {
    await sender.send({ to: address, ...NOTICES[previousProfile.language] });
  } catch {
    // The error is omitted because it can hold the address.
    log.warn({ contactKind: kind }, 'Delivery of a contact change notice failed');
  }
}
