import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { createFakePush } from '../../../test/fake-push';
import { field } from '../../../test/field-responses';
import { buildSubmittedApplication, campaign, draft } from '../../../test/loan-responses';
import { renderApp } from '../../../test/render-app';

const campaignParams = { campaignId: campaign.id };
const applicationParams = { applicationId: draft.id };

async function renderScreen(name: string, params: object, responses: object) {
  const navigation = await renderApp({ responses: { '/campaigns': [campaign], ...responses } });
  await act(async () => navigation.navigate(name, params));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test.each([
  [
    'Applications open on 1 Jul 2026.',
    { '/campaigns': [{ ...campaign, validFrom: '2026-07-01' }] },
  ],
  [
    'This campaign needs the Gold tier. Yours is Bronze.',
    { '/campaigns': [{ ...campaign, minTier: 'gold' }] },
  ],
  ['You already have an open application.', { '/applications': [buildSubmittedApplication()] }],
  ['You have a draft for this loan.', { '/applications': [draft] }],
  ['This campaign has ended', { '/campaigns': [] }],
])('Apply is unavailable with the reason "%s"', async (reason, responses) => {
  await renderScreen('CampaignDetail', campaignParams, responses);

  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Apply', disabled: false })).toBeNull();
});

test("the estimate uses the rate of the user's tier", async () => {
  await renderScreen('LoanApplication', campaignParams, {
    '/score': { points: 500, tier: 'gold' },
  });

  await fireEventAsync.changeText(await screen.findByLabelText('Amount (TL)'), '100000');
  await fireEventAsync.press(screen.getByText('Yearly, at harvest'));

  // 12 months at 2.5%, with 5% tax on the interest.
  expect(screen.getByText('31,500.00 TL')).toBeOnTheScreen();
});

test('one of many fields is linked through the search', async () => {
  const fields = Array.from({ length: 9 }, (_item, index) => ({
    ...field,
    id: `field-${index}`,
    name: `Parcel ${index}`,
  }));
  await renderScreen('LoanApplication', { campaignId: null }, { '/fields': fields });

  await fireEventAsync.press(await screen.findByText('Link a field'));
  await fireEventAsync.press(screen.getByText('Parcel 3'));

  expect(screen.getByRole('checkbox', { name: /Parcel 3/ })).toBeChecked();
});

test('the draft that a failed submission left on the server is listed', async () => {
  const responses = {
    '/fields': [{ ...field, id: '00000000-0000-4000-8000-0000000000f1' }],
    [`/applications/${draft.id}`]: draft,
  };
  const navigation = await renderApp({
    responses,
    services: { ids: { createId: () => draft.id } },
  });
  await act(async () => navigation.navigate('LoanApplication', { campaignId: null }));
  await fireEventAsync.changeText(await screen.findByLabelText('Amount (TL)'), '100000');
  await fireEventAsync.changeText(screen.getByLabelText('Purpose'), 'Seed');
  await fireEventAsync.changeText(screen.getByLabelText('National ID'), '10000000146');
  await fireEventAsync.press(screen.getByText('I have read this and I agree'));
  responses['/applications'] = undefined;

  await fireEventAsync.press(screen.getByLabelText('Submit'));
  await screen.findByText(/^Could not reach the server/);
  await act(async () => navigation.navigate('MyApplications'));

  expect(await screen.findByText('No. 1001')).toBeOnTheScreen();
});

test('a submitted application shows the area that it was submitted with', async () => {
  const responses = { '/applications': [buildSubmittedApplication()], '/fields': [field] };

  await renderScreen('ApplicationDetail', applicationParams, responses);

  expect(await screen.findByText('5.00 ha (50.0 dekar)')).toBeOnTheScreen();
});

test('a submitted application can be neither continued nor withdrawn', async () => {
  await renderScreen('ApplicationDetail', applicationParams, {
    '/applications': [buildSubmittedApplication()],
  });

  await screen.findByText('No. 1001');
  expect(screen.queryByText(/Continue|Withdraw/)).toBeNull();
});

test('a draft is withdrawn after a confirmation', async () => {
  await renderScreen('ApplicationDetail', applicationParams, {
    '/applications': [draft],
    [`/applications/${draft.id}/withdraw`]: { ...draft, status: 'withdrawn' },
  });

  await fireEventAsync.press(await screen.findByText('Withdraw draft'));
  await fireEventAsync.press(await screen.findByText('Withdraw'));

  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
});

test.each([
  [{ type: 'campaign', ...campaignParams }, 'For farming only.'],
  [{ type: 'application', ...applicationParams }, 'The deed is missing.'],
])(
  'a push with the target %j shows data that is newer than the cache',
  async (target, expectedText) => {
    const push = createFakePush();
    const responses = { '/campaigns': [], '/applications': [buildSubmittedApplication()] };
    const navigation = await renderApp({ services: { push }, responses });
    await act(async () => navigation.navigate('Tabs', { screen: 'Campaigns' }));
    await screen.findByText('No campaigns right now');
    responses['/campaigns'] = [campaign];
    responses['/applications'] = [buildSubmittedApplication('rejected', 'The deed is missing.')];

    await act(async () => push.emitTap({ target }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test.each([
  ['CampaignDetail', campaignParams, 'For farming only.'],
  ['ApplicationDetail', applicationParams, 'No. 1001'],
])(
  '%s can be read when it is first opened without a connection',
  async (name, params, expectedText) => {
    const responses = { '/campaigns': [campaign], '/applications': [buildSubmittedApplication()] };
    const navigation = await renderApp({ responses });
    await act(() => jest.advanceTimersByTimeAsync(100));
    Object.assign(responses, { '/campaigns': undefined, '/applications': undefined });

    await act(async () => navigation.navigate(name, params));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
