/** One subscription, at the best precision that any watcher needs, and none while nobody watches. */
import isEqual from 'lodash/isEqual';
import { createStore } from 'zustand';

import type { Fix } from '@/core/model/fix';
import { onForegroundChange } from '@/services/foreground';
import { createSensorSwitch } from '@/services/sensorSwitch';

import { createPositionDevice } from './positionDevice';
import {
  MEASURE_TIMEOUT_MS,
  type LocationAccess,
  type LocationSource,
  type WatchPurpose,
} from './types';

/** A fix this young is handed out without asking the device. */
const FRESH_MS = 10_000;
/** When the device finds nothing in time, a fix this young is better than none. */
const USABLE_MS = 5 * 60_000;
const RESUBSCRIBE_MS = 3000;

/** Lets callers share a run that is under way. */
function shared<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let running: Promise<Result> | null = null;
  return () => (running ??= task().finally(() => (running = null)));
}

export async function createLocationSource(): Promise<LocationSource> {
  const device = createPositionDevice();
  const store = createStore<{ access: LocationAccess; fix: Fix | null }>(() => ({
    access: 'unasked',
    fix: null,
  }));
  const watchers = new Set<{ purpose: WatchPurpose }>();
  const isGranted = () => store.getState().access === 'granted';
  let inForeground = true;
  let asked = false;
  /** The watch has reported, so an older fix still holds: a still device may send no more. */
  let live = false;
  let resubscribeTimer: ReturnType<typeof setTimeout> | undefined;

  const switchTo = createSensorSwitch(async (purpose: WatchPurpose) => {
    const release = await device.watch(purpose, takeWatchedFix, recover);
    return () => {
      live = false;
      release();
    };
  }, recover);

  function syncWatch() {
    clearTimeout(resubscribeTimer);
    const navigating = [...watchers].some(({ purpose }) => purpose === 'navigate');
    const wanted = watchers.size > 0 && inForeground && isGranted();
    switchTo(wanted ? (navigating ? 'navigate' : 'browse') : null);
  }

  /** On iOS any error ends the watch, whether or not the permission went with it. */
  function recover() {
    switchTo(null);
    clearTimeout(resubscribeTimer);
    if (watchers.size > 0) resubscribeTimer = setTimeout(() => void recheck(), RESUBSCRIBE_MS);
  }

  function takeWatchedFix(fix: Fix | null) {
    if (!fix || !isGranted()) return;
    live = true;
    store.setState({ fix });
  }

  /** A one-off answer may have been overtaken by the watch, or be the system's last fix again. */
  function takeFix(fix: Fix | null): boolean {
    if (!fix) return false;
    const last = store.getState().fix;
    const overtaken = live && fix.timeMs < (last?.timeMs ?? 0);
    if (!overtaken && !isEqual(fix, last) && isGranted()) store.setState({ fix });
    return true;
  }

  async function updateAccess(answer: Promise<LocationAccess>) {
    const access = await answer.catch(() => store.getState().access);
    store.setState(access === 'granted' ? { access } : { access, fix: null });
    syncWatch();
  }

  const recheck = () => updateAccess(device.readAccess());
  const ask = shared(() => {
    asked = true;
    return updateAccess(device.requestAccess());
  });

  /** Resolves on the first new fix from any source, on a failure, or when time is up. */
  const measure = shared(
    () =>
      new Promise<void>((resolve) => {
        const timer = setTimeout(finish, MEASURE_TIMEOUT_MS);
        const unsubscribe = store.subscribe(({ fix }, before) => fix !== before.fix && finish());
        function finish() {
          clearTimeout(timer);
          unsubscribe();
          resolve();
        }
        void device
          .measure()
          .catch(() => null)
          .then((fix) => (takeFix(fix) ? undefined : recheck()))
          .then(finish);
      }),
  );

  function fixWithin(maxAgeMs: number): Fix | null {
    const { fix } = store.getState();
    return fix && Math.abs(Date.now() - fix.timeMs) <= (live ? USABLE_MS : maxAgeMs) ? fix : null;
  }

  const takeCached = (maxAgeMs: number) => device.readCached(maxAgeMs).then(takeFix, () => false);

  const locate = shared(async () => {
    // A refusal from an earlier run may be Android's "only this time" having lapsed.
    if (!isGranted()) await (asked && store.getState().access !== 'unasked' ? recheck() : ask());
    if (isGranted() && !fixWithin(FRESH_MS) && !(await takeCached(FRESH_MS))) await measure();
    if (isGranted() && !fixWithin(USABLE_MS)) await takeCached(USABLE_MS);
    return fixWithin(USABLE_MS);
  });

  await recheck();
  device.onAccessChange(() => void recheck());
  onForegroundChange((returned) => {
    inForeground = returned;
    if (returned) void recheck();
    else syncWatch();
  });

  return {
    store,
    locate,
    ask,
    refresh: () => void (isGranted() && measure()),
    watch(purpose) {
      const watcher = { purpose };
      watchers.add(watcher);
      syncWatch();
      return () => {
        watchers.delete(watcher);
        syncWatch();
      };
    },
    openSettings: () => device.openSettings(store.getState().access).catch(() => false),
  };
}
