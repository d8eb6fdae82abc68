import type { Benefit, Score } from '@farm/core/score/schemas';
import { isTierAtLeast, MIN_POINTS_BY_TIER, type Tier } from '@farm/core/score/score-rules';
import { groups } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../i18n/use-language';
import { Badge } from '../../ui/badge';
import { LeadingIcon } from '../../ui/leading-icon';
import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';
import { spacing, useColors } from '../../ui/theme';

export function BenefitsPanel({ score }: { score: Score }) {
  const { t } = useTranslation();
  const tierGroups = groups([...score.benefits, ...score.benefitsAhead], ({ tier }) => tier);

  return (
    <Panel title={t('score.benefits.title')}>
      {tierGroups.length === 0 && <Text color="mutedText">{t('score.benefits.empty')}</Text>}
      {tierGroups.map(([tier, benefits]) => (
        <TierBenefits
          key={tier}
          tier={tier}
          benefits={benefits}
          isUnlocked={isTierAtLeast(score.tier, tier)}
        />
      ))}
    </Panel>
  );
}

interface TierBenefitsProps {
  tier: Tier;
  benefits: Benefit[];
  isUnlocked: boolean;
}

function TierBenefits({ tier, benefits, isUnlocked }: TierBenefitsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const color = isUnlocked ? 'text' : 'mutedText';

  return (
    <View style={[styles.group, { borderColor: colors.divider }]}>
      <View style={styles.header}>
        <Text variant="label">{t(`score.tiers.${tier}`)}</Text>
        {isUnlocked ? (
          <Badge tone="notice" icon="lock-open-variant" label={t('score.benefits.unlocked')} />
        ) : (
          <Badge
            tone="neutral"
            icon="lock"
            label={t('score.benefits.locked', { points: MIN_POINTS_BY_TIER[tier] })}
          />
        )}
      </View>
      {benefits.map(({ id, text }) => (
        <View key={id} style={styles.benefit}>
          <LeadingIcon
            textVariant="body"
            name={isUnlocked ? 'check' : 'circle-small'}
            color={color}
          />
          <Text color={color} style={styles.text}>
            {text[language]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  benefit: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
