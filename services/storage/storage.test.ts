import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { DEFAULT_SETTINGS } from '@/core/model/settings';
import { createNotices } from '@/services/notices';

import { keyOf, RecordTooLargeError } from './disk';
import { openStorage } from './openStorage';
import { breakDisk, diskContents, fillDisk, interceptDisk, mendDisk } from './testing/disk';
import { manyPlaces } from './testing/manyPlaces';
import version1 from './testing/version1.json';

const LAKE = { name: 'Lake view', lat: 46.45, lon: 6.56 };
const TRIP = Object.values(version1).find((record) => record.name === 'To the museum');

const settle = () => new Promise(setImmediate);
const itemsOf = (list) => list.store.getState().items;
const namesOf = (list) => itemsOf(list).map(({ name, query }) => name ?? query);

async function open() {
  await settle();
  const notices = createNotices();
  return { ...(await openStorage(notices)), notice: () => notices.store.getState().current };
}

describe('places and trips', () => {
  test('a place is stored as the data model says, and nothing more', async () => {
    await (await open()).places.add({ ...LAKE, name: ' Lake view ', kind: 'poi' });
    expect(Object.values(diskContents()).map((text) => JSON.parse(text))).toEqual([
      {
        ...LAKE,
        id: expect.stringMatching(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-8[\da-f]{3}-[\da-f]{12}$/),
        colour: 'red',
        createdAt: expect.any(String),
        updatedAt: expect.any(String),
      },
    ]);
  });

  test.each([{ name: ' ' }, { name: 'x'.repeat(61) }, { note: 'x'.repeat(501) }, { lat: 91 }])(
    'a place outside the limits is refused (%#)',
    async (fault) => {
      await expect((await open()).places.add({ ...LAKE, ...fault })).rejects.toThrow();
      expect(diskContents()).toEqual({});
    },
  );

  test('a trip too large for Android to read back is refused', async () => {
    const { trips } = await open();
    await trips.add({ ...TRIP, polyline: 'a'.repeat(1_000_000) });
    await expect(trips.add({ ...TRIP, polyline: 'a'.repeat(2_000_000) })).rejects.toThrow(
      RecordTooLargeError,
    );
    expect(itemsOf((await open()).trips)).toHaveLength(1);
  });

  test('1,000 places are read in one batch, newest first', async () => {
    await fillDisk(manyPlaces(1000));
    const batches = [];
    interceptDisk(['multiGet'], (run, keys) => (batches.push(keys), run()));
    const names = namesOf((await open()).places);
    expect([names.length, names[0], names[999]]).toEqual([1000, 'Place 0', 'Place 999']);
    expect(batches.filter(([key]) => key.includes('place')).map((keys) => keys.length)).toEqual([
      1000,
    ]);
  });

  test('damaged and newer records neither hide the others nor get overwritten', async () => {
    const [good] = Object.values(manyPlaces(1));
    const strangers = {
      [keyOf('place:cut')]: '{"id":"cut","na',
      [keyOf('place:null')]: 'null',
      [keyOf('place:teal')]: JSON.stringify({ ...good, id: 'teal', colour: 'teal' }),
      [keyOf('place:misfiled')]: JSON.stringify(good),
      'world-map-viewer:v2:place:p0': '{"title":"Newer"}',
    };
    await fillDisk({ ...manyPlaces(2), ...strangers });
    const { places } = await open();
    expect(namesOf(places)).toEqual(['Place 0', 'Place 1']);
    expect(places.store.getState().unreadableCount).toBe(4);

    await places.add(LAKE);
    await places.remove(good);
    await expect(places.edit({ ...good, id: 'teal' }, { name: 'Mine' })).rejects.toThrow();
    expect(diskContents()).toMatchObject(strangers);
  });

  test('a row that fails the whole batch hides only itself', async () => {
    await fillDisk(manyPlaces(3));
    interceptDisk(['multiGet'], (run, keys) =>
      keys.includes(keyOf('place:p1')) ? Promise.reject(new Error('Row too big')) : run(),
    );
    expect(namesOf((await open()).places)).toEqual(['Place 0', 'Place 2']);
  });

  test('a field from a later release survives an edit and an undo', async () => {
    const [place] = Object.values(manyPlaces(1));
    await fillDisk({ [keyOf('place:p0')]: { ...place, tags: ['lake'] } });
    const { places } = await open();
    await places.edit(place, { name: 'Renamed' });
    await (
      await places.remove(place)
    )();
    expect(JSON.parse(diskContents()[keyOf('place:p0')])).toMatchObject({
      name: 'Renamed',
      tags: ['lake'],
    });
  });

  test('two tabs keep each other’s places and edits', async () => {
    await fillDisk(manyPlaces(1));
    const [one, two] = [await open(), await open()];
    await one.places.edit(itemsOf(one.places)[0], { note: 'From one' });
    await two.places.edit(itemsOf(two.places)[0], { colour: 'green' });
    await one.places.add(LAKE);
    await two.places.add(LAKE);
    const items = itemsOf((await open()).places);
    expect(items).toHaveLength(3);
    expect(items).toContainEqual(expect.objectContaining({ note: 'From one', colour: 'green' }));
  });

  test('a device that can’t be read is not taken for an empty one', async () => {
    await fillDisk(manyPlaces(1));
    breakDisk(['getAllKeys', 'getItem']);
    const { places } = await open();
    expect(places.store.getState().readFailed).toBe(true);
    mendDisk();
    await places.reload();
    expect(places.store.getState()).toMatchObject({ readFailed: false, items: [{ id: 'p0' }] });
  });
});

