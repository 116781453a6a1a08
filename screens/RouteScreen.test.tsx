import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  routeToMuseum,
  settle,
  tap,
  tapMap,
  typeAndPause,
} from '@/components/search/testing/steps';
import { distanceM, movePoint, pointOf } from '@/core/geo/point';
import {
  createFakePlacesApi,
  HEALTH,
  HOME,
  PLACES,
  routeVia,
} from '@/services/api/testing/fakePlacesApi';
import { deviceLocation } from '@/testing/deviceLocation';
import { openTab, renderApp, wait } from '@/testing/renderApp';

const MUSEUM = pointOf(PLACES[0]);
const STREET = pointOf(PLACES[1]);
const BERLIN = { lat: 52.52, lon: 13.405 };
const NO_ROUTES = 'No routes found. Try another mode or another place.';

async function plan(api = createFakePlacesApi()) {
  const app = await renderApp({ api });
  await routeToMuseum();
  return { ...app, drawn: () => app.services.scene.store.getState() };
}

const lastRequest = (api) => api.routes.mock.calls.at(-1)[0];
const field = (name) => screen.getByRole('button', { name });

async function chooseStreetAsOrigin() {
  await tap(/^Origin/);
  await typeAndPause('museum st', 'Choose a starting point');
  await tap(/^Museum Street/);
}

describe('the ends', () => {
  it('starts from My location, and asks for it only once there is a destination', async () => {
    const { api } = await renderApp();
    await openTab('Route');
    expect(field('Origin: My location')).toBeOnTheScreen();
    expect(deviceLocation.promptCount).toBe(0);

    await tap(/^Destination/);
    await typeAndPause('museum', 'Choose a destination');
    await tap(/^City Museum/);
    expect(deviceLocation.promptCount).toBe(1);
    expect(lastRequest(api)).toEqual({ from: HOME, to: MUSEUM, mode: 'drive' });
  });

  it('swaps them, and changes the mode', async () => {
    const { api } = await plan();
    await tap('Swap origin and destination');
    await tap('Bicycle');
    expect(field('Destination: My location')).toBeOnTheScreen();
    expect(lastRequest(api)).toEqual({ from: MUSEUM, to: HOME, mode: 'bicycle' });
  });

  it('takes a point on the map, called by its address', async () => {
    const { api, services } = await plan();
    await tap(/^Origin/);
    await tap('Choose on map');
    await tapMap(services, { type: 'press', point: STREET });
    await tap('Set as starting point');
    expect(field('Origin: 24 Harbour Avenue')).toBeOnTheScreen();
    expect(lastRequest(api).from).toEqual(STREET);
  });

  it('asks for a place without location, and goes back to My location once allowed', async () => {
    deviceLocation.deny();
    const { api } = await plan();
    expect(field('Origin: Choose a starting point')).toBeOnTheScreen();
    expect(api.routes).not.toHaveBeenCalled();

    deviceLocation.grant();
    act(() => deviceLocation.setAppState('background'));
    act(() => deviceLocation.setAppState('active'));
    await settle();
    expect(lastRequest(api).from).toEqual(HOME);
  });

  it('goes back to My location when a slow first position comes', async () => {
    deviceLocation.position = null;
    const { api } = await plan();
    await wait(10_000);
    expect(field('Origin: Choose a starting point')).toBeOnTheScreen();
    act(() => deviceLocation.emitFix(HOME));
    await settle();
    expect(lastRequest(api).from).toEqual(HOME);
  });

  it('searches for the start when a swap has left that empty', async () => {
    await renderApp();
    await openTab('Route');
    await tap('Swap origin and destination');
    expect(screen.getByText('Where from?')).toBeOnTheScreen();
    await tap('Search');
    expect(screen.getByPlaceholderText('Choose a starting point')).toBeOnTheScreen();
  });

  it('takes a long press as the destination, or as the start when only that is missing', async () => {
    deviceLocation.deny();
    const { api, services } = await renderApp();
    await openTab('Route');
    await tapMap(services, { type: 'longPress', point: MUSEUM });
    await tap('Set as destination');
    await tapMap(services, { type: 'longPress', point: STREET });
    await tap('Set as starting point');
    expect(lastRequest(api)).toEqual({ from: STREET, to: MUSEUM, mode: 'drive' });
  });

  it('are cleared by arriving, but not by the end of a preview', async () => {
    const { services } = await plan();
    await tap('Preview');
    await wait(120_000);
    await tap('Done');
    expect(field('Destination: City Museum')).toBeOnTheScreen();

    await tap('Start');
    await wait(120_000);
    act(() => deviceLocation.emitFix(MUSEUM));
    await wait(30_000);
    expect(services.guidance.status.getState().state).toBe('arrived');
    await tap('Done');
    await openTab('Route');
    expect(field('Origin: My location')).toBeOnTheScreen();
    expect(screen.getByText('Where to?')).toBeOnTheScreen();
  });

  it('keeps a place that was chosen while the position was still being found', async () => {
    deviceLocation.position = null;
    const { api } = await plan();
    await chooseStreetAsOrigin();
    act(() => deviceLocation.emitFix(HOME));
    await wait(10_000);
    expect(api.routes.mock.calls.map(([{ from }]) => from)).toEqual([STREET]);
  });

  it('plans again from where the user now is, but not for GPS noise', async () => {
    const { api } = await plan();
    const returnAt = async (point) => {
      await openTab('Map');
      act(() => deviceLocation.emitFix(point));
      await openTab('Route');
      await settle();
    };
    await returnAt(movePoint(HOME, 0, 10));
    expect(api.routes).toHaveBeenCalledTimes(1);
    await returnAt(STREET);
    expect(lastRequest(api).from).toEqual(STREET);
  });
});

