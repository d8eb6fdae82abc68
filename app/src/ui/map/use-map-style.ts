import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { z } from 'zod';

import { useAppConfig } from '../../api/use-app-config';
import type { MapStyle } from '../../services/map';
import { useServices } from '../../services/services';
import { useColors } from '../theme';

const STYLE_STALE_TIME_MS = 24 * 60 * 60 * 1000;
const EMPTY_STYLE: MapStyle = { version: 8, sources: {}, layers: [] };

// Enough to tell a style from an error document. The engine validates the rest.
const styleSchema = z.looseObject({
  version: z.literal(8),
  sources: z.record(z.string(), z.unknown()),
  layers: z.array(z.unknown()),
});

/**
 * The bank's base map on a plain ground, or the ground alone until the base map has loaded.
 * MapLibre draws no overlay while it waits for a style URL, so it is only given loaded styles.
 */
export function useMapStyle() {
  const { fetch } = useServices();
  const groundColor = useColors().divider;
  const styleUrl = useAppConfig().data?.mapStyleUrl;

  async function fetchStyle(url: string, signal: AbortSignal) {
    const response = await fetch(url, { signal });
    return styleSchema.parse(await response.json()) as MapStyle;
  }

  const { data: baseStyle } = useQuery({
    queryKey: ['mapStyle', styleUrl],
    queryFn: styleUrl ? ({ signal }) => fetchStyle(styleUrl, signal) : skipToken,
    staleTime: STYLE_STALE_TIME_MS,
    gcTime: Infinity,
  });

  const mapStyle = useMemo((): MapStyle => {
    const style = baseStyle ?? EMPTY_STYLE;
    const paint = { 'background-color': groundColor };
    return {
      ...style,
      layers: [{ id: 'plain-ground', type: 'background', paint }, ...style.layers],
    };
  }, [baseStyle, groundColor]);

  return { mapStyle, styleKey: [baseStyle && styleUrl, groundColor].join() };
}
