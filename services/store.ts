import type { StoreApi } from 'zustand';

/** State that anyone can read, with `useStore(store, selector)` in React, and one service writes. */
export type Store<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

/** Ends a subscription or gives up a claim. */
export type Release = () => void;
