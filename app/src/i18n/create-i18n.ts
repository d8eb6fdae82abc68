import { DEFAULT_LANGUAGE, type Language, languageSchema } from '@farm/core/text/language';
import { selectTranslations } from '@farm/core/text/message-tree';
import { createInstance, type i18n as I18n } from 'i18next';

import type { Services } from '../services/services';
import { allMessages } from './all-messages';

/** Starts in the language chosen on this phone, or else in the device's first supported one. */
export async function createI18n({
  locale,
  secrets,
}: Pick<Services, 'locale' | 'secrets'>): Promise<I18n> {
  const preferredCodes = [await secrets.read('language'), ...locale.getLanguageCodes()];
  const i18n = createInstance();
  await i18n.init({
    lng: preferredCodes.find(isLanguage) ?? DEFAULT_LANGUAGE,
    resources: {
      tr: { translation: selectTranslations(allMessages, 'tr') },
      en: { translation: selectTranslations(allMessages, 'en') },
    },
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

function isLanguage(code: string | null): code is Language {
  return languageSchema.safeParse(code).success;
}
