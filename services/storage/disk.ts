/** AsyncStorage, with its traps handled. Keys and limits are listed in docs/stored-data.md. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** A release that changes a record's shape takes a new version, and leaves these keys alone. */
export const keyOf = (name: string): string => `world-map-viewer:v1:${name}`;

/** Android writes a value of over 2 MB, and then can't read it back. */
const MAX_RECORD_BYTES = 1_900_000;

export class RecordTooLargeError extends Error {}

export async function writeText(key: string, text: string): Promise<void> {
  if (new TextEncoder().encode(text).length > MAX_RECORD_BYTES) throw new RecordTooLargeError();
  await AsyncStorage.setItem(key, text);
}

export async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** In the order of `keys`, with null for a record that is missing or can't be read. */
export async function readTexts(keys: readonly string[]): Promise<(string | null)[]> {
  if (keys.length === 0) return [];
  try {
    return (await AsyncStorage.multiGet(keys)).map(([, text]) => text);
  } catch {
    // One bad row fails the whole batch on Android.
    return Promise.all(keys.map((key) => AsyncStorage.getItem(key).catch(() => null)));
  }
}

/** Undefined unless `text` is JSON that fits `schema`. */
export function decode<Value>(schema: z.ZodType<Value>, text: string | null) {
  if (text === null) return undefined;
  try {
    const json: unknown = JSON.parse(text);
    return { json, value: schema.parse(json) };
  } catch {
    return undefined;
  }
}
