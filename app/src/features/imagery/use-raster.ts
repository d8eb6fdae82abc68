import type { Scene } from '@farm/core/imagery/schemas';
import { skipToken, useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';

import { useApi } from '../../api/api-context';
import type { MapImage } from '../../services/map';
import { getFieldKey } from '../fields/field-queries';

type RasterScene = Pick<Scene, 'id' | 'version' | 'rasterUrl' | 'rasterCorners'>;

/** A scene's health image, as plain JSON so that it can be persisted. Idle if the scene has none. */
export function useRaster(fieldId: string, scene: RasterScene | null | undefined) {
  const api = useApi();

  async function fetchRaster({ id, version, rasterCorners }: RasterScene): Promise<MapImage> {
    const png = await api.getSceneRaster({ params: { id, version } });
    return { pngBase64: fromByteArray(png), corners: rasterCorners };
  }

  return useQuery({
    queryKey: [...getFieldKey(fieldId), 'raster', scene?.rasterUrl],
    queryFn: scene?.rasterUrl ? () => fetchRaster(scene) : skipToken,
    // The image behind one URL never changes.
    staleTime: Infinity,
  });
}
