import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { PLACE_COLOURS } from '@/core/model/saved';
import { MAP_LAYERS, UNITS } from '@/core/model/settings';
import { createNotices } from '@/services/notices';

import { openStorage } from './openStorage';
import { fillDisk, interceptWrites, mendDisk } from './testing/disk';
import { manyPlaces } from './testing/manyPlaces';

const settle = () => new Promise(setImmediate);
const open = () => openStorage(createNotices());

const name = fc.string({ unit: 'grapheme', maxLength: 5 }).map((text) => `<${text}>`);
const index = fc.nat(2);
const action = fc.oneof(
  fc.record({ type: fc.constant('add'), name }),
  fc.record({ type: fc.constantFrom('remove', 'removeAndUndo'), index }),
  fc.record({
    type: fc.constant('edit'),
    index,
    edits: fc.record(
      { name, note: fc.string({ unit: 'binary' }), colour: fc.constantFrom(...PLACE_COLOURS) },
      { requiredKeys: [] },
    ),
  }),
);

const summarise = (places) =>
  places.map(({ name, note, colour }) => JSON.stringify([name, note, colour])).sort();

test('after quick edits, failed writes and a kill, the device holds just what was reported', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(action, { maxLength: 15, size: 'max' }),
      fc.array(fc.boolean(), { maxLength: 15 }),
      fc.nat(20),
      async (actions, failures, writesBeforeKill) => {
        mendDisk();
        await AsyncStorage.clear();
        await fillDisk(manyPlaces(3));
        const { places } = await open();
        const first = places.store.getState().items;
        const reported = new Map(first.map((place) => [place.id, place]));

        let writes = 0;
        interceptWrites((run, key) => {
          // The mock's removeItem goes through its multiRemove.
          if (Array.isArray(key)) return run();
          if (writes >= writesBeforeKill) return new Promise(() => {});
          return failures[writes++] ? Promise.reject(new Error('disk is full')) : run();
        });

        async function perform({ type, name, index, edits }, turn) {
          const place = first[index];
          if (type === 'add') {
            await places.add({ name, lat: 1, lon: 2 });
            reported.set(turn, { name, colour: 'red' });
          } else if (type === 'edit') {
            await places.edit(place, edits);
            reported.set(place.id, { ...(reported.get(place.id) ?? place), ...edits });
          } else {
            const undo = await places.remove(place);
            const removed = reported.get(place.id) ?? place;
            reported.delete(place.id);
            if (type === 'removeAndUndo') await undo().then(() => reported.set(place.id, removed));
          }
        }
        actions.forEach((each, turn) => perform(each, turn).catch(() => undefined));
        await settle();

        mendDisk();
        const expected = summarise([...reported.values()]);
        expect(summarise(places.store.getState().items)).toEqual(expected);
        expect(summarise((await open()).places.store.getState().items)).toEqual(expected);
      },
    ),
    { numRuns: 200 },
  ));

test('settings changed in quick succession all persist once a write gets through', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.record(
          {
            units: fc.constantFrom(...UNITS),
            defaultLayer: fc.constantFrom(...MAP_LAYERS),
            traffic: fc.boolean(),
          },
          { requiredKeys: [] },
        ),
      ),
      fc.infiniteStream(fc.nat(12)),
      fc.infiniteStream(fc.boolean()),
      async (changes, pauses, failures) => {
        await AsyncStorage.clear();
        const { settings } = await open();
        interceptWrites((run) => (failures.next().value ? Promise.reject(new Error()) : run()));
        for (const change of changes) {
          settings.update(change);
          for (let tick = pauses.next().value; tick > 0; tick--) await null;
        }
        mendDisk();
        settings.update({ threeD: true });
        await settle();
        expect((await open()).settings.store.getState()).toEqual(settings.store.getState());
      },
    ),
  ));

test('a kill while searches are being remembered leaves at most 20, with no repeats', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.nat(30), { maxLength: 50, size: 'max' }),
      fc.nat(90),
      async (numbers, writesBeforeKill) => {
        await AsyncStorage.clear();
        const { recents } = await open();
        interceptWrites((run) => (writesBeforeKill-- > 0 ? run() : new Promise(() => {})));
        numbers.forEach((number) => recents.remember({ query: `query ${number}` }));
        await settle();
        mendDisk();
        const queries = (await open()).recents.store.getState().items.map(({ query }) => query);
        expect(queries).toEqual([...new Set(queries)].slice(0, 20));
      },
    ),
    { numRuns: 40 },
  ));
