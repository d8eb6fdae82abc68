import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../confirm-dialog';
import { IconButton } from '../icon-button';
import { useErrorToast } from '../toast';

interface DeleteButtonProps {
  label: string;
  dialogTitle: string;
  dialogMessage: string;
  isDeleting: boolean;
  /** A rejection closes the dialog and is shown in a toast. */
  onDelete: () => Promise<unknown>;
}

/** A header button that deletes the form's record after a confirmation. */
export function DeleteButton({
  label,
  dialogTitle,
  dialogMessage,
  isDeleting,
  onDelete,
}: DeleteButtonProps) {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function reportError(error: unknown) {
    setIsConfirming(false);
    showErrorToast(error);
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color="onFrame"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={dialogTitle}
        message={dialogMessage}
        confirmLabel={t('ui.delete')}
        isLoading={isDeleting}
        onConfirm={() => void onDelete().catch(reportError)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
