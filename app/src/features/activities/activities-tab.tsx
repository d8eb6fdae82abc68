import type { Field } from '@farm/core/fields/schemas';
import { useNavigation } from '@react-navigation/native';
import { groups } from 'd3-array';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormats } from '../../i18n/use-formats';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { QueryView } from '../../ui/query-view';
import { StateMessage } from '../../ui/state-message';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useRefresh } from '../../ui/use-refresh';
import { ActivityList } from './activity-list';
import type { LocalActivity } from './sync/local-activity';
import { useActivities } from './sync/use-activities';

export function ActivitiesTab({ field }: { field: Field }) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const navigation = useNavigation();
  const { query, activities } = useActivities(field);
  const { refreshControl } = useRefresh(query.refetch);
  const sections = useMemo(() => groupByMonth(activities), [activities]);

  const list = (
    <ActivityList
      sections={sections}
      refreshControl={refreshControl}
      renderSectionHeader={({ section }) => (
        <Text variant="label" color="mutedText" role="heading" style={styles.month}>
          {formatDate(section.firstDay, 'monthYear')}
        </Text>
      )}
      ListHeaderComponent={
        <Button
          icon="history"
          label={t('record.title')}
          onPress={() => navigation.navigate('ProductionHistory', { fieldId: field.id })}
        />
      }
      ListEmptyComponent={
        <StateMessage
          icon="notebook-outline"
          title={t('activities.empty.title')}
          message={t('activities.empty.message')}
        />
      }
    />
  );

  if (query.data === undefined && activities.length > 0) {
    return (
      <>
        <Banner message={t('activities.unsentOnly')} />
        {list}
      </>
    );
  }
  return <QueryView query={query}>{() => list}</QueryView>;
}

function groupByMonth(activities: LocalActivity[]) {
  return groups(activities, ({ date }) => date.replace(/\d\d$/, '01')).map(([firstDay, data]) => ({
    key: firstDay,
    firstDay,
    data,
  }));
}

const styles = StyleSheet.create({
  month: { marginTop: spacing.lg },
});
