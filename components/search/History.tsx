import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/EmptyState';
import { useServices } from '@/contexts/ServicesContext';

import { ListHeading } from './ListHeading';
import { RecentRows, SavedRows } from './LocalRows';
import type { PlaceActions } from './PlaceRow';

/** The rest are a few letters away, and on the Saved tab. */
const MAX_SAVED_ROWS = 10;

/** What an empty field offers: recent searches, then the newest saved places. */
export function History({
  onSubmit,
  ...actions
}: PlaceActions & { onSubmit: (text: string) => void }) {
  const { storage } = useServices();
  const recents = useStore(storage.recents.store, ({ items }) => items);
  const saved = useStore(storage.places.store, ({ items }) => items);

  if (recents.length + saved.length === 0) {
    return (
      <EmptyState
        text="Find any place"
        hint="Type a city, a landmark, an address or coordinates, or tap a category to see what is nearby."
      />
    );
  }
  return (
    <>
      {recents.length > 0 && <ListHeading title="Recent" />}
      <RecentRows recents={recents} onSubmit={onSubmit} {...actions} />
      {saved.length > 0 && <ListHeading title="Saved places" />}
      <SavedRows places={saved.slice(0, MAX_SAVED_ROWS)} {...actions} />
    </>
  );
}
