import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { deviceLocation, expoLocation } from '@/testing/deviceLocation';

import { createLocationSource } from './createLocationSource';

const HERE = { lat: 48.8584, lon: 2.2945 };
const THERE = { lat: 48.86, lon: 2.3 };

const wait = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const accuracies = () => [...deviceLocation.positionWatches].map(({ options }) => options.accuracy);
const { High, BestForNavigation } = expoLocation.Accuracy;

async function returnToApp() {
  deviceLocation.setAppState('background');
  deviceLocation.setAppState('active');
  await wait();
}

async function watching(purpose = 'browse') {
  const location = await createLocationSource();
  const release = location.watch(purpose);
  await wait();
  return { location, release };
}

beforeEach(() => jest.useFakeTimers());

test('permission is asked for on first use, not at start or by a watcher, and only once', async () => {
  const { location } = await watching();
  location.refresh();
  expect([location.store.getState().access, deviceLocation.promptCount]).toEqual(['unasked', 0]);

  const fixes = await Promise.all([location.locate(), location.locate()]);
  await wait();
  expect(fixes).toMatchObject([HERE, HERE]);
  expect([deviceLocation.promptCount, accuracies()]).toEqual([1, [High]]);
});

test('a refusal gives no position, and granting it later works without a restart', async () => {
  deviceLocation.answer = 'denied';
  const { location } = await watching();
  expect(await location.locate()).toBeNull();
  expect(location.store.getState().access).toBe('denied');

  deviceLocation.grant();
  await returnToApp();
  expect(location.store.getState()).toMatchObject({ access: 'granted', fix: HERE });
});

test('switching location off forgets the position and leads to the right settings', async () => {
  deviceLocation.grant();
  const { location } = await watching();
  deviceLocation.servicesEnabled = false;
  await returnToApp();
  expect(location.store.getState()).toEqual({ access: 'off', fix: null });

  await location.openSettings();
  expect(Platform.OS === 'android' ? startActivityAsync : openSettings).toHaveBeenCalled();
});

test('watchers share one subscription at the best precision needed, and none is left', async () => {
  deviceLocation.grant();
  const { location, release } = await watching();
  const endTrip = location.watch('navigate');
  await wait();
  expect(accuracies()).toEqual([BestForNavigation]);

  endTrip();
  endTrip();
  await wait();
  expect(accuracies()).toEqual([High]);

  release();
  await wait();
  expect([accuracies(), jest.getTimerCount()]).toEqual([[], 0]);
});

test('a watcher that leaves while the subscription is starting leaves nothing behind', async () => {
  deviceLocation.grant();
  const location = await createLocationSource();
  const release = location.watch('navigate');
  await null;
  release();
  await wait();
  expect(accuracies()).toEqual([]);
});

test('the watch rests in the background', async () => {
  deviceLocation.grant();
  await watching();
  deviceLocation.setAppState('background');
  await wait();
  expect(accuracies()).toEqual([]);
  await returnToApp();
  expect(accuracies()).toEqual([High]);
});

test('a watch that an error has ended starts again', async () => {
  deviceLocation.grant();
  const { location } = await watching();
  deviceLocation.failWatches();
  await wait(3000);
  deviceLocation.emitFix(THERE);
  expect(location.store.getState().fix).toMatchObject(THERE);
});

test('an old position is measured again', async () => {
  deviceLocation.grant();
  const location = await createLocationSource();
  await location.locate();
  deviceLocation.emitFix(THERE);
  await wait(60_000);
  expect(await location.locate()).toMatchObject(THERE);
});

test('a device that never answers is given up on', async () => {
  deviceLocation.reset(null);
  const answer = (await createLocationSource()).locate();
  await wait(8000);
  expect(await answer).toBeNull();
});
