/** Puts together the lines that OpenStreetMap keeps in pieces: coasts, and the rings of areas. */
import pointInPolygon from 'point-in-polygon-hao';

import { contains } from '@/core/geo/bounds';

import { boxOf, endsOf, isRing, latLonOf, outerAreaM2, type Pair, type Rings } from './geometry';

/** Joins lines that share an end. A line is turned round to fit only if `reversible`. */
export function joinLines(lines: readonly Pair[][], { reversible = false } = {}): Pair[][] {
  const unused = new Set(lines);
  const byEnd = new Map<string, Pair[][]>();
  for (const line of lines.filter((each) => !isRing(each))) {
    for (const key of endsOf(line).map(String)) byEnd.set(key, [...(byEnd.get(key) ?? []), line]);
  }

  /** Lengthens the chain at its last position, with lines whose `side` (0 or 1) is there. */
  function extend(chain: Pair[], side: 0 | 1): Pair[] {
    while (!isRing(chain)) {
      const tip = String(endsOf(chain)[1]);
      const next = byEnd
        .get(tip)
        ?.find((line) => unused.has(line) && (reversible || String(endsOf(line)[side]) === tip));
      if (!next) break;
      unused.delete(next);
      const onward = String(next[0]) === tip ? next : [...next].reverse();
      for (const position of onward.slice(1)) chain.push(position);
    }
    return chain;
  }

  const chains: Pair[][] = [];
  for (const line of unused) {
    unused.delete(line);
    chains.push(extend(extend([...line], 0).reverse(), 1).reverse());
  }
  return chains;
}

/** Whether `inner` lies in `outer`, given that the two do not cross. They may touch. */
export function encloses(outer: Pair[], inner: readonly Pair[]): boolean {
  for (const position of inner) {
    const inside = pointInPolygon(position, [outer]);
    if (inside !== 0) return inside;
  }
  return true;
}

/** Sorts rings into outers and holes by what lies in what, since mapped roles are often wrong. */
export function nestRings(rings: readonly Pair[][]): Rings[] {
  const largestFirst = rings
    .map((ring) => ({ ring, areaM2: outerAreaM2([ring]), box: boxOf([ring]) }))
    .sort((a, b) => b.areaM2 - a.areaM2);
  const polygons = new Map<Pair[], Rings>();
  largestFirst.forEach(({ ring }, index) => {
    const start = latLonOf(endsOf(ring)[0]);
    const parent = largestFirst.findLast(
      (other, otherIndex) =>
        otherIndex < index && contains(other.box, start) && encloses(other.ring, ring),
    );
    const polygon = parent && polygons.get(parent.ring);
    if (polygon) polygon.push(ring);
    else polygons.set(ring, [ring]);
  });
  return [...polygons.values()];
}
