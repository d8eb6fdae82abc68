import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { z } from 'zod';

import type { ScreenProps } from '../../navigation/routes';
import { useDraftStore } from '../../offline/draft-store';
import { useServices } from '../../services/services';
import type { Form } from '../../ui/form/use-form';
import { useErrorToast } from '../../ui/toast';
import { type ActivityFormValues, formValuesSchema } from './form-values';

const DRAFT_KEY = 'activity';

const draftSchema = z.object({ activityId: z.string().optional(), values: formValuesSchema });

/** Keeps a draft of the changed form, and restores one. `saveDraft` stores it at once. */
export function useActivityDraft(form: Form<ActivityFormValues>) {
  const { values, dirty, setValues, setFieldValue } = form;
  const { activityId, restoresDraft } = useRoute<ScreenProps<'ActivityForm'>['route']>().params;
  const { photos } = useServices();
  const drafts = useDraftStore();
  const wasChangedRef = useRef(false);

  const saveDraft = () => drafts.write(DRAFT_KEY, { activityId, values });

  async function restoreDraft() {
    const draft = await drafts.read(DRAFT_KEY, draftSchema);
    if (!draft) return;
    await setValues(draft.values);
    const newPhotoBase64 = await photos.recoverPhoto();
    if (newPhotoBase64 !== null) await setFieldValue('newPhotoBase64', newPhotoBase64);
  }

  const restoration = useMutation({ mutationFn: restoreDraft, onError: useErrorToast() });
  const handleMount = useEffectEvent(() => {
    if (restoresDraft) restoration.mutate();
  });
  useEffect(() => handleMount(), []);

  const handleChange = useEffectEvent(() => {
    // A change back to the initial values must replace the draft too.
    if (dirty) wasChangedRef.current = true;
    // A storage failure must not interrupt typing. Saving the form reports it.
    if (wasChangedRef.current) saveDraft().catch(() => undefined);
  });
  useEffect(() => handleChange(), [values]);

  return { saveDraft, isRestoring: restoration.isPending };
}

/** Reopens a form that the user never closed. Call it in the stack's first screen. */
export function useDraftRecovery() {
  const navigation = useNavigation();
  const drafts = useDraftStore();

  const reopenForm = useEffectEvent(async () => {
    const draft = await drafts.read(DRAFT_KEY, draftSchema);
    if (!draft) return;
    const { fieldId } = draft.values;
    navigation.navigate('FieldDetail', { fieldId, tab: 'activities' });
    navigation.navigate('ActivityForm', {
      fieldId,
      activityId: draft.activityId,
      restoresDraft: true,
    });
  });
  useEffect(() => void reopenForm(), []);
  useDraftCleanup();
}

/** Deletes the draft when its form closes. A killed process or a forced sign-out keeps it. */
function useDraftCleanup() {
  const drafts = useDraftStore();
  // Not `beforeRemove`, which also fires when the user then chooses to keep editing.
  const isFormOpen = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'ActivityForm'),
  );
  const wasFormOpenRef = useRef(false);

  useEffect(() => {
    if (wasFormOpenRef.current && !isFormOpen) void drafts.delete(DRAFT_KEY);
    wasFormOpenRef.current = isFormOpen;
  }, [isFormOpen, drafts]);
}
