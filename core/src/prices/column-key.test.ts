import { expect, test } from 'vitest';

import { toColumnKey } from './column-key';

test.each(['MAL_ADI', 'Mal Adı', 'MalAdi', 'mal-adı:', 'Mal.Adı *'])(
  'the column name %s has the key maladi',
  (name) => {
    expect(toColumnKey(name)).toBe('maladi');
  },
);
