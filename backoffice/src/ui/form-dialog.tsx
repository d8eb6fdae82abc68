import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from '@mui/material';
import type { FieldValues } from 'react-hook-form';

import { useText } from '../i18n/use-text';
import { ErrorAlert } from './error-alert';
import { SchemaForm, type SchemaFormProps } from './schema-form';

interface FormDialogProps<Values extends FieldValues> extends SchemaFormProps<Values> {
  title: string;
  description: string;
  submitLabel: string;
  mutation: { isPending: boolean; error: Error | null };
  onCancel: () => void;
}

export function FormDialog<Values extends FieldValues>(props: FormDialogProps<Values>) {
  const { title, description, submitLabel, mutation, onCancel, children, ...formProps } = props;
  const t = useText();

  // A click beside the dialog must not discard what was typed.
  function handleClose(_event: unknown, reason: string) {
    if (reason === 'escapeKeyDown' && !mutation.isPending) onCancel();
  }

  return (
    <Dialog open fullWidth onClose={handleClose}>
      <SchemaForm {...formProps}>
        <DialogTitle>{title}</DialogTitle>
        <DialogContent>
          <DialogContentText sx={{ mb: 2 }}>{description}</DialogContentText>
          {children}
          <ErrorAlert error={mutation.error} />
        </DialogContent>
        <DialogActions>
          <Button disabled={mutation.isPending} onClick={onCancel}>
            {t('ui.cancel')}
          </Button>
          <Button type="submit" variant="contained" loading={mutation.isPending}>
            {submitLabel}
          </Button>
        </DialogActions>
      </SchemaForm>
    </Dialog>
  );
}
