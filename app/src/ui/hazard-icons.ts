import type { Hazard } from '@farm/core/weather/hazards';

import type { RowIcon } from './link-row';

export const HAZARD_ICONS: Record<Hazard, RowIcon> = {
  frost: { name: 'snowflake', color: 'water' },
  heat: { name: 'thermometer-high', color: 'danger' },
  heavyRain: { name: 'weather-pouring', color: 'water' },
};
