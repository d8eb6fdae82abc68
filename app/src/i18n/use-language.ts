import { type Language, languageSchema } from '@farm/core/text/language';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  return languageSchema.parse(useTranslation().i18n.language);
}
