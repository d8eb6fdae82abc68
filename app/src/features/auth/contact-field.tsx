import { useTranslation } from 'react-i18next';

import { TextField } from '../../ui/form/text-field';

interface ContactFieldProps {
  label?: string;
  hint?: string;
  onSubmit?: () => void;
}

export function ContactField({ label, hint, onSubmit }: ContactFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      name="contact"
      label={label ?? t('auth.contact')}
      hint={hint}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      onSubmitEditing={onSubmit}
    />
  );
}
