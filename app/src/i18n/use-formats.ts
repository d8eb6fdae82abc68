import { createFormats } from './formats';
import { useLanguage } from './use-language';

// Intl formatters are slow to construct, so every component shares these.
const formatsByLanguage = { tr: createFormats('tr'), en: createFormats('en') };

export function useFormats() {
  return formatsByLanguage[useLanguage()];
}
