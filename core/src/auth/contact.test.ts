import { expect, test } from 'vitest';

import { parseContact } from './contact';

test.each(['0532 111 22 33', '532 111 2233', '(0532) 111-22-33', '00905321112233', '905321112233'])(
  '"%s" is read as E.164',
  (text) => {
    expect(parseContact(text)?.address).toBe('+905321112233');
  },
);

test('a Turkish capital İ in an e-mail address is read as i', () => {
  expect(parseContact('İnfo@farm.example')?.address).toBe('info@farm.example');
});

test.each(['0212 111 22 33', '0532 111', 'grower@', 'a@farm.example\nbcc: b@farm.example'])(
  '%j is not a contact',
  (text) => {
    expect(parseContact(text)).toBeUndefined();
  },
);
