import { type ReactElement, useState } from 'react';
import {
  Create,
  Edit,
  type RaRecord,
  useCreatePath,
  useEditContext,
  useNotify,
  useResourceContext,
} from 'react-admin';
import { Navigate } from 'react-router';

import { useText } from '../i18n/use-text';
import { ErrorAlert, SILENT_QUERY_OPTIONS } from './error-alert';

/** The create and edit pages of a resource whose records have a `version`. */
export function createFormPages(form: ReactElement, maxWidthPx = 760) {
  return {
    create: <FormPage mode="create" form={form} maxWidthPx={maxWidthPx} />,
    edit: <FormPage mode="edit" form={form} maxWidthPx={maxWidthPx} />,
  };
}

interface FormPageProps {
  mode: 'create' | 'edit';
  form: ReactElement;
  maxWidthPx: number;
}

function FormPage({ mode, form, maxWidthPx }: FormPageProps) {
  const t = useText();
  const notify = useNotify();
  const createPath = useCreatePath();
  const resource = useResourceContext();
  const [isSaved, setIsSaved] = useState(false);

  // The form keeps its dirty values after a save, so it would block react-admin's own redirect.
  if (isSaved) return <Navigate to={createPath({ resource, type: 'list' })} />;

  const mutationOptions = {
    onSuccess: () => {
      notify(t('editing.saved'));
      setIsSaved(true);
    },
  };
  // The card's default, `hidden`, disables `position: sticky` inside it.
  const sx = {
    maxWidth: maxWidthPx,
    '& .RaCreate-card, & .RaEdit-card': { overflow: 'clip' },
    '& .RaEdit-main': { mt: 2 },
  };

  return mode === 'create' ? (
    <Create mutationOptions={mutationOptions} sx={sx}>
      {form}
    </Create>
  ) : (
    <Edit
      mutationMode="pessimistic"
      mutationOptions={mutationOptions}
      queryOptions={SILENT_QUERY_OPTIONS}
      // Not `error`, which would replace the form and its typed values when a refetch fails.
      actions={<RecordError />}
      transform={addVersion}
      sx={sx}
    >
      {form}
    </Edit>
  );
}

function RecordError() {
  const { error, refetch } = useEditContext();
  return <ErrorAlert error={error} onRetry={refetch} />;
}

function addVersion(values: object, options?: { previousData: RaRecord & { version: number } }) {
  return { ...values, version: options?.previousData.version };
}
