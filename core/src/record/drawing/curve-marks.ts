import { activityLabels } from '../../activities/activity-labels';
import type { Palette } from '../../look/palette';
import type { Message } from '../../text/message-tree';
import { recordLabels } from '../display/record-labels';

// Paths around the origin.
const DOT = 'M-2 0a2 2 0 1 0 4 0a2 2 0 1 0 -4 0Z';
const STAR = 'M0 -6.5L1.9 -2.3L6.2 -2L2.9 1L3.8 5.3L0 3L-3.8 5.3L-2.9 1L-6.2 -2L-1.9 -2.3Z';
const DIAMOND = 'M0 -5.5L5.5 0L0 5.5L-5.5 0Z';
const SQUARE = 'M-5 -5H5V5H-5Z';
const TRIANGLE_DOWN = 'M-5 -4.5H5L0 4.5Z';
const TRIANGLE_UP = 'M-5 4.5H5L0 -4.5Z';
const DROP = 'M0 -5L2.8 0.5A3 3 0 1 1 -2.8 0.5Z';
const BAR = 'M-0.4 -4.5H0.4V4.5H-0.4Z';

export interface CurveMark {
  label: Message;
  path: string;
  fill: keyof Palette;
  stroke?: keyof Palette;
}

/** Each has its own shape, so that a black and white print tells them apart. */
export const curveMarks = {
  clearImage: { label: recordLabels.clearImage, path: DOT, fill: 'text' },
  greenUp: { label: recordLabels.greenUp, path: DIAMOND, fill: 'signal', stroke: 'text' },
  peak: { label: recordLabels.peak, path: STAR, fill: 'signal', stroke: 'text' },
  harvestWindow: {
    label: recordLabels.harvestWindow,
    path: SQUARE,
    fill: 'noticeTint',
    stroke: 'signal',
  },
  sowing: { label: activityLabels.type.sowing, path: TRIANGLE_DOWN, fill: 'text' },
  harvest: { label: activityLabels.type.harvest, path: TRIANGLE_UP, fill: 'text' },
  irrigation: { label: activityLabels.type.irrigation, path: DROP, fill: 'water' },
  otherActivity: { label: recordLabels.otherActivity, path: BAR, fill: 'outline' },
} satisfies Record<string, CurveMark>;

export const LEGEND_GROUPS = [
  { origin: 'observed', markNames: ['clearImage', 'greenUp', 'peak', 'harvestWindow'] },
  { origin: 'declared', markNames: ['sowing', 'harvest', 'irrigation', 'otherActivity'] },
] as const;
