/** Google's Metadata API names no neighbours, so they are found by asking around a panorama. */
import type { Pano } from '@/core/api/replies';
import { turnDeg, wrap360 } from '@/core/geo/angles';
import { bearingDeg, distanceM, type LatLon, movePoint } from '@/core/geo/point';

export interface Shot extends LatLon {
  panoId: string;
  copyright: string;
}

export type FindShot = (point: LatLon, radiusM: number) => Promise<Shot | undefined>;

/** Panoramas are about 10 m apart. The wider ring bridges gaps. */
const RINGS = [
  { outM: 12, radiusM: 10 },
  { outM: 25, radiusM: 15 },
];
const PROBE_BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];
/** Arrows closer together than this would cover each other. */
const MIN_LINK_GAP_DEG = 45;

export const headingTo = (from: LatLon, to: LatLon): number =>
  wrap360(Math.round(bearingDeg(from, to)));

/** The nearest shot in each direction. `first` is kept whatever lies nearer. */
function chooseLinks(from: Shot, found: Shot[], first?: Shot): Pano['links'] {
  const nearestFirst = [...found].sort((a, b) => distanceM(from, a) - distanceM(from, b));
  const links: Pano['links'] = [];
  for (const shot of [first, ...nearestFirst]) {
    if (!shot || shot.panoId === from.panoId) continue;
    const heading = headingTo(from, shot);
    if (links.every((link) => Math.abs(turnDeg(link.heading, heading)) >= MIN_LINK_GAP_DEG)) {
      links.push({ panoId: shot.panoId, heading });
    }
  }
  return links;
}

export async function findLinks(
  from: Shot,
  findShot: FindShot,
  cameFrom?: Shot,
): Promise<Pano['links']> {
  const found: Shot[] = [];
  for (const { outM, radiusM } of RINGS) {
    const shots = await Promise.all(
      PROBE_BEARINGS_DEG.map((bearing) => findShot(movePoint(from, bearing, outM), radiusM)),
    );
    found.push(...shots.filter((shot) => shot !== undefined));
    if (chooseLinks(from, found, cameFrom).length >= 2) break;
  }
  return chooseLinks(from, found, cameFrom);
}
