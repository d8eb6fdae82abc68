import type { FieldOverview } from '@farm/core/overview/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Note } from '../../../ui/note';
import { Panel } from '../../../ui/panel';
import { Text } from '../../../ui/text';
import { spacing, useColors } from '../../../ui/theme';
import { AttentionGroupRow } from './attention-rows';
import { useAttention } from './use-attention';

export function TodayPanel({ fields }: { fields: FieldOverview[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { groups, isForecastMissing } = useAttention(fields);

  return (
    <>
      {groups.length > 0 && (
        <Panel style={styles.panel}>
          <Text
            variant="panelTitle"
            role="heading"
            style={[styles.title, { backgroundColor: colors.noticeTint }]}
          >
            {t('overview.today.title')}
          </Text>
          {groups.map((group) => (
            <AttentionGroupRow key={group.kind} group={group} />
          ))}
        </Panel>
      )}
      {isForecastMissing && (
        <View style={styles.note}>
          <Note icon="weather-cloudy-alert" text={t('overview.today.forecastMissing')} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The last row draws the bottom border.
  panel: { gap: 0, padding: 0, borderBottomWidth: 0, overflow: 'hidden', marginBottom: spacing.md },
  title: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  note: { marginBottom: spacing.md },
});
