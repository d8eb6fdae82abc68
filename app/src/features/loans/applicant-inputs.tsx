import { NATIONAL_ID_LENGTH } from '@farm/core/loans/national-id';
import { useTranslation } from 'react-i18next';

import { Checkbox } from '../../ui/checkbox';
import { LabeledControl } from '../../ui/form/labeled-control';
import { TextField } from '../../ui/form/text-field';
import { useFormField } from '../../ui/form/use-form-field';
import { Text } from '../../ui/text';

/** Opts out of autofill and of the keyboard's suggestions, both of which would store the number. */
export function NationalIdField({ maskedStoredId }: { maskedStoredId: string | undefined }) {
  const { t } = useTranslation();
  return (
    <TextField
      name="nationalId"
      label={t('loans.nationalId')}
      hint={t(maskedStoredId ? 'loans.form.storedNationalIdHint' : 'loans.form.nationalIdHint')}
      placeholder={maskedStoredId}
      inputMode="numeric"
      returnKeyType="done"
      maxLength={NATIONAL_ID_LENGTH}
      autoComplete="off"
      autoCorrect={false}
      importantForAutofill="no"
    />
  );
}

export function ConsentField({ text }: { text: string }) {
  const { t } = useTranslation();
  const { value, setValue, errorText } = useFormField<boolean>('consent');
  return (
    <LabeledControl label={t('loans.consent')} errorText={errorText}>
      <Text variant="caption">{text}</Text>
      <Checkbox label={t('loans.form.giveConsent')} isChecked={value} onChange={setValue} />
    </LabeledControl>
  );
}
