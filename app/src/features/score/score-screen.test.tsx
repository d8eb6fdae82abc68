import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app';

async function openScoreTab(points: number, tier: string) {
  const score = { points, tier, benefits: [], benefitsAhead: [] };
  await renderApp({ responses: { '/score': score, '/score/events': [] } });
  await fireEventAsync.press(await screen.findByLabelText('Score'));
}

test('Gold has no next tier', async () => {
  await openScoreTab(500, 'gold');

  expect(await screen.findByText('You are at the highest tier')).toBeOnTheScreen();
});

test('an empty history says how to earn points', async () => {
  await openScoreTab(0, 'bronze');

  await fireEventAsync.press(await screen.findByText('History'));

  expect(await screen.findByText(/to earn your first points/)).toBeOnTheScreen();
});
