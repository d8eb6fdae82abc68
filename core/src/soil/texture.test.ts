import { expect, test } from 'vitest';

import { classifyTexture } from './texture';

/** The USDA's definitions, each with all of its conditions. */
const CLASS_CONDITIONS: Record<string, (sand: number, silt: number, clay: number) => boolean> = {
  sand: (_sand, silt, clay) => silt + 1.5 * clay < 15,
  'loamy sand': (_sand, silt, clay) => silt + 1.5 * clay >= 15 && silt + 2 * clay < 30,
  'sandy loam': (sand, silt, clay) =>
    silt + 2 * clay >= 30 && (clay < 7 ? silt < 50 : clay < 20 && sand > 52),
  loam: (sand, silt, clay) => clay >= 7 && clay < 27 && silt >= 28 && silt < 50 && sand <= 52,
  'silt loam': (_sand, silt, clay) => silt >= 50 && clay < 27 && (silt < 80 || clay >= 12),
  silt: (_sand, silt, clay) => silt >= 80 && clay < 12,
  'sandy clay loam': (sand, silt, clay) => clay >= 20 && clay < 35 && silt < 28 && sand > 45,
  'clay loam': (sand, _silt, clay) => clay >= 27 && clay < 40 && sand > 20 && sand <= 45,
  'silty clay loam': (sand, _silt, clay) => clay >= 27 && clay < 40 && sand <= 20,
  'sandy clay': (sand, _silt, clay) => clay >= 35 && sand > 45,
  'silty clay': (_sand, silt, clay) => clay >= 40 && silt >= 40,
  clay: (sand, silt, clay) => clay >= 40 && sand <= 45 && silt < 40,
};

test('every mixture on a 0.5% grid meets the definition of its class', () => {
  const misclassifiedMixtures = [];
  for (let sandPct = 0; sandPct <= 100; sandPct += 0.5) {
    for (let siltPct = 0; sandPct + siltPct <= 100; siltPct += 0.5) {
      const clayPct = 100 - sandPct - siltPct;
      const texture = classifyTexture({ sandPct, siltPct, clayPct });
      if (!CLASS_CONDITIONS[String(texture)]?.(sandPct, siltPct, clayPct)) {
        misclassifiedMixtures.push({ sandPct, siltPct, clayPct, texture });
      }
    }
  }
  expect(misclassifiedMixtures).toEqual([]);
});

test.each([
  [45, 28, 27, 'clay loam'],
  [45, 20, 35, 'clay loam'],
  [20, 40, 40, 'silty clay'],
  [52, 28, 20, 'loam'],
  [85, 15, 0, 'loamy sand'],
  [85.1, 14.7, 0.2, 'loamy sand'],
])('the border mixture %d/%d/%d is %s', (sandPct, siltPct, clayPct, expectedTexture) => {
  expect(classifyTexture({ sandPct, siltPct, clayPct })).toBe(expectedTexture);
});

test('shares are scaled to 100 before classification', () => {
  // 45.04 / 27.98 / 26.98
  expect(classifyTexture({ sandPct: 44.9, siltPct: 27.9, clayPct: 26.9 })).toBe('sandy clay loam');
});

test('a mixture with an unknown share has no class', () => {
  expect(classifyTexture({ sandPct: 40, siltPct: null, clayPct: 20 })).toBeNull();
});
