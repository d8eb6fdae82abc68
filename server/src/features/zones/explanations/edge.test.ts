import { expect, it } from 'vitest';

import { createCrop, explainScene, type Rectangle } from '../../../../../test/support/test-drops';

const CROP = createCrop(0.8);
const LOSS = createCrop(0.4);
const CORNER: Rectangle = [0, 0, 3, 2];

it('explains a strip of one pixel along the boundary', () => {
  expect(explainScene([CROP, [[2, 0, 10, 1], LOSS]])).toEqual(['boundary']);
});

it('leaves the same strip red one pixel further in', () => {
  expect(explainScene([CROP, [[2, 1, 10, 1], LOSS]])).toEqual(['red']);
});

it('leaves a small loss in a corner red', () => {
  expect(explainScene([CROP, [CORNER, LOSS]])).toEqual(['red']);
});

it('explains a corner that did not look like the crop before it fell', () => {
  const actual = explainScene([CROP, [CORNER, LOSS]], {
    before: [CROP, [CORNER, createCrop(0.6)]],
  });

  expect(actual).toEqual(['boundary']);
});

it('leaves a loss red in a field that is two pixels wide', () => {
  expect(explainScene([CROP, [[5, 0, 5, 2], LOSS]], { heightPx: 2 })).toEqual(['red']);
});
