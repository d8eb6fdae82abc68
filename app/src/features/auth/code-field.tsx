import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextField } from '../../ui/form/text-field';
import { Text } from '../../ui/text';
import { formatContact } from './format-contact';

/** The form's `code`, under the contact that it was sent to. */
export function CodeField({ contact }: { contact: string }) {
  const { t } = useTranslation();
  const { handleSubmit } = useFormikContext();
  return (
    <>
      <View>
        <Text color="mutedText">{t('auth.codeSentTo')}</Text>
        <Text variant="screenTitle">{formatContact(contact)}</Text>
      </View>
      <TextField
        name="code"
        label={t('auth.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => handleSubmit()}
      />
    </>
  );
}
