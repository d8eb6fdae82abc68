import { getMonthlyRatePct } from '@farm/core/campaigns/campaign-rules';
import type { Campaign } from '@farm/core/campaigns/schemas';
import type { FullSubmission } from '@farm/core/loans/schemas';
import { omit } from 'es-toolkit';

import { lockFields } from '../fields/field-revisions';
import type { WriteContext } from '../fields/write-runner';
import { buildFieldRecord, type RecordContext } from '../record/field-record';
import { readRecordSources } from '../record/record-sources';
import { loadRecordWeather } from '../record/record-weather';
import type { MeteredWeatherServices } from '../weather/metered-weather';
import { readApplicant, readApplicantScore } from './applicant';
import { assertFieldsHeld } from './application-checks';
import { assertRecordsWithinLimits } from './record-limits';

/** Runs before the transaction of `buildSubmission`, so that no lock waits for the provider. */
export async function loadRecordContext(
  services: MeteredWeatherServices,
  ownerId: string,
  fieldIds: string[],
): Promise<RecordContext> {
  const { db, clock, settings } = services;
  const today = clock.getToday();
  const sources = await readRecordSources(db, ownerId, fieldIds, today);
  return { settings, today, weather: await loadRecordWeather(services, ownerId, sources, today) };
}

/** The preview returns this copy, and submission freezes it. */
export async function buildSubmission(
  context: WriteContext,
  { campaign, fieldIds }: { campaign: Campaign | null; fieldIds: string[] },
  recordContext: RecordContext,
): Promise<FullSubmission> {
  const { trx, ownerId } = context;
  const { settings, today } = recordContext;
  await assertFieldsHeld(context, fieldIds);
  // Jobs do not take the profile's lock, and could commit between the queries of one record.
  await lockFields(trx, fieldIds);
  const sources = await readRecordSources(trx, ownerId, fieldIds, today);
  const records = sources.map((source) => buildFieldRecord(source, recordContext));
  assertRecordsWithinLimits(records);
  const { points, tier } = await readApplicantScore(trx, ownerId);

  const submission = {
    applicant: await readApplicant(trx, ownerId),
    points,
    tier,
    fields: records.map(({ field }) => omit(field, ['seasonRecords'])),
    terms: campaign && {
      kind: campaign.kind,
      texts: campaign.texts,
      monthlyRatePct: getMonthlyRatePct(campaign, tier),
      bsmvPct: settings.BSMV_PCT,
      kkdfPct: settings.KKDF_PCT,
    },
  };
  return { submission, records };
}
