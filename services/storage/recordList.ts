/**
 * Records of one kind, each under its own key. There is no index to fall out of step, so a kill
 * or a bad record can affect only one of them. The store shows only what is on the device.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { createStore } from 'zustand';

import { createTurns } from '@/services/turns';

import { decode, keyOf, keysUnder, readTexts, writeText } from './disk';
import { onWriteElsewhere } from './otherTabs';
import type { ListState, Undo } from './types';

export async function openRecordList<Item extends { id: string }>(
  kind: string,
  schema: z.ZodType<Item>,
  timeOf: (item: Item) => string,
) {
  const prefix = keyOf(`${kind}:`);
  const inTurn = createTurns();
  const store = createStore<ListState<Item>>(() => ({
    items: [],
    unreadableCount: 0,
    readFailed: false,
  }));

  const newestFirst = (items: readonly Item[]) =>
    [...items].sort((a, b) => Number(timeOf(a) < timeOf(b)) - Number(timeOf(a) > timeOf(b)));
  const without = (id: string) => store.getState().items.filter((item) => item.id !== id);

  async function readAll() {
    const keys = await keysUnder(prefix);
    const items = (await readTexts(keys)).flatMap((text, index) => {
      const item = decode(schema, text)?.value;
      return item && prefix + item.id === keys[index] ? [item] : [];
    });
    const unreadableCount = keys.length - items.length;
    store.setState({ items: newestFirst(items), unreadableCount, readFailed: false });
  }

  /** As it is now, since another tab may have changed it, and with any fields we don't know. */
  async function readLatest(item: Item): Promise<object> {
    const text = await AsyncStorage.getItem(prefix + item.id);
    if (text === null) return item;
    const record = decode(schema, text);
    if (!record) throw new Error(`This release can't read the stored ${kind}`);
    return record.json as object;
  }

  async function write(record: object) {
    const item = schema.parse(record);
    await writeText(prefix + item.id, JSON.stringify(record));
    store.setState({ items: newestFirst([item, ...without(item.id)]) });
  }

  const reload = () => inTurn(readAll).catch(() => store.setState({ readFailed: true }));
  await reload();
  onWriteElsewhere((key) => key.startsWith(prefix) && void reload());

  return {
    store,
    reload,
    put: (item: Item) => inTurn(() => write(schema.parse(item))),
    change: (item: Item, changes: Partial<Item>) =>
      inTurn(async () => write({ ...(await readLatest(item)), ...changes })),
    remove: (item: Item) =>
      inTurn(async (): Promise<Undo> => {
        const record = await readLatest(item);
        await AsyncStorage.removeItem(prefix + item.id);
        store.setState({ items: without(item.id) });
        return () => inTurn(() => write(record));
      }),
    /** Unreadable records go too. */
    clear: () =>
      inTurn(async () => {
        const keys = await keysUnder(prefix);
        if (keys.length > 0) await AsyncStorage.multiRemove(keys);
        store.setState({ items: [], unreadableCount: 0 });
      }),
  };
}
