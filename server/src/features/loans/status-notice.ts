import type { ApplicationStatus } from '@farm/core/loans/status-rules';
import type { Language } from '@farm/core/text/language';

import type { NotificationText } from '../notifications/notification-content';

const STATUS_PHRASES: Record<ApplicationStatus, Record<Language, string>> = {
  draft: { en: 'saved', tr: 'kaydedildi' },
  submitted: { en: 'submitted', tr: 'gönderildi' },
  underReview: { en: 'under review', tr: 'inceleniyor' },
  approved: { en: 'approved', tr: 'onaylandı' },
  rejected: { en: 'rejected', tr: 'reddedildi' },
  withdrawn: { en: 'withdrawn', tr: 'geri çekildi' },
};

export function composeStatusNotice(
  referenceNumber: number,
  status: ApplicationStatus,
): Record<Language, NotificationText> {
  const { en, tr } = STATUS_PHRASES[status];
  return {
    en: { title: `Application ${en}`, body: `Your application no. ${referenceNumber} is ${en}.` },
    tr: { title: `Başvuru ${tr}`, body: `${referenceNumber} numaralı başvurunuz ${tr}.` },
  };
}
