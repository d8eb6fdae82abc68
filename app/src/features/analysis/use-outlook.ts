import type { Outlook } from '@farm/core/analysis/schemas';
import type { Field } from '@farm/core/fields/schemas';
import type { IrrigationAdvice } from '@farm/core/water/schemas';

import { useApi } from '../../api/api-context';
import { useToday } from '../../api/use-today';
import { useDailyQuery } from '../../offline/daily-query';
import { useFields } from '../fields/field-queries';

export const OUTLOOK_KEY = ['outlook'];

/** The forecast and the irrigation advice of all fields, in one request. */
export function useOutlook() {
  const api = useApi();
  const today = useToday();
  const fields = useFields().data ?? [];
  const version = [today, ...fields.flatMap(listFieldInputs)].join();

  async function fetchData() {
    const outlook = await api.getOutlook();
    return { ...outlook, isPartial: hasProviderFailure(outlook) };
  }

  return useDailyQuery({ queryKey: OUTLOOK_KEY, version, fetchData }, fields.length > 0);
}

// A rain-fed field has only a forecast, which its activities and images cannot change.
function listFieldInputs({ id, irrigated, revision, center }: Field) {
  return irrigated ? [id, revision] : [id, center.latitude, center.longitude];
}

function hasProviderFailure({ forecasts, fields }: Outlook): boolean {
  return (
    forecasts.some(({ isStale }) => isStale) ||
    fields.some(({ forecastIndex }) => forecastIndex === null) ||
    fields.some(({ irrigation }) => isAdviceIncomplete(irrigation))
  );
}

/** A retry may give a better answer. */
export function isAdviceIncomplete(advice: IrrigationAdvice): boolean {
  return advice.status === 'advised' ? advice.isProvisional : advice.reason === 'weatherMissing';
}
