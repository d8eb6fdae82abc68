import { useMutation } from '@tanstack/react-query';
import { Keyboard } from 'react-native';

import type { PhotoSource } from '../../services/photos';
import { useServices } from '../../services/services';
import type { Form } from '../../ui/form/use-form';
import type { ActivityFormValues } from './form-values';

export type PhotoPicker = ReturnType<typeof usePhotoPicker>;

/** `saveDraft` is awaited before a picker opens, since the system may kill the app behind it. */
export function usePhotoPicker(
  { setValues }: Form<ActivityFormValues>,
  saveDraft: () => Promise<void>,
) {
  const { photos } = useServices();

  const setPhoto = (newPhotoBase64: string | null) =>
    void setValues((current) => ({ ...current, newPhotoBase64, keepsSavedPhoto: false }));

  const picking = useMutation({
    mutationFn: async (source: PhotoSource) => {
      Keyboard.dismiss();
      await saveDraft();
      const result = await photos.pickPhoto(source);
      if (result.status === 'picked') setPhoto(result.jpegBase64);
      return result.status;
    },
  });

  return { picking, removePhoto: () => setPhoto(null) };
}
