import { act, screen, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { speak } from 'expo-speech';
import { BackHandler, Platform } from 'react-native';

import { distanceM } from '@/core/geo/point';
import { EMPTY_SCENE } from '@/core/map/scene';
import { at, movesAlong, tripThrough } from '@/core/guidance/testing/trips';
import { HOME } from '@/services/api/testing/fakePlacesApi';
import { deviceLocation } from '@/testing/deviceLocation';
import { openTab, press, renderApp, wait } from '@/testing/renderApp';
import { rerenderedDuring } from '@/testing/rerenders';

const PATH = '0,0 0,600 400,600';
const trip = (options = {}, path = PATH) => tripThrough(path, { base: HOME, ...options });
const region = (name) => within(screen.getByLabelText(name));
const spoken = () => speak.mock.calls.map(([text]) => text);

async function go(path, speedMps = 10) {
  for (const { x, y, courseDeg } of movesAlong(path, speedMps)) {
    await wait(1000);
    act(() => deviceLocation.emitFix({ ...at(x, y, HOME), speedMps, courseDeg }));
  }
}

async function startTrip(chosen = trip()) {
  deviceLocation.grant();
  const app = await renderApp();
  act(() => app.services.guidance.start(chosen));
  await wait();
  return app;
}

beforeEach(() => jest.clearAllMocks());

test('check 9: Route, Walk and Start show the next step', async () => {
  const { services } = await renderApp();
  act(() => services.planner.routeTo(trip().destination));
  await openTab('Route');
  await press('Walk');
  await wait(100);
  expect(screen.getAllByText(/12 min/)).not.toHaveLength(0);
  await press('Start');
  expect(region('Next turn').getByText('600 m')).toBeTruthy();
  expect(region('Next turn').getByText('Turn right onto Park Lane')).toBeTruthy();
  expect(region('Trip').getByText(/^1\.0 km · Arrive \d/)).toBeTruthy();
  expect(screen.queryByRole('tab')).toBeNull();
});

test.each([
  ['drive', 10],
  ['bicycle', 6],
  ['walk', 3],
])('a wrong turn, a failed reroute, a new route and arrival: %s', async (mode, speedMps) => {
  const { api, services } = await startTrip(trip({ mode }, '0,0 0,150 200,150'));
  api.behaviour.fail = true;
  const strayM = 55 + 12 * speedMps;
  await go(`0,0 0,30 -${strayM},30`, speedMps);
  expect(screen.getByText(/Can't get a new route/)).toBeTruthy();
  expect(region('Next turn').getByText('Turn right onto Street 1')).toBeTruthy();
  expect(api.routes.mock.calls.map(([request]) => request)).toMatchObject([
    { mode, headingDeg: 270 },
  ]);

  api.behaviour.fail = false;
  act(() => deviceLocation.emitFix({ ...at(-strayM, 30, HOME), speedMps: 0 }));
  await wait(10_000);
  expect(api.routes).toHaveBeenCalledTimes(2);
  expect(region('Next turn').getByText('Turn right onto Park Lane')).toBeTruthy();

  await go(`-${strayM},30 -${strayM},150 180,150`, speedMps);
  await wait();
  expect(screen.getByText('You have arrived')).toBeTruthy();
  expect(spoken().filter((text) => text === 'Rerouting')).toHaveLength(1);
  expect(spoken().at(-1)).toBe('You have arrived at Museum');

  await press('Save trip');
  await press('Save');
  expect(services.storage.trips.store.getState().items).toMatchObject([
    { name: 'Home to Museum', mode },
  ]);
  await press('Done');
  expect(services.guidance.status.getState().state).toBe('idle');
});

test('a fix re-renders only the banner and the trip bar, and leaves the line alone', async () => {
  const { services } = await startTrip();
  await go('0,0 0,50');
  const sceneBefore = services.scene.store.getState();
  const rendered = await rerenderedDuring(() => go('0,50 0,70'));

  const panelOf = (node) =>
    node && (node.props.role === 'region' ? node.props['aria-label'] : panelOf(node.parent));
  expect(new Set(rendered.map(panelOf))).toEqual(new Set(['Next turn', 'Trip']));

  const scene = services.scene.store.getState();
  const redrawn = Object.keys(scene).filter((part) => scene[part] !== sceneBefore[part]);
  expect(redrawn.filter((part) => part !== 'dot')).toEqual(['travelledM', 'traveller']);
});

test('Stop releases every watcher and timer, and drops a reply that comes after it', async () => {
  deviceLocation.grant();
  const { api, services } = await renderApp();
  await openTab('Route');
  const held = () => ({
    listeners: deviceLocation.appListeners.size,
    watches: [...deviceLocation.positionWatches].map(({ options }) => options),
  });
  const before = held();

  act(() => services.guidance.start(trip()));
  api.behaviour.delayMs = 5000;
  await go('0,0 0,50 -170,50');
  expect(screen.getByText('Rerouting…')).toBeTruthy();
  await press('Stop');
  const said = spoken();
  await wait(600_000);

  expect(api.routes.mock.calls.map(([, signal]) => signal.aborted)).toEqual([true]);
  expect(services.guidance.status.getState().state).toBe('idle');
  expect({ ...services.scene.store.getState(), dot: null }).toEqual(EMPTY_SCENE);
  expect(held()).toEqual(before);
  expect(jest.getTimerCount()).toBe(0);
  expect(spoken()).toEqual(said);
  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('the compass rests during a trip', async () => {
  await startTrip();
  expect(deviceLocation.headingWatches.size).toBe(0);
  await press('Stop');
  expect(deviceLocation.headingWatches.size).toBe(1);
});

test('the banner shows lanes and a close second turn', async () => {
  const lanes = [
    { maneuvers: ['straight'], valid: false },
    { maneuvers: ['straight', 'turn-right'], valid: true },
  ];
  await startTrip(trip({ steps: { 1: { lanes } } }, '0,0 0,300 120,300'));
  expect(screen.getByLabelText('Use lane 2 of 2, from the left')).toBeTruthy();
  expect(region('Next turn').getByText('Then')).toBeTruthy();
  expect(region('Next turn').getByText('Arrive at Museum')).toBeTruthy();
});

test('a tunnel shows an estimate, and says that it is one', async () => {
  await startTrip();
  await go('0,0 0,300', 20);
  deviceLocation.position = null;
  await wait(10_000);
  expect(screen.getByText('About 100 m')).toBeTruthy();
  expect(screen.getByText(/Position is estimated/)).toBeTruthy();
});

test('in a tunnel, the last fix handed out again is no new fix', async () => {
  await startTrip();
  await go('0,0 0,300', 20);
  deviceLocation.hasSignal = false;
  await wait(10_000);
  expect(screen.getByText('About 100 m')).toBeTruthy();
});

test('a turn that an estimate called too early is called again', async () => {
  await startTrip();
  await go('0,0 0,200', 20);
  deviceLocation.position = null;
  await wait(25_000);
  speak.mockClear();
  await go('0,300 0,590');
  expect(spoken()).toContain('Turn right onto Street 1');
});

test('a position from minutes ago sets no estimate going', async () => {
  deviceLocation.grant();
  const { services } = await renderApp();
  act(() => deviceLocation.emitFix({ ...HOME, speedMps: 10, courseDeg: 0 }));
  deviceLocation.position = null;
  await wait(180_000);
  act(() => services.guidance.start(trip()));
  await wait(30_000);
  expect(region('Next turn').getByText('600 m')).toBeTruthy();
});

test('muted, turns are felt but not spoken, and the choice is remembered', async () => {
  await startTrip(trip({}, '0,0 0,150 400,150'));
  await press('Mute', 'switch');
  jest.clearAllMocks();
  await go('0,0 0,140');
  expect(speak).not.toHaveBeenCalled();
  expect(impactAsync).toHaveBeenCalledTimes(1);

  await press('Stop');
  screen.unmount();
  await startTrip();
  expect(screen.getByRole('switch', { name: 'Mute' })).toBeChecked();
});

test('the camera is heading-up and tilted; overview frees it, and Re-centre brings it back', async () => {
  const { services } = await startTrip(trip({}, '0,0 900,0 900,500'));
  const view = () => services.camera.view.getState();
  await go('0,0 50,0');
  expect(view()).toMatchObject({ bearingDeg: expect.closeTo(90, 0), pitchDeg: 55 });
  expect(screen.queryByRole('button', { name: 'Re-centre' })).toBeNull();

  await press('Overview', 'switch');
  await wait(500);
  const overview = view();
  await go('50,0 80,0');
  expect(view()).toEqual(overview);
  await press('Re-centre');
  expect(distanceM(view().center, at(90, 0, HOME))).toBeLessThan(5);

  await press('Turn north up');
  expect(view()).toMatchObject({ bearingDeg: 0, pitchDeg: 0 });
});

test('a step picked from the list shows its turn until the list closes', async () => {
  const { services } = await startTrip(trip({}, '0,0 0,300 300,300 300,900'));
  const arrowToM = (x, y) =>
    distanceM(services.scene.store.getState().turnArrow[1], at(x, y, HOME));
  await press('Steps');
  await press(/Turn right onto Street 2/);
  expect(arrowToM(300, 300)).toBeLessThan(2);
  await press('Close');
  expect(arrowToM(0, 300)).toBeLessThan(2);
  expect(services.camera.status.getState().mode).toBe('trip');
});

test('back from the background it finds its place at once, and says nothing stale', async () => {
  await startTrip(trip({}, '0,0 0,600 2000,600'));
  await go('0,0 0,100');
  act(() => deviceLocation.setAppState('background'));
  await wait(120_000);
  speak.mockClear();
  deviceLocation.emitFix({ ...at(1200, 600, HOME), speedMps: 12, courseDeg: 90 });
  act(() => deviceLocation.setAppState('active'));
  await wait();
  expect(region('Next turn').getByText('800 m')).toBeTruthy();
  expect(spoken().join()).not.toMatch(/Street 1/);
});

describe('after the app is killed', () => {
  async function restart(afterMs = 0) {
    screen.unmount();
    jest.clearAllTimers();
    deviceLocation.positionWatches.clear();
    deviceLocation.appListeners.clear();
    jest.setSystemTime(Date.now() + afterMs);
    return renderApp();
  }
  const offer = () => screen.queryByText('You were driving to Museum.');

  test('it offers to resume, on the leg that it had reached', async () => {
    await startTrip(trip({}, '0,0 0,500 0,-400'));
    await go('0,0 0,500 0,100', 20);
    await restart();
    expect(offer()).toBeTruthy();
    await press('Resume');
    expect(region('Trip').getByText(/^500 m/)).toBeTruthy();
  });

  test('the totals on arrival count the part before, but not the break', async () => {
    await startTrip(trip({}, '0,0 0,700'));
    await go('0,0 0,600', 2.5);
    await restart(3_600_000);
    await press('Resume');
    await go('0,600 0,680');
    await wait();
    expect(screen.getByText('700 m')).toBeTruthy();
    expect(screen.getByText('4 min')).toBeTruthy();
  });

  test.each([
    ['a stopped trip', () => press('Stop'), 0],
    ["yesterday's trip", () => undefined, 24 * 3_600_000],
    ['a declined trip', () => restart().then(() => press('End trip')), 0],
  ])('it does not offer %s', async (_, beforeRestart, afterMs) => {
    await startTrip();
    await beforeRestart();
    await restart(afterMs);
    expect(offer()).toBeNull();
  });
});

test('a route that ends short says how far is left and which way', async () => {
  await startTrip(trip({ destination: [-150, 225] }, '0,0 0,100'));
  await go('0,0 0,80');
  await wait();
  expect(screen.getByText('The route ends here')).toBeTruthy();
  expect(screen.getByText('209 m to the north-west from here')).toBeTruthy();
  expect(screen.queryByText('You have arrived')).toBeNull();
});

test('Start on a sample driving route plays the Preview, says why, and obeys its speed', async () => {
  const sample = trip();
  await startTrip({ ...sample, route: { ...sample.route, sample: true } });
  expect(screen.getByText(/sample roads lack turn restrictions/)).toBeTruthy();
  await wait(5000);
  expect(region('Next turn').getByText('550 m')).toBeTruthy();
  await press('Pause');
  await wait(90_000);
  expect(region('Next turn').getByText('550 m')).toBeTruthy();
  await press('16× speed', 'radio');
  await wait(6000);
  expect(screen.getByText('You have arrived')).toBeTruthy();
});

test('with location denied it says so, and offers the Preview', async () => {
  deviceLocation.deny();
  const { services } = await renderApp();
  act(() => services.guidance.start(trip()));
  await wait(20_000);
  expect(screen.getByText('Location access is denied.')).toBeTruthy();
  await press('Preview');
  await wait(3000);
  expect(region('Next turn').getByText('570 m')).toBeTruthy();
});

test('with approximate location only, it says why it is not following', async () => {
  deviceLocation.emitFix({ ...at(300, 0, HOME), accuracyM: 2800 });
  const { api } = await startTrip();
  await wait(15_000);
  expect(screen.getByText(/Check that precise location is on/)).toBeTruthy();
  expect(api.routes).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('the back button asks before it ends a trip', async () => {
    const listening = jest.spyOn(BackHandler, 'addEventListener');
    const { services } = await startTrip();
    const back = () => act(() => void listening.mock.calls.at(-1)[1]());
    back();
    await press('Keep going');
    expect(services.guidance.status.getState().state).toBe('following');
    back();
    await press('Stop trip');
    expect(services.guidance.status.getState().state).toBe('idle');
  });
}
