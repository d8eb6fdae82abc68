import { Alert } from '@mui/material';
import { flattenObject } from 'es-toolkit';
import { useEffect } from 'react';
import { useRecordContext } from 'react-admin';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { useText } from '../i18n/use-text';
import { useRestoredDraft, useSaveDraftOnExpiry } from './use-draft';

interface Draft {
  changes: [path: string, value: unknown][];
  /** Of the record that was being edited. */
  version?: number;
}

/** Keeps the changed inputs of the surrounding form as a draft. `name` is unique on its page. */
export function FormDraft({ name }: { name: string }) {
  const t = useText();
  const { setValue } = useFormContext();
  const { isReady, defaultValues = {} } = useFormState();
  const version = useRecordContext<{ version?: number }>()?.version;

  const defaultByPath = flattenObject(defaultValues);
  const changes = Object.entries(flattenObject(useWatch())).filter(
    ([path, value]) => value !== defaultByPath[path],
  );
  useSaveDraftOnExpiry(name, changes.length > 0 ? { changes, version } : undefined);

  const restoredDraft = useRestoredDraft(name) as Draft | undefined;
  useEffect(() => {
    // Before `isReady`, react-admin's first reset of the form would discard the values.
    if (!isReady || !restoredDraft) return;
    for (const [path, value] of restoredDraft.changes) setValue(path, value, { shouldDirty: true });
  }, [isReady, restoredDraft, setValue]);

  if (!restoredDraft || restoredDraft.version === version) return null;
  // The record was loaded again after the sign-in, so its save will report no edit conflict.
  return (
    <Alert severity="warning" sx={{ mb: 2 }}>
      {t('editing.changedWhileSignedOut')}
    </Alert>
  );
}
