import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { StateMessage } from '../../ui/state-message';
import { useRefresh } from '../../ui/use-refresh';
import { ApplicationCard } from './application-card';
import { ApplicationContents } from './application-contents';
import { useApplication } from './application-queries';
import { DraftActions } from './draft-actions';
import { StatusHistory } from './status-history';

export function ApplicationDetailScreen({ route }: ScreenProps<'ApplicationDetail'>) {
  const { t } = useTranslation();
  const query = useApplication(route.params.applicationId);
  const { refreshControl, refreshButton } = useRefresh(query.refetch);
  const missingMessage = <StateMessage icon="file-question-outline" title={t('errors.notFound')} />;

  return (
    <Screen
      title={t('loans.detail.title')}
      actions={refreshButton}
      footer={query.data?.status === 'draft' && <DraftActions draft={query.data} />}
    >
      <QueryView query={query} missing={missingMessage}>
        {(application) => (
          <ScrollContent refreshControl={refreshControl}>
            <ApplicationCard application={application} />
            <StatusHistory application={application} />
            <ApplicationContents application={application} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
