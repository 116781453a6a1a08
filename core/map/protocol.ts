/** What the app and the built-in map's page say to each other. */
import type { CameraCommand, CameraEvent } from '@/core/camera/engine';
import type { Bounds } from '@/core/geo/bounds';

import type { MapAppearance, MapScene, MapTap } from './scene';

export interface MapLook extends Pick<MapAppearance, 'layer' | 'threeD'> {
  /** Where the backend has streets, whose own town names replace the world's. */
  regions: Bounds[];
}

export type MapCommand =
  /** The first one creates the map. */
  | { type: 'look'; look: MapLook }
  | { type: 'scene'; parts: Partial<MapScene> }
  | { type: 'camera'; command: CameraCommand };

export type MapEvent =
  { type: 'tap'; tap: MapTap } | { type: 'camera'; event: CameraEvent } | { type: 'noWebGl' };
