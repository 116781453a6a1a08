import uniqBy from 'lodash/uniqBy';

import { MAX_RECENT_SEARCHES, recentSearchSchema, type RecentSearch } from '@/core/model/saved';
import { fold } from '@/core/search/fold';
import type { Notices } from '@/services/notices';
import { createTurns } from '@/services/turns';

import { newId } from './newId';
import { openRecordList } from './recordList';
import type { Storage } from './types';

const identityOf = ({ placeRef, query }: RecentSearch) => placeRef ?? (fold(query) || query);

export async function openRecents(notices: Notices): Promise<Storage['recents']> {
  const list = await openRecordList('recent', recentSearchSchema, ({ at }) => at);
  const inTurn = createTurns();

  async function dropSurplus() {
    const { items } = list.store.getState();
    const kept = uniqBy(items, identityOf).slice(0, MAX_RECENT_SEARCHES);
    for (const item of items) if (!kept.includes(item)) await list.remove(item);
  }

  /** After the newest search, even if the clock has been set back. */
  function nextTime() {
    const [newest] = list.store.getState().items;
    return new Date(Math.max(Date.now(), newest ? Date.parse(newest.at) + 1 : 0)).toISOString();
  }

  const attempt = (task: () => Promise<void>, text: string) =>
    inTurn(task).catch(() => notices.show({ text }));

  // A kill between adding one search and dropping another leaves a surplus.
  await inTurn(dropSurplus).catch(() => undefined);

  return {
    store: list.store,
    remember: (search) =>
      void attempt(async () => {
        await list.put({ ...search, id: newId(), at: nextTime() });
        await dropSurplus();
      }, "Couldn't add this to your recent searches"),
    clear: () => void attempt(list.clear, "Couldn't clear your recent searches"),
  };
}
