import { createStore } from 'zustand';

import { EMPTY_SCENE, type MapScene, type MapTap } from '@/core/map/scene';

import type { Release, Store } from './store';

/** Between the screens, which say what to draw, and the map engines, which report taps. */
export interface Scene {
  store: Store<MapScene>;
  draw(parts: Partial<MapScene>): void;
  /** Removes those of `parts` that nothing has replaced since they were drawn. */
  erase(parts: Partial<MapScene>): void;
  onTap(listener: (tap: MapTap) => void): Release;
  reportTap(tap: MapTap): void;
}

export function createScene(): Scene {
  const store = createStore<MapScene>(() => EMPTY_SCENE);
  const listeners = new Set<(tap: MapTap) => void>();
  return {
    store,
    draw: (parts) => store.setState(parts),
    erase(parts) {
      const stillDrawn = (Object.keys(parts) as (keyof MapScene)[]).filter(
        (part) => store.getState()[part] === parts[part],
      );
      store.setState(Object.fromEntries(stillDrawn.map((part) => [part, EMPTY_SCENE[part]])));
    },
    onTap(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    reportTap: (tap) => [...listeners].forEach((listener) => listener(tap)),
  };
}
