import type { Camera, Edge } from '@/core/camera/camera';
import type { Bounds } from '@/core/geo/bounds';
import type { LatLon } from '@/core/geo/point';
import type { PlaceKind } from '@/core/model/place';
import type { Release, Store } from '@/services/store';

/** What the camera keeps up with. A drag, or an intent to show something else, makes it `free`. */
export type CameraMode = 'free' | 'centred' | 'follow' | 'followHeading' | 'trip';

export interface Subject extends LatLon {
  kind?: PlaceKind;
  bounds?: Bounds;
  /** Overrides the framing by kind, as a pasted link's zoom does. */
  zoom?: number;
}

/** The camera's one owner. Screens send it intents; the finger always wins. */
export interface CameraController {
  /** Changes on every frame: select from it narrowly, or read it when needed. */
  view: Store<Camera>;
  /** `movedByHand` is true from a gesture until the next intent. */
  status: Store<{ mode: CameraMode; movedByHand: boolean }>;

  /** Flies to a place, and keeps it in the free part of the screen as drawers come and go. */
  show(subject: Subject): void;
  /** Flies to fit a box, north up, in the free part of the screen. */
  fit(bounds: Bounds): void;
  /** Moves only as far as it takes to bring a point out from under a drawer. */
  reveal(point: LatLon): void;

  /** Enters `trip` mode, or returns to it, with the traveller low on the screen. */
  startTrip(): void;
  /** In `trip` mode, glides there. A zoom that the user chose meanwhile is kept. */
  trackTrip(target: Camera, glideMs: number): void;
  /** Leaves `trip` mode and levels the map. */
  endTrip(): void;

  /** Says that a panel hides `sizePx` of the map along an edge, until released. */
  cover(edge: Edge, sizePx: number): Release;
}
