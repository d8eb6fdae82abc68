import { parseNumber } from '@farm/core/numbers/parse-number';
import { TextInput } from 'react-admin';
import { useWatch } from 'react-hook-form';

import { useLanguage } from '../i18n/use-language';
import { type NumberValue, toInputText } from './number-value';

interface TypedNumberInputProps {
  source: string;
  label: string;
  /** Echoes the number that the text was read as. */
  formatEcho: (value: number) => string;
  /** Shown while there is no number to echo. */
  hint?: string;
}

/** Its form validates it with `createNumberValueSchema`. */
export function TypedNumberInput({ source, label, formatEcho, hint }: TypedNumberInputProps) {
  const language = useLanguage();
  const formatValue = (value: NumberValue) => toInputText(value, language);
  const parsed = parseNumber(
    formatValue(useWatch<Record<string, NumberValue>>({ name: source })),
    language,
  );

  return (
    <TextInput
      source={source}
      label={label}
      format={formatValue}
      helperText={'value' in parsed ? `= ${formatEcho(parsed.value)}` : hint}
      slotProps={{ htmlInput: { inputMode: 'decimal' } }}
    />
  );
}
