import type { Field } from '@farm/core/fields/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useErrorText } from '../../i18n/use-error-text';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { IconButton } from '../../ui/icon-button';
import { useToast } from '../../ui/toast';
import type { useDeleteField } from './field-mutations';

interface DeleteFieldButtonProps {
  field: Field;
  deletion: ReturnType<typeof useDeleteField>;
}

export function DeleteFieldButton({ field, deletion }: DeleteFieldButtonProps) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function openDialog() {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  function reportError(error: Error) {
    setIsConfirming(false);
    showToast(describeError(error));
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color="onFrame"
        label={t('fields.deletion.action')}
        onPress={openDialog}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('fields.deletion.title', { name: field.name })}
        message={t('fields.deletion.message')}
        confirmLabel={t('fields.deletion.confirm')}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate(field.id, { onError: reportError })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
