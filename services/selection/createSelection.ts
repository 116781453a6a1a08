/** What the Map tab points out: one place with its sheet, and the results of a nearby search. */
import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { boundsOf } from '@/core/geo/bounds';
import { distanceM } from '@/core/geo/point';
import type { PlaceResult } from '@/core/model/place';
import type { PlacesApi } from '@/services/api/PlacesApi';
import type { CameraController, Subject } from '@/services/camera/types';
import type { Store } from '@/services/store';

import { nearbyQuery, type NearbySearch } from './placeQueries';

/** Without a name it is a dropped pin, which is called by its address. */
export type ShownPlace = Subject & Partial<PlaceResult>;

interface SelectionState {
  place: ShownPlace | null;
  nearby: NearbySearch | null;
}

interface Selection {
  store: Store<SelectionState>;
  /** Flies to a place and opens its sheet. */
  flyTo(place: ShownPlace): void;
  /** Opens the sheet of a place that is already on the screen. */
  pick(place: ShownPlace): void;
  closePlace(): void;
  /** Shows a nearby search's results as pins, and frames them once they are in. */
  showNearby(search: NearbySearch): void;
  closeNearby(): void;
}

interface Dependencies {
  api: PlacesApi;
  queries: QueryClient;
  camera: CameraController;
}

export function createSelection({ api, queries, camera }: Dependencies): Selection {
  const store = createStore<SelectionState>(() => ({ place: null, nearby: null }));

  async function frameResults(search: NearbySearch) {
    const before = camera.view.getState().center;
    const query = nearbyQuery(api, search);
    await queries.prefetchQuery(query);
    const places = queries.getQueryData(query.queryKey)?.places ?? [];
    const { place, nearby } = store.getState();
    const panned =
      camera.status.getState().movedByHand && distanceM(before, camera.view.getState().center) > 1;
    if (nearby !== search || place || panned || places.length === 0) return;
    camera.fit(boundsOf([search.center, ...places]));
  }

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
    showNearby(nearby) {
      store.setState({ place: null, nearby });
      void frameResults(nearby);
    },
    closeNearby: () => store.setState({ nearby: null }),
  };
}
