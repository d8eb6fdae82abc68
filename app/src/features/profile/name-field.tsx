import { useTranslation } from 'react-i18next';

import { TextField } from '../../ui/form/text-field';
import type { TextInputProps } from '../../ui/text-input';

export function NameField(props: Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'>) {
  const { t } = useTranslation();
  return (
    <TextField
      name="displayName"
      label={t('profile.name')}
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}
