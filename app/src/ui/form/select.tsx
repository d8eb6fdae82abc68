import { foldText } from '@farm/core/text/fold-text';
import { useState } from 'react';

import type { Option } from '../option';
import { SearchDialog } from '../search-dialog';
import { PickerButton } from './picker-button';

interface SelectProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  errorText?: string;
  onChange: (value: Value) => void;
}

/** One of many options, chosen from a searchable list. */
export function Select<Value>({ label, options, value, errorText, onChange }: SelectProps<Value>) {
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
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
