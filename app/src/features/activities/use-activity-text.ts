import { createActivityText } from '@farm/core/activities/activity-text';

import { useLanguage } from '../../i18n/use-language';

export function useActivityText() {
  return createActivityText(useLanguage());
}
