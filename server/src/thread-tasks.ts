import { MINUTE_MS } from '@farm/core/calendar/durations';

import type { ThreadTaskTable } from './threads/thread-task';

const SHEET_TASK_LIMITS = {
  maxHeapMb: 512,
  timeoutMs: 120_000,
  maxQueueLength: 8,
  limitCode: 'bodyTooLarge',
} as const;

/** Synchronous work that can take seconds. Features call it through `Services['threads']`. */
export const threadTasks = {
  printRecordPdf: {
    load: async () => (await import('./features/record/pdf/print-record-pdf')).printRecordPdf,
    maxHeapMb: 2048,
    timeoutMs: 10 * MINUTE_MS,
    maxQueueLength: 1000,
    limitCode: 'serviceUnavailable',
  },
  convertBoundaryFile: {
    load: async () => (await import('./features/boundaries/read-parcels')).convertBoundaryFile,
    maxHeapMb: 512,
    timeoutMs: 60_000,
    maxQueueLength: 32,
    limitCode: 'boundaryFileTooComplex',
  },
  inspectSheet: {
    load: async () => (await import('./features/prices/sheet/inspect-sheet')).inspectSheet,
    ...SHEET_TASK_LIMITS,
  },
  extractPrices: {
    load: async () => (await import('./features/prices/sheet/extract-prices')).extractPrices,
    ...SHEET_TASK_LIMITS,
  },
} satisfies ThreadTaskTable;
