import { getLocales } from 'expo-localization';

import type { Locale } from '../services/locale';

export const deviceLocale: Locale = {
  getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
};
