import { classifyHealth } from '@farm/core/imagery/health';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../ui/badge';

const healthIcons = {
  good: 'signal-cellular-3',
  fair: 'signal-cellular-2',
  poor: 'signal-cellular-1',
} as const;

interface HealthBadgeProps {
  meanIndex: number;
  isBareGroundExpected: boolean;
}

export function HealthBadge({ meanIndex, isBareGroundExpected }: HealthBadgeProps) {
  const { t } = useTranslation();
  const health = classifyHealth(meanIndex);
  const needsAttention = health === 'poor' && !isBareGroundExpected;
  return (
    <Badge
      icon={healthIcons[health]}
      label={t(`imagery.health.${health}`)}
      tone={needsAttention ? 'notice' : 'neutral'}
    />
  );
}
