import { describe, expect, it } from 'vitest';

import {
  addHaze,
  createCrop,
  explainScene,
  lowerNir,
  MIDDLE,
} from '../../../../../test/support/test-drops';

const CROP = createCrop(0.8);
const LOSS = createCrop(0.5);

describe('haze', () => {
  it('explains a patch whose blue rose as much as its red', () => {
    expect(explainScene([CROP, [MIDDLE, addHaze(CROP)]])).toEqual(['haze']);
  });

  it('explains a whole field in mid-growth', () => {
    expect(explainScene([addHaze(CROP)])).toEqual(['haze']);
  });

  it('does not hide a loss under it', () => {
    expect(explainScene([addHaze(CROP), [MIDDLE, addHaze(LOSS)]])).toEqual(['red']);
  });

  it.each([
    { name: 'dry bright soil', bands: { blue: 1800, red: 2900, nir: 3800 } },
    { name: 'a flood', bands: { blue: 700, red: 650, nir: 900 } },
  ])('is not taken for $name', ({ bands }) => {
    expect(explainScene([CROP, [MIDDLE, bands]])).toEqual(['red']);
  });
});

describe('shadow', () => {
  const SHADED_CROP = { blue: 250, red: 300, nir: 1100 };

  it('explains a patch that is darker in every band', () => {
    expect(explainScene([CROP, [MIDDLE, SHADED_CROP]])).toEqual(['shadow']);
  });

  it('explains a whole field in mid-growth', () => {
    expect(explainScene([SHADED_CROP])).toEqual(['shadow']);
  });

  it('does not explain a fall of near-infrared alone, even beside cloud', () => {
    const actual = explainScene([CROP, [MIDDLE, lowerNir(CROP, 0.6)]], { cloudDistanceM: 20 });

    expect(actual).toEqual(['red']);
  });
});

describe('a cloud edge', () => {
  const BRIGHTENED = { blue: 1000, red: 1500, nir: 4600 };

  it.each([
    { cloudDistanceM: 40, expected: 'cloudEdge' },
    { cloudDistanceM: 120, expected: 'red' },
  ])(
    'makes a patch that is brighter in every band $expected with cloud $cloudDistanceM m from the field',
    ({ cloudDistanceM, expected }) => {
      expect(explainScene([CROP, [MIDDLE, BRIGHTENED]], { cloudDistanceM })).toEqual([expected]);
    },
  );

  it('does not explain a loss that merely lies beside it', () => {
    expect(explainScene([CROP, [MIDDLE, LOSS]], { cloudDistanceM: 20 })).toEqual(['red']);
  });
});
