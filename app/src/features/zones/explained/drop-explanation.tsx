import type { DropDetail, ExplainedDrop } from '@farm/core/zones/schemas';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../../i18n/use-formats';
import type { IconName } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { IconSummary } from '../icon-summary';

const detailIcons: Record<DropDetail, IconName> = {
  outsideSeason: 'calendar-blank-outline',
  ripening: 'barley',
  cutting: 'content-cut',
  tillage: 'tractor-variant',
  haze: 'weather-fog',
  shadow: 'weather-partly-cloudy',
  cloudEdge: 'cloud-outline',
  boundary: 'vector-square',
};

export function DropExplanation({ detail, areaHa }: Pick<ExplainedDrop, 'detail' | 'areaHa'>) {
  const { t } = useTranslation();
  const { formatArea } = useFormats();

  return (
    <IconSummary
      icon={detailIcons[detail]}
      tone="neutral"
      title={t(`zones.explained.details.${detail}.title`)}
      caption={formatArea(areaHa)}
    >
      <Text>{t(`zones.explained.details.${detail}.message`)}</Text>
    </IconSummary>
  );
}
