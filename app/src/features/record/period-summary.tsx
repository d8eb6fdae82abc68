import { toLira } from '@farm/core/money/money';
import { describeSeasonDates } from '@farm/core/record/display/describe-season-dates';
import type { Period } from '@farm/core/record/production-history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../api/use-today';
import { useFormats } from '../../i18n/use-formats';
import { useLanguage } from '../../i18n/use-language';
import { Note } from '../../ui/note';
import { Text } from '../../ui/text';
import { CORNER_RADIUS, spacing, useColors } from '../../ui/theme';

/** The heading of a season, or of the time between two, with its yield and cost a dekar. */
export function PeriodSummary({ period, recordLink }: { period: Period; recordLink: ReactNode }) {
  const { season, activities } = period;
  const { harvest, cost, unweighedHarvestCount } = period.totals;
  const { t } = useTranslation();
  const { formatDecimal, formatLira, formatNumber, formatTenths } = useFormats();
  const language = useLanguage();
  const today = useToday();

  return (
    <View style={styles.summary}>
      <View>
        <Text variant="screenTitle" role="heading">
          {t(season ? `crops.${season.crop}` : 'record.betweenSeasons')}
        </Text>
        {season && <Text color="mutedText">{describeSeasonDates(season, today, language)}</Text>}
      </View>
      {(harvest ?? cost) && (
        <View style={styles.figures}>
          <Figure
            label={t('record.yield')}
            amounts={
              harvest && {
                perDekar: formatTenths(harvest.kgPerDekar),
                total: `${formatDecimal(harvest.kg)} kg`,
              }
            }
          />
          <Figure
            label={t('record.cost')}
            amounts={
              cost && {
                perDekar: formatNumber(toLira(cost.kurusPerDekar), 2),
                total: formatLira(toLira(cost.kurus)),
              }
            }
          />
        </View>
      )}
      {unweighedHarvestCount > 0 && (
        <Note icon="scale" text={t('record.unweighed', { count: unweighedHarvestCount })} />
      )}
      {recordLink}
      {activities.length === 0 && (
        <Note icon="notebook-outline" text={t('record.labels.noActivities')} />
      )}
    </View>
  );
}

interface FigureProps {
  label: string;
  amounts: { perDekar: string; total: string } | null;
}

function Figure({ label, amounts }: FigureProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      style={[styles.figure, { backgroundColor: colors.frame, borderColor: colors.divider }]}
    >
      <Text variant="caption" color="onFrame">
        {label}
      </Text>
      <Text variant="figure" color="onFrame">
        {amounts?.perDekar ?? '–'}
      </Text>
      <Text variant="caption" color="onFrame">
        {amounts ? t('record.total', { amount: amounts.total }) : t('record.labels.notRecorded')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, marginTop: spacing.xl },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: {
    flexGrow: 1,
    minWidth: '48%',
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
});
