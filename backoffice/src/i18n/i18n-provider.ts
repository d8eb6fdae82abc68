import { DEFAULT_LANGUAGE, languageSchema } from '@farm/core/text/language';
import { selectTranslations } from '@farm/core/text/message-tree';
import createPolyglotProvider from 'ra-i18n-polyglot';
import reactAdminEnglish from 'ra-language-english';

import { allMessages } from './all-messages';
import { reactAdminTurkish } from './messages/react-admin-turkish';

const reactAdminMessages = { tr: reactAdminTurkish, en: reactAdminEnglish };

const LOCALES = [
  { locale: 'tr', name: 'Türkçe' },
  { locale: 'en', name: 'English' },
];

/** Starts in the first supported language of `languageTags`, until the person chooses one. */
export function createI18nProvider(languageTags: readonly string[]) {
  const initialLanguage = languageTags
    .map((tag) => new Intl.Locale(tag).language)
    .find((code) => languageSchema.safeParse(code).success);
  return createPolyglotProvider(getMessages, initialLanguage ?? DEFAULT_LANGUAGE, LOCALES, {
    // react-admin looks up every label as a key, also one that `useText` has translated.
    allowMissing: true,
  });
}

function getMessages(locale: string) {
  const language = languageSchema.parse(locale);
  return { ...reactAdminMessages[language], ...selectTranslations(allMessages, language) };
}
