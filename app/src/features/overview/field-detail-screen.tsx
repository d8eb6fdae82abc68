import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../i18n/use-formats';
import type { ScreenProps } from '../../navigation/routes';
import { IconButton } from '../../ui/icon-button';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { useRefresh } from '../../ui/use-refresh';
import { FIELD_LIST_KEY, getFieldKey, useField } from '../fields/field-queries';
import { SatelliteTab } from './satellite-tab';
import { useImageryPolling } from './use-imagery-polling';

export function FieldDetailScreen({ route, navigation }: ScreenProps<'FieldDetail'>) {
  const { fieldId } = route.params;
  const { t } = useTranslation();
  const { formatArea } = useFormats();
  const queryClient = useQueryClient();
  const query = useField(fieldId);
  const field = query.data;
  const { refreshButton } = useRefresh(() =>
    Promise.all(
      [getFieldKey(fieldId), FIELD_LIST_KEY].map((queryKey) =>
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

  return (
    <Screen
      title={field?.name ?? ''}
      subtitle={field && `${t(`crops.${field.crop}`)} · ${formatArea(field.areaHa)}`}
      actions={field && actions}
    >
      <QueryView query={query}>{(loadedField) => <SatelliteTab field={loadedField} />}</QueryView>
    </Screen>
  );
}
