import type { FieldOverview } from '@farm/core/overview/schemas';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { sum } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useFormats } from '../../i18n/use-formats';
import { IconButton } from '../../ui/icon-button';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CORNER_RADIUS, MAIN_CONTROL_HEIGHT, spacing, useColors } from '../../ui/theme';
import { useRefresh } from '../../ui/use-refresh';
import { useFields } from '../fields/field-queries';
import { EmptyFieldList } from './empty-field-list';
import { FieldCard } from './field-card';
import { TodayPanel } from './today/today-panel';
import { UnsentWorkBar } from './unsent/unsent-work-bar';
import { useImageryPolling } from './use-imagery-polling';

/** About one screen. The default of ten delays the first frame. */
const INITIAL_CARD_COUNT = 5;

/** In screen heights. Each mounted card downloads its image, so this is far below the default. */
const LIST_WINDOW_SIZE = 5;
/** A card draws an SVG, so the default batch of ten makes scrolling stutter. */
const CARDS_PER_BATCH = 3;

export function FieldListScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const query = useFields();
  const { refreshControl, refreshButton } = useRefresh(refreshFields);
  useImageryPolling(query, query.data?.some((field) => field.isReadingImagery) ?? false);
  const openEditor = () => navigation.navigate('FieldEditor');

  async function refreshFields() {
    const { isSuccess } = await query.refetch();
    // Includes the images that failed to load.
    if (isSuccess) void queryClient.refetchQueries({ type: 'active', stale: true });
  }

  return (
    <Screen title={t('ui.tabs.fields')} actions={refreshButton}>
      <QueryView query={query}>
        {(fields) => (
          <>
            <UnsentWorkBar />
            <FlatList
              initialNumToRender={INITIAL_CARD_COUNT}
              data={fields}
              renderItem={({ item }) => <FieldCard field={item} />}
              windowSize={LIST_WINDOW_SIZE}
              maxToRenderPerBatch={CARDS_PER_BATCH}
              refreshControl={refreshControl}
              contentContainerStyle={styles.list}
              ListHeaderComponent={fields.length > 0 ? <ListHeader fields={fields} /> : null}
              ListHeaderComponentStyle={styles.header}
              ListEmptyComponent={<EmptyFieldList onAddField={openEditor} />}
            />
            {fields.length > 0 && (
              <IconButton
                icon="plus-thick"
                color="onSignal"
                label={t('overview.addField')}
                onPress={openEditor}
                style={[
                  styles.addButton,
                  { backgroundColor: colors.signal, borderColor: colors.onSignal },
                ]}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ListHeader({ fields }: { fields: FieldOverview[] }) {
  return (
    <>
      <TodayPanel fields={fields} />
      {fields.length > 1 && <FieldTotals fields={fields} />}
    </>
  );
}

function FieldTotals({ fields }: { fields: FieldOverview[] }) {
  const { t } = useTranslation();
  const { formatArea } = useFormats();
  const totalAreaHa = sum(fields, ({ areaHa }) => areaHa);
  return (
    <Text color="mutedText" style={styles.totals}>
      {t('overview.fieldCount', { count: fields.length })} · {formatArea(totalAreaHa)}
    </Text>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: MAIN_CONTROL_HEIGHT + 2 * spacing.lg,
  },
  // Cancels the list's gap, which an empty header would otherwise leave.
  header: { marginBottom: -spacing.md },
  totals: { marginBottom: spacing.md },
  addButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: MAIN_CONTROL_HEIGHT,
    height: MAIN_CONTROL_HEIGHT,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
});
