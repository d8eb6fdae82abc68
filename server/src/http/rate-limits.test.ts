import { expect, test } from 'vitest';

import { getClientNetwork } from './rate-limits';

test('IPv6 addresses of one /64 share a limit', () => {
  expect(getClientNetwork('2001:db8:1:2::1')).toBe(getClientNetwork('2001:db8:1:2:ffff::9'));
});

test('IPv4 addresses behind a dual-stack socket keep separate limits', () => {
  expect(getClientNetwork('::ffff:192.0.2.1')).toBe('192.0.2.1');
});

test.each([
  { forwarded: '192.0.2.1:51234', address: '192.0.2.1' },
  { forwarded: '[2001:db8:1:2::1]:51234', address: '2001:db8:1:2::1' },
])('the port in $forwarded gets no limit of its own', ({ forwarded, address }) => {
  expect(getClientNetwork(forwarded)).toBe(getClientNetwork(address));
});

test('values that are no IP address share a limit', () => {
  expect(getClientNetwork('unknown')).toBe(getClientNetwork('unix:'));
});
