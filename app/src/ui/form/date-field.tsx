import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import { useState } from 'react';

import { useFormats } from '../../i18n/use-formats';
import { DateDialog } from '../date-dialog';
import { PickerButton } from './picker-button';
import { useFormField } from './use-form-field';

interface DateFieldProps {
  /** Names a `CalendarDate | null` value of the form. */
  name: string;
  label: string;
  hint?: string;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  /** Offers a button that sets the value to null. */
  isOptional?: boolean;
}

export function DateField({ name, label, hint, minDate, maxDate, isOptional }: DateFieldProps) {
  const { formatDate } = useFormats();
  const { value, setValue, errorText } = useFormField<CalendarDate | null>(name);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        label={label}
        icon="calendar-month-outline"
        valueText={value === null ? undefined : formatDate(value)}
        hint={hint}
        errorText={errorText}
        onOpen={() => setIsOpen(true)}
        onClear={isOptional ? () => setValue(null) : undefined}
      />
      {isOpen && (
        <DateDialog
          title={label}
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
