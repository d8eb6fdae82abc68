import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { Scene } from '@farm/core/imagery/schemas';
import type { FieldOverview } from '@farm/core/overview/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../../i18n/use-formats';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Note } from '../../ui/note';
import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { isBareGroundExpectedOn } from './bare-ground';
import { findNearestClearScene } from './clear-scenes';
import { HealthBadge } from './health-badge';
import { HealthLegend } from './health-legend';
import { BareGroundNote, TooSmallNote } from './health-notes';
import { ImageryCredit } from './imagery-credit';

interface SceneSummaryProps {
  field: FieldOverview;
  scene: Scene;
  scenes: Scene[];
  /** The legend of the shapes drawn on the image. */
  shapeLegend: ReactNode;
  onSelectDate: (date: CalendarDate) => void;
}

/** Explains the map: the scene's figures and legend, or why it has no image. */
export function SceneSummary({
  field,
  scene,
  scenes,
  shapeLegend,
  onSelectDate,
}: SceneSummaryProps) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormats();
  const { capturedAt, meanIndex } = scene;
  const percent = formatNumber(Math.ceil(scene.cloudPct));
  const isBareGroundExpected = isBareGroundExpectedOn(field, capturedAt);
  const clearDate = findNearestClearScene(scenes, capturedAt)?.capturedAt;

  return (
    <Panel style={styles.panel}>
      <View style={styles.heading}>
        {meanIndex !== null && <Text variant="figure">{formatNumber(meanIndex, 2)}</Text>}
        <View style={styles.title}>
          <Text variant="caption" color="mutedText">
            {t('imagery.index')}
          </Text>
          <Text variant="label">{formatDate(capturedAt)}</Text>
        </View>
        {meanIndex === null ? (
          <Badge tone="neutral" icon="cloud" label={t('imagery.cloudy.label')} />
        ) : (
          <HealthBadge meanIndex={meanIndex} isBareGroundExpected={isBareGroundExpected} />
        )}
      </View>
      {meanIndex === null ? (
        <>
          <Text>{t('imagery.cloudy.cover', { percent })}</Text>
          {clearDate !== undefined && (
            <Button
              icon="weather-sunny"
              label={t('imagery.cloudy.showClear', { date: formatDate(clearDate, 'dayMonth') })}
              onPress={() => onSelectDate(clearDate)}
            />
          )}
        </>
      ) : (
        <>
          <HealthLegend />
          {shapeLegend}
          {scene.cloudPct > 0 && (
            <Note icon="texture-box" text={t('imagery.cloudy.hatching', { percent })} />
          )}
          {isBareGroundExpected && <BareGroundNote meanIndex={meanIndex} />}
          {field.isTooSmallToJudge && <TooSmallNote />}
        </>
      )}
      <ImageryCredit capturedAt={capturedAt} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderWidth: 0,
    borderBottomWidth: 1,
    borderRadius: 0,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  title: { flexGrow: 1 },
});
