import type { FieldOverview } from '@farm/core/overview/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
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
  return <FieldZoneLoader field={query.data} {...props} />;
}

function FieldZoneLoader({ field, zoneId, children }: ZoneLoaderProps & { field: FieldOverview }) {
  const query = useScenesAndZones(field);
  const zone = useLocalZones(query.data?.zones ?? []).find(({ id }) => id === zoneId);
  return zone ? children({ field, zone, query }) : <NoZoneScreen query={query} />;
}

function NoZoneScreen({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('zones.title')}>
      <QueryView query={query}>
        {() => (
          <StateMessage
            icon="map-marker-off-outline"
            title={t('zones.missing.title')}
            message={t('zones.missing.message')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
