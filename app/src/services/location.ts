import type { Fix } from '@farm/core/geometry/guidance';
import type { Coordinates } from '@farm/core/geometry/polygon';

/** `disabled`: location is switched off for the whole device. */
export type LocationAccess = 'granted' | 'denied' | 'disabled';

export interface Location {
  /** The only call that may show a permission prompt. */
  requestAccess: () => Promise<LocationAccess>;
  /**
   * Reports about one fix a second, also at rest. Calls `onError` when access is missing or lost.
   * Returns the function that stops the watch.
   */
  watchPosition: (onFix: (fix: Fix) => void, onError: () => void) => () => void;
  /**
   * Reports where the top of the phone points, clockwise from north, or null while the compass is
   * missing or unreliable. Returns the function that stops the watch.
   */
  watchHeading: (onHeading: (headingDeg: number | null) => void) => () => void;
  /** Shows a pin named `label`. Rejects when the device has no maps app. */
  openMapsApp: (coordinates: Coordinates, label: string) => Promise<void>;
}
