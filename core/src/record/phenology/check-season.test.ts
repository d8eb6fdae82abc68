import { describe, expect, it } from 'vitest';

import {
  createSeason,
  MODELLED_SEASONS,
  modelScenes,
} from '../../../../test/support/modelled-seasons';
import { addDays } from '../../calendar/calendar-date';
import { checkSeason } from './check-season';

type Input = Partial<Parameters<typeof checkSeason>[0]>;

const { cotton, lateBeet, rainFedWheat, silageAfterCoverCrop } = MODELLED_SEASONS;
const wheatSeason = createSeason('wheat', '2018-10-25');
const maizeSeason = createSeason('maize', '2019-05-01');
const bareScenes = modelScenes({ '2019-01-01': 0.15, '2019-12-31': 0.2 });
const evergreenScenes = modelScenes({ '2019-01-01': 0.7, '2019-12-31': 0.75 });
const orchard = { season: createSeason('olive', '2019-03-01'), scenes: evergreenScenes };

/** Checks the cotton season unless `input` replaces it. */
function runCheck(input: Input) {
  const defaults = { pixelCount: 100, isStartAssumed: false, activities: [], today: '2020-01-31' };
  const { scenes, today, ...rest } = { ...defaults, ...cotton, ...input };
  return checkSeason({
    ...rest,
    today,
    scenes: scenes.filter(({ capturedAt }) => capturedAt <= today),
  });
}

function checkActivity(type: 'sowing' | 'harvest' | 'spraying', date: string, input: Input = {}) {
  return runCheck({ ...input, activities: [{ id: 'id', type, date }] }).activityChecks.get('id');
}

/** Sets the index from `start` through `end`. Null makes those scenes cloudy. */
function overrideScenes(
  { scenes }: Pick<typeof cotton, 'scenes'>,
  start: string,
  end: string,
  meanIndex: number | null,
) {
  const status = meanIndex === null ? ('cloudy' as const) : ('ready' as const);
  return scenes.map((scene) =>
    scene.capturedAt >= start && scene.capturedAt <= end ? { ...scene, status, meanIndex } : scene,
  );
}

describe.each(Object.entries(MODELLED_SEASONS))('a true record of %s', (_name, model) => {
  it.each([-21, 0, 21])('has its crop seen with a sowing date %i days off', (offsetDays) => {
    const season = createSeason(model.season.crop, addDays(model.season.start, offsetDays));
    expect(runCheck({ ...model, season }).cropCheck.verdict).toBe('seen');
  });

  it('has its sowing seen', () => {
    expect(checkActivity('sowing', model.season.start, model)?.verdict).toBe('seen');
  });

  it('has its harvest seen', () => {
    expect(checkActivity('harvest', model.harvestDate, model)?.verdict).toBe('seen');
  });
});

describe('phenology', () => {
  const scenes = modelScenes({ '2019-05-28': 0.2, '2019-07-27': 0.8, '2019-09-30': 0.2 });

  it('dates green-up halfway from bare soil to the peak', () => {
    expect(runCheck({ scenes }).phenology).toMatchObject({
      greenUp: '2019-06-27',
      peak: { date: '2019-07-27', index: 0.8 },
    });
  });

  it('has no peak while the curve is rising', () => {
    expect(runCheck({ scenes, today: '2019-07-15' }).phenology.peak).toBeNull();
  });

  it('ignores the order of the scenes', () => {
    expect(runCheck({ scenes: [...scenes].reverse() })).toEqual(runCheck({ scenes }));
  });

  it('ignores three hazy scenes in a row', () => {
    const hazyScenes = overrideScenes(cotton, '2019-08-01', '2019-08-15', 0.3);
    expect(runCheck({ scenes: hazyScenes })).toEqual(runCheck(cotton));
  });

  it('does not take one low scene at the end for a harvest', () => {
    expect(runCheck({ ...lateBeet, today: '2019-12-15' }).phenology.harvestWindow).toBeNull();
  });

  it('ends the harvest window of beet 10 days after the first bare scene', () => {
    expect(runCheck(lateBeet).phenology.harvestWindow).toEqual({
      start: '2019-12-09',
      end: '2019-12-24',
    });
  });

  it('ends the harvest window today at the latest', () => {
    expect(runCheck({ scenes, today: '2019-09-25' }).phenology.harvestWindow?.end).toBe(
      '2019-09-25',
    );
  });
});

