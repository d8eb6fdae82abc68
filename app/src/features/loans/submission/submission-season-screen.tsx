import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../navigation/routes';
import { QueryView } from '../../../ui/query-view';
import { Screen } from '../../../ui/screen';
import { StateMessage } from '../../../ui/state-message';
import { SeasonRecord } from '../../record/season/season-record';
import { SubmissionNotice } from './submission-notice';
import { useSubmission } from './use-submission';

export function SubmissionSeasonScreen({ route }: ScreenProps<'SubmissionSeason'>) {
  const { source, fieldId, seasonStart } = route.params;
  const { t } = useTranslation();
  const query = useSubmission(source);
  const record = query.data?.records.find(({ field }) => field.id === fieldId);
  const season = record?.seasons.find(({ start }) => start === seasonStart);

  return (
    <Screen title={t(`loans.submission.${source.kind}.title`)} subtitle={record?.field.name}>
      <QueryView query={query}>
        {() =>
          record && season ? (
            <SeasonRecord
              record={record}
              season={season}
              notice={<SubmissionNotice source={source} />}
            />
          ) : (
            <StateMessage icon="file-question-outline" title={t('errors.notFound')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
