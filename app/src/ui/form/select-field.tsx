import type { Option } from '../option';
import { Select } from './select';
import { useFormField } from './use-form-field';

interface SelectFieldProps<Value> {
  name: string;
  label: string;
  options: readonly Option<Value>[];
}

export function SelectField<Value>({ name, ...props }: SelectFieldProps<Value>) {
  const { value, setValue, errorText } = useFormField<Value>(name, { context: 'choice' });
  return <Select {...props} value={value} errorText={errorText} onChange={setValue} />;
}
