import type { ZoneRecovery } from '@farm/core/zones/schemas';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../../i18n/use-formats';
import { IconSummary } from '../icon-summary';

const statusIcons = {
  recovered: 'sprout',
  notRecovered: 'trending-down',
  noClearImage: 'satellite-variant',
} as const;

export function RecoveryStatus({ recovery }: { recovery: ZoneRecovery }) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();

  return (
    <IconSummary
      icon={statusIcons[recovery.status]}
      tone="neutral"
      title={t(`zones.recovery.${recovery.status}.title`)}
      caption={
        recovery.status === 'noClearImage'
          ? t('zones.recovery.noClearImage.caption')
          : t(`zones.recovery.${recovery.status}.caption`, {
              date: formatDate(recovery.capturedAt),
            })
      }
    />
  );
}
