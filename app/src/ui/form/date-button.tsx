import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import { useState } from 'react';

import { useFormats } from '../../i18n/use-formats';
import { DateDialog } from '../date-dialog';
import { PickerButton } from './picker-button';

export interface DateButtonProps {
  label: string;
  value: CalendarDate | null;
  hint?: string;
  errorText?: string;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
  onClear?: () => void;
}

/** Shows a date and opens a calendar. Inside a form, use `DateField`. */
export function DateButton({ value, minDate, maxDate, onChange, ...button }: DateButtonProps) {
  const { formatDate } = useFormats();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        {...button}
        icon="calendar-month-outline"
        valueText={value === null ? undefined : formatDate(value)}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateDialog
          title={button.label}
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
