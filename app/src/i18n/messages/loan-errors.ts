import type { MessageTree } from '@farm/core/text/message-tree';

export const loanErrorMessages = {
  amountBelowMinimum: { en: 'The minimum amount is {{min}}', tr: 'Tutar en az {{min}} olmalı' },
  amountAboveMaximum: {
    en: 'The maximum amount is {{max}}',
    tr: 'Tutar en fazla {{max}} olabilir',
  },
  termBelowMinimum: {
    en: 'The minimum term is {{min}} months',
    tr: 'Vade en az {{min}} ay olmalı',
  },
  termAboveMaximum: {
    en: 'The maximum term is {{max}} months',
    tr: 'Vade en fazla {{max}} ay olabilir',
  },
  fractionOfMonth: { en: 'Type a whole number of months', tr: 'Vadeyi tam ay olarak yazın' },
  noLinkedField: { en: 'Link at least one field', tr: 'En az bir tarla seçin' },
  invalidNationalId: {
    en: 'This is not a valid national ID. Check all 11 digits.',
    tr: 'Bu T.C. kimlik numarası geçerli değil. 11 haneyi kontrol edin.',
  },
  consentRequired: {
    en: 'Tick this box to continue',
    tr: 'Devam etmek için bu kutuyu işaretleyin',
  },
  campaignNotFound: {
    en: 'The bank no longer offers this campaign.',
    tr: 'Banka bu kampanyayı artık sunmuyor.',
  },
  linkedFieldNotFound: {
    en: 'One of the linked fields was deleted. Check them and try again.',
    tr: 'Seçtiğiniz tarlalardan biri silinmiş. Kontrol edip tekrar deneyin.',
  },
  campaignNotStarted: {
    en: 'This campaign has not started yet.',
    tr: 'Bu kampanya henüz başlamadı.',
  },
  campaignEnded: {
    en: 'This campaign no longer takes applications.',
    tr: 'Bu kampanyanın başvuru süresi doldu.',
  },
  tierTooLow: {
    en: 'This campaign needs a higher score tier.',
    tr: 'Bu kampanya için daha yüksek bir puan seviyesi gerekiyor.',
  },
  openApplicationExists: {
    en: 'You already have an open application for this loan. See My Applications.',
    tr: 'Bu kredi için açık bir başvurunuz var. Başvurularım sayfasına bakın.',
  },
  applicationNotDraft: {
    en: 'This application was already submitted or withdrawn, so it cannot be changed.',
    tr: 'Bu başvuru gönderildiği ya da geri çekildiği için değiştirilemez.',
  },
  statusMoveNotAllowed: {
    en: 'The status of this application has changed. See My Applications.',
    tr: 'Bu başvurunun durumu değişmiş. Başvurularım sayfasına bakın.',
  },
  consentOutdated: {
    en: 'The consent text has changed. Read it and submit again.',
    tr: 'Onay metni değişti. Okuyup yeniden gönderin.',
  },
  recordsTooLarge: {
    en: 'The records of these fields are too long for one application. Choose fewer fields.',
    tr: 'Bu tarlaların kayıtları tek bir başvuru için çok fazla. Daha az tarla seçin.',
  },
} as const satisfies MessageTree;
