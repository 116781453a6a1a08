/** Reads what the app keeps on the device. It opens even when the device can't be read. */
import type { z } from 'zod';
import { createStore } from 'zustand';

import { savedPlaceSchema, savedTripSchema } from '@/core/model/saved';
import type { Notices } from '@/services/notices';

import { newId } from './newId';
import { openRecents } from './recents';
import { openRecordList } from './recordList';
import { openSettings } from './settings';
import { createSingleRecord } from './singleRecord';
import type { Storage } from './types';

const now = () => new Date().toISOString();

export async function openStorage(notices: Notices): Promise<Storage> {
  const [settings, recents, places, trips] = await Promise.all([
    openSettings(notices),
    openRecents(notices),
    openRecordList('place', savedPlaceSchema, ({ createdAt }) => createdAt),
    openRecordList('trip', savedTripSchema, ({ createdAt }) => createdAt),
  ]);

  async function openValue<Value>(name: string, schema: z.ZodType<Value>, fallback: Value) {
    const failureText = "Couldn't save to this device. Its storage may be full.";
    const record = createSingleRecord<Value>({ name, schema, fallback, notices, failureText });
    const stored: Value = await record.read().catch(() => fallback);
    const store = createStore(() => ({ value: stored }));
    return {
      store,
      set(value: Value) {
        store.setState({ value });
        record.write(() => value);
      },
    };
  }

  return {
    settings,
    recents,
    places: {
      ...places,
      add({ colour = 'red', ...draft }) {
        const createdAt = now();
        return places.put({ ...draft, colour, id: newId(), createdAt, updatedAt: createdAt });
      },
      edit: (place, edits) => places.change(place, { ...edits, updatedAt: now() }),
    },
    trips: { ...trips, add: (draft) => trips.put({ ...draft, id: newId(), createdAt: now() }) },
    openValue,
  };
}
