import { act } from '@testing-library/react-native';

import { at, tripThrough } from '@/core/guidance/testing/trips';
import { HOME } from '@/services/api/testing/fakePlacesApi';
import { deviceLocation } from '@/testing/deviceLocation';
import { renderApp, wait } from '@/testing/renderApp';

const fixAt = (northM, ageMs = 0) => ({
  ...at(0, northM, HOME),
  speedMps: 20,
  courseDeg: 1,
  timeMs: Date.now() - ageMs,
});

async function drive(fromM, toM, ageMs = 0) {
  for (let northM = fromM + 20; northM <= toM; northM += 20) {
    await wait(1000);
    act(() => deviceLocation.emitFix(fixAt(northM, ageMs)));
  }
}

async function startTrip() {
  deviceLocation.grant();
  const { guidance } = (await renderApp()).services;
  act(() => guidance.start(tripThrough('0,0 0,5000 400,5000', { base: HOME })));
  await wait();
  return () => guidance.live.getState();
}

test('a watch that restarts in a tunnel does not take the estimate back to its entrance', async () => {
  const trip = await startTrip();
  await drive(0, 100);
  deviceLocation.hasSignal = false;
  await wait(5000);
  act(() => deviceLocation.failWatches());
  await wait(5000);
  expect(trip()).toMatchObject({
    signal: 'estimated',
    progress: { alongM: expect.closeTo(300, -1) },
  });
});

test('back from the background, a position from before does not hold up the real one', async () => {
  const trip = await startTrip();
  await drive(0, 100);
  act(() => deviceLocation.setAppState('background'));
  await wait(120_000);
  deviceLocation.hasSignal = false;
  deviceLocation.emitFix(fixAt(120, 119_000));
  act(() => deviceLocation.setAppState('active'));
  await wait();
  await drive(2500, 2520);
  expect(trip().progress.alongM).toBeCloseTo(2520, -1);
});

test("fixes are followed although the phone's clock is set minutes ahead of theirs", async () => {
  const trip = await startTrip();
  await drive(0, 100);
  await drive(100, 200, 300_000);
  expect(trip()).toMatchObject({ signal: 'good', progress: { alongM: expect.closeTo(200, -1) } });
});
