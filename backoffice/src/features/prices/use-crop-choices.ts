import { CROPS, isSpecificCrop } from '@farm/core/crops/crop';

import { useLanguage } from '../../i18n/use-language';
import { useText } from '../../i18n/use-text';

/** The crops that can have a price, in alphabetical order. */
export function useCropChoices() {
  const t = useText();
  const language = useLanguage();
  return CROPS.filter(isSpecificCrop)
    .map((crop) => ({ id: crop, name: t(`crops.${crop}`) }))
    .sort((first, second) => first.name.localeCompare(second.name, language));
}