describe('outside the covered area', () => {
  beforeEach(() => deviceLocation.emitFix(BERLIN));

  async function routeWithMapAt(center) {
    const { api, services } = await renderApp();
    act(() => services.camera.view.setState({ center }));
    act(() => services.planner.routeTo({ label: 'City Museum', ...MUSEUM }));
    await openTab('Route');
    await settle();
    return { api, services };
  }

  it('starts from the map centre, and says so', async () => {
    const { api } = await routeWithMapAt(STREET);
    expect(lastRequest(api).from).toEqual(STREET);
    expect(screen.getByText(/outside the covered area.*map centre/i)).toBeOnTheScreen();
  });

  it("starts from the region's centre when the map is on the destination", async () => {
    const { api, services } = await routeWithMapAt(MUSEUM);
    expect(field('Origin: Central Alderton')).toBeOnTheScreen();
    expect(lastRequest(api).from).toEqual(HOME);

    await tap('Start');
    expect(services.guidance.status.getState().preview).not.toBeNull();
  });

  it('offers to try a region, and shows it with nothing left open from elsewhere', async () => {
    const { api, services } = await renderApp();
    api.behaviour.empty = true;
    act(() => services.selection.flyTo({ name: 'Tiergarten', ...movePoint(BERLIN, 270, 3000) }));
    await settle();
    await tap('Route here');
    await tap('Try Alderton');
    await wait(3000);
    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
    expect(distanceM(services.camera.view.getState().center, HOME)).toBeLessThan(1);
    expect(screen.queryByText('Tiergarten')).toBeNull();
  });

  it('does not replace a My location that the user asked for, and says how to cover it', async () => {
    const { api } = await routeWithMapAt(MUSEUM);
    api.behaviour.empty = true;
    await tap(/^Origin/);
    await tap('My location');
    expect(screen.getByText(/starting point is outside.*Alderton/)).toBeOnTheScreen();
    expect(screen.getByText(/^Running this server.*OSM_CONTACT/)).toBeOnTheScreen();
  });
});

