import type { ErrorParams } from '../../i18n/use-error-text';
import { TextInput, type TextInputProps } from '../text-input';
import { LabeledControl } from './labeled-control';
import { useFormField } from './use-form-field';

export interface TextFieldProps extends TextInputProps {
  name: string;
  label: string;
  hint?: string;
  errorParams?: ErrorParams;
}

export function TextField({ name, label, hint, errorParams, ...inputProps }: TextFieldProps) {
  const { value, setValue, errorText } = useFormField<string>(name, errorParams);
  return (
    <LabeledControl label={label} hint={hint} errorText={errorText}>
      <TextInput
        accessibilityLabel={label}
        value={value}
        onChangeText={setValue}
        error={errorText !== undefined}
        {...inputProps}
      />
    </LabeledControl>
  );
}
