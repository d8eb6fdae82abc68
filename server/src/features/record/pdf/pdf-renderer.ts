import { Piscina } from 'piscina';

import type { RecordPdfInput } from './record-pdf-input';

/** With a second thread, one large application does not hold up every season's PDF. */
const MAX_THREAD_COUNT = 2;
const THREAD_IDLE_TIMEOUT_MS = 60_000;

export interface PdfRenderer {
  render: (input: RecordPdfInput) => Promise<Buffer>;
}

/** Layout is synchronous and can take seconds, so it runs in threads that start on demand. */
export function createPdfRenderer(threadUrl: URL): PdfRenderer {
  const pool = new Piscina<RecordPdfInput, Uint8Array>({
    filename: threadUrl.href,
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: THREAD_IDLE_TIMEOUT_MS,
  });
  return { render: async (input) => Buffer.from(await pool.run(input)) };
}
