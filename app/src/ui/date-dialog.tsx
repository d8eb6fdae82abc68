import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { Calendar, en, registerTranslation, tr } from 'react-native-paper-dates';

import { useToday } from '../api/use-today';
import { useLanguage } from '../i18n/use-language';
import { FullScreenDialog } from './full-screen-dialog';
import { fromLocalDate, toLocalDate } from './local-date';
import { MIN_TARGET_SIZE, typography } from './theme';

registerTranslation('en', en);
registerTranslation('tr', tr);

/** The variants of the calendar's days and month, which are too small to read outdoors. */
const calendarFonts = { bodySmall: typography.label, titleSmall: typography.label };

// The library's fixed sizes, which no prop or theme value changes.
const WEEK_WIDTH = 7 * 46;
const MONTH_BUTTON_SIZE = 40;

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

/** A full-screen calendar on which one tap selects a day. It is open for as long as it is mounted. */
export function DateDialog({ title, value, minDate, maxDate, onSelect, onClose }: DateDialogProps) {
  const language = useLanguage();
  const today = useToday();
  const theme = useTheme();

  return (
    <FullScreenDialog title={title} onClose={onClose}>
      <ThemeProvider theme={{ ...theme, fonts: { ...theme.fonts, ...calendarFonts } }}>
        <CalendarScale>
          <Calendar
            mode="single"
            locale={language}
            startWeekOnMonday
            date={toLocalDate(value ?? today)}
            validRange={{
              startDate: minDate === undefined ? undefined : toLocalDate(minDate),
              endDate: maxDate === undefined ? undefined : toLocalDate(maxDate),
            }}
            onChange={({ date }) => {
              if (date) onSelect(fromLocalDate(date));
              onClose();
            }}
          />
        </CalendarScale>
      </ThemeProvider>
    </FullScreenDialog>
  );
}

/** Scales the calendar until its buttons reach `MIN_TARGET_SIZE` or a week fills the window. */
function CalendarScale({ children }: PropsWithChildren) {
  const { width } = useWindowDimensions();
  const scale = Math.min(MIN_TARGET_SIZE / MONTH_BUTTON_SIZE, width / WEEK_WIDTH);
  const unscaledSize = `${100 / scale}%` as const;

  return (
    <View style={styles.fill}>
      <View
        style={[
          styles.scaled,
          { width: unscaledSize, height: unscaledSize, transform: [{ scale }] },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scaled: { transformOrigin: 'top left' },
});
