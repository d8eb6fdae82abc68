import { getPublishedPhase } from '@farm/core/campaigns/campaign-rules';
import type { Campaign } from '@farm/core/campaigns/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../api/use-today';
import { useFormats } from '../../i18n/use-formats';
import { useLanguage } from '../../i18n/use-language';
import { Badge } from '../../ui/badge';
import { Icon, type IconName } from '../../ui/icon';
import { Note } from '../../ui/note';
import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';
import { spacing, useColors } from '../../ui/theme';
import { useMonthlyRatePct } from './use-monthly-rate-pct';

const KIND_ICONS: Record<Campaign['kind'], IconName> = {
  loan: 'tractor-variant',
  inputCard: 'credit-card-outline',
};

export function CampaignCard({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormats();
  const { title, summary } = campaign.texts[useLanguage()];
  const isComingSoon = getPublishedPhase(campaign, useToday()) === 'comingSoon';
  const validity = formatPeriod({ start: campaign.validFrom, end: campaign.validTo });

  return (
    <Panel style={styles.card}>
      <CardHeader campaign={campaign} />
      <View style={styles.body}>
        <Text variant="screenTitle" role="heading">
          {title}
        </Text>
        <Text>{summary}</Text>
        {(campaign.appOnly || isComingSoon) && (
          <View style={styles.badges}>
            {campaign.appOnly && (
              <Badge tone="notice" icon="star" label={t('campaigns.privilege')} />
            )}
            {isComingSoon && (
              <Badge tone="neutral" icon="clock-outline" label={t('campaigns.comingSoon')} />
            )}
          </View>
        )}
        <Note icon="calendar-month-outline" text={validity} />
      </View>
    </Panel>
  );
}

function CardHeader({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormats();
  const colors = useColors();
  const monthlyRatePct = useMonthlyRatePct(campaign);

  return (
    <View style={[styles.header, { backgroundColor: colors.frame }]}>
      <Icon name={KIND_ICONS[campaign.kind]} color="onFrame" size={32} />
      <Text variant="label" color="onFrame" style={styles.kind}>
        {t(`campaigns.kinds.${campaign.kind}`)}
      </Text>
      {monthlyRatePct !== null && (
        <View accessible style={styles.rate}>
          <Text variant="figure" color="onFrame">
            {formatPercent(monthlyRatePct)}
          </Text>
          <Text variant="caption" color="onFrame">
            {t('campaigns.monthlyRate')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  kind: { flex: 1 },
  rate: { alignItems: 'flex-end' },
  body: { gap: spacing.sm, padding: spacing.lg },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
