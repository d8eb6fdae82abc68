/** A line across a longer cloudy period would suggest growth that nobody measured. */
export const MAX_CURVE_GAP_DAYS = 30;
