import { createStore } from 'zustand';

import type { Store } from './store';

export interface PassingNotice {
  text: string;
  action?: { label: string; run: () => void };
  durationMs?: number;
}

/** One passing message at a time, shown over whichever screen is open. */
export interface Notices {
  store: Store<{ current: (PassingNotice & { id: number }) | null }>;
  show(notice: PassingNotice): void;
  dismiss(): void;
}

export function createNotices(): Notices {
  const store = createStore<ReturnType<Notices['store']['getState']>>(() => ({ current: null }));
  let shown = 0;
  return {
    store,
    show: (notice) => store.setState({ current: { ...notice, id: ++shown } }),
    dismiss: () => store.setState({ current: null }),
  };
}
