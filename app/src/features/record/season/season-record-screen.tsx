import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { Field } from '@farm/core/fields/schemas';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../navigation/routes';
import { Banner } from '../../../ui/banner';
import { LoadingScreen } from '../../../ui/loading-screen';
import { QueryView } from '../../../ui/query-view';
import { Screen } from '../../../ui/screen';
import { StateMessage } from '../../../ui/state-message';
import { useRefresh } from '../../../ui/use-refresh';
import { useField } from '../../fields/field-queries';
import { SeasonRecord } from './season-record';
import { SharePdfButton } from './share-pdf-button';
import { useLocalSeason } from './use-local-season';

export function SeasonRecordScreen({ route }: ScreenProps<'SeasonRecord'>) {
  const { fieldId, seasonStart } = route.params;
  const { t } = useTranslation();
  const query = useField(fieldId);
  if (query.data) return <FieldSeasonScreen field={query.data} seasonStart={seasonStart} />;

  return <LoadingScreen title={t('record.labels.title')} query={query} />;
}

function FieldSeasonScreen({ field, seasonStart }: { field: Field; seasonStart: CalendarDate }) {
  const { t } = useTranslation();
  const { query, season, unsentActivityIds, hasUnsentWork, refetchSeason } = useLocalSeason(
    field,
    seasonStart,
  );
  const { refreshControl, refreshButton } = useRefresh(refetchSeason);

  return (
    <Screen
      title={t('record.labels.title')}
      subtitle={field.name}
      actions={refreshButton}
      footer={season && <SharePdfButton field={field} seasonStart={seasonStart} />}
    >
      <QueryView query={query}>
        {(record) =>
          season ? (
            <SeasonRecord
              record={record}
              season={season}
              notice={
                hasUnsentWork && (
                  <Banner isCompact icon="cellphone" message={t('record.season.unsentWork')} />
                )
              }
              unsentActivityIds={unsentActivityIds}
              refreshControl={refreshControl}
            />
          ) : (
            <StateMessage
              icon="satellite-variant"
              title={t('record.season.missing.title')}
              message={t('record.season.missing.message')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
