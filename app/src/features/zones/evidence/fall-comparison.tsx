import type { ZoneEvidence } from '@farm/core/zones/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../../../i18n/use-formats';
import { Fact } from '../../../ui/fact';
import { Note } from '../../../ui/note';
import { type ColorName, CORNER_RADIUS, spacing, useColors } from '../../../ui/theme';

/** The index fall at a bar's full width. A fixed scale keeps a small fall's bar short. */
const FULL_BAR_FALL = 0.6;

/** How far the index fell in the zone and in the rest of the field, on one scale. */
export function FallComparison({ evidence }: { evidence: ZoneEvidence }) {
  const { t } = useTranslation();
  const { before, after, restIndexFall } = evidence;
  // Rounded first, so that the fall equals the difference of the two figures shown above it.
  const zoneFall = roundIndex(before.meanIndex) - roundIndex(after.meanIndex);
  const maxFall = Math.max(FULL_BAR_FALL, zoneFall);

  return (
    <>
      <FallBar label={t('zones.evidence.zone')} fall={zoneFall} maxFall={maxFall} color="danger" />
      {restIndexFall === null ? (
        <Note icon="information-outline" text={t('zones.evidence.wholeField')} />
      ) : (
        <FallBar
          label={t('zones.evidence.rest')}
          fall={roundIndex(restIndexFall)}
          maxFall={maxFall}
          color="outline"
        />
      )}
    </>
  );
}

interface FallBarProps {
  label: string;
  /** Negative for a rise. */
  fall: number;
  maxFall: number;
  color: ColorName;
}

function FallBar({ label, fall, maxFall, color }: FallBarProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const colors = useColors();
  const amount = formatNumber(Math.abs(fall), 2);
  const change = t(fall > 0 ? 'zones.evidence.fell' : 'zones.evidence.rose', { amount });

  return (
    <View style={styles.row}>
      <Fact label={label} value={fall === 0 ? t('zones.evidence.unchanged') : change} />
      <View style={[styles.track, { backgroundColor: colors.background }]}>
        <View
          style={{
            width: `${(100 * Math.max(fall, 0)) / maxFall}%`,
            backgroundColor: colors[color],
          }}
        />
      </View>
    </View>
  );
}

function roundIndex(index: number): number {
  return Math.round(index * 100) / 100;
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  track: {
    flexDirection: 'row',
    height: spacing.md,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
});
