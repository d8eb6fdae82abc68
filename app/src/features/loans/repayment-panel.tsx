import { estimateRepayment } from '@farm/core/loans/repayment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useFormats } from '../../i18n/use-formats';
import { Fact } from '../../ui/fact';
import { Note } from '../../ui/note';
import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';
import { CORNER_RADIUS, spacing, useColors } from '../../ui/theme';

export function RepaymentPanel(loan: Parameters<typeof estimateRepayment>[0]) {
  const { t } = useTranslation();
  const { formatLira, formatPercent } = useFormats();
  const colors = useColors();
  const estimate = estimateRepayment(loan);
  const count = estimate.payments.length;
  const months = estimate.payments
    .map(({ month }) => t('loans.repayment.monthNumber', { month }))
    .join(', ');

  return (
    <Panel title={t('loans.repayment.title')} style={styles.panel}>
      <View accessible style={[styles.instalment, { backgroundColor: colors.frame }]}>
        <Text variant="figure" color="onFrame">
          {formatLira(estimate.instalment)}
        </Text>
        <Text color="onFrame">
          {loan.plan === 'monthly'
            ? t('loans.repayment.monthlyPayments', { count })
            : t('loans.repayment.payments', { count, months })}
        </Text>
      </View>
      <Fact label={t('campaigns.monthlyRate')} value={formatPercent(loan.monthlyRatePct)} />
      <Fact label={t('loans.repayment.annualCost')} value={formatPercent(estimate.annualCostPct)} />
      <Divider bold />
      <Fact label={t('loans.repayment.interest')} value={formatLira(estimate.interest)} />
      <Fact label={t('loans.repayment.bsmv')} value={formatLira(estimate.bsmv)} />
      {loan.kkdfPct > 0 && (
        <Fact label={t('loans.repayment.kkdf')} value={formatLira(estimate.kkdf)} />
      )}
      <Fact label={t('loans.repayment.totalCost')} value={formatLira(estimate.totalCost)} />
      <Divider bold />
      <Fact label={t('loans.repayment.total')} value={formatLira(estimate.totalRepayment)} />
      <Note icon="information-outline" text={t('loans.repayment.disclaimer')} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  instalment: { padding: spacing.md, borderRadius: CORNER_RADIUS },
});
