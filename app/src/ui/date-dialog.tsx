import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { DatePickerModal, en, registerTranslation, tr } from 'react-native-paper-dates';

import { useToday } from '../api/use-today';
import { useLanguage } from '../i18n/use-language';
import { fromLocalDate, toLocalDate } from './local-date';

registerTranslation('en', en);
registerTranslation('tr', tr);

interface DateDialogProps {
  title: string;
  /** With null the calendar opens on today. */
  value: CalendarDate | null;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  /** Followed by `onClose`. */
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
}

/** A full-screen calendar. It is open for as long as it is mounted. */
export function DateDialog({ title, value, minDate, maxDate, onSelect, onClose }: DateDialogProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();

  return (
    <>
      {/* The calendar covers the dark header with the surface colour. */}
      <StatusBar style="auto" />
      <DatePickerModal
        visible
        mode="single"
        locale={language}
        label={title}
        saveLabel={t('ui.done')}
        uppercase={false}
        startWeekOnMonday
        date={toLocalDate(value ?? today)}
        validRange={{
          startDate: minDate === undefined ? undefined : toLocalDate(minDate),
          endDate: maxDate === undefined ? undefined : toLocalDate(maxDate),
        }}
        onDismiss={onClose}
        onConfirm={({ date }) => {
          if (date) onSelect(fromLocalDate(date));
          onClose();
        }}
      />
    </>
  );
}
