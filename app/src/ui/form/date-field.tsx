import type { CalendarDate } from '@farm/core/calendar/calendar-date';

import { DateButton, type DateButtonProps } from './date-button';
import { useFormField } from './use-form-field';

interface DateFieldProps extends Pick<DateButtonProps, 'label' | 'hint' | 'minDate' | 'maxDate'> {
  /** Names a `CalendarDate | null` value of the form. */
  name: string;
  /** Offers a button that sets the value to null. */
  isOptional?: boolean;
}

export function DateField({ name, isOptional, ...button }: DateFieldProps) {
  const { value, setValue, errorText } = useFormField<CalendarDate | null>(name);
  return (
    <DateButton
      {...button}
      value={value}
      errorText={errorText}
      onChange={setValue}
      onClear={isOptional ? () => setValue(null) : undefined}
    />
  );
}
