/** Remembers the view between launches, and keeps it in the browser's address. */
import debounce from 'lodash/debounce';
import { z } from 'zod';

import type { Camera } from '@/core/camera/camera';
import { latLonSchema } from '@/core/model/point';
import { onForegroundChange } from '@/services/foreground';
import type { Storage } from '@/services/storage/types';
import type { Store } from '@/services/store';

import { address } from './address';

const cameraSchema = z.object({
  center: latLonSchema,
  zoom: z.number(),
  bearingDeg: z.number(),
  pitchDeg: z.number(),
});

const QUIET_MS = 250;
/** A camera that follows a trip is never quiet. */
const LONGEST_WAIT_MS = 10_000;

export async function openLastView(storage: Storage) {
  const stored = await storage.openValue('lastView', cameraSchema.nullable(), null);
  return {
    camera: stored.store.getState().value,
    /** Records the view from now on, but stores it only while `isChosen`. */
    record(view: Store<Camera>, isChosen: () => boolean): void {
      const save = debounce(
        () => {
          if (!isChosen()) return;
          address.write(view.getState());
          stored.set(view.getState());
        },
        QUIET_MS,
        { maxWait: LONGEST_WAIT_MS },
      );
      view.subscribe(save);
      onForegroundChange(() => save.flush());
    },
  };
}
