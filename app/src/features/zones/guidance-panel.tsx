import { getCompassPoint } from '@farm/core/geometry/guidance';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '../../ui/banner';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { spacing, useColors } from '../../ui/theme';
import { BearingDial } from './bearing-dial';
import { useDistanceFormat } from './use-distance-format';
import type { LiveGuidance } from './use-guidance';

export function GuidancePanel({ guidance }: { guidance: LiveGuidance | undefined }) {
  const { t } = useTranslation();
  const colors = useColors();
  const formatDistance = useDistanceFormat();

  if (!guidance) {
    return (
      <Readout symbol={<ActivityIndicator aria-hidden size="large" color={colors.text} />}>
        <Text variant="screenTitle">{t('zones.route.waiting')}</Text>
        <Text>{t('zones.route.waitingHint')}</Text>
      </Readout>
    );
  }

  const { distanceM, fix, quality, target } = guidance;
  const formatBearing = (bearingDeg: number) =>
    `${t(`zones.compass.${getCompassPoint(bearingDeg)}`)} ${Math.round(bearingDeg) % 360}°`;
  const symbol = target ? (
    <BearingDial bearingDeg={target.bearingDeg} />
  ) : (
    <Icon name="map-marker-check" size={128} />
  );

  return (
    <>
      <Readout symbol={symbol}>
        <Text variant="readout" numberOfLines={1} adjustsFontSizeToFit>
          {formatDistance(distanceM)}
        </Text>
        <Text variant="screenTitle">
          {target ? formatBearing(target.bearingDeg) : t('zones.route.inside')}
        </Text>
        {fix.accuracyM !== null && (
          <Text>{t('zones.route.accuracy', { distance: formatDistance(fix.accuracyM) })}</Text>
        )}
      </Readout>
      {quality !== 'good' && (
        <Banner icon="crosshairs-question" message={t(`zones.route.${quality}`)} />
      )}
    </>
  );
}

function Readout({ symbol, children }: PropsWithChildren<{ symbol: ReactNode }>) {
  const colors = useColors();
  return (
    <View style={[styles.readout, { backgroundColor: colors.surface }]}>
      {symbol}
      <View accessible style={styles.figures}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    // The dial's height, so that the map is not resized when the dial appears or goes.
    minHeight: 184,
    padding: spacing.lg,
  },
  figures: { flex: 1 },
});
