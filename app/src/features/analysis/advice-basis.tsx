import type { AdviceBasis } from '@farm/core/water/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../../i18n/use-formats';
import { Note } from '../../ui/note';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

export function AdviceBasisNotes({ basis }: { basis: AdviceBasis }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormats();
  const { soilTexture, lastIrrigationDate, borrowedFrom } = basis;

  const weatherText = t('analysis.irrigation.basis.weather', {
    date: formatDate(basis.sinceDate),
    rain: formatNumber(basis.rainMm),
    et0: formatNumber(basis.et0Mm),
  });
  const irrigationText =
    lastIrrigationDate === null
      ? t('analysis.irrigation.basis.noIrrigation')
      : t(`analysis.irrigation.basis.${basis.irrigationMm > 0 ? 'irrigation' : 'refill'}`, {
          amount: formatNumber(basis.irrigationMm),
          date: formatDate(lastIrrigationDate),
        });
  const cropText = t('analysis.irrigation.basis.crop', {
    crop: t(`crops.${basis.crop}`),
    depth: formatNumber(basis.rootDepthM, 2),
    coefficient: formatNumber(basis.cropCoefficient, 2),
  });
  const borrowedText = t('analysis.irrigation.basis.borrowed', {
    crops: borrowedFrom.map((crop) => t(`crops.${crop}`)).join(', '),
  });
  const soilText = soilTexture
    ? t('analysis.irrigation.basis.soil', { texture: t(`analysis.soil.textures.${soilTexture}`) })
    : t('analysis.irrigation.basis.assumedSoil');

  return (
    <View style={styles.notes}>
      <Text variant="label" role="heading">
        {t('analysis.irrigation.basis.title')}
      </Text>
      <Note icon="weather-partly-rainy" text={weatherText} />
      <Note icon="water-outline" text={irrigationText} />
      <Note icon="sprout-outline" text={cropText} />
      {borrowedFrom.length > 0 && <Note icon="swap-horizontal" text={borrowedText} />}
      <Note icon="layers-outline" text={soilText} />
      <Note icon="information-outline" text={t('analysis.irrigation.basis.caution')} />
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.xs },
});
