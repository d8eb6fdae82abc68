import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { StateMessage } from '../../ui/state-message';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useRefresh } from '../../ui/use-refresh';
import { ApplicationCard } from './application-card';
import { useApplications } from './application-queries';

export function MyApplicationsScreen({ navigation }: ScreenProps<'MyApplications'>) {
  const { t } = useTranslation();
  const query = useApplications();
  const { refreshControl, refreshButton } = useRefresh(query.refetch);

  const emptyMessage = (
    <StateMessage
      icon="file-document-multiple-outline"
      title={t('loans.noApplications')}
      message={t('loans.apply.openToAll')}
      action={
        <Button
          label={t('campaigns.seeCurrent')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Campaigns' })}
        />
      }
    />
  );

  return (
    <Screen title={t('loans.myApplications')} actions={refreshButton}>
      <QueryView query={query} empty={emptyMessage}>
        {(applications) => (
          <FlatList
            data={applications}
            renderItem={({ item }) => (
              <Touchable
                role="link"
                onPress={() => navigation.navigate('ApplicationDetail', { applicationId: item.id })}
              >
                <ApplicationCard application={item} />
              </Touchable>
            )}
            refreshControl={refreshControl}
            contentContainerStyle={styles.list}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.lg },
});
