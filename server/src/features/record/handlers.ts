import type { recordRoutes } from '@farm/core/record/routes';
import type { FieldRecord } from '@farm/core/record/schemas';

import type { Handlers } from '../../http/handlers';
import { createNotFoundError } from '../../http/problem-error';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limits';
import type { Services } from '../../services';
import { readProfileRow } from '../auth/profile-row';
import type { MeteredWeatherServices } from '../weather/metered-weather';
import { buildFieldRecord } from './field-record';
import { readRecordSources } from './record-sources';
import { loadRecordWeather } from './record-weather';

const PDFS_PER_OWNER: RateLimit = {
  name: 'pdfsPerOwner',
  maxPerHour: 120,
  problemCode: 'rateLimited',
};

export function createRecordHandlers(
  services: MeteredWeatherServices & Pick<Services, 'threads'>,
): Handlers<typeof recordRoutes> {
  const { db, clock, settings } = services;

  async function loadFieldRecord(ownerId: string, fieldId: string): Promise<FieldRecord> {
    const today = clock.getToday();
    const [source] = await readRecordSources(db, ownerId, [fieldId], today);
    if (!source) throw createNotFoundError('field', fieldId);
    const weather = await loadRecordWeather(services, ownerId, [source], today);
    return buildFieldRecord(source, { settings, today, weather });
  }

  return {
    getFieldRecord: ({ caller, params }) => loadFieldRecord(caller.ownerId, params.id),

    getSeasonPdf: async ({ caller: { ownerId }, params, query: { seasonStart, language } }) => {
      await consumeRateLimit(services, PDFS_PER_OWNER, ownerId);
      const record = await loadFieldRecord(ownerId, params.id);
      const season = record.seasons.find(({ start }) => start === seasonStart);
      if (!season) throw createNotFoundError('season', seasonStart);
      const { displayName: producerName } = await readProfileRow(db, ownerId);
      const records = [{ ...record, seasons: [season] }];
      return services.threads.printRecordPdf({ records, language, producerName });
    },
  };
}
