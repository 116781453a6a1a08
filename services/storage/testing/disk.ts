/** Sets up, inspects and breaks the AsyncStorage mock. */
import AsyncStorage from '@react-native-async-storage/async-storage';

const WRITES = ['setItem', 'removeItem', 'multiRemove'];
const METHODS = [...WRITES, 'getItem', 'multiGet', 'getAllKeys'];
const working = Object.fromEntries(METHODS.map((name) => [name, AsyncStorage[name]]));

/** Calls `intercept(run, ...args)` in place of each of `methods`, until the test ends. */
export function interceptDisk(methods, intercept) {
  for (const name of methods) {
    AsyncStorage[name] = (...args) => intercept(() => working[name](...args), ...args);
  }
}

export const interceptWrites = (intercept) => interceptDisk(WRITES, intercept);
export const breakDisk = (methods = WRITES) =>
  interceptDisk(methods, () => Promise.reject(new Error('database or disk is full')));
export const mendDisk = () => void Object.assign(AsyncStorage, working);
afterEach(mendDisk);

/** A string is stored as it is, anything else as JSON. */
export const fillDisk = (records) =>
  AsyncStorage.multiSet(
    Object.entries(records).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );

export const diskContents = () => ({ ...AsyncStorage.__INTERNAL_MOCK_STORAGE__ });
