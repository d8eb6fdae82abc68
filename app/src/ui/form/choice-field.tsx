import { ChoiceGroup, type ChoiceGroupProps } from '../choice-group';
import { LabeledControl } from './labeled-control';
import { useFormField } from './use-form-field';

interface ChoiceFieldProps<Value> extends Omit<ChoiceGroupProps<Value>, 'value' | 'onChange'> {
  name: string;
  hint?: string;
  /** Replaces the update of the form, for a choice that changes other values too. */
  onChange?: (value: Value) => void;
}

export function ChoiceField<Value>({ name, hint, onChange, ...props }: ChoiceFieldProps<Value>) {
  const { value, setValue, errorText } = useFormField<Value>(name, { context: 'choice' });
  return (
    <LabeledControl label={props.label} hint={hint} errorText={errorText}>
      <ChoiceGroup value={value} onChange={onChange ?? setValue} {...props} />
    </LabeledControl>
  );
}
