/** Where to put each route's time label, so that it plainly belongs to that route. */
import { distanceM, type LatLon } from '@/core/geo/point';
import { type Line, pointAt } from '@/core/route/line';

/** Labels stay out of the first and last stretch, where the pins are. */
const END_MARGIN = 0.1;
const CANDIDATES = 33;
const SAMPLES = 150;
/** A label is wider than a line, so it needs this much more room from its like. */
const LABEL_ROOM = 3;

const samplesOf = (line: Line, count: number, margin = 0): LatLon[] =>
  Array.from({ length: count }, (_, index) =>
    pointAt(line, line.lengthM * (margin + ((1 - 2 * margin) * index) / (count - 1))),
  );

const gapM = (point: LatLon, others: readonly LatLon[]): number =>
  others.reduce((least, other) => Math.min(least, distanceM(point, other)), Infinity);

/** For each line, the point that is farthest from the other lines and from earlier labels. */
export function labelPoints(lines: readonly Line[]): LatLon[] {
  const samples = lines.map((line) => samplesOf(line, SAMPLES));
  const labels: LatLon[] = [];
  lines.forEach((line, index) => {
    const otherLines = samples.filter((_, other) => other !== index).flat();
    const roomM = (point: LatLon) =>
      Math.min(gapM(point, otherLines), gapM(point, labels) / LABEL_ROOM);
    let best = pointAt(line, line.lengthM / 2);
    let bestRoomM = roomM(best);
    for (const point of samplesOf(line, CANDIDATES, END_MARGIN)) {
      const pointRoomM = roomM(point);
      // Rounding errors must not pull a label from the middle of an evenly spaced stretch.
      if (pointRoomM > bestRoomM * 1.02) [best, bestRoomM] = [point, pointRoomM];
    }
    labels.push(best);
  });
  return labels;
}
