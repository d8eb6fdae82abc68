import type { Language } from '@farm/core/text/language';

export const CODE_LIFETIME_MINUTES = 5;

/** Each text fits one SMS, which holds 70 characters once it has a Turkish letter. */
export function composeCodeMessage(code: string, language: Language) {
  return {
    tr: {
      subject: 'Doğrulama kodunuz',
      text: `Kodunuz: ${code}. ${CODE_LIFETIME_MINUTES} dakika geçerlidir. Kimseyle paylaşmayın.`,
    },
    en: {
      subject: 'Your verification code',
      text: `Your code is ${code}. It is valid for ${CODE_LIFETIME_MINUTES} minutes. Do not share it.`,
    },
  }[language];
}
