import {
  type InspectionRequest,
  inspectionRequestSchema,
  type SheetInspection,
} from '@farm/core/prices/import-schemas';
import { useState } from 'react';

import { useApiQuery } from '../../../api/use-api-query';

/** `inspection` is the last successful one, so that a choice that caused `faults` can be undone. */
export function useSheetInspection(sheetId: string, layout: InspectionRequest) {
  // A `yearMonth` date is invalid until both of its columns are chosen.
  const date = inspectionRequestSchema.shape.date.safeParse(layout.date).data;
  const body = inspectionRequestSchema.parse({ ...layout, date });
  const { data, error, isFetching, refetch } = useApiQuery(
    ['sheetInspection', sheetId, body],
    (api) => api.inspectPriceSheet({ params: { id: sheetId }, body }),
  );
  const [inspection, setInspection] = useState<SheetInspection>();
  if (data?.status === 'read' && data !== inspection) setInspection(data);

  const faults = data?.status === 'refused' ? data.faults : undefined;
  return { inspection, faults, error, isFetching, refetch };
}
