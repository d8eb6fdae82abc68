import type { Readable } from 'node:stream';

import { MAX_PAGE_SIZE, type Page, type PageQuery } from '@farm/core/api/route';
import { chunk } from 'es-toolkit';
import type { NotNull } from 'kysely';

import { consumeRateLimit, type RateLimit } from '../../http/rate-limits';
import type { Services } from '../../services';
import { createZipStream, type ZipEntry } from '../../zip/zip-stream';
import { readProfileRow } from '../auth/profile-row';
import { listAllApplications, readFullSubmission } from '../loans/application-store';
import { listNotifications } from '../notifications/inbox';
import { type RowBatches, streamCsv } from './export-csv';
import { exportReadmes } from './export-readme';
import {
  fieldTables,
  ownerTables,
  photoPath,
  type RowQuery,
  selectOwnedFields,
} from './export-tables';

const FIELDS_PER_QUERY = 10;

const EXPORTS_PER_OWNER: RateLimit = {
  name: 'exportsPerOwner',
  maxPerHour: 10,
  problemCode: 'rateLimited',
};

export type ExportServices = Pick<Services, 'db' | 'pool' | 'settings' | 'fileStore'>;

type FieldQuery = ReturnType<typeof selectOwnedFields>;

/** It opens no transaction, because a slow download would hold its connection for minutes. */
export async function exportAccount(services: ExportServices, ownerId: string): Promise<Readable> {
  await consumeRateLimit(services, EXPORTS_PER_OWNER, ownerId);
  return createZipStream(generateEntries(services, ownerId));
}

async function* generateEntries(services: ExportServices, ownerId: string) {
  const { db } = services;
  const { language } = await readProfileRow(db, ownerId);
  yield { path: 'README.txt', chunks: [exportReadmes[language]], compress: true };

  for (const [name, selectRows] of Object.entries(ownerTables)) {
    yield createCsvEntry(name, [await selectRows(db, ownerId).execute()]);
  }
  yield* generateApplicationEntries(services, ownerId);
  yield createCsvEntry(
    'notifications',
    readPages((query) => listNotifications(db, ownerId, query)),
  );

  const allFields = selectOwnedFields(db, ownerId);
  const fieldIds = (await allFields.execute()).map(({ fieldId }) => fieldId);
  const fieldBatches = chunk(fieldIds, FIELDS_PER_QUERY).map((ids) =>
    allFields.where('fields.id', 'in', ids),
  );
  for (const [name, selectRows] of Object.entries(fieldTables)) {
    yield createCsvEntry(name, executeQueries(fieldBatches.map(selectRows)));
  }
  for (const fields of fieldBatches) yield* generatePhotoEntries(services, fields);
}

async function* generateApplicationEntries({ db }: ExportServices, ownerId: string) {
  const applications = await listAllApplications(db, ownerId);
  yield createCsvEntry('applications', [applications]);
  for (const { id, referenceNumber } of applications.filter(
    ({ submission }) => submission !== null,
  )) {
    const { records } = await readFullSubmission(db, ownerId, id);
    const path = `submitted-records/${referenceNumber}.json`;
    yield { path, chunks: [JSON.stringify(records)], compress: true };
  }
}

async function* generatePhotoEntries({ fileStore }: ExportServices, fields: FieldQuery) {
  const photos = await fields
    .innerJoin('activities', 'activities.fieldId', 'fields.id')
    .select(['photoKey', photoPath.as('path')])
    .where('photoKey', 'is not', null)
    .$narrowType<{ photoKey: NotNull }>()
    .execute();
  for (const { photoKey, path } of photos) {
    const photo = await fileStore.getFile(photoKey);
    // The owner may delete a photo during the download.
    if (photo) yield { path, chunks: [photo], compress: false };
  }
}

function createCsvEntry(name: string, batches: RowBatches): ZipEntry {
  return { path: `${name}.csv`, chunks: streamCsv(batches), compress: true };
}

async function* executeQueries(queries: RowQuery[]) {
  for (const query of queries) yield await query.execute();
}

async function* readPages(readPage: (query: PageQuery) => Promise<Page<object>>) {
  let cursor: string | undefined;
  do {
    const page = await readPage({ limit: MAX_PAGE_SIZE, cursor });
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
}
