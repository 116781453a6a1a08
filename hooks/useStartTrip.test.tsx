import { act } from '@testing-library/react-native';

import { routeToMuseum, settle, tap } from '@/components/search/testing/steps';
import { movePoint } from '@/core/geo/point';
import { HOME } from '@/services/api/testing/fakePlacesApi';
import { deviceLocation } from '@/testing/deviceLocation';
import { openTab, renderApp, wait } from '@/testing/renderApp';

async function tapStartWithoutPosition(silentMs = 60_000) {
  const { services } = await renderApp();
  await routeToMuseum();
  await openTab('Saved');
  deviceLocation.position = null;
  await wait(silentMs);
  await openTab('Route');
  await tap('Start');
  return services;
}

test('one tap starts the trip, although the user moved while it waited for a position', async () => {
  const { guidance, scene } = await tapStartWithoutPosition();
  act(() => deviceLocation.emitFix(movePoint(HOME, 0, 80)));
  await settle();
  expect(guidance.status.getState()).toMatchObject({ state: 'following', preview: null });
  expect(guidance.live.getState().progress.alongM).toBeGreaterThan(60);
  expect(scene.store.getState().routes).toMatchObject([{ id: 'trip' }]);
});

test.each([
  ['another mode', ({ planner }) => act(() => planner.setMode('walk'))],
  ['another route', () => tap(/via Mill Street/, 'radio')],
  ['the way back', () => tap('Swap origin and destination')],
])('choosing %s while it waits calls the start off', async (_, changeMind) => {
  const services = await tapStartWithoutPosition();
  await changeMind(services);
  act(() => deviceLocation.emitFix(HOME));
  await settle();
  expect(services.guidance.status.getState().state).toBe('idle');
});

test('with no signal, as in a garage, a trip from My location waits for one', async () => {
  const { guidance } = await tapStartWithoutPosition(600_000);
  await wait(10_000);
  expect(guidance.status.getState()).toMatchObject({ state: 'following', preview: null });
  expect(guidance.live.getState().signal).toBe('searching');
});
