import { type DestinationStream, type Logger, pino } from 'pino';

import type { Settings } from '../settings';

/** Writes JSON lines to `destination`, or to standard output. */
export function createLogger(
  level: Settings['LOG_LEVEL'],
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level,
      serializers: {
        // The query string is left out because it can hold coordinates or search text.
        req: (request: { method: string; url: string }) => ({
          method: request.method,
          path: request.url.split('?')[0],
        }),
      },
      // PostgreSQL puts the offending row's values in these properties of its errors.
      redact: { paths: ['err.detail', 'err.where'], remove: true },
    },
    destination,
  );
}
