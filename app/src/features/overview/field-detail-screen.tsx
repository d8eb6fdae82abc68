import type { FieldOverview } from '@farm/core/overview/schemas';
import { useQueryClient } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../i18n/use-formats';
import { FIELD_TABS, type FieldTab, type ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import type { IconName } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { preventLineBreaks } from '../../ui/prevent-line-breaks';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { TabBar } from '../../ui/tab-bar';
import { useRefresh } from '../../ui/use-refresh';
import { ActivitiesTab } from '../activities/activities-tab';
import { AnalysisTab } from '../analysis/analysis-tab';
import { OUTLOOK_KEY } from '../analysis/use-outlook';
import { FIELD_LIST_KEY, getFieldKey, useField } from '../fields/field-queries';
import { PRICES_KEY } from '../prices/price-queries';
import { PriceTab } from '../prices/price-tab';
import { NextSeasonPrompt } from '../record/next-season-prompt';
import { SatelliteTab } from './satellite-tab';
import { useImageryPolling } from './use-imagery-polling';
import { WeatherTab } from './weather-tab';

const tabs: Record<FieldTab, { icon: IconName; Content: ComponentType<{ field: FieldOverview }> }> =
  {
    satellite: { icon: 'satellite-variant', Content: SatelliteTab },
    analysis: { icon: 'chart-line', Content: AnalysisTab },
    weather: { icon: 'weather-partly-cloudy', Content: WeatherTab },
    activities: { icon: 'notebook-outline', Content: ActivitiesTab },
    price: { icon: 'tag-outline', Content: PriceTab },
  };

export function FieldDetailScreen({ route, navigation }: ScreenProps<'FieldDetail'>) {
  const { fieldId, tab = 'satellite' } = route.params;
  const { Content } = tabs[tab];
  const { t } = useTranslation();
  const { formatArea } = useFormats();
  const queryClient = useQueryClient();
  const query = useField(fieldId);
  const field = query.data;
  const { refreshButton } = useRefresh(() =>
    Promise.all(
      [getFieldKey(fieldId), FIELD_LIST_KEY, OUTLOOK_KEY, PRICES_KEY].map((queryKey) =>
        queryClient.invalidateQueries({ queryKey }),
      ),
    ),
  );
  useImageryPolling(query, field?.isReadingImagery ?? false);

  const actions = (
    <>
      {refreshButton}
      <IconButton
        icon="pencil-outline"
        color="onFrame"
        label={t('fields.editTitle')}
        onPress={() => navigation.navigate('FieldEditor', { fieldId })}
      />
    </>
  );

  const tabBar = (
    <TabBar
      tabs={FIELD_TABS.map((value) => ({
        value,
        label: t(`overview.tabs.${value}`),
        icon: tabs[value].icon,
      }))}
      value={tab}
      onChange={(value) => navigation.setParams({ tab: value })}
    />
  );

  const footer = tab === 'activities' && (
    <Button
      kind="main"
      icon="plus-thick"
      label={t('activities.add')}
      onPress={() => navigation.navigate('ActivityForm', { fieldId })}
    />
  );

  return (
    <Screen
      title={field?.name ?? ''}
      subtitle={
        field && `${t(`crops.${field.crop}`)} · ${preventLineBreaks(formatArea(field.areaHa))}`
      }
      actions={field && actions}
      tabBar={field && tabBar}
      footer={field && footer}
    >
      <QueryView query={query}>
        {(loadedField) => (
          <>
            <NextSeasonPrompt field={loadedField} />
            <Content key={fieldId} field={loadedField} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
