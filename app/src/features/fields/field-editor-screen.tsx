import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { LoadingScreen } from '../../ui/loading-screen';
import { FieldForm } from './field-form';
import { useField } from './field-queries';

export function FieldEditorScreen({ route }: ScreenProps<'FieldEditor'>) {
  const fieldId = route.params?.fieldId;
  return fieldId === undefined ? <FieldForm /> : <SavedFieldEditor fieldId={fieldId} />;
}

function SavedFieldEditor({ fieldId }: { fieldId: string }) {
  const { t } = useTranslation();
  const fieldQuery = useField(fieldId);
  if (fieldQuery.data) return <FieldForm field={fieldQuery.data} />;
  return <LoadingScreen title={t('fields.editTitle')} query={fieldQuery} />;
}
