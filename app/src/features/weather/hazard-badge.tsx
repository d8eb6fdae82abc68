import type { Hazard } from '@farm/core/weather/hazards';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../ui/badge';
import { HAZARD_ICONS } from '../../ui/hazard-icons';

export function HazardBadge({ hazard }: { hazard: Hazard }) {
  const { t } = useTranslation();
  return (
    <Badge tone="danger" icon={HAZARD_ICONS[hazard].name} label={t(`weather.hazards.${hazard}`)} />
  );
}
