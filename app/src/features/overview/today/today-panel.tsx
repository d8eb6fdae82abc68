import type { FieldOverview } from '@farm/core/overview/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LinkPanel } from '../../../ui/link-panel';
import { Note } from '../../../ui/note';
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
        <View style={styles.section}>
          <LinkPanel>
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
          </LinkPanel>
        </View>
      )}
      {isForecastMissing && (
        <View style={styles.section}>
          <Note icon="weather-cloudy-alert" text={t('overview.today.forecastMissing')} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  section: { marginBottom: spacing.md },
});
