import type { z } from 'zod';

import type { RecentSearch, SavedPlace, SavedTrip } from '@/core/model/saved';
import type { Settings } from '@/core/model/settings';
import type { Store } from '@/services/store';

/** One small record. Its store changes at once; a failed write is shown as a notice. */
export interface StoredValue<Value> {
  store: Store<{ value: Value }>;
  set(value: Value): void;
}

/** Newest first. A write resolves once it is on the device, and rejects if it is not. */
export interface StoredList<Item, Draft> {
  store: Store<{ items: readonly Item[] }>;
  add(draft: Draft): Promise<void>;
}

export type PlaceDraft = Pick<SavedPlace, 'name' | 'lat' | 'lon' | 'address'>;
export type TripDraft = Omit<SavedTrip, 'id' | 'createdAt'>;

/** Everything that the app keeps on the device. */
export interface Storage {
  settings: { store: Store<Settings>; update(changes: Partial<Settings>): void };
  places: StoredList<SavedPlace, PlaceDraft>;
  trips: StoredList<SavedTrip, TripDraft>;
  recents: {
    store: Store<{ items: readonly RecentSearch[] }>;
    remember(search: Omit<RecentSearch, 'id' | 'at'>): void;
    clear(): void;
  };
  /** A record of another service's own, such as the last view or the trip under way. */
  openValue<Value>(
    name: string,
    schema: z.ZodType<Value>,
    fallback: Value,
  ): Promise<StoredValue<Value>>;
}
