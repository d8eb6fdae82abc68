import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import { describeCurve } from '@farm/core/record/display/describe-curve';
import { computeCurveAnnotations, positionMark } from '@farm/core/record/drawing/curve-annotations';
import { type CurveMark, curveMarks, LEGEND_GROUPS } from '@farm/core/record/drawing/curve-marks';
import type { RecordedSeason } from '@farm/core/record/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useLanguage } from '../../../i18n/use-language';
import { AnnotationPath } from '../../../ui/chart/annotation-path';
import { Chart } from '../../../ui/chart/chart';
import { Text } from '../../../ui/text';
import { spacing, typography } from '../../../ui/theme';

const SAMPLE_SIZE = 22;

export function SeasonCurve({ season }: { season: RecordedSeason }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [touchedDate, setTouchedDate] = useState<CalendarDate>();
  if (season.observed.curve.length === 0) {
    return <Text color="mutedText">{t('record.labels.noCurve')}</Text>;
  }
  const lastSeasonDate = season.observed.curve
    .filter(({ date }) => date <= season.end)
    .at(-1)?.date;

  return (
    <>
      <Chart
        {...describeCurve(season, language)}
        computeAnnotations={(layout) => computeCurveAnnotations(season, layout)}
        selectedDate={touchedDate ?? lastSeasonDate}
        onSelectDate={setTouchedDate}
      />
      <View aria-hidden style={styles.legend}>
        {LEGEND_GROUPS.map(({ origin, markNames }) => (
          <View key={origin} style={styles.fill}>
            <Text variant="caption">{t(`record.labels.origin.${origin}`)}</Text>
            {markNames.map((name) => (
              <LegendEntry key={name} mark={curveMarks[name]} />
            ))}
          </View>
        ))}
      </View>
    </>
  );
}

function LegendEntry({ mark }: { mark: CurveMark }) {
  const language = useLanguage();
  const middle = SAMPLE_SIZE / 2;
  return (
    <View style={styles.entry}>
      <Svg width={SAMPLE_SIZE} height={SAMPLE_SIZE}>
        <AnnotationPath {...positionMark(mark, [middle, middle], typography.caption.fontSize)} />
      </Svg>
      <Text variant="caption" color="mutedText" style={styles.fill}>
        {mark.label[language]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: spacing.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
});
