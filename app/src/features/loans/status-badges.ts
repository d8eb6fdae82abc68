import type { ApplicationStatus } from '@farm/core/loans/status-rules';
import type { ComponentProps } from 'react';

import type { Badge } from '../../ui/badge';

export const STATUS_BADGES: Record<
  ApplicationStatus,
  Omit<ComponentProps<typeof Badge>, 'label'>
> = {
  draft: { icon: 'pencil-outline', tone: 'neutral' },
  submitted: { icon: 'send', tone: 'notice' },
  underReview: { icon: 'magnify', tone: 'notice' },
  approved: { icon: 'check-bold', tone: 'strong' },
  rejected: { icon: 'close-thick', tone: 'danger' },
  withdrawn: { icon: 'undo-variant', tone: 'neutral' },
};
