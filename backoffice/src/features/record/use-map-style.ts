import { baseMapStyleSchema, buildMapStyle } from '@farm/core/look/base-map-style';
import { useTheme } from '@mui/material';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { StyleSpecification } from 'maplibre-gl';
import { useMemo } from 'react';

import { useApiQuery } from '../../api/use-api-query';

/** react-admin shows a spinner instead of its refresh button while any query is pending. */
const STYLE_TIMEOUT_MS = 20_000;

async function fetchStyle(url: string) {
  const response = await fetch(url, { signal: AbortSignal.timeout(STYLE_TIMEOUT_MS) });
  return baseMapStyleSchema.parse(await response.json());
}

export function useMapStyle() {
  const groundColor = useTheme().palette.divider;
  const styleUrl = useApiQuery(['currentMember'], (api) => api.getCurrentStaffMember()).data
    ?.mapStyleUrl;
  const { data: baseStyle } = useQuery({
    queryKey: ['mapStyle', styleUrl],
    queryFn: styleUrl ? () => fetchStyle(styleUrl) : skipToken,
    staleTime: Infinity,
  });
  return useMemo(
    () => buildMapStyle(groundColor, baseStyle) as StyleSpecification,
    [groundColor, baseStyle],
  );
}
