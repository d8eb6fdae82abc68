import { describe, expect, it } from 'vitest';

import { createRectangle } from '../../../../test/support/test-fields';
import { buildRecordedActivity, buildRecordedSeason } from '../../../../test/support/test-records';
import { lightPalette } from '../../look/palette';
import { drawCurveSvg } from './draw-curve';
import { drawOutlineSvg } from './draw-outline';
import { createText } from './svg-element';

const style = { fontFamily: 'Barlow', palette: lightPalette };

function drawCurve(overrides: Parameters<typeof buildRecordedSeason>[0]) {
  return drawCurveSvg(buildRecordedSeason(overrides), {
    ...style,
    language: 'en',
    width: 500,
    fontSize: 10,
  }).svg;
}

describe('createText', () => {
  it('escapes its text and its attributes', () => {
    expect(createText('<a> & b', { id: '"c"' })).toBe(
      '<text id="&quot;c&quot;">&lt;a&gt; &amp; b</text>',
    );
  });
});

describe('drawCurveSvg', () => {
  it('draws equal activities of one day once', () => {
    const activity = buildRecordedActivity();
    expect(drawCurve({ declared: { activities: [activity, activity] } })).toBe(
      drawCurve({ declared: { activities: [activity] } }),
    );
  });

  it('says so when the season has no clear image', () => {
    expect(drawCurve({ observed: { curve: [] } })).toContain('No clear image in this season');
  });
});

describe('drawOutlineSvg', () => {
  it.each([0, 37.6, 70])('keeps the proportions of a field at latitude %d', (latitude) => {
    const polygon = createRectangle({ widthM: 200, heightM: 100, latitude });
    const path = / d="M([^"]+)Z"/.exec(drawOutlineSvg(polygon, [], { ...style, size: 100 }))[1];
    const [[west, south], , [east, north]] = path
      .split('L')
      .map((point) => point.split(',').map(Number));
    expect((east - west) / (south - north)).toBeCloseTo(2, 2);
  });
});
