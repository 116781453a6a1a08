/** Turns a sample city into an .osm.pbf, so that it goes through the same importer as any extract. */
import sortBy from 'lodash/sortBy';

import type { Tags } from '@/server/places/osmFeature';
import { UNITS_PER_DEGREE, type OsmNode, type OsmWay } from '@/server/regions/osm/objects';
import { writeExtract } from '@/server/regions/osm/writeExtract';
import { packageFile } from '@/server/regions/packageFile';
import { latLonOf, type Pair } from '@/server/regions/shapes/geometry';
import { landcoverOf } from '@/server/regions/streets/tagRules';

import { SAMPLE_PACKAGE, type SampleCity } from './cities';
import { guessShore } from './guessShore';
import { readQaTiles } from './readQaTiles';

const isOnLand = (tags: Tags) =>
  tags.highway ?? tags.building ?? tags.landuse ?? tags.railway ?? landcoverOf(tags);

const largest = (ids: number[]) => ids.reduce((a, b) => Math.max(a, b), 0);

export function writeSample({ id, openSea }: SampleCity, file: string): void {
  const city = readQaTiles(packageFile(SAMPLE_PACKAGE, `real-world/osm-qa-${id}`));
  const { box } = city;

  // The tiles don't say which nodes a way has, so ways that meet at a position share a node.
  const keyOf = ([lon, lat]: Pair) =>
    Math.round((lon - box.west) * UNITS_PER_DEGREE) * 2 ** 24 +
    Math.round((lat - box.south) * UNITS_PER_DEGREE);
  const nodes: OsmNode[] = [];
  const nodeIds = new Map<number, number>();
  const addNode = (nodeId: number, at: Pair, tags?: Tags) => {
    nodes.push({ type: 'node', id: nodeId, ...latLonOf(at), tags });
    nodeIds.set(keyOf(at), nodeId);
    return nodeId;
  };
  city.nodes.forEach(({ at, tags }, nodeId) => addNode(nodeId, at, tags));
  let lastNodeId = largest([...city.nodes.keys()]);

  const ways: OsmWay[] = [];
  let lastWayId = largest(city.ways.map((way) => way.id));
  const addWay = (line: Pair[], tags: Tags, wayId = ++lastWayId) => {
    const refs = line
      .map((at) => nodeIds.get(keyOf(at)) ?? addNode(++lastNodeId, at))
      .filter((ref, index, all) => ref !== all[index - 1]);
    if (refs.length > 1) ways.push({ type: 'way', id: wayId, refs, tags });
  };
  for (const way of city.ways) {
    way.lines.forEach((line, index) => addWay(line, way.tags, index === 0 ? way.id : undefined));
  }
  if (openSea) {
    const landLines = city.ways.flatMap(({ tags, lines }) => (isOnLand(tags) ? lines : []));
    for (const line of guessShore(landLines, box, openSea)) addWay(line, { natural: 'coastline' });
  }
  writeExtract(file, [...sortBy(nodes, 'id'), ...sortBy(ways, 'id')], box);
}
