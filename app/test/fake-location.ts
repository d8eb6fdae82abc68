import type { Fix } from '@farm/core/geometry/guidance';

import type { LocationAccess } from '../src/services/location';

/** A `Location` service whose fixes, headings and errors the test emits. */
export function createFakeLocation(access: LocationAccess = 'granted') {
  const positionWatches = new Set<{ onFix: (fix: Fix) => void; onError: () => void }>();
  const headingWatches = new Set<(headingDeg: number) => void>();

  return {
    requestAccess: jest.fn(async () => access),
    openMapsApp: jest.fn(async () => undefined),
    watchPosition(onFix: (fix: Fix) => void, onError: () => void) {
      const watch = { onFix, onError };
      positionWatches.add(watch);
      return () => positionWatches.delete(watch);
    },
    watchHeading(onHeading: (headingDeg: number) => void) {
      headingWatches.add(onHeading);
      return () => headingWatches.delete(onHeading);
    },
    emitFix: (fix: Fix) => positionWatches.forEach(({ onFix }) => onFix(fix)),
    emitError: () => positionWatches.forEach(({ onError }) => onError()),
    emitHeading: (headingDeg: number) => headingWatches.forEach((watch) => watch(headingDeg)),
    countWatches: () => positionWatches.size + headingWatches.size,
  };
}
