import type { Message } from '../text/message-tree';
import type { Hazard } from './hazards';

export const hazardLabels = {
  frost: { en: 'Frost', tr: 'Don' },
  heat: { en: 'Heat', tr: 'Aşırı sıcak' },
  heavyRain: { en: 'Heavy rain', tr: 'Şiddetli yağış' },
} as const satisfies Record<Hazard, Message>;
