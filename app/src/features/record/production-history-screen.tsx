import type { Field } from '@farm/core/fields/schemas';
import { buildProductionHistory } from '@farm/core/record/production-history';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../api/use-today';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { ActivityList } from '../activities/activity-list';
import { useActivities } from '../activities/sync/use-activities';
import { useField } from '../fields/field-queries';
import { PeriodSummary } from './period-summary';
import { useHistoryExport } from './use-history-export';

export function ProductionHistoryScreen({ route, navigation }: ScreenProps<'ProductionHistory'>) {
  const { fieldId } = route.params;
  const { t } = useTranslation();
  const query = useField(fieldId);

  const footer = query.data && (
    <Button
      kind="main"
      label={t('record.newSeason.action')}
      onPress={() => navigation.navigate('NewSeason', { fieldId })}
    />
  );

  return (
    <Screen title={t('record.title')} subtitle={query.data?.name} footer={footer}>
      {query.data ? (
        <PeriodList field={query.data} />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}

function PeriodList({ field }: { field: Field }) {
  const { t } = useTranslation();
  const today = useToday();
  const { query, activities } = useActivities(field);
  const sections = useMemo(
    () =>
      buildProductionHistory(field, activities, today).map((period) => ({
        ...period,
        data: period.activities,
      })),
    [field, activities, today],
  );
  const historyExport = useHistoryExport(field, sections);

  return (
    <QueryView query={query}>
      {() => (
        <ActivityList
          sections={sections}
          renderSectionHeader={({ section }) => <PeriodSummary period={section} />}
          ListHeaderComponent={
            <Button
              icon="export-variant"
              label={t('record.export.action')}
              isLoading={historyExport.isPending}
              onPress={historyExport.mutate}
            />
          }
        />
      )}
    </QueryView>
  );
}
