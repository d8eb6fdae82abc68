import { useTranslation } from 'react-i18next';

import { TextField } from '../../ui/form/text-field';

export function ContactField({ onSubmit }: { onSubmit?: () => void }) {
  const { t } = useTranslation();
  return (
    <TextField
      name="contact"
      label={t('auth.contact')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      onSubmitEditing={onSubmit}
    />
  );
}
