import type { z } from 'zod';

import type { RecentSearch, SavedPlace, SavedTrip } from '@/core/model/saved';
import type { Settings } from '@/core/model/settings';
import type { Store } from '@/services/store';

/** One small record. Its store changes at once; a failed write is shown as a notice. */
export interface StoredValue<Value> {
  store: Store<{ value: Value }>;
  set(value: Value): void;
}

export interface ListState<Item> {
  /** Newest first. */
  items: readonly Item[];
  /** Records that are damaged or from a later release. They stay on the device, untouched. */
  unreadableCount: number;
  /** The device would not say what it holds, so `items` may be incomplete. */
  readFailed: boolean;
}

/** Puts a removed record back. */
export type Undo = () => Promise<void>;

/** A write resolves once it is on the device, and rejects if it is not. */
export interface StoredList<Item, Draft> {
  store: Store<ListState<Item>>;
  add(draft: Draft): Promise<void>;
  remove(item: Item): Promise<Undo>;
  reload(): Promise<void>;
}

export type PlaceEdits = Partial<Pick<SavedPlace, 'name' | 'note' | 'colour'>>;
export type PlaceDraft = Pick<SavedPlace, 'name' | 'lat' | 'lon' | 'address'> & PlaceEdits;
export type TripDraft = Omit<SavedTrip, 'id' | 'createdAt'>;

/** Everything that the app keeps on the device. */
export interface Storage {
  settings: { store: Store<Settings>; update(changes: Partial<Settings>): void };
  places: StoredList<SavedPlace, PlaceDraft> & {
    edit(place: SavedPlace, edits: PlaceEdits): Promise<void>;
  };
  trips: StoredList<SavedTrip, TripDraft>;
  recents: {
    store: Store<{ items: readonly RecentSearch[] }>;
    /** Replaces an earlier search for the same place, or for the same words. */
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
