import { findBoundaryProblem } from '@farm/core/fields/boundary';
import { createFieldFormSchema, type Field } from '@farm/core/fields/schemas';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../api/use-today';
import { DeleteButton } from '../../ui/form/delete-button';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { useToast } from '../../ui/toast';
import { EMPTY_BOUNDARY } from './boundary-edits';
import { BoundaryMap } from './boundary-map';
import { FieldDetailsSheet } from './field-details-sheet';
import { useDeleteField, useSaveField } from './field-mutations';

/** Edits `field`, or adds a field when it is undefined. */
export function FieldForm({ field }: { field?: Field }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [rejectedBoundary, setRejectedBoundary] = useState<Field['polygon']>();

  const form = useForm({
    schema: createFieldFormSchema(useToday()),
    initialValues: {
      name: field?.name ?? '',
      crop: field?.crop ?? null,
      sowingDate: field?.sowingDate ?? null,
      irrigated: field?.irrigated ?? false,
      polygon: field?.polygon ?? EMPTY_BOUNDARY,
    },
    submit: useSaveField(field),
    onSuccess: () => {
      showToast(t('fields.saved'));
      navigation.goBack();
    },
  });

  const deletion = useDeleteField(() => {
    showToast(t('fields.deletion.done'));
    navigation.dispatch(StackActions.popToTop());
  });

  const { polygon } = form.values;
  const problem = findBoundaryProblem(polygon);
  // Every boundary starts with too few points, so that is an error only on saving.
  const isUnfinished = problem === 'tooFewVertices' && polygon !== rejectedBoundary;
  const shouldOpenSheet = problem === null && !isSheetOpen && !form.isValid;

  function handleSubmit() {
    if (problem) {
      setRejectedBoundary(polygon);
      setIsSheetOpen(false);
    } else if (shouldOpenSheet) {
      setIsSheetOpen(true);
    } else {
      form.handleSubmit();
    }
  }

  const deleteButton = field && (
    <DeleteButton
      label={t('fields.deletion.action')}
      dialogTitle={t('fields.deletion.title', { name: field.name })}
      dialogMessage={t('fields.deletion.message')}
      isDeleting={deletion.isPending}
      onDelete={() => deletion.mutateAsync(field.id)}
    />
  );

  return (
    <FormScreen
      form={{ ...form, handleSubmit }}
      title={t(field ? 'fields.editTitle' : 'fields.newTitle')}
      submitLabel={t(shouldOpenSheet ? 'fields.continue' : 'ui.save')}
      actions={deleteButton}
      canDiscard={deletion.isPending || deletion.isSuccess}
    >
      <BoundaryMap field={field} problem={isUnfinished ? null : problem} isCovered={isSheetOpen} />
      <FieldDetailsSheet name={form.values.name} isOpen={isSheetOpen} onOpenChange={setIsSheetOpen}>
        <TextField name="name" label={t('fields.details.name')} returnKeyType="done" />
      </FieldDetailsSheet>
    </FormScreen>
  );
}
