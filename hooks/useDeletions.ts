import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Undo } from '@/services/storage/types';

const UNDO_WINDOW_MS = 5000;

export interface Deletion {
  id: string;
  name: string;
  undo: Undo;
  endsAtMs: number;
  /** Undo was tapped and the write failed. This is then the only copy, so it doesn't expire. */
  undoFailed: boolean;
}

/** Deletes saved records, and keeps each one's undo for a window of its own. */
export function useDeletions() {
  const { notices } = useServices();
  const [deletions, setDeletions] = useState<readonly Deletion[]>([]);
  const forget = useCallback(
    ({ id }: Deletion) => setDeletions((all) => all.filter((other) => other.id !== id)),
    [],
  );

  const next = deletions.find(({ undoFailed }) => !undoFailed);
  useEffect(() => {
    if (!next) return;
    const timer = setTimeout(() => forget(next), next.endsAtMs - Date.now());
    return () => clearTimeout(timer);
  }, [forget, next]);

  async function remove<Item extends { id: string; name: string }>(
    list: { remove(item: Item): Promise<Undo> },
    item: Item,
  ): Promise<boolean> {
    const { id, name } = item;
    try {
      const undo = await list.remove(item);
      // A passing notice would lie on top of Undo.
      notices.dismiss();
      const endsAtMs = Date.now() + UNDO_WINDOW_MS;
      setDeletions((all) => [...all, { id, name, undo, endsAtMs, undoFailed: false }]);
      return true;
    } catch {
      notices.show({ text: `Couldn't delete “${name}”` });
      return false;
    }
  }

  function restore(deletion: Deletion) {
    forget(deletion);
    deletion.undo().catch(() => setDeletions((all) => [...all, { ...deletion, undoFailed: true }]));
  }

  return { deletions, remove, restore };
}
