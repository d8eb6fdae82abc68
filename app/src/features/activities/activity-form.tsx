import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n/use-language';
import { DeleteButton } from '../../ui/form/delete-button';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { ScrollContent } from '../../ui/scroll-content';
import { useToast } from '../../ui/toast';
import { useActivityDraft } from './activity-draft';
import { ActivityInputs } from './activity-inputs';
import { type ActivityFormValues, createActivityFormSchema, getPhotoChange } from './form-values';
import { PhotoField } from './photo-field';
import type { LocalActivity } from './sync/local-activity';
import { useActivityWrites } from './sync/use-activity-writes';
import { usePhotoPicker } from './use-photo-picker';

interface ActivityFormProps {
  fieldName: string | undefined;
  initialValues: ActivityFormValues;
  /** Undefined for a new activity. */
  activity?: LocalActivity;
}

export function ActivityForm({ fieldName, initialValues, activity }: ActivityFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { saveActivity, deleteActivity } = useActivityWrites();

  function closeForm(message: string) {
    showToast(message);
    navigation.goBack();
  }

  const form = useForm({
    schema: createActivityFormSchema(useLanguage()),
    initialValues,
    worksOffline: true,
    submit: (input, values) =>
      saveActivity({
        id: values.id,
        input,
        original: activity,
        photo: getPhotoChange(values, initialValues),
      }),
    onSuccess: () => closeForm(t('activities.saved')),
  });
  const { saveDraft, isRestoring } = useActivityDraft(form);
  const photoPicker = usePhotoPicker(form, saveDraft);
  // A photo is resized after its picker closes, and a save in that time would omit it.
  const isPhotoPending = photoPicker.picking.isPending || isRestoring;

  const deletion = useMutation({ mutationFn: deleteActivity });
  // An effect runs after the render that disables the discard guard, which `onSuccess` may precede.
  const reportDeletion = useEffectEvent(() => closeForm(t('activities.deletion.done')));
  useEffect(() => {
    if (deletion.isSuccess) reportDeletion();
  }, [deletion.isSuccess]);

  const deleteButton = activity && (
    <DeleteButton
      label={t('activities.deletion.action')}
      dialogTitle={t('activities.deletion.title')}
      dialogMessage={t('activities.deletion.message')}
      isDeleting={deletion.isPending}
      onDelete={() => deletion.mutateAsync(activity)}
    />
  );

  return (
    <FormScreen
      form={{ ...form, canSubmit: !isPhotoPending }}
      title={t(activity ? 'activities.editTitle' : 'activities.newTitle')}
      subtitle={fieldName}
      submitLabel={t('ui.save')}
      actions={deleteButton}
      canDiscard={deletion.isSuccess}
    >
      <ScrollContent>
        <ActivityInputs />
        <PhotoField activity={activity} picker={photoPicker} />
      </ScrollContent>
    </FormScreen>
  );
}
