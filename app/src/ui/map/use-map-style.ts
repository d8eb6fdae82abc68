import { DAY_MS } from '@farm/core/calendar/durations';
import { baseMapStyleSchema, buildMapStyle } from '@farm/core/look/base-map-style';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAppConfig } from '../../api/use-app-config';
import type { MapStyle } from '../../services/map';
import { useServices } from '../../services/services';
import { useColors } from '../theme';

const STYLE_STALE_TIME_MS = DAY_MS;

export function useMapStyle() {
  const { fetch } = useServices();
  const groundColor = useColors().divider;
  const styleUrl = useAppConfig().data?.mapStyleUrl;

  async function fetchStyle(url: string, signal: AbortSignal) {
    const response = await fetch(url, { signal });
    return baseMapStyleSchema.parse(await response.json());
  }

  const { data: baseStyle } = useQuery({
    queryKey: ['mapStyle', styleUrl],
    queryFn: styleUrl ? ({ signal }) => fetchStyle(styleUrl, signal) : skipToken,
    staleTime: STYLE_STALE_TIME_MS,
    gcTime: Infinity,
  });

  const mapStyle = useMemo(
    () => buildMapStyle(groundColor, baseStyle) as MapStyle,
    [baseStyle, groundColor],
  );

  return { mapStyle, styleKey: [baseStyle && styleUrl, groundColor].join() };
}
