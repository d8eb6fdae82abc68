import { ApiError, ConnectionError } from '@farm/core/api/client-errors';
import { expect, test } from 'vitest';

import { findRefusalCode } from './send-rules';

const createApiError = (status: number) =>
  new ApiError({ status, code: 'someCode', title: '', detail: '' });

test.for([400, 404, 410, 413, 422])('status %i refuses a write', (status) => {
  expect(findRefusalCode(createApiError(status))).toBe('someCode');
});

test.for([401, 408, 429, 500, 503])('status %i does not refuse a write', (status) => {
  expect(findRefusalCode(createApiError(status))).toBeNull();
});

test('a connection error does not refuse a write', () => {
  expect(findRefusalCode(new ConnectionError())).toBeNull();
});
