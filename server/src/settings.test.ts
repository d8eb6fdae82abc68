import { expect, test } from 'vitest';

import { parseSettings } from './settings';

test('the error names each missing setting', () => {
  expect(() => parseSettings({})).toThrow(/DATABASE_URL[^]*HASH_KEY[^]*STAC_URL/);
});

test('the error does not repeat an invalid value', () => {
  expect(() => parseSettings({ HASH_KEY: 'short-secret' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('short-secret') }),
  );
});

test('an unknown time zone is refused', () => {
  expect(() => parseSettings({ TIME_ZONE: 'Europe/Konya' })).toThrow('TIME_ZONE');
});
