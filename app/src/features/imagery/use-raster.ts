import type { ProducerApi } from '@farm/core/api/route-table';
import type { Scene } from '@farm/core/imagery/schemas';
import { type QueryKey, queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';

import { useApi } from '../../api/api-context';
import type { MapImage } from '../../services/map';
import { getFieldKey } from '../fields/field-queries';

const QUERY_NAME = 'raster';

export type RasterScene = Pick<Scene, 'id' | 'version' | 'rasterUrl' | 'rasterCorners'>;

export function isRasterKey(queryKey: QueryKey): boolean {
  return queryKey.includes(QUERY_NAME);
}

/** A scene's health image, as plain JSON so that it can be persisted. Idle if the scene has none. */
export function buildRasterOptions(
  api: ProducerApi,
  fieldId: string,
  scene: RasterScene | null | undefined,
) {
  async function fetchRaster({ id, version, rasterCorners }: RasterScene): Promise<MapImage> {
    const png = await api.getSceneRaster({ params: { id, version } });
    return { pngBase64: fromByteArray(png), corners: rasterCorners };
  }

  return queryOptions({
    queryKey: [...getFieldKey(fieldId), QUERY_NAME, scene?.rasterUrl],
    queryFn: scene?.rasterUrl ? () => fetchRaster(scene) : skipToken,
    // The image behind one URL never changes.
    staleTime: Infinity,
  });
}

export function useRaster(fieldId: string, scene: RasterScene | null | undefined) {
  return useQuery(buildRasterOptions(useApi(), fieldId, scene));
}
