import type { ApplicationStatus } from '@farm/core/loans/status-rules';

import { type StoredApplication, toApplication } from './application-store';

/** The application as it stood on reaching `status`, however much later this is called. */
export function buildApplicationExport(stored: StoredApplication, status: ApplicationStatus) {
  const application = toApplication(stored);
  const eventIndex = application.history.findIndex((event) => event.status === status);
  const history = application.history.slice(0, eventIndex + 1);
  return {
    ...application,
    status,
    history,
    updatedAt: history.at(-1)?.at,
    encryptedNationalId: stored.encryptedNationalId.toString('base64'),
  };
}
