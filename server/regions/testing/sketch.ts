/** Draws OpenStreetMap data in metres east and north of an origin, for test extracts. */
import { wrap180 } from '@/core/geo/angles';
import { METRES_PER_DEGREE } from '@/core/geo/point';
import { writeExtract } from '@/server/regions/osm/writeExtract';
import { metresPerDegreeEast } from '@/server/regions/shapes/geometry';

export function createSketch(origin) {
  const nodes = new Map();
  const ways = [];
  const relations = [];

  const at = (eastM, northM) => ({
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lon: wrap180(origin.lon + eastM / metresPerDegreeEast(origin.lat)),
  });

  /** One node a position, so that ways which meet are joined. */
  function node([eastM, northM], tags?) {
    const key = `${eastM},${northM}`;
    if (!nodes.has(key)) nodes.set(key, { type: 'node', id: nodes.size + 1, ...at(eastM, northM) });
    return Object.assign(nodes.get(key), tags && { tags });
  }

  function way(positions, tags?) {
    const refs = positions.map((position) => node(position).id);
    ways.push({ type: 'way', id: ways.length + 1, refs, tags });
    return ways.at(-1);
  }

  /** Members are `[role, object]`. */
  function relation(members, tags) {
    relations.push({
      type: 'relation',
      id: relations.length + 1,
      members: members.map(([role, { type, id }]) => ({ role, type, ref: id })),
      tags,
    });
  }

  const objects = () => [...nodes.values(), ...ways, ...relations];

  function write(file, box?) {
    writeExtract(file, objects(), box);
    return file;
  }

  return { at, node, way, relation, objects, write };
}

/** Anticlockwise from the south-west corner, and closed. */
export const square = (eastM, northM, sideM) => [
  [eastM, northM],
  [eastM + sideM, northM],
  [eastM + sideM, northM + sideM],
  [eastM, northM + sideM],
  [eastM, northM],
];
