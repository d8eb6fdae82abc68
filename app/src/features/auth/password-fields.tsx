import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '../../ui/form/password-field';

export function CurrentPasswordField({ autoFocus }: { autoFocus?: boolean }) {
  const { t } = useTranslation();
  const { handleSubmit } = useFormikContext();
  return (
    <PasswordField
      name="password"
      label={t('auth.password')}
      autoComplete="current-password"
      autoFocus={autoFocus}
      onSubmitEditing={() => handleSubmit()}
    />
  );
}

export function NewPasswordField({ autoFocus }: { autoFocus?: boolean }) {
  const { t } = useTranslation();
  return (
    <PasswordField
      name="password"
      label={t('auth.newPassword')}
      hint={t('auth.newPasswordHint')}
      autoComplete="new-password"
      autoFocus={autoFocus}
    />
  );
}
