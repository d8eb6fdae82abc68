import { expect, test } from 'vitest';

import { getClientNetwork } from './rate-limits';

test('IPv6 addresses of one /64 share a limit', () => {
  expect(getClientNetwork('2001:db8:1:2::1')).toBe(getClientNetwork('2001:db8:1:2:ffff::9'));
});

test('IPv4 addresses behind a dual-stack socket keep separate limits', () => {
  expect(getClientNetwork('::ffff:192.0.2.1')).toBe('192.0.2.1');
});
