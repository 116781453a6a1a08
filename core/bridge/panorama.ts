/** The messages between the street view screen and the panorama page. */
import type { Pano, PanoFace } from '@/core/api/replies';

/** Shows a panorama. Only the first sets the direction: after a step, the view keeps its own. */
export interface PanoramaCommand {
  pano: Pano;
  faceUrls: Record<PanoFace, string>;
}

export type PanoramaEvent =
  | { type: 'shown' | 'failed' }
  /** An arrow was tapped. */
  | { type: 'step'; panoId: string }
  /** This device can't draw a panorama. */
  | { type: 'unsupported' };
