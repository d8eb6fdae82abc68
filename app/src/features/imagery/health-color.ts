import { HEALTH_RAMP } from '@farm/core/imagery/health';
import { scaleLinear } from 'd3-scale';

/** The colour in which the overlay draws an index. */
export const getHealthColor = scaleLinear<string>(
  HEALTH_RAMP.map(({ index }) => index),
  HEALTH_RAMP.map(({ color }) => color),
).clamp(true);
