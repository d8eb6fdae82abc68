import type { MessageTree } from '@farm/core/text/message-tree';

export const mapMessages = {
  zoomIn: { en: 'Zoom in', tr: 'Yakınlaştır' },
  zoomOut: { en: 'Zoom out', tr: 'Uzaklaştır' },
} as const satisfies MessageTree;
