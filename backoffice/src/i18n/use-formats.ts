import { DEFAULT_TIME_ZONE } from '@farm/core/system/routes';

import { useSession } from '../api/session-context';
import { createFormats } from './formats';
import { useLanguage } from './use-language';

export function useFormats() {
  const timeZone = useSession().getAccount()?.timeZone ?? DEFAULT_TIME_ZONE;
  return createFormats(useLanguage(), timeZone);
}
