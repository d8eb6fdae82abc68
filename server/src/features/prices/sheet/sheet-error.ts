import type { SheetRefusal } from '@farm/core/prices/import-schemas';
import { describeSheetFault, type SheetFault } from '@farm/core/prices/sheet-fault';

export class SheetError extends Error {
  override readonly name = 'SheetError';
  readonly fault: SheetFault;

  constructor(fault: SheetFault) {
    super(describeSheetFault(fault, 'en'));
    this.fault = fault;
  }
}

/** Rethrows any error but a `SheetError`. */
export function toRefusal(error: unknown): SheetRefusal {
  if (!(error instanceof SheetError)) throw error;
  return { status: 'refused', faults: [error.fault] };
}
