/**
 * Closes coastlines into water and islands. A coastline has the land on its left, and an extract
 * holds only part of it, so what is missing is made up from straight lines and the frame's edges.
 */
import minBy from 'lodash/minBy';
import partition from 'lodash/partition';

import type { Bounds } from '@/core/geo/bounds';

import { endsOf, forEachSegment, isRing, ringOf, signedAreaM2, type Pair } from './geometry';
import { joinLines } from './rings';

/** A coast's heading is taken over about 2 km, which evens out harbours and coves. */
const HEADING_SPAN_DEG = 0.02;
/** Past this many times the shortest way to the frame, the shortest way is the safer guess. */
const MAX_DETOUR = 3;

const gap = (a: Pair, b: Pair) => Math.hypot(a[0] - b[0], a[1] - b[1]);

function lengthOf(line: Pair[]): number {
  let length = 0;
  forEachSegment(line, (from, to) => (length += gap(from, to)));
  return length;
}

/** The parts of a line inside a box (Liang and Barsky's method). */
function clipLine(line: Pair[], { west, south, east, north }: Bounds): Pair[][] {
  const parts: Pair[][] = [];
  forEachSegment(line, (from, to) => {
    const [dx, dy] = [to[0] - from[0], to[1] - from[1]];
    const across = [(west - from[0]) / dx, (east - from[0]) / dx];
    const up = [(south - from[1]) / dy, (north - from[1]) / dy];
    const enter = Math.max(0, Math.min(...across), Math.min(...up));
    const leave = Math.min(1, Math.max(...across), Math.max(...up));
    if (!(enter < leave)) return;
    const at = (share: number): Pair => [from[0] + dx * share, from[1] + dy * share];
    const end = leave === 1 ? to : at(leave);
    const part = parts.at(-1);
    if (part?.at(-1) === from) part.push(end);
    else parts.push([enter === 0 ? from : at(enter), end]);
  });
  return parts;
}

/** The nearest point of the frame's edge, and its place on a clockwise lap that runs from 0 to 4. */
function onEdge(position: Pair, { west, south, east, north }: Bounds) {
  const [x, y] = position;
  const across = (x - west) / (east - west);
  const down = (north - y) / (north - south);
  const choices: { side: keyof Bounds; point: Pair; lap: number }[] = [
    { side: 'north', point: [x, north], lap: across },
    { side: 'east', point: [east, y], lap: 1 + down },
    { side: 'south', point: [x, south], lap: 3 - across },
    { side: 'west', point: [west, y], lap: 4 - down },
  ];
  const nearest = minBy(choices, ({ point }) => gap(point, position)) ?? endsOf(choices)[0];
  return { ...nearest, gap: gap(nearest.point, position) };
}

/** Short lines across the breaks in a coast, wherever that is shorter than going to the edge. */
function bridges(chains: Pair[][], frame: Bounds): Pair[][] {
  const loose = (side: 0 | 1) =>
    chains
      .map((chain) => ({ chain, at: endsOf(chain)[side] }))
      .map((end) => ({ ...end, toEdge: onEdge(end.at, frame).gap }));
  const starts = loose(0);
  const candidates = loose(1).flatMap((end) =>
    starts
      .map((start) => ({ end, start, length: gap(end.at, start.at) }))
      .filter(({ start, length }) => length < end.toEdge + start.toEdge)
      // A short, straight piece of coast is not an island with a side missing.
      .filter(({ start, length }) => start.chain !== end.chain || length < lengthOf(end.chain) / 2),
  );
  const used = new Set<object>();
  return candidates
    .sort((a, b) => a.length - b.length)
    .filter(({ end, start }) => !used.has(end) && !used.has(start) && used.add(end).add(start))
    .map(({ end, start }) => [end.at, start.at]);
}

/** Carries a chain's last position on to the frame, the way that the coast was heading. */
function carryOn(chain: Pair[], frame: Bounds): Pair[] {
  const [first, tip] = endsOf(chain);
  const toEdge = onEdge(tip, frame).gap;
  const behind = chain.findLast((position) => gap(position, tip) > HEADING_SPAN_DEG) ?? first;
  const scale = (MAX_DETOUR * toEdge) / gap(behind, tip);
  const far: Pair = [tip[0] + (tip[0] - behind[0]) * scale, tip[1] + (tip[1] - behind[1]) * scale];
  const exit = clipLine([tip, far], frame)[0]?.[1];
  return exit && exit !== far ? [...chain, exit] : chain;
}

/** Follows each chain, then the frame clockwise, which keeps the water on the right throughout. */
function closeAlongFrame(chains: Pair[][], frame: Bounds, corners: Pair[]): Pair[][] {
  const unused = new Set(
    chains.map((chain) => {
      const [start, end] = endsOf(chain);
      return { chain, entry: onEdge(start, frame), exit: onEdge(end, frame) };
    }),
  );
  const rings: Pair[][] = [];
  for (const first of unused) {
    const parts: Pair[][] = [];
    let current = first;
    do {
      const { chain, entry, exit } = current;
      const ahead = (lap: number) => (lap - exit.lap + 4) % 4;
      const next = minBy([...unused], (other) => ahead(other.entry.lap)) ?? first;
      const passed = corners
        .map((corner, lap) => ({ corner, ahead: ahead(lap) }))
        .filter((corner) => corner.ahead < ahead(next.entry.lap))
        .sort((a, b) => a.ahead - b.ahead)
        .map(({ corner }) => corner);
      parts.push([entry.point], chain, [exit.point], passed);
      unused.delete(next);
      current = next;
    } while (current !== first);
    rings.push([...parts.flat(), first.entry.point]);
  }
  return rings;
}

/**
 * The rings of the water and of its islands. Water stops at a side of `frame` that the coast runs
 * into, since nothing is known beyond; on the other sides it carries on to `openFrame`.
 */
export function closeCoast(coastlines: readonly Pair[][], frame: Bounds, openFrame: Bounds) {
  const pieces = joinLines(coastlines.flatMap((line) => clipLine(line, frame)));
  const broken = pieces.filter((piece) => !isRing(piece));
  const [rings, loose] = partition(joinLines([...pieces, ...bridges(broken, frame)]), isRing);
  const chains = loose.map((chain) => carryOn(carryOn(chain, frame).reverse(), frame).reverse());

  const reach = { ...openFrame };
  for (const end of chains.flatMap(endsOf)) {
    const { side } = onEdge(end, frame);
    reach[side] = frame[side];
  }
  const [islands, enclosed] = partition(rings, (ring) => signedAreaM2(ring) > 0);
  const edge = ringOf(reach);
  // With no mainland in sight, the outermost ring says whether land or water lies around it.
  const largest = minBy(rings, (ring) => -Math.abs(signedAreaM2(ring)));
  const isOpenSea = chains.length === 0 && largest !== undefined && islands.includes(largest);
  const open = isOpenSea ? [edge] : closeAlongFrame(chains, frame, edge.slice(0, -1));
  return { waters: [...open, ...enclosed], islands };
}
