import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { IrrigationAdvice } from '@farm/core/water/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../api/use-today';
import { useFormats } from '../../i18n/use-formats';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { RootZonePicture } from './root-zone-picture';

interface AdviceSummaryProps {
  advice: Extract<IrrigationAdvice, { status: 'advised' }>;
  /** Earlier than today when the advice comes from the cache. */
  computedOn: CalendarDate;
}

export function AdviceSummary({ advice, computedOn }: AdviceSummaryProps) {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatTenths } = useFormats();
  const today = useToday();
  const { shortage, remainingMm, capacityMm, stressThresholdMm } = advice;

  function getHeadline(): string {
    if (!shortage) {
      return t('analysis.irrigation.enough', { date: formatDate(advice.throughDate, 'dayMonth') });
    }
    if (shortage.date <= today) return t('analysis.irrigation.shortNow');
    return t('analysis.irrigation.shortOn', { date: formatDate(shortage.date, 'weekdayDayMonth') });
  }

  return (
    <>
      <Text variant="screenTitle">{getHeadline()}</Text>
      <View style={styles.rootZone}>
        <RootZonePicture {...advice} />
        <View style={styles.figures}>
          <Text variant="figure" color="water">
            {t('analysis.irrigation.percent', {
              percent: formatNumber((100 * remainingMm) / capacityMm),
            })}
          </Text>
          <Text>{t('analysis.irrigation.waterLeft')}</Text>
          <Text variant="caption" color="mutedText">
            {t('analysis.irrigation.levels', {
              date: formatDate(computedOn, 'dayMonth'),
              remaining: formatNumber(remainingMm),
              capacity: formatNumber(capacityMm),
              threshold: formatNumber(stressThresholdMm),
            })}
          </Text>
        </View>
      </View>
      {shortage && (
        <View>
          <Text variant="label">{t('analysis.irrigation.amountTitle')}</Text>
          <Text variant="figure">
            {`${formatTenths(shortage.amountMm)} mm · ${formatNumber(shortage.amountM3)}\u00a0m³`}
          </Text>
          <Text variant="caption" color="mutedText">
            {t('analysis.irrigation.amountNote')}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rootZone: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.lg },
  figures: { flex: 1 },
});
