import { baseMapStyleSchema, buildMapStyle } from '@farm/core/look/base-map-style';
import { useTheme } from '@mui/material';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { StyleSpecification } from 'maplibre-gl';
import { useMemo } from 'react';

import { useApiQuery } from '../../api/use-api-query';

async function fetchStyle(url: string, signal: AbortSignal) {
  const response = await fetch(url, { signal });
  return baseMapStyleSchema.parse(await response.json());
}

export function useMapStyle() {
  const groundColor = useTheme().palette.divider;
  const styleUrl = useApiQuery(['currentMember'], (api) => api.getCurrentStaffMember()).data
    ?.mapStyleUrl;
  const { data: baseStyle } = useQuery({
    queryKey: ['mapStyle', styleUrl],
    queryFn: styleUrl ? ({ signal }) => fetchStyle(styleUrl, signal) : skipToken,
    staleTime: Infinity,
  });
  return useMemo(
    () => buildMapStyle(groundColor, baseStyle) as StyleSpecification,
    [groundColor, baseStyle],
  );
}
