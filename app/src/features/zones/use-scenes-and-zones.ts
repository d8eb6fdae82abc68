import type { Field } from '@farm/core/fields/schemas';
import type { SceneWithDrops, Zone } from '@farm/core/zones/schemas';

import { fetchAllPages } from '../../api/fetch-all-pages';
import { type FieldQuery, useFieldData } from '../fields/field-data';

/** A field's scenes and zones, newest first. */
export const scenesAndZonesQuery: FieldQuery<{ scenes: SceneWithDrops[]; zones: Zone[] }> = {
  name: 'scenesAndZones',
  fetchData: async (api, id) => {
    const [scenes, zones] = await Promise.all([
      fetchAllPages((page) => api.listScenes({ params: { id }, query: page })),
      fetchAllPages((page) => api.listZones({ params: { id }, query: page })),
    ]);
    return { scenes, zones };
  },
};

export function useScenesAndZones(field: Field) {
  return useFieldData(scenesAndZonesQuery, field);
}