describe('settings and other single records', () => {
  test('two tabs keep each other’s settings', async () => {
    const [one, two] = [await open(), await open()];
    one.settings.update({ units: 'imperial' });
    await settle();
    two.settings.update({ traffic: true });
    expect((await open()).settings.store.getState()).toMatchObject({
      units: 'imperial',
      traffic: true,
    });
  });

  test.each(['{"units":', JSON.stringify({ ...DEFAULT_SETTINGS, defaultLayer: 'night' })])(
    'unreadable settings stay as they are, and new ones still persist: %s',
    async (text) => {
      await fillDisk({ [keyOf('settings')]: text });
      (await open()).settings.update({ units: 'imperial' });
      expect((await open()).settings.store.getState().units).toBe('imperial');
      expect(diskContents()[keyOf('settings')]).toBe(text);
    },
  );

  test('settings that could not be read at start are not replaced by the defaults', async () => {
    await fillDisk({ [keyOf('settings')]: { ...DEFAULT_SETTINGS, units: 'imperial', voice: 2 } });
    breakDisk(['getItem']);
    const { settings } = await open();
    mendDisk();
    settings.update({ threeD: true });
    await settle();
    expect(JSON.parse(diskContents()[keyOf('settings')])).toMatchObject({
      units: 'imperial',
      voice: 2,
      threeD: true,
    });
  });

  test('a failed write is shown, keeps the choices, and can be retried', async () => {
    const { settings, notice } = await open();
    breakDisk();
    settings.update({ units: 'imperial' });
    await settle();
    settings.update({ traffic: true });
    await settle();
    expect(notice().text).toBe("Couldn't save your settings");
    const chosen = { ...DEFAULT_SETTINGS, units: 'imperial', traffic: true };
    expect(settings.store.getState()).toEqual(chosen);

    mendDisk();
    notice().action.run();
    expect((await open()).settings.store.getState()).toEqual(chosen);
  });

  test('a burst of values is one write, of the last', async () => {
    const openCount = async () => (await open()).openValue('count', z.number(), 0);
    const count = await openCount();
    AsyncStorage.setItem.mockClear();
    for (let value = 1; value <= 50; value++) count.set(value);
    expect((await openCount()).store.getState().value).toBe(50);
    expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
  });

  test('a value that could not be read back is never written', async () => {
    (await (await open()).openValue('count', z.number(), 0)).set(NaN);
    await settle();
    expect(diskContents()).toEqual({});
  });
});

describe('recent searches', () => {
  test('the newest 20 are kept, newest first', async () => {
    const { recents } = await open();
    for (let index = 0; index < 25; index++) recents.remember({ query: `query ${index}` });
    const queries = namesOf((await open()).recents);
    expect([queries.length, queries[0], queries[19]]).toEqual([20, 'query 24', 'query 5']);
    expect(Object.keys(diskContents())).toHaveLength(20);
  });

  test('a repeat moves to the top, but a namesake is another place', async () => {
    const { recents } = await open();
    recents.remember({ query: 'Café  Linden' });
    recents.remember({ query: 'Paris', placeRef: 'node/1' });
    recents.remember({ query: 'Paris', placeRef: 'node/2' });
    recents.remember({ query: 'cafe linden' });
    await settle();
    expect(namesOf(recents)).toEqual(['cafe linden', 'Paris', 'Paris']);
  });

  test('clearing removes all of them, damaged ones too, and nothing else', async () => {
    await fillDisk({ ...manyPlaces(1), [keyOf('recent:cut')]: '{"query":"priv' });
    const { recents } = await open();
    recents.remember({ query: 'harbour' });
    recents.clear();
    await settle();
    expect(Object.keys(diskContents())).toEqual([keyOf('place:p0')]);
  });
});
