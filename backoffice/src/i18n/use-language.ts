import { type Language, languageSchema } from '@farm/core/text/language';
import { useLocaleState } from 'react-admin';

export function useLanguage(): Language {
  const [locale] = useLocaleState();
  return languageSchema.parse(locale);
}
