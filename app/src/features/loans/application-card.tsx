import type { LoanApplication } from '@farm/core/loans/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../../i18n/use-formats';
import { useLanguage } from '../../i18n/use-language';
import { Badge } from '../../ui/badge';
import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { STATUS_BADGES } from './status-badges';

export function ApplicationCard({ application }: { application: LoanApplication }) {
  const { status, referenceNumber, campaignTitle, amount, termMonths, updatedAt } = application;
  const { t } = useTranslation();
  const { formatFullDateTime, formatShortLira } = useFormats();
  const language = useLanguage();

  return (
    <Panel style={styles.card}>
      <View style={styles.row}>
        <Badge {...STATUS_BADGES[status]} label={t(`loans.statuses.${status}`)} />
        <Text variant="caption" color="mutedText">
          {t('loans.referenceNumber', { referenceNumber })}
        </Text>
      </View>
      <Text variant="panelTitle">{campaignTitle?.[language] ?? t('loans.generalLoan')}</Text>
      <View style={styles.row}>
        <Text variant="figure">{formatShortLira(amount)}</Text>
        <Text variant="panelTitle">{t('campaigns.months', { months: termMonths })}</Text>
      </View>
      <Text variant="caption" color="mutedText">
        {formatFullDateTime(Date.parse(updatedAt))}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
