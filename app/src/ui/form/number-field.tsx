import { parseNumber } from '@farm/core/numbers/parse-number';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n/use-language';
import { TextField, type TextFieldProps } from './text-field';
import { useFormField } from './use-form-field';

interface NumberFieldProps extends TextFieldProps {
  /** Writes the parsed number with its unit, for the line under the input. */
  formatValue: (value: number) => string;
}

/** Shows the number that it reads. The form holds the text: see `createTypedNumberSchema`. */
export function NumberField({ formatValue, hint, ...props }: NumberFieldProps) {
  const { t } = useTranslation();
  const parsed = parseNumber(useFormField<string>(props.name).value, useLanguage());
  return (
    <TextField
      inputMode="decimal"
      returnKeyType="done"
      autoCorrect={false}
      hint={'value' in parsed ? t('numbers.echo', { value: formatValue(parsed.value) }) : hint}
      {...props}
    />
  );
}
