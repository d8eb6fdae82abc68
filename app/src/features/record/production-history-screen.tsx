import type { Field } from '@farm/core/fields/schemas';
import type { Season } from '@farm/core/fields/season';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { LinkPanel } from '../../ui/link-panel';
import { LoadingScreen } from '../../ui/loading-screen';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { ActivityList } from '../activities/activity-list';
import { useField } from '../fields/field-queries';
import { useFieldRecord } from './field-record-query';
import { PeriodSummary } from './period-summary';
import { SeasonLink } from './season/season-link';
import { useHistoryExport } from './use-history-export';
import { useProductionHistory } from './use-production-history';

export function ProductionHistoryScreen({ route, navigation }: ScreenProps<'ProductionHistory'>) {
  const { fieldId } = route.params;
  const { t } = useTranslation();
  const query = useField(fieldId);

  if (!query.data) return <LoadingScreen title={t('record.title')} query={query} />;

  const footer = (
    <Button
      kind="main"
      label={t('record.newSeason.action')}
      onPress={() => navigation.navigate('NewSeason', { fieldId })}
    />
  );

  return (
    <Screen title={t('record.title')} subtitle={query.data.name} footer={footer}>
      <PeriodList field={query.data} />
    </Screen>
  );
}

function PeriodList({ field }: { field: Field }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, periods } = useProductionHistory(field);
  const record = useFieldRecord(field).data;
  const historyExport = useHistoryExport(field, periods);
  const sections = periods.map((period) => ({ ...period, data: period.activities }));

  const renderRecordLink = ({ start }: Season) => (
    <LinkPanel>
      <SeasonLink
        title={t('record.labels.title')}
        detail={t('record.season.summary')}
        season={record?.seasons.find((season) => season.start === start)}
        onPress={() =>
          navigation.navigate('SeasonRecord', { fieldId: field.id, seasonStart: start })
        }
      />
    </LinkPanel>
  );

  return (
    <QueryView query={query}>
      {() => (
        <ActivityList
          sections={sections}
          renderSectionHeader={({ section }) => (
            <PeriodSummary
              period={section}
              recordLink={section.season && renderRecordLink(section.season)}
            />
          )}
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
