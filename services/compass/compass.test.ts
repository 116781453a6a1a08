import { createLocationSource } from '@/services/location/createLocationSource';
import { deviceLocation } from '@/testing/deviceLocation';

import { createCompass } from './createCompass';

const wait = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

async function watching() {
  const location = await createLocationSource();
  const compass = createCompass(location);
  const release = compass.watch();
  await wait();
  return { location, compass, release, state: compass.store.getState };
}

beforeEach(() => jest.useFakeTimers());

test('without permission it asks for that, and starts once it is given', async () => {
  const { location, state } = await watching();
  expect([state().status, deviceLocation.promptCount]).toEqual(['needsPermission', 0]);
  await location.ask();
  await wait();
  deviceLocation.emitHeading(10, -1);
  expect(state()).toEqual({ status: 'reading', headingMagDeg: 10, needsCalibration: false });
});

test('silence is not taken for a missing sensor', async () => {
  deviceLocation.grant();
  const { state } = await watching();
  await wait(60_000);
  expect(state().status).toBe('waiting');
});

test('a missing magnetometer is unsupported, whatever the permission', async () => {
  deviceLocation.hasMagnetometer = false;
  expect((await watching()).state().status).toBe('unsupported');
});

test('watchers share the sensor, and the last one takes the old heading away', async () => {
  deviceLocation.grant();
  const { compass, release, state } = await watching();
  const releaseSecond = compass.watch();
  release();
  await wait();
  deviceLocation.emitHeading(90);
  expect([deviceLocation.headingWatches.size, state().headingTrueDeg]).toEqual([1, 90]);

  releaseSecond();
  await wait();
  expect([deviceLocation.headingWatches.size, state().headingTrueDeg]).toEqual([0, undefined]);
});

test('calibration is asked for only after accuracy has stayed low', async () => {
  deviceLocation.grant();
  const { state } = await watching();
  deviceLocation.emitHeading(5, 5, 0);
  await wait(2000);
  deviceLocation.emitHeading(5, 5, 3);
  deviceLocation.emitHeading(5, 5, 1);
  await wait(2000);
  expect(state().needsCalibration).toBe(false);
  await wait(1000);
  expect(state().needsCalibration).toBe(true);
  deviceLocation.emitHeading(5, 5, 2);
  expect(state().needsCalibration).toBe(false);
});
