import type { LoanApplication } from '@farm/core/loans/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../../i18n/use-formats';
import { LeadingIcon } from '../../ui/leading-icon';
import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';
import { CORNER_RADIUS, spacing, useColors } from '../../ui/theme';
import { STATUS_BADGES } from './status-badges';

/** What happens next, and a timeline that starts with the current status. */
export function StatusHistory({ application }: { application: LoanApplication }) {
  const { t } = useTranslation();
  const rows = application.history.map((entry, index) => (
    <HistoryRow key={entry.status} entry={entry} isOldest={index === 0} />
  ));

  return (
    <Panel title={t('loans.detail.history')}>
      <Text>{t(`loans.nextSteps.${application.status}`)}</Text>
      <View>{rows.reverse()}</View>
    </Panel>
  );
}

interface HistoryRowProps {
  entry: LoanApplication['history'][number];
  isOldest: boolean;
}

function HistoryRow({ entry: { status, at, reason }, isOldest }: HistoryRowProps) {
  const { t } = useTranslation();
  const { formatFullDateTime } = useFormats();
  const colors = useColors();

  return (
    <View accessible style={styles.row}>
      <View style={styles.marker}>
        <LeadingIcon textVariant="label" name={STATUS_BADGES[status].icon} size={22} />
        {!isOldest && <View style={[styles.line, { backgroundColor: colors.divider }]} />}
      </View>
      <View style={[styles.text, !isOldest && styles.spaced]}>
        <Text variant="label">{t(`loans.statuses.${status}`)}</Text>
        <Text variant="caption" color="mutedText">
          {formatFullDateTime(Date.parse(at))}
        </Text>
        {reason !== null && (
          <View style={[styles.reason, { backgroundColor: colors.background }]}>
            <Text variant="caption" color="mutedText">
              {t('loans.detail.reason')}
            </Text>
            <Text>{reason}</Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  marker: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: spacing.xs },
  text: { flex: 1 },
  spaced: { paddingBottom: spacing.lg },
  reason: { marginTop: spacing.sm, padding: spacing.md, borderRadius: CORNER_RADIUS },
});
