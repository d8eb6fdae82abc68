import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const MIN_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;
/** Zones are computed after the last image is stored, so polling continues up to this delay. */
const MAX_DELAY_AFTER_READING_MS = 16_000;

/**
 * Refetches `query` while its screen is focused and imagery is being read. A history can wait for
 * the next day's download budget, so the delay doubles for as long as the data is unchanged.
 */
export function useImageryPolling({ data, refetch }: UseQueryResult, isReadingImagery: boolean) {
  const isFocused = useIsFocused();
  const [isPolling, setIsPolling] = useState(false);
  if (isReadingImagery && !isPolling) setIsPolling(true);

  useEffect(() => {
    if (!isFocused || !isPolling) return;
    let timer: ReturnType<typeof setTimeout>;

    function schedulePoll(delayMs: number) {
      if (!isReadingImagery && delayMs > MAX_DELAY_AFTER_READING_MS) {
        setIsPolling(false);
        return;
      }
      timer = setTimeout(() => {
        void refetch({ cancelRefetch: false });
        schedulePoll(Math.min(2 * delayMs, MAX_DELAY_MS));
      }, delayMs);
    }

    schedulePoll(MIN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [data, refetch, isFocused, isReadingImagery, isPolling]);
}