describe('the choices', () => {
  it('draws each with its time, and chooses by row, line or label', async () => {
    const { services, drawn } = await plan();
    const chosen = () => drawn().routes.map((line) => line.chosen);
    expect(drawn().labels.map(({ text }) => text)).toEqual(['2 min', '2 min']);
    expect(chosen()).toEqual([true, false]);

    await tap(/via Mill Street/, 'radio');
    expect(chosen()).toEqual([false, true]);
    await tapMap(services, { type: 'route', id: drawn().routes[0].id });
    expect(screen.getByRole('radio', { name: /via River Walk/ })).toBeChecked();
    await tapMap(services, { type: 'label', id: drawn().labels[1].id });
    expect(chosen()).toEqual([false, true]);
  });

  it('follows the chosen one', async () => {
    const { services } = await plan();
    await tap(/via Mill Street/, 'radio');
    await tap('Start');
    expect(services.guidance.status.getState()).toMatchObject({
      state: 'following',
      preview: null,
    });
    expect(screen.getByText(/Bridge Road/)).toBeOnTheScreen();
  });

  it('starts when Start is tapped while the position is being brought up to date', async () => {
    const { services } = await plan();
    await openTab('Saved');
    deviceLocation.position = null;
    await wait(60_000);
    await openTab('Route');
    await tap('Start');
    act(() => deviceLocation.emitFix(HOME));
    await settle();
    expect(services.guidance.status.getState().state).toBe('following');
  });

  it('previews a route that the user is far from, and offers to plan from the user', async () => {
    const { api, services } = await plan();
    await chooseStreetAsOrigin();
    const elsewhere = movePoint(HOME, 180, 3000);
    act(() => deviceLocation.emitFix(elsewhere));
    await tap('Start');
    expect(screen.getByText(/km from this route, so this is a preview/)).toBeOnTheScreen();
    await tap('Route from here');
    expect(services.guidance.status.getState().state).toBe('idle');
    expect(lastRequest(api).from).toEqual(elsewhere);
  });

  it('joins an off-road end with a dashed line, and marks sample data', async () => {
    const api = createFakePlacesApi();
    const kerb = movePoint(MUSEUM, 270, 60);
    api.routes.mockResolvedValue([{ ...routeVia(HOME, STREET, kerb), sample: true }]);
    const { drawn } = await plan(api);
    expect(drawn().connectors).toHaveLength(1);
    expect(drawn().connectors[0][1]).toEqual(MUSEUM);
    expect(screen.getByText(/Sample data/)).toBeOnTheScreen();
  });

  it('lists the steps, and shows a tapped turn with its arrow', async () => {
    const { services, drawn } = await plan();
    const show = jest.spyOn(services.camera, 'show');
    await tap('Steps');
    expect(screen.getByText('Arrive at City Museum')).toBeOnTheScreen();
    await tap(/^Turn right onto Park Lane/);
    expect(drawn().turnArrow.length).toBeGreaterThan(2);
    expect(show).toHaveBeenCalledWith(expect.objectContaining({ lat: MUSEUM.lat, lon: HOME.lon }));
    await tap('Close');
    expect(drawn().turnArrow).toBeNull();
  });
});

describe('no route', () => {
  it('is an empty text for transit, even when offline', async () => {
    const { api, drawn } = await plan();
    api.behaviour.fail = true;
    await tap('Transit');
    expect(screen.getByText(NO_ROUTES)).toBeOnTheScreen();
    expect(screen.queryByText("You're offline")).toBeNull();
    expect(drawn().routes).toEqual([]);
  });

  it('says how to get routes where the backend has no routing engine', async () => {
    const api = createFakePlacesApi();
    api.health.mockResolvedValue({
      ...HEALTH,
      regions: [{ ...HEALTH.regions[0], routing: false }],
    });
    api.routes.mockResolvedValue([]);
    await plan(api);
    expect(screen.getByText(/routing engine.*OSM_CONTACT/)).toBeOnTheScreen();
  });

  it('says so, and asks for nothing, when both ends are the same place', async () => {
    deviceLocation.emitFix(MUSEUM);
    const { api } = await plan();
    expect(screen.getByText(/starts and ends at the same place/)).toBeOnTheScreen();
    expect(api.routes).not.toHaveBeenCalled();
  });

  it('offers Retry when the request fails', async () => {
    const api = createFakePlacesApi();
    api.routes.mockRejectedValueOnce(new Error('Network Error'));
    await plan(api);
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    await tap('Retry');
    expect(field('Start')).toBeOnTheScreen();
  });
});

describe('a saved trip', () => {
  async function saveSecondChoice() {
    const { services, drawn } = await plan();
    await tap(/via Mill Street/, 'radio');
    await tap('Save trip');
    expect(screen.getByDisplayValue('24 Harbour Avenue to City Museum')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await settle();
    const [trip] = services.storage.trips.store.getState().items;
    expect(trip).toMatchObject({ mode: 'drive', polyline: drawn().routes[1].polyline });
    screen.unmount();
    return trip;
  }

  async function reopen(trip, behaviour) {
    const { services } = await renderApp({ api: createFakePlacesApi(behaviour) });
    act(() => services.planner.openTrip(trip));
    await openTab('Route');
    await settle();
    return services.scene.store.getState().routes;
  }

  it('reopens with the route that was saved chosen', async () => {
    const lines = await reopen(await saveSecondChoice(), {});
    expect(lines.map(({ chosen }) => chosen)).toEqual([false, true]);
  });

  it('shows its stored line when offline', async () => {
    const trip = await saveSecondChoice();
    expect(await reopen(trip, { fail: true })).toMatchObject([{ polyline: trip.polyline }]);
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });
});