describe('a crop', () => {
  it.each<[string, Input]>([
    ['grewEarlier', { ...rainFedWheat, season: maizeSeason }],
    ['grewLater', { season: wheatSeason }],
    ['stayedBare', { scenes: bareScenes }],
    ['greenThroughSowing', { scenes: evergreenScenes }],
  ])('is notSeen with the reason %s', (reason, input) => {
    expect(runCheck(input).cropCheck).toEqual({ verdict: 'notSeen', reason });
  });

  it.each<[string, string, Input]>([
    ['fallow', 'noSpecificCrop', { season: createSeason('fallow', '2019-04-01') }],
    ['9 pixels', 'fieldTooSmall', { scenes: bareScenes, pixelCount: 9 }],
    ['no scene', 'tooFewImages', { scenes: [], pixelCount: null }],
    [
      'a cloudy summer',
      'tooFewImages',
      { scenes: overrideScenes(cotton, '2019-06-01', '2019-11-01', null) },
    ],
    ['a young season', 'seasonTooYoung', { scenes: bareScenes, today: '2019-07-01' }],
    ['a season ended early', 'seasonTooShort', { season: { ...wheatSeason, end: '2019-03-01' } }],
    ['an assumed start', 'noSowingDate', { season: wheatSeason, isStartAssumed: true }],
    [
      'a cover crop declared as wheat',
      'twoCrops',
      { ...silageAfterCoverCrop, season: wheatSeason },
    ],
    [
      'wheat in a drought',
      'unclearGrowth',
      {
        season: wheatSeason,
        scenes: modelScenes({ '2019-03-01': 0.15, '2019-05-01': 0.3, '2019-06-15': 0.15 }),
      },
    ],
    ['a young orchard', 'unclearGrowth', { ...orchard, scenes: bareScenes }],
    ['cotton declared as an orchard', 'unclearGrowth', { season: orchard.season }],
  ])('is cannotTell for %s', (_name, reason, input) => {
    expect(runCheck(input).cropCheck).toEqual({ verdict: 'cannotTell', reason });
  });

  it('is seen in an orchard that is in leaf all summer', () => {
    expect(runCheck(orchard).cropCheck.verdict).toBe('seen');
  });

  it('stays seen when a false harvest ends its season early', () => {
    const season = { ...cotton.season, end: '2019-07-01' };
    expect(runCheck({ season }).cropCheck.verdict).toBe('seen');
  });
});

describe('a sowing', () => {
  it('is notSeen in a closed canopy that lasts another month', () => {
    expect(checkActivity('sowing', '2019-08-01', lateBeet)?.verdict).toBe('notSeen');
  });

  it.each<[string, string, Input]>([
    ['seed that never emerged', 'unclearDate', { scenes: bareScenes }],
    ['a recent date', 'tooRecent', { today: '2019-05-10' }],
    [
      'a cloudy spring',
      'tooFewImages',
      { scenes: overrideScenes(cotton, '2019-04-01', '2019-05-20', null) },
    ],
    ['an orchard', 'plantingDoesNotShow', orchard],
  ])('is cannotTell for %s', (_name, reason, input) => {
    expect(checkActivity('sowing', '2019-04-25', input)).toEqual({ verdict: 'cannotTell', reason });
  });
});

describe('a harvest', () => {
  it('is notSeen when the canopy stays green for another month', () => {
    expect(checkActivity('harvest', '2019-08-01')?.verdict).toBe('notSeen');
  });

  it('is notSeen when a thin crop stays near its peak for another month', () => {
    expect(checkActivity('harvest', '2019-04-20', rainFedWheat)?.verdict).toBe('notSeen');
  });

  it.each<[string, string, Input]>([
    ['an orchard', 'harvestDoesNotShow', orchard],
    ['tomatoes', 'harvestDoesNotShow', { season: createSeason('tomato', '2019-05-01') }],
    ['9 pixels', 'fieldTooSmall', { pixelCount: 9 }],
    ['a recent date', 'tooRecent', { today: '2019-08-20' }],
    [
      'a gap that could hide regrowth',
      'tooFewImages',
      { scenes: overrideScenes(lateBeet, '2019-07-25', '2019-09-15', null) },
    ],
    [
      'weedy stubble',
      'unclearDate',
      { scenes: overrideScenes(cotton, '2019-08-01', '2019-09-30', 0.55) },
    ],
  ])('is cannotTell for %s', (_name, reason, input) => {
    expect(checkActivity('harvest', '2019-08-01', input)).toEqual({
      verdict: 'cannotTell',
      reason,
    });
  });
});

it('gives no verdict on other activities', () => {
  expect(checkActivity('spraying', '2019-08-01')).toBeUndefined();
});
