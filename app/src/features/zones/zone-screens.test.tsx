import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { createFakeLocation } from '../../../test/fake-location';
import { field } from '../../../test/field-responses';
import { renderApp } from '../../../test/render-app';

const METERS_PER_LATITUDE_DEGREE = 111_000;
const ARRIVAL_TOAST = 'You have reached the zone';

const zone = {
  id: 'zone-a',
  fieldId: field.id,
  polygon: field.polygon,
  areaHa: 2,
  centroid: { latitude: 37.6005, longitude: 32.801 },
  firstSeen: '2026-06-09',
  state: 'open',
  closedBy: null,
  cause: 'wildlife',
  causeBasis: { kind: 'notIrrigated' },
};

const MapRenderer = jest.fn(() => null);
let location: ReturnType<typeof createFakeLocation>;

async function openZoneDetail({ access = 'granted', zoneId = zone.id } = {}) {
  location = createFakeLocation(access);
  const navigation = await renderApp({
    services: { location, MapRenderer, clock: { now: () => new Date() } },
    responses: {
      '/fields': [field],
      [`/fields/${field.id}`]: field,
      [`/fields/${field.id}/scenes`]: [],
      [`/fields/${field.id}/zones`]: [zone],
    },
  });
  await screen.findByText(field.name);
  await act(async () => navigation.navigate('ZoneDetail', { fieldId: field.id, zoneId }));
}

async function pressButton(label: string) {
  await fireEventAsync.press(await screen.findByLabelText(label));
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function moveSouthOfZone(distanceM: number, accuracyM = 5) {
  const position = [32.801, 37.6 - distanceM / METERS_PER_LATITUDE_DEGREE];
  await act(async () => location.emitFix({ position, accuracyM }));
  await advanceTime(2000);
}

describe('Zone Detail', () => {
  test('shows the distance without asking for permission', async () => {
    await openZoneDetail();
    await screen.findByText('Distance from you');

    await moveSouthOfZone(2500);

    expect(screen.getByText('2.5 km')).toBeOnTheScreen();
    expect(location.requestAccess).not.toHaveBeenCalled();
  });

  test('opens the maps app at the centroid when location is switched off', async () => {
    await openZoneDetail({ access: 'disabled' });

    await pressButton('Navigate');
    await pressButton('Open in maps');

    expect(location.openMapsApp).toHaveBeenCalledWith(zone.centroid, 'Red zone');
  });

  test('reports a zone that no longer exists', async () => {
    await openZoneDetail({ zoneId: 'deleted-zone' });

    expect(await screen.findByText('This zone is no longer here')).toBeOnTheScreen();
  });
});

describe('the route view', () => {
  beforeEach(async () => {
    await openZoneDetail();
    await pressButton('Navigate');
    await screen.findByText('Finding your position');
  });

  test("turns the arrow by the phone's heading", async () => {
    await moveSouthOfZone(100);

    await act(async () => location.emitHeading(90));

    // Facing east, north is a quarter turn to the left.
    const [cosine, sine] = screen.getByTestId('bearing-arrow', { hidden: true }).props.matrix;
    expect([cosine, sine]).toEqual([expect.closeTo(0), expect.closeTo(-1)]);
  });

  test('reports a weak fix instead of an arrival', async () => {
    await moveSouthOfZone(5, 40);

    expect(screen.getByText(/Weak GPS signal/)).toBeOnTheScreen();
    expect(screen.queryByText('Log activity')).toBeNull();
  });

  test('reports a lost signal when fixes stop', async () => {
    await moveSouthOfZone(100);

    await advanceTime(10_000);

    expect(screen.getByText(/GPS signal lost/)).toBeOnTheScreen();
  });

  test('shows the coordinates when the watch fails', async () => {
    await act(async () => location.emitError());

    expect(screen.getByText('37.60050, 32.80100')).toBeOnTheScreen();
  });

  test('shows the arrival toast only once', async () => {
    await moveSouthOfZone(10);
    expect(screen.getByText(ARRIVAL_TOAST)).toBeOnTheScreen();
    await moveSouthOfZone(30);
    await advanceTime(4000);

    await moveSouthOfZone(10);

    expect(screen.queryByText(ARRIVAL_TOAST)).toBeNull();
  });

  test('marks the zone visited on arrival', async () => {
    await moveSouthOfZone(10);

    await pressButton('Back');

    expect(await screen.findByText('Visited')).toBeOnTheScreen();
  });

  test('stops watching when another screen covers it', async () => {
    await moveSouthOfZone(10);

    await pressButton('Log activity');

    expect(location.countWatches()).toBe(0);
  });

  test('holds the camera still from a touch until the user recenters it', async () => {
    const getViewport = () => MapRenderer.mock.lastCall[0].viewport;
    const map = screen.getByTestId('map');
    await fireEventAsync(map, 'layout', { nativeEvent: { layout: { width: 360, height: 400 } } });
    const initialViewport = getViewport();

    await fireEventAsync(map, 'touchStart');
    await moveSouthOfZone(500);
    expect(getViewport()).toEqual(initialViewport);

    await pressButton('Show me and the zone');
    expect(getViewport().zoom).toBeLessThan(initialViewport.zoom);
  });
});
