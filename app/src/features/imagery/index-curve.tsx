import { addMonths, type CalendarDate } from '@farm/core/calendar/calendar-date';
import { insertGaps } from '@farm/core/chart/chart-series';
import { MAX_CURVE_GAP_DAYS } from '@farm/core/imagery/curve-gap';
import type { Scene } from '@farm/core/imagery/schemas';
import type { FieldOverview } from '@farm/core/overview/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../api/use-today';
import { useFormats } from '../../i18n/use-formats';
import { Button } from '../../ui/button';
import { Chart } from '../../ui/chart/chart';
import { ChoiceGroup } from '../../ui/choice-group';
import { Note } from '../../ui/note';
import { Panel } from '../../ui/panel';
import { isClearScene } from './clear-scenes';

const MIN_CURVE_POINT_COUNT = 2;

interface IndexCurveProps {
  field: FieldOverview;
  /** Newest first. */
  scenes: Scene[];
  mapDate: CalendarDate;
  onShowOnMap: (date: CalendarDate) => void;
}

export function IndexCurve({ field, scenes, mapDate, onShowOnMap }: IndexCurveProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const today = useToday();
  const [isSeasonSelected, setIsSeasonSelected] = useState(true);
  // A touch does not change `mapDate`, which would resize the panels above it in mid-gesture.
  const [touch, setTouch] = useState<{ date: CalendarDate; mapDate: CalendarDate }>();

  const { start, end } = field.season;
  const seasonCurve = buildCurve(scenes, start, end < today ? end : today);
  const hasSeasonCurve = seasonCurve.points.length >= MIN_CURVE_POINT_COUNT;
  const { period, points } =
    hasSeasonCurve && isSeasonSelected
      ? seasonCurve
      : buildCurve(scenes, addMonths(today, -12), today);
  const preferredDate = touch?.mapDate === mapDate ? touch.date : mapDate;
  const selectedDate = (points.find(({ date }) => date === preferredDate) ?? points.at(-1))?.date;

  return (
    <Panel title={t('imagery.curve.title')}>
      {hasSeasonCurve && (
        <ChoiceGroup
          label={t('imagery.curve.period')}
          options={[
            { value: true, label: t('imagery.curve.season') },
            { value: false, label: t('imagery.curve.year') },
          ]}
          value={isSeasonSelected}
          onChange={setIsSeasonSelected}
        />
      )}
      <Chart
        series={[
          {
            label: t('imagery.index'),
            color: 'text',
            points: insertGaps(points, MAX_CURVE_GAP_DAYS),
          },
        ]}
        period={period}
        includedValues={[0, 1]}
        formatValue={(value) => formatNumber(value, 2)}
        selectedDate={selectedDate}
        onSelectDate={(date) => setTouch({ date, mapDate })}
      />
      {field.isReadingImagery && (
        <Note icon="progress-download" text={t('imagery.reading.earlier')} />
      )}
      {selectedDate !== undefined && (
        <Button
          icon="map-outline"
          label={t('imagery.curve.showOnMap')}
          onPress={() => onShowOnMap(selectedDate)}
        />
      )}
    </Panel>
  );
}

function buildCurve(scenes: Scene[], start: CalendarDate, end: CalendarDate) {
  const points = scenes
    .filter((scene) => isClearScene(scene) && scene.capturedAt >= start && scene.capturedAt <= end)
    .map(({ capturedAt, meanIndex }) => ({ date: capturedAt, value: meanIndex }))
    .reverse();
  return { period: { start, end }, points };
}
