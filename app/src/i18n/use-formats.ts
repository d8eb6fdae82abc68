import { formatsByLanguage } from '@farm/core/text/formats';

import { useLanguage } from './use-language';

export function useFormats() {
  return formatsByLanguage[useLanguage()];
}
