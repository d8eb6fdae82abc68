import type { NamedFile } from '@farm/core/api/multipart';
import { type Parcel, MAX_BOUNDARY_FILE_BYTES } from '@farm/core/boundaries/schemas';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '../../api/api-context';
import { useServices } from '../../services/services';
import { createParcelOptions } from './parcel-options';

export type ParcelLoader = ReturnType<typeof useParcelLoader>;

/** `picking` opens the file picker, and then starts `upload`, which resolves to the parcels. */
export function useParcelLoader() {
  const api = useApi();
  const { files, ids } = useServices();
  const [currentFileName, setCurrentFileName] = useState('');

  async function uploadFiles(pickedFiles: NamedFile[]) {
    const parcelLists: Parcel[][] = [];
    for (const file of pickedFiles) {
      setCurrentFileName(file.name);
      parcelLists.push(await api.readBoundaries({ body: { file } }));
    }
    // The cached list may lack fields from another phone, or from a save whose response was lost.
    const ownedFields = await api.listFields();
    return {
      ownedFields,
      parcels: createParcelOptions(parcelLists.flat(), ownedFields, ids.createId),
    };
  }

  // Both mutations hold the files' bytes, which must not outlive the screen.
  const upload = useMutation({ mutationFn: uploadFiles, gcTime: 0 });
  const picking = useMutation({
    mutationFn: () => files.pickFiles(MAX_BOUNDARY_FILE_BYTES),
    gcTime: 0,
    onMutate: upload.reset,
    onSuccess: (result) => {
      if (result.status === 'picked') upload.mutate(result.files);
    },
  });

  return { picking, upload, currentFileName };
}
