import type { ActivityType } from '@farm/core/activities/schemas';

import type { IconName } from '../../ui/icon';

export const activityIcons: Record<ActivityType, IconName> = {
  sowing: 'seed-outline',
  irrigation: 'water-outline',
  fertilising: 'sack',
  spraying: 'spray',
  harvest: 'barley',
  other: 'tractor-variant',
};
