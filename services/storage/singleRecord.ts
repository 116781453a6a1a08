/**
 * A record of which there is only one. If its key holds something that this release can't read,
 * that stays as it is and the record moves on to `key~1`, then `key~2`, so saving still works.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

import type { Notices } from '@/services/notices';
import { createTurns } from '@/services/turns';

import { decode, keyOf, writeText } from './disk';

type Change<Value> = (stored: Value) => Value;

interface Options<Value> {
  name: string;
  schema: z.ZodType<Value>;
  fallback: Value;
  notices: Notices;
  failureText: string;
}

export function createSingleRecord<Value>(options: Options<Value>) {
  const { name, schema, fallback, notices, failureText } = options;
  const inTurn = createTurns();
  let unwritten: Change<Value> | null = null;
  let failureShown = false;

  async function find(attempt = 0): Promise<{ key: string; value: Value }> {
    const key = keyOf(attempt === 0 ? name : `${name}~${attempt}`);
    const text = await AsyncStorage.getItem(key);
    if (text === null) return { key, value: fallback };
    const record = decode(schema, text);
    return record ? { key, value: record.value } : find(attempt + 1);
  }

  async function flush() {
    const change = unwritten;
    if (!change) return;
    try {
      const { key, value } = await find();
      // Checked, since a record that this release can't read back would block its key for good.
      await writeText(key, JSON.stringify(schema.parse(change(value))));
      if (unwritten === change) unwritten = null;
      failureShown = false;
    } catch {
      // The last view is written after every move of the map: say it once, not each time.
      if (!failureShown)
        notices.show({ text: failureText, action: { label: 'Retry', run: retry } });
      failureShown = true;
    }
  }

  function retry() {
    failureShown = false;
    void inTurn(flush);
  }

  return {
    /** Rejects if the device can't be read. */
    read: (): Promise<Value> => inTurn(find).then(({ value }) => unwritten?.(value) ?? value),
    /** Takes the place of a change that is not written yet, so it must include that one. */
    write(change: Change<Value>, onWritten?: () => void): void {
      unwritten = change;
      void inTurn(flush).then(() => unwritten === null && onWritten?.());
    },
  };
}
