import { formatsByLanguage } from '@farm/core/text/formats';
import { selectTranslations } from '@farm/core/text/message-tree';
import { expect, test } from 'vitest';

import { createMemorySecrets } from '../../test/memory-secrets';
import { allMessages } from './all-messages';
import { createI18n } from './create-i18n';

test.each([
  { deviceCodes: ['en', 'tr'], stored: {}, expected: 'en' },
  { deviceCodes: ['de', 'en'], stored: {}, expected: 'en' },
  { deviceCodes: ['de'], stored: {}, expected: 'tr' },
  { deviceCodes: ['en'], stored: { language: 'tr' }, expected: 'tr' },
])(
  'a device in $deviceCodes with $stored stored starts in $expected',
  async ({ deviceCodes, stored, expected }) => {
    const i18n = await createI18n({
      locale: { getLanguageCodes: () => deviceCodes },
      secrets: createMemorySecrets(stored),
    });

    expect(i18n.language).toBe(expected);
  },
);

test('every message has the same placeholders in both languages', () => {
  const keepPlaceholders = (_key: string, value: unknown) =>
    typeof value === 'string' ? (value.match(/{{.+?}}/g) ?? []).sort().join() : value;
  const [turkish, english] = (['tr', 'en'] as const).map((language) =>
    JSON.stringify(selectTranslations(allMessages, language), keepPlaceholders, 2),
  );

  expect(turkish).toBe(english);
});

test.each([
  ['tr', '123,46 ha (1.234,6 dekar)'],
  ['en', '123.46 ha (1,234.6 dekar)'],
] as const)('an area in %s reads %s', (language, expected) => {
  expect(formatsByLanguage[language].formatArea(123.456)).toBe(expected);
});

test.each([
  ['tr', '1 Şub 2026'],
  ['en', '1 Feb 2026'],
] as const)('a date in %s reads %s', (language, expected) => {
  expect(formatsByLanguage[language].formatDate('2026-02-01')).toBe(expected);
});

test.each([
  ['tr', 1250.5, '1.250,50 TL'],
  ['en', 1250.5, '1,250.50 TL'],
  ['tr', 1.255, '1,255 TL'],
] as const)('in %s, %d lira reads %s', (language, lira, expected) => {
  expect(formatsByLanguage[language].formatLira(lira)).toBe(expected);
});
