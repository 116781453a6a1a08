/** The data that `scripts/pages/build.ts` writes into the page. */
import type { PackedShapes } from '@/core/map/packedShapes';
import type { WorldLabel } from '@/core/map/worldTiles';

export type EarthImage = 'satellite' | 'landcover' | 'relief';

export interface Embedded {
  workerSource: string;
  /** Data URLs of equirectangular pictures. */
  images: Record<EarthImage, string>;
  shapes: PackedShapes;
  labels: WorldLabel[];
}

export const embedded = JSON.parse(document.getElementById('data')?.textContent ?? '') as Embedded;
