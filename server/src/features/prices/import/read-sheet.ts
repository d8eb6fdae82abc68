import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type {
  InspectionRequest,
  PreviewRequest,
  SheetRefusal,
} from '@farm/core/prices/import-schemas';

import { createInvalidInputError, ProblemError } from '../../../http/problem-error';
import type { Services } from '../../../services';

export type SheetServices = Pick<Services, 'db' | 'clock' | 'settings' | 'threads'>;

export function readSheetInspection(
  { settings, threads }: SheetServices,
  bytes: Uint8Array,
  choices: InspectionRequest,
) {
  return threads
    .inspectSheet({ bytes, choices, timeZone: settings.TIME_ZONE })
    .catch(translateLimitError);
}

export async function readSheetPrices(
  { clock, settings, threads }: SheetServices,
  bytes: Uint8Array,
  request: PreviewRequest,
) {
  const today = clock.getToday();
  const { mapping } = request;
  const sheetDate = mapping.date.kind === 'sheet' ? requireSheetDate(request, today) : null;
  return threads
    .extractPrices({ bytes, mapping, sheetDate, today, timeZone: settings.TIME_ZONE })
    .catch(translateLimitError);
}

function requireSheetDate({ sheetDate }: PreviewRequest, today: CalendarDate): CalendarDate {
  if (sheetDate && sheetDate <= today) return sheetDate;
  throw createInvalidInputError([
    { path: 'sheetDate', message: sheetDate ? 'futureDate' : 'required' },
  ]);
}

function translateLimitError(error: unknown): SheetRefusal {
  if (!(error instanceof ProblemError && error.code === 'bodyTooLarge')) throw error;
  return { status: 'refused', faults: [{ cause: 'tooComplex' }] };
}
