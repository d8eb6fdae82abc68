import { estimateTextWidth } from '../../chart/chart-layout';
import type { Palette } from '../../look/palette';
import type { Language } from '../../text/language';
import { recordLabels } from '../display/record-labels';
import { positionMark } from './curve-annotations';
import { curveMarks, LEGEND_GROUPS } from './curve-marks';
import { drawAnnotation } from './draw-annotation';
import { createText } from './svg-element';

const LINE_HEIGHT_EM = 1.6;
const ORIGIN_WIDTH_EM = 5;
const MARK_WIDTH_EM = 1.5;
const ENTRY_GAP_EM = 1;

export interface LegendOptions {
  language: Language;
  width: number;
  fontSize: number;
  palette: Palette;
}

/** The curve's legend below `top`: one line for each origin, wrapped at `width`. */
export function drawLegend(top: number, options: LegendOptions) {
  const { language, width, fontSize, palette } = options;
  const left = ORIGIN_WIDTH_EM * fontSize;
  const markWidth = MARK_WIDTH_EM * fontSize;
  const elements: string[] = [];
  let y = top;

  for (const { origin, markNames } of LEGEND_GROUPS) {
    let x = left;
    y += LINE_HEIGHT_EM * fontSize;
    elements.push(
      createText(recordLabels.origin[origin][language], { x: 0, y, fill: palette.text }),
    );
    for (const mark of markNames.map((name) => curveMarks[name])) {
      const entryWidth = markWidth + estimateTextWidth(mark.label[language], fontSize);
      if (x + entryWidth > width) {
        x = left;
        y += LINE_HEIGHT_EM * fontSize;
      }
      elements.push(
        drawAnnotation(positionMark(mark, [x + fontSize / 2, y - fontSize / 3], fontSize), palette),
        createText(mark.label[language], { x: x + markWidth, y }),
      );
      x += entryWidth + ENTRY_GAP_EM * fontSize;
    }
  }
  return { elements, bottom: y + fontSize / 2 };
}
