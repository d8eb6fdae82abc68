import { describeSeason } from '@farm/core/record/display/describe-season';
import type { DisplaySection, Origin } from '@farm/core/record/display/display-types';
import type { FieldRecord, RecordedSeason } from '@farm/core/record/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { useFormats } from '../../../i18n/use-formats';
import { useLanguage } from '../../../i18n/use-language';
import { Note } from '../../../ui/note';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/theme';
import { WeatherCredit } from '../../weather/weather-credit';
import { ActivityPanel } from './activity-panel';
import { FactRows, OriginHeading, OriginPanel } from './origin-parts';
import { RecordedZones } from './recorded-zones';
import { SeasonCurve } from './season-curve';
import { VerdictText } from './verdict-text';

interface SeasonRecordProps extends Pick<ScrollViewProps, 'refreshControl'> {
  record: FieldRecord;
  season: RecordedSeason;
  /** Shown under the season's dates. */
  notice: ReactNode;
  unsentActivityIds?: string[];
}

/** One season of a live, previewed or frozen record. */
export function SeasonRecord({
  record,
  season,
  notice,
  unsentActivityIds = [],
  refreshControl,
}: SeasonRecordProps) {
  const { t } = useTranslation();
  const { title, period, cropCheck, sections, zones, activities } = describeSeason(
    season,
    record.asOf,
    useLanguage(),
  );

  const header = (
    <View style={styles.column}>
      <View>
        <Text variant="figure" role="heading">
          {title}
        </Text>
        <Text color="mutedText">{period}</Text>
      </View>
      {notice}
      <OriginPanel origin="observed" title={t('record.labels.cropCheck')}>
        <VerdictText check={cropCheck} />
        <SeasonCurve season={season} />
        {record.isReadingImagery && (
          <Note icon="progress-download" text={t('record.labels.readingImagery')} />
        )}
      </OriginPanel>
      <OriginHeading origin="declared" />
      <SectionPanels sections={sections} origin="declared" />
    </View>
  );
  const footer = (
    <View style={styles.column}>
      <OriginHeading origin="observed" />
      <SectionPanels sections={sections} origin="observed" />
      <RecordedZones zones={zones} />
      <RecordCredits record={record} />
    </View>
  );

  return (
    <FlatList
      data={activities.entries}
      renderItem={({ item }) => (
        <ActivityPanel activity={item} isUnsent={unsentActivityIds.includes(item.id)} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<Note icon="notebook-outline" text={activities.emptyText} />}
      ListFooterComponent={footer}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.column, styles.list]}
    />
  );
}

function SectionPanels({ sections, origin }: { sections: DisplaySection[]; origin: Origin }) {
  return sections
    .filter((section) => section.origin === origin)
    .map(({ title, rows }) => (
      <OriginPanel key={title} origin={origin} title={title}>
        <FactRows rows={rows} />
      </OriginPanel>
    ));
}

function RecordCredits({ record }: { record: FieldRecord }) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const language = useLanguage();
  return (
    <View style={styles.credits}>
      <Text variant="caption" color="mutedText">
        {t('record.season.asOf', { date: formatDate(record.asOf) })} {t('record.labels.disclaimer')}
      </Text>
      <Text variant="caption" color="mutedText">
        {record.imageryCredit[language]}
      </Text>
      <WeatherCredit />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  list: { padding: spacing.lg },
  credits: { gap: spacing.xs },
});
