import { computePriceChange, type PriceSeries } from '@farm/core/prices/price-series';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../../i18n/use-formats';
import { Icon } from '../../ui/icon';
import { Note } from '../../ui/note';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

const DIRECTION_ICONS = {
  up: 'trending-up',
  down: 'trending-down',
  unchanged: 'trending-neutral',
} as const;

export function PriceChange({ series }: { series: PriceSeries }) {
  const { t } = useTranslation();
  const { formatDate, formatLira, formatNumber } = useFormats();
  const change = computePriceChange(series);
  if (!change) return <Note icon="information-outline" text={t('prices.change.noPrevious')} />;

  const { previous, changePerKg, changePct } = change;
  const direction = getDirection(changePerKg);

  return (
    <View accessible style={styles.row}>
      <Icon name={DIRECTION_ICONS[direction]} size={36} />
      <View style={styles.text}>
        <Text variant="label">
          {t(`prices.change.${direction}`, {
            amount: formatLira(Math.abs(changePerKg)),
            percent: formatNumber(Math.abs(changePct), 2),
          })}
        </Text>
        <Text variant="caption" color="mutedText">
          {t('prices.change.previous', {
            price: formatLira(previous.pricePerKg),
            date: formatDate(previous.date),
          })}
        </Text>
      </View>
    </View>
  );
}

function getDirection(changePerKg: number): keyof typeof DIRECTION_ICONS {
  if (changePerKg === 0) return 'unchanged';
  return changePerKg > 0 ? 'up' : 'down';
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
