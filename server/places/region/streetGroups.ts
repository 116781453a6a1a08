/** Sorts the ways and houses that share a street name into the separate streets that they form. */
import minBy from 'lodash/minBy';

import { type Bounds, centerOf } from '@/core/geo/bounds';
import { gapM } from '@/server/places/extent';

import { indexBoxes } from './boxIndex';

/** A street can be broken by a square, a park or a railway and still be the same street. */
const STREET_GAP_M = 800;
/** The index measures in degrees, so its nearest few are measured again in metres. */
const CANDIDATES = 8;

interface Group<Part> {
  bounds: Bounds;
  parts: Part[];
}

const union = (a: Bounds, b: Bounds): Bounds => ({
  west: Math.min(a.west, b.west),
  south: Math.min(a.south, b.south),
  east: Math.max(a.east, b.east),
  north: Math.max(a.north, b.north),
});

/** Groups parts that follow on from each other, in whatever order they come. */
export function groupByNearness<Part extends { bounds: Bounds }>(
  parts: readonly Part[],
): Group<Part>[] {
  let groups: Group<Part>[] = [];
  for (const part of parts) {
    const [home, ...bridged] = groups.filter(
      ({ bounds }) => gapM(bounds, part.bounds) <= STREET_GAP_M,
    );
    if (!home) {
      groups.push({ bounds: part.bounds, parts: [part] });
      continue;
    }
    for (const joining of [{ bounds: part.bounds, parts: [part] }, ...bridged]) {
      home.bounds = union(home.bounds, joining.bounds);
      for (const member of joining.parts) home.parts.push(member);
    }
    if (bridged.length > 0) groups = groups.filter((group) => !bridged.includes(group));
  }
  return groups;
}

/** Finds the nearest of `boxes`, if any is within a street's gap. A common name has thousands. */
export function nearestBoxFinder<Box extends { bounds: Bounds }>(
  boxes: readonly Box[],
): (to: Bounds) => Box | undefined {
  const index = indexBoxes(boxes);
  return (to) => {
    const candidates = index.near(centerOf(to), CANDIDATES);
    const nearest = minBy(candidates, ({ bounds }) => gapM(bounds, to));
    return nearest && gapM(nearest.bounds, to) <= STREET_GAP_M ? nearest : undefined;
  };
}
