import { describe, expect, it } from 'vitest';

import {
  createCrop,
  explainScene,
  type Layers,
  lowerNir,
  MIDDLE,
} from '../../../../../test/support/test-drops';

const CROP = createCrop(0.8);
const STUBBLE = createCrop(0.25);
const EXPECTED_BY_PHASE = [
  { phase: 'tillage', expected: 'tillage' },
  { phase: 'greening', expected: 'red' },
  { phase: 'fullCanopy', expected: 'red' },
  { phase: 'gradualRipening', expected: 'red' },
  { phase: 'cutting', expected: 'cutting' },
  { phase: 'ripening', expected: 'ripening' },
  { phase: 'outsideSeason', expected: 'outsideSeason' },
] as const;

describe('a sudden fall of the whole field', () => {
  it.each(EXPECTED_BY_PHASE)('is $expected in the phase $phase', ({ phase, expected }) => {
    expect(explainScene([STUBBLE], { phase })).toEqual([expected]);
  });

  it('is red in mid-growth when only near-infrared changes', () => {
    expect(explainScene([lowerNir(CROP, 0.5)])).toEqual(['red']);
  });

  it('is red in mid-growth in a sparse crop', () => {
    expect(explainScene([STUBBLE], { before: [createCrop(0.45)] })).toEqual(['red']);
  });

  it('is a harvest also where the stubble is uneven', () => {
    const actual = explainScene([createCrop(0.35), [MIDDLE, createCrop(0.1)]], {
      phase: 'ripening',
    });

    expect(actual).toEqual(['ripening']);
  });
});

it('explains a gentle fall of the whole field as ripening starts', () => {
  expect(explainScene([createCrop(0.6)], { phase: 'gradualRipening' })).toEqual(['ripening']);
});

describe('a cleared third of the field', () => {
  it.each([
    { phase: 'fullCanopy', expected: 'red' },
    { phase: 'ripening', expected: 'ripening' },
    { phase: 'cutting', expected: 'cutting' },
  ] as const)('is $expected in the phase $phase', ({ phase, expected }) => {
    expect(explainScene([CROP, [[0, 0, 7, 10], STUBBLE]], { phase })).toEqual([expected]);
  });

  it('is red in a ripening field so small that it is 0.1 ha', () => {
    const options = { phase: 'ripening', widthPx: 6, heightPx: 5 } as const;

    expect(explainScene([CROP, [[0, 1, 5, 2], STUBBLE]], options)).toEqual(['red']);
  });
});

describe('a local loss in a nearly ripe crop', () => {
  it.each([0.8, 0.7, 0.6])('is red while the field goes from 0.8 to %d', (fieldNdvi) => {
    const actual = explainScene([createCrop(fieldNdvi), [MIDDLE, STUBBLE]], { phase: 'ripening' });

    expect(actual).toEqual(['red']);
  });
});

describe('a patch that fell by 0.16 while its field fell by 0.12', () => {
  const FADED: Layers = [createCrop(0.68), [MIDDLE, createCrop(0.64)]];

  it('is ripening under a full canopy', () => {
    expect(explainScene(FADED, { phase: 'fullCanopy' })).toEqual(['ripening']);
  });

  it('is red under a full canopy when it covers a third of the field', () => {
    expect(explainScene([createCrop(0.68), [[0, 0, 7, 10], createCrop(0.64)]])).toEqual(['red']);
  });

  it('is red while the crop should be greening', () => {
    expect(explainScene(FADED, { phase: 'greening' })).toEqual(['red']);
  });
});

it('explains a green patch that fell to the level of a bare field as tillage', () => {
  const actual = explainScene([STUBBLE], { before: [STUBBLE, [MIDDLE, CROP]], phase: 'greening' });

  expect(actual).toEqual(['tillage']);
});
