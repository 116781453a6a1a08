/** Where to put each route's time label, so that it plainly belongs to that route. */
import maxBy from 'lodash/maxBy';

import { boundsOf } from '@/core/geo/bounds';
import { distanceM, type LatLon } from '@/core/geo/point';
import { type Line, pointAt } from '@/core/route/line';

/** Labels stay out of the first and last stretch, where the pins are. */
const END_MARGIN = 0.1;
const CANDIDATES = 33;
const SAMPLES = 150;
/** A label keeps to where its route differs: at least this share of its widest gap from the rest. */
const MIN_ROOM_SHARE = 0.25;
const ROUNDS = 3;
const SMALL_MAP_PX = { width: 224, height: 100 };
const LABEL_PX = { width: 60, height: 28 };
/** Overlapping another label is worse than being near another line. */
const OVERLAP_WEIGHT = 4;

const samplesOf = (line: Line, count: number, margin = 0): LatLon[] =>
  Array.from({ length: count }, (_, index) =>
    pointAt(line, line.lengthM * (margin + ((1 - 2 * margin) * index) / (count - 1))),
  );

const gapM = (point: LatLon, others: readonly LatLon[]): number =>
  others.reduce((least, other) => Math.min(least, distanceM(point, other)), Infinity);

/** The lines' scale on the smallest map, where their labels are the most crowded. */
function metresPerPx(points: readonly LatLon[]): number {
  const { west, south, east, north } = boundsOf(points);
  const corner = { lat: south, lon: west };
  return Math.max(
    distanceM(corner, { lat: south, lon: east }) / SMALL_MAP_PX.width,
    distanceM(corner, { lat: north, lon: west }) / SMALL_MAP_PX.height,
    Number.EPSILON,
  );
}

/** 0 for labels on one spot, and 1 or more once they no longer overlap. */
const apartness = (a: LatLon, b: LatLon, scale: number): number =>
  Math.max(
    distanceM(a, { lat: a.lat, lon: b.lon }) / (LABEL_PX.width * scale),
    distanceM(a, { lat: b.lat, lon: a.lon }) / (LABEL_PX.height * scale),
  );

/** For each line, a point that is far from the other lines and clear of their labels and the pin. */
export function labelPoints(lines: readonly Line[]): LatLon[] {
  const labels = lines.map((line) => pointAt(line, line.lengthM / 2));
  if (lines.length < 2) return labels;
  const samples = lines.map((line) => samplesOf(line, SAMPLES));
  const scale = metresPerPx(samples.flat());
  const pins = lines.map((line) => pointAt(line, line.lengthM));
  const candidates = lines.map((line, index) => {
    const otherLines = samples.filter((_, other) => other !== index).flat();
    const spots = samplesOf(line, CANDIDATES, END_MARGIN).map((point) => ({
      point,
      roomM: gapM(point, otherLines),
    }));
    const leastM = MIN_ROOM_SHARE * Math.max(...spots.map(({ roomM }) => roomM));
    return spots.filter(({ roomM }) => roomM >= leastM);
  });

  // Each label moves to its best spot given the others, which may then free a better one for them.
  for (let round = 0; round < ROUNDS; round++) {
    candidates.forEach((spots, index) => {
      const others = [...labels.filter((_, other) => other !== index), ...pins];
      const best = maxBy(spots, ({ point, roomM }) => {
        const clear = Math.min(1, ...others.map((other) => apartness(point, other, scale)));
        return Math.sqrt(roomM + 1) * clear ** OVERLAP_WEIGHT;
      });
      if (best) labels[index] = best.point;
    });
  }
  return labels;
}
