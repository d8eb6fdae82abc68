import type { ReactNode } from 'react';
import { DeleteButton, SaveButton, SimpleForm, Toolbar } from 'react-admin';

import { useText } from '../i18n/use-text';
import { FormDraft } from './form-draft';
import { createFormResolver } from './form-resolver';

// After an edit conflict, a refresh loads the other editor's changes and keeps the typed ones.
const RESET_OPTIONS = { keepDirtyValues: true };

interface RecordFormProps {
  schema: Parameters<typeof createFormResolver>[0];
  defaultValues: object;
  isDeletable?: boolean;
  children: ReactNode;
}

export function RecordForm({
  schema,
  defaultValues,
  isDeletable = true,
  children,
}: RecordFormProps) {
  const t = useText();
  const toolbar = (
    <Toolbar sx={{ justifyContent: 'space-between' }}>
      <SaveButton />
      {isDeletable && (
        <DeleteButton
          mutationMode="pessimistic"
          confirmTitle={t('editing.deleteTitle')}
          confirmContent={t('editing.deleteWarning')}
          successMessage={t('editing.deleted')}
        />
      )}
    </Toolbar>
  );
  return (
    <SimpleForm
      resolver={createFormResolver(schema)}
      defaultValues={defaultValues}
      resetOptions={RESET_OPTIONS}
      warnWhenUnsavedChanges
      noValidate
      toolbar={toolbar}
    >
      <FormDraft name="record" />
      {children}
    </SimpleForm>
  );
}
