/** What the Map tab points out: one place with its sheet, and the results of a nearby search. */
import { createStore } from 'zustand';

import type { LatLon } from '@/core/geo/point';
import type { Category, PlaceResult } from '@/core/model/place';
import type { CameraController, Subject } from '@/services/camera/types';
import type { Store } from '@/services/store';

/** Without a name it is a dropped pin, which is called by its address. */
export type ShownPlace = Subject & Partial<PlaceResult>;

export interface NearbySearch {
  category: Category;
  center: LatLon;
}

interface SelectionState {
  place: ShownPlace | null;
  nearby: NearbySearch | null;
}

export interface Selection {
  store: Store<SelectionState>;
  /** Flies to a place and opens its sheet. */
  flyTo(place: ShownPlace): void;
  /** Opens the sheet of a place that is already on the screen. */
  pick(place: ShownPlace): void;
  closePlace(): void;
  showNearby(search: NearbySearch): void;
  closeNearby(): void;
}

export function createSelection({ camera }: { camera: CameraController }): Selection {
  const store = createStore<SelectionState>(() => ({ place: null, nearby: null }));
  return {
    store,
    flyTo(place) {
      store.setState({ place, nearby: null });
      camera.show(place);
    },
    pick(place) {
      store.setState({ place });
      camera.reveal(place);
    },
    closePlace: () => store.setState({ place: null }),
    showNearby: (nearby) => store.setState({ place: null, nearby }),
    closeNearby: () => store.setState({ nearby: null }),
  };
}
