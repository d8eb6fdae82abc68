import type { CalendarDate } from '@farm/core/calendar/calendar-date';

import { useAppConfig } from '../../api/use-app-config';
import { useLanguage } from '../../i18n/use-language';
import { Text } from '../../ui/text';

export function ImageryCredit({ capturedAt }: { capturedAt: CalendarDate }) {
  const language = useLanguage();
  const credit = useAppConfig().data?.imageryCredit[language];
  return (
    <Text variant="caption" color="mutedText">
      {credit?.replace('{year}', capturedAt.slice(0, 'YYYY'.length))}
    </Text>
  );
}
