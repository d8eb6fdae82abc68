import type { Field } from '@farm/core/fields/schemas';
import { toNumberText } from '@farm/core/numbers/parse-number';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../api/use-today';
import { useLanguage } from '../../i18n/use-language';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { LoadingScreen } from '../../ui/loading-screen';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { StateMessage } from '../../ui/state-message';
import { useField } from '../fields/field-queries';
import { ActivityForm } from './activity-form';
import { type ActivityFormValues, createBlankValues, toFormValues } from './form-values';
import { useActivities } from './sync/use-activities';

export function ActivityFormScreen({ route }: ScreenProps<'ActivityForm'>) {
  const { fieldId, activityId, irrigation } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const fieldQuery = useField(fieldId);
  const [newId] = useState(useServices().ids.createId);
  const field = useFirstDefined(fieldQuery.data);

  if (activityId === undefined) {
    const blankValues = createBlankValues({ id: newId, fieldId, date: today });
    const initialValues: ActivityFormValues = irrigation
      ? {
          ...blankValues,
          type: 'irrigation',
          qty: toNumberText(irrigation.amountMm, language),
          unit: 'mm',
        }
      : blankValues;
    return <ActivityForm fieldName={field?.name} initialValues={initialValues} />;
  }
  if (field) return <SavedActivityEditor field={field} activityId={activityId} />;
  return <LoadingScreen title={t('activities.editTitle')} query={fieldQuery} />;
}

function SavedActivityEditor({ field, activityId }: { field: Field; activityId: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { query, activities } = useActivities(field);
  const activity = useFirstDefined(activities.find(({ id }) => id === activityId));

  if (activity) {
    const initialValues = toFormValues(activity, language);
    return (
      <ActivityForm fieldName={field.name} initialValues={initialValues} activity={activity} />
    );
  }
  return (
    <Screen title={t('activities.editTitle')}>
      <QueryView query={query}>
        {() => <StateMessage icon="trash-can-outline" title={t('activities.deletion.done')} />}
      </QueryView>
    </Screen>
  );
}

/** The record as the form opened it. A refetch must neither close the form nor change its baseline. */
function useFirstDefined<Value>(value: Value | undefined): Value | undefined {
  const [firstValue, setFirstValue] = useState(value);
  if (firstValue === undefined && value !== undefined) setFirstValue(value);
  return firstValue ?? value;
}
