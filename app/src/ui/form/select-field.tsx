import { foldText } from '@farm/core/text/fold-text';
import { useState } from 'react';

import type { Option } from '../option';
import { SearchDialog } from '../search-dialog';
import { PickerButton } from './picker-button';
import { useFormField } from './use-form-field';

interface SelectFieldProps<Value> {
  name: string;
  label: string;
  options: readonly Option<Value>[];
}

/** One of many options, chosen from a searchable list. */
export function SelectField<Value>({ name, label, options }: SelectFieldProps<Value>) {
  const { value, setValue, errorText } = useFormField<Value>(name);
  const [isOpen, setIsOpen] = useState(false);

  const findOptions = (searchText: string) =>
    options.filter((option) => foldText(option.label).includes(foldText(searchText)));

  return (
    <>
      <PickerButton
        label={label}
        icon="chevron-down"
        valueText={options.find((option) => option.value === value)?.label}
        errorText={errorText}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <SearchDialog
          title={label}
          findOptions={findOptions}
          onSelect={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
