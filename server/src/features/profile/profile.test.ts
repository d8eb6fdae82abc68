import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../../../../test/support/test-server';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test.each([
  { region: 'Konya' },
  { region: 'Çumra, Konya' },
  { region: '' },
  { isBankCustomer: true },
])('an update with %o changes only that property', async (body) => {
  const { api, profile } = await server.signUp();

  await api.updateProfile({ body });

  expect(await api.getProfile()).toEqual({ ...profile, ...body });
});

test('a region is stored in its bundled spelling', async () => {
  const { api } = await server.signUp();

  await api.updateProfile({ body: { region: 'KONYA/CUMRA' } });

  expect(await api.getProfile()).toMatchObject({ region: 'Çumra, Konya' });
});

test('a region outside the bundled list is refused', async () => {
  const { api } = await server.signUp();

  await expect(api.updateProfile({ body: { region: 'Çumra, Ankara' } })).rejects.toMatchObject({
    problem: { errors: [{ path: 'region', message: 'unknownRegion' }] },
  });
});
