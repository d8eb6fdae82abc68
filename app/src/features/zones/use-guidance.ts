import {
  classifyFix,
  computeGuidance,
  type Fix,
  type FixQuality,
  type Guidance,
} from '@farm/core/geometry/guidance';
import type { Polygon } from '@farm/core/geometry/polygon';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../services/services';

const UPDATE_INTERVAL_MS = 2000;

interface FixSample {
  fix: Fix;
  quality: FixQuality;
}

export type LiveGuidance = Guidance & FixSample;

/**
 * Distance and bearing to `polygon`, from the first fix. Watches the position only while the screen
 * is focused and the app is in the foreground, and never asks for permission.
 */
export function useGuidance(polygon: Polygon): { guidance?: LiveGuidance; hasFailed: boolean } {
  const { clock, location } = useServices();
  const isFocused = useIsFocused();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const latestRef = useRef<{ fix: Fix; receivedAtMs: number }>(null);
  const [sample, setSample] = useState<FixSample | 'failed'>();

  useEffect(() => {
    if (!isFocused || isInBackground) return;

    function updateSample() {
      if (!latestRef.current) return;
      const { fix, receivedAtMs } = latestRef.current;
      setSample({ fix, quality: classifyFix(fix, clock.now().getTime() - receivedAtMs) });
    }

    function handleFix(fix: Fix) {
      const isFirstFix = !latestRef.current;
      latestRef.current = { fix, receivedAtMs: clock.now().getTime() };
      if (isFirstFix) updateSample();
    }

    function handleError() {
      latestRef.current = null;
      setSample('failed');
    }

    // A fix from before the screen was left may have become stale.
    updateSample();
    const stopWatch = location.watchPosition(handleFix, handleError);
    const timer = setInterval(updateSample, UPDATE_INTERVAL_MS);
    return () => {
      stopWatch();
      clearInterval(timer);
    };
  }, [isFocused, isInBackground, clock, location]);

  if (sample === 'failed') return { hasFailed: true };
  const guidance = sample && { ...sample, ...computeGuidance(sample.fix.position, polygon) };
  return { guidance, hasFailed: false };
}

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}
