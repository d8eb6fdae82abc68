import { type CalendarDate, calendarDateSchema } from '@farm/core/calendar/calendar-date';
import type { SheetLayout } from '@farm/core/prices/mapping-schemas';
import { LinearProgress, TextField } from '@mui/material';
import type { ReactNode } from 'react';

import { useFormats } from '../../../i18n/use-formats';
import { useText } from '../../../i18n/use-text';
import { useSheetInspection } from './use-sheet-inspection';

interface SheetDateInputProps {
  sheetId: string;
  layout: SheetLayout;
  typedDate: string | undefined;
  onChange: (typedDate: string) => void;
  /** `sheetDate` is undefined while the input holds no valid date. */
  children: (sheetDate: CalendarDate | undefined) => ReactNode;
}

/** The date of a sheet that has no date column. It defaults to the date above the header. */
export function SheetDateInput({
  sheetId,
  layout,
  typedDate,
  onChange,
  children,
}: SheetDateInputProps) {
  const t = useText();
  const { formatDate } = useFormats();
  const { inspection, isFetching } = useSheetInspection(sheetId, layout);
  if (isFetching) return <LinearProgress aria-label={t('priceImport.reading')} />;

  const suggestedDate = inspection?.suggestedSheetDate;
  const value = typedDate ?? suggestedDate ?? '';
  const hint = suggestedDate
    ? t('priceImport.sheetDateFound', { date: formatDate(suggestedDate) })
    : value === '' && t('priceImport.sheetDateMissing');
  return (
    <>
      <TextField
        type="date"
        label={t('priceImport.sheetDate')}
        value={value}
        helperText={hint}
        slotProps={{ inputLabel: { shrink: true } }}
        sx={{ maxWidth: 280 }}
        onChange={(event) => onChange(event.target.value)}
      />
      {children(calendarDateSchema.safeParse(value).data)}
    </>
  );
}
