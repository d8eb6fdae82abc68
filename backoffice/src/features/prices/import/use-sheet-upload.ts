import type { PriceMapping } from '@farm/core/prices/mapping-schemas';
import { MAX_SHEET_BYTES } from '@farm/core/prices/sheet-limits';
import { foldText } from '@farm/core/text/fold-text';
import { useState } from 'react';

import { useApiMutation } from '../../../api/use-api-mutation';
import { useDraftState } from '../../../ui/use-draft';

export interface UploadedSheet {
  id: string;
  fileName: string;
  market: string;
  /** Undefined for a market's first sheet. */
  savedMapping?: PriceMapping;
}

/** `sheet` is the last successful upload, so a failed replacement leaves it in place. */
export function useSheetUpload() {
  const [sheet, setSheet] = useDraftState<UploadedSheet | null>('sheet', null);
  const [isTooLarge, setIsTooLarge] = useState(false);
  const upload = useApiMutation(async (api, { market, file }: { market: string; file: File }) => {
    const { id } = await api.uploadPriceSheet({ body: new Uint8Array(await file.arrayBuffer()) });
    // Another editor may have changed the mapping since the page loaded.
    const markets = await api.listPriceMarkets();
    const saved = markets.find((candidate) => foldText(candidate.market) === foldText(market));
    return {
      id,
      fileName: file.name,
      market: saved?.market ?? market,
      savedMapping: saved?.mapping,
    };
  });

  function uploadFile(market: string, file: File) {
    const exceedsLimit = file.size > MAX_SHEET_BYTES;
    setIsTooLarge(exceedsLimit);
    if (!exceedsLimit) upload.mutate({ market, file }, { onSuccess: setSheet });
  }

  return { sheet, isTooLarge, isUploading: upload.isPending, error: upload.error, uploadFile };
}
