import { expect, test } from 'vitest';

import { findColumnRole } from './mapped-columns';

test('a header has its role when the saved mapping spells it differently', () => {
  expect(findColumnRole({ productColumn: 'MAL_ADI' }, 'Mal Adı')).toBe('product');
});

test('a header that is not mapped has no role', () => {
  expect(findColumnRole({ productColumn: 'MAL_ADI' }, 'Birim')).toBeUndefined();
});
