import { buffer } from 'node:stream/consumers';

import type { ApplicationStatus } from '@farm/core/loans/status-rules';
import type { Language } from '@farm/core/text/language';

import type { Database } from '../../db/database';
import type { Services } from '../../services';
import { createZipStream } from '../../zip/zip-stream';
import { readFullSubmission, type StoredApplication, toApplication } from './application-store';

/** A ZIP file of the application as it stood on reaching `status`, however much later this is called. */
export async function buildApplicationExport(
  { threads }: Pick<Services, 'threads'>,
  db: Database,
  stored: StoredApplication,
  { status, language }: { status: ApplicationStatus; language: Language },
): Promise<Buffer> {
  const { submission, records } = await readFullSubmission(db, stored.ownerId, stored.id);
  const json = JSON.stringify({ ...describeApplicationAt(stored, status), records });
  const pdf = await threads.printRecordPdf({
    records,
    language,
    producerName: submission.applicant.displayName,
    referenceNumber: stored.referenceNumber,
  });
  return buffer(
    createZipStream([
      { path: 'application.json', chunks: [json], compress: true },
      { path: 'record.pdf', chunks: [pdf], compress: false },
    ]),
  );
}

function describeApplicationAt(stored: StoredApplication, status: ApplicationStatus) {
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
