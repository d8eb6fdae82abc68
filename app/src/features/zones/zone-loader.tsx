import type { FieldOverview } from '@farm/core/overview/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { StateMessage } from '../../ui/state-message';
import { useField } from '../fields/field-queries';
import type { LocalZone } from './sync/local-zone';
import { useLocalZones } from './sync/use-local-zones';
import { useScenesAndZones } from './use-scenes-and-zones';

export interface LoadedZone {
  field: FieldOverview;
  zone: LocalZone;
  query: UseQueryResult;
}

interface ZoneLoaderProps {
  zoneId: string;
  children: (loadedZone: LoadedZone) => ReactNode;
}

/** Renders `children` once the zone is known, and a screen that says why not until then. */
export function ZoneLoader({ fieldId, ...props }: ZoneLoaderProps & { fieldId: string }) {
  const query = useField(fieldId);
  if (!query.data) return <NoZoneScreen query={query} />;
  return <FieldZoneLoader field={query.data} fieldQuery={query} {...props} />;
}

interface FieldZoneLoaderProps extends ZoneLoaderProps {
  field: FieldOverview;
  fieldQuery: UseQueryResult;
}

function FieldZoneLoader({ field, fieldQuery, zoneId, children }: FieldZoneLoaderProps) {
  const query = useScenesAndZones(field);
  const zone = useLocalZones(query.data?.zones ?? []).find(({ id }) => id === zoneId);

  // A notification can name a zone that is newer than the stored field.
  const isMissing = query.data !== undefined && !zone;
  const { refetch: refetchField } = fieldQuery;
  useEffect(() => {
    if (isMissing) void refetchField({ cancelRefetch: false });
  }, [isMissing, refetchField]);

  if (zone) return children({ field, zone, query });
  return <NoZoneScreen query={fieldQuery.isFetching || fieldQuery.isError ? fieldQuery : query} />;
}

function NoZoneScreen({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('zones.title')}>
      <QueryView query={query}>
        {() =>
          query.isFetching ? (
            <StateMessage icon="progress-download" title={t('ui.loading')} />
          ) : (
            <StateMessage
              icon="map-marker-off-outline"
              title={t('zones.missing.title')}
              message={t('zones.missing.message')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
