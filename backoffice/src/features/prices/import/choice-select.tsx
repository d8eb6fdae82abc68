import { toColumnKey } from '@farm/core/prices/column-key';
import { MenuItem, TextField, Typography } from '@mui/material';
import { hashKey } from '@tanstack/react-query';

import { useText } from '../../../i18n/use-text';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** A cell of the column that the choice names. */
  sample?: string;
}

interface ChoiceSelectProps<Value> {
  label: string;
  hint?: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A required select of JSON values. A `value` that is not among `choices` is shown as an error. */
export function ChoiceSelect<const Value>({
  label,
  hint,
  choices,
  value,
  onChange,
}: ChoiceSelectProps<Value>) {
  const t = useText();
  const selectedIndex = choices.findIndex(
    (choice) => toChoiceKey(choice.value) === toChoiceKey(value),
  );
  const isMissing = selectedIndex === -1;
  const errorText = t(value ? 'priceMapping.missingChoice' : 'required');

  function selectChoice(index: number) {
    const choice = choices[index];
    if (choice) onChange(choice.value);
  }

  return (
    <TextField
      select
      label={label}
      value={isMissing ? '' : selectedIndex}
      error={isMissing}
      helperText={isMissing ? errorText : hint}
      onChange={(event) => selectChoice(Number(event.target.value))}
    >
      {choices.map((choice, index) => (
        <MenuItem key={index} value={index}>
          {choice.label}
          <Typography
            variant="caption"
            color="textSecondary"
            noWrap
            sx={{ ml: 1.5, maxWidth: 240 }}
          >
            {choice.sample}
          </Typography>
        </MenuItem>
      ))}
    </TextField>
  );
}

/** A saved column name also matches a header with other letter case, spacing or punctuation. */
function toChoiceKey(value: unknown): string {
  return toColumnKey(hashKey([value]));
}
