import type { Activity } from '@farm/core/activities/schemas';
import { type QueryKey, skipToken, useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';

import { useApi } from '../../../api/api-context';
import { useOutbox } from '../../../offline/outbox/outbox-context';
import { getFieldKey } from '../../fields/field-queries';

const QUERY_NAME = 'photo';

export function isPhotoKey(queryKey: QueryKey): boolean {
  return queryKey.includes(QUERY_NAME);
}

/** The photo as a data URI, from the outbox while it is unsent. Idle if there is no photo. */
export function useActivityPhoto({
  id,
  fieldId,
  photoId,
}: Pick<Activity, 'id' | 'fieldId' | 'photoId'>) {
  const api = useApi();
  const outbox = useOutbox();

  async function loadPhoto(params: { id: string; photoId: string }) {
    const jpeg =
      (await outbox.readBytes(params.photoId)) ?? (await api.getActivityPhoto({ params }));
    return `data:image/jpeg;base64,${fromByteArray(jpeg)}`;
  }

  return useQuery({
    queryKey: [...getFieldKey(fieldId), QUERY_NAME, photoId],
    queryFn: photoId ? () => loadPhoto({ id, photoId }) : skipToken,
    // The image behind one photo id never changes.
    staleTime: Infinity,
  });
}
