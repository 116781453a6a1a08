import type { Camera, Edge, Insets, Size } from '@/core/camera/camera';
import type { CameraEngine, CameraEvent, EngineName } from '@/core/camera/engine';
import type { Subject } from '@/core/camera/framing';
import type { Bounds } from '@/core/geo/bounds';
import type { LatLon } from '@/core/geo/point';
import type { MapLayer } from '@/core/model/settings';
import type { Release, Store } from '@/services/store';

/** What the camera keeps up with. A drag, or an intent to show something else, makes it `free`. */
export type CameraMode = 'free' | 'centred' | 'follow' | 'followHeading' | 'trip';

export type { Subject };

export interface CameraStatus {
  mode: CameraMode;
  /** True from a gesture until the next intent. */
  movedByHand: boolean;
  /** Waiting for a position to centre on. */
  locating: boolean;
  /** The end of the zoom range that the camera is at, if any. */
  zoomLimit: 'min' | 'max' | null;
  /** The engine on the screen. */
  engine: EngineName;
}

/** The camera's one owner. Screens send it intents; the finger always wins. */
export interface CameraController {
  /** Changes on every frame: select from it narrowly, or read it when needed. */
  view: Store<Camera>;
  status: Store<CameraStatus>;
  layer: Store<{ layer: MapLayer }>;
  /** How much of each edge panels hide. The keyboard is not counted here. */
  covered: Store<Insets>;

  /** Flies to a place, and keeps it in the free part of the screen as drawers come and go. */
  show(subject: Subject): void;
  /** Flies to fit a box, north up, in the free part of the screen. */
  fit(bounds: Bounds): void;
  /** Moves only as far as it takes to bring a point out from under a drawer. */
  reveal(point: LatLon): void;
  /** Flies out to the whole globe. */
  showWorld(): void;

  /** Quick calls add up. While following, it keeps following. */
  zoomBy(levels: number): void;
  resetNorth(): void;
  /** Steps through centre, follow, and follow with heading. Asks for location on first use. */
  cycleMyLocation(): Promise<void>;
  setLayer(layer: MapLayer): void;

  /** Enters `trip` mode, or returns to it, with the traveller low on the screen. */
  startTrip(): void;
  /** In `trip` mode, glides there. A zoom that the user chose meanwhile is kept. */
  trackTrip(target: Camera, glideMs: number): void;
  /** Leaves `trip` mode and levels the map. */
  endTrip(): void;

  /** Says that a panel hides `sizePx` of the map along an edge, until released. */
  cover(edge: Edge, sizePx: number): Release;

  /** For the map's host and its engines. */
  host: {
    resize(size: Size): void;
    setVisible(visible: boolean): void;
    report(name: EngineName, engine: CameraEngine, event: CameraEvent): void;
  };
}
