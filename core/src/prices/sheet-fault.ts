import { z } from 'zod';

import type { Language } from '../text/language';
import { sheetFaultMessages } from './sheet-fault-messages';

const ROW_LABEL = { en: 'Row', tr: 'Satır' };

/** A reason why a sheet cannot be imported. */
export const sheetFaultSchema = z.object({
  cause: z.enum(Object.keys(sheetFaultMessages) as (keyof typeof sheetFaultMessages)[]),
  /** Counted from 1, empty rows included. */
  rowNumber: z.int().optional(),
  otherRowNumber: z.int().optional(),
  column: z.string().optional(),
  value: z.string().optional(),
  limit: z.number().optional(),
});

export type SheetFault = z.infer<typeof sheetFaultSchema>;

export function describeSheetFault(fault: SheetFault, language: Language): string {
  const values = { ...fault, limit: fault.limit?.toLocaleString(language) };
  const text = sheetFaultMessages[fault.cause][language].replace(
    /\{(\w+)\}/g,
    (_placeholder, name: keyof SheetFault) => String(values[name]),
  );
  return fault.rowNumber ? `${ROW_LABEL[language]} ${fault.rowNumber}: ${text}` : text;
}
