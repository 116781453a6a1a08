/** `version1.json` is what the first release wrote. Never edit it: later releases must open it. */
import { createFakePlacesApi } from '@/services/api/testing/fakePlacesApi';
import { createServices } from '@/services/createServices';

import { diskContents, fillDisk } from './testing/disk';
import version1 from './testing/version1.json';

const stored = (name) => version1[`world-map-viewer:v1:${name}`];
const storedList = (kind) =>
  Object.entries(version1).flatMap(([key, record]) => (key.includes(`:${kind}:`) ? [record] : []));

test('everything that version 1 stored opens, and opening it changes nothing', async () => {
  jest.useFakeTimers({ now: stored('tripPlace').savedAtMs + 60_000 });
  await fillDisk(version1);
  const before = diskContents();
  const { storage, camera, guidance } = await createServices(createFakePlacesApi());

  expect(storage.settings.store.getState()).toEqual(stored('settings'));
  expect(storage.places.store.getState().items).toEqual(storedList('place').reverse());
  expect(storage.trips.store.getState().items).toEqual(storedList('trip'));
  expect(storage.recents.store.getState().items).toEqual(storedList('recent'));
  expect(camera.view.getState()).toEqual(stored('lastView'));
  expect(guidance.status.getState().interrupted).toEqual(stored('trip'));
  expect(guidance.preferences.getState().value).toEqual(stored('guidance'));
  expect(diskContents()).toEqual(before);
});
