import { CROPS } from '@farm/core/crops/crop';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../test/support/test-server';
import { addSamples } from './add-samples';

const server = await startTestServer({ now: '2019-11-30T09:00:00Z' });
const api = server.createClient();
await addSamples(server.services);
afterAll(() => server.stop());

test("every crop but fallow and other has a sample price on the clock's day", async () => {
  const cropsWithoutPrice = [];
  for (const crop of CROPS) {
    const prices = await api.listPrices({ query: { crop } });
    const hasSample = prices.some(
      ({ date, market }) => date === '2019-11-30' && market.includes('(sample)'),
    );
    if (!hasSample) cropsWithoutPrice.push(crop);
  }
  expect(cropsWithoutPrice).toEqual(['fallow', 'other']);
});

test('a database that has content gets no more samples', async () => {
  await addSamples(server.services);

  const campaigns = await api.listCampaigns({ query: { language: 'en' } });
  expect(campaigns.map(({ title }) => title)).toEqual([
    'Season loan (sample)',
    'Input card (sample)',
    'Irrigation loan (sample)',
  ]);
});
