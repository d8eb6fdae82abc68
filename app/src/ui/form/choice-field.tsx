import { ChoiceGroup } from '../choice-group';
import type { Option } from '../option';
import { LabeledControl } from './labeled-control';
import { useFormField } from './use-form-field';

interface ChoiceFieldProps<Value> {
  name: string;
  label: string;
  options: readonly Option<Value>[];
}

export function ChoiceField<Value>({ name, label, options }: ChoiceFieldProps<Value>) {
  const { value, setValue, errorText } = useFormField<Value>(name);
  return (
    <LabeledControl label={label} errorText={errorText}>
      <ChoiceGroup label={label} options={options} value={value} onChange={setValue} />
    </LabeledControl>
  );
}
