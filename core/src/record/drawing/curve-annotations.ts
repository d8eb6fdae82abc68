import { uniqBy } from 'es-toolkit';

import type { ActivityType } from '../../activities/schemas';
import type { ChartAnnotation, ChartAnnotations } from '../../chart/chart-annotation';
import type { ChartLayout } from '../../chart/chart-layout';
import type { Phenology } from '../phenology/schemas';
import type { RecordedActivity, RecordedSeason } from '../schemas';
import { type CurveMark, curveMarks } from './curve-marks';

/** The font size for which the paths of `curveMarks` are drawn. */
const PATH_FONT_SIZE = 10;
const ACTIVITY_OFFSET_EM = 0.7;

const activityMarks: Record<ActivityType, CurveMark> = {
  sowing: curveMarks.sowing,
  irrigation: curveMarks.irrigation,
  fertilising: curveMarks.otherActivity,
  spraying: curveMarks.otherActivity,
  harvest: curveMarks.harvest,
  other: curveMarks.otherActivity,
};

/** The harvest window, clear images, green-up, peak and activities of a season's curve. */
export function computeCurveAnnotations(
  { observed, declared }: RecordedSeason,
  layout: ChartLayout,
): ChartAnnotations {
  return {
    background: annotateHarvestWindow(observed, layout),
    foreground: [
      ...annotateClearImages(observed.curve, layout),
      ...annotateGreenUp(observed, layout),
      ...annotatePeak(observed, layout),
      ...annotateActivities(declared.activities, layout),
    ],
  };
}

export function positionMark(
  { path, fill, stroke = fill }: CurveMark,
  [x, y]: [number, number],
  fontSize: number,
): ChartAnnotation {
  return {
    d: path,
    transform: `translate(${x} ${y}) scale(${fontSize / PATH_FONT_SIZE})`,
    fill,
    stroke,
  };
}

function annotateHarvestWindow(
  { harvestWindow }: Phenology,
  { plot, getX }: ChartLayout,
): ChartAnnotation[] {
  if (!harvestWindow) return [];
  const { fill, stroke } = curveMarks.harvestWindow;
  const d = `M${getX(harvestWindow.start)} ${plot.bottom}V${plot.top}H${getX(harvestWindow.end)}V${plot.bottom}Z`;
  return [{ d, fill, stroke }];
}

function annotateClearImages(
  curve: RecordedSeason['observed']['curve'],
  { fontSize, getX, getY }: ChartLayout,
): ChartAnnotation[] {
  return curve.map(({ date, index }) =>
    positionMark(curveMarks.clearImage, [getX(date), getY(index)], fontSize),
  );
}

function annotateGreenUp(
  { greenUp }: Phenology,
  { plot, fontSize, getX }: ChartLayout,
): ChartAnnotation[] {
  if (!greenUp) return [];
  const x = getX(greenUp);
  return [
    { d: `M${x} ${plot.top}V${plot.bottom}`, stroke: 'outline', dashArray: '2 3' },
    positionMark(curveMarks.greenUp, [x, plot.top], fontSize),
  ];
}

function annotatePeak(
  { peak }: Phenology,
  { fontSize, getX, getY }: ChartLayout,
): ChartAnnotation[] {
  return peak ? [positionMark(curveMarks.peak, [getX(peak.date), getY(peak.index)], fontSize)] : [];
}

function annotateActivities(
  activities: RecordedActivity[],
  { plot, fontSize, getX }: ChartLayout,
): ChartAnnotation[] {
  const y = plot.bottom - ACTIVITY_OFFSET_EM * fontSize;
  const marks = activities.map(({ type, date }) =>
    positionMark(activityMarks[type], [getX(date), y], fontSize),
  );
  // Equal marks on one day coincide, so the drawing grows with the days and not with the activities.
  return uniqBy(marks, ({ d, transform }) => [d, transform].join());
}
