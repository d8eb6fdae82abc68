import type { Score } from '@farm/core/score/schemas';
import { getNextTier, MIN_POINTS_BY_TIER } from '@farm/core/score/score-rules';
import { computeTierProgress } from '@farm/core/score/tier-progress';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../../i18n/use-formats';
import { Icon } from '../../ui/icon';
import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';
import { spacing, useColors } from '../../ui/theme';
import { ScoreGauge } from './score-gauge';

export function TierPanel({ score: { points, tier } }: { score: Score }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const colors = useColors();
  const nextTier = getNextTier(points);
  const nextTierText = nextTier
    ? t('score.toNextTier', {
        count: nextTier.missingPoints,
        tier: t(`score.tiers.${nextTier.tier}`),
      })
    : t('score.highestTier');

  return (
    <Panel accessible style={[styles.panel, { backgroundColor: colors.frame }]}>
      <ScoreGauge
        fraction={computeTierProgress(points)}
        startPoints={MIN_POINTS_BY_TIER[tier]}
        endPoints={nextTier && MIN_POINTS_BY_TIER[nextTier.tier]}
      >
        {/* The gauge has a fixed size, and the readout is already large. */}
        <Text variant="readout" color="onFrame" allowFontScaling={false}>
          {formatNumber(points)}
        </Text>
        <Text color="onFrame">{t('score.pointUnit', { count: points })}</Text>
      </ScoreGauge>
      <View style={styles.tier}>
        <Icon name="medal" color="signal" />
        <Text variant="screenTitle" color="signal" role="heading">
          {t('score.currentTier', { tier: t(`score.tiers.${tier}`) })}
        </Text>
      </View>
      <Text color="onFrame" style={styles.nextTier}>
        {nextTierText}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xl },
  tier: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  nextTier: { textAlign: 'center' },
});
