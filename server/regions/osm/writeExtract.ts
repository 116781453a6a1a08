/** Writes an .osm.pbf file. Field numbers: wiki.openstreetmap.org/wiki/PBF_Format. */
import { appendFileSync, writeFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';

import { PbfWriter } from 'pbf';

import type { Bounds } from '@/core/geo/bounds';

import {
  HEADER_UNITS_PER_DEGREE,
  OBJECT_TYPES,
  UNITS_PER_DEGREE,
  type OsmNode,
  type OsmObject,
  type OsmRelation,
  type OsmWay,
} from './objects';

const OBJECTS_PER_BLOCK = 8000;

type Write = (out: PbfWriter) => void;
/** A string's place in its block's table. */
type Intern = (text: string) => number;

function message(write: Write): Uint8Array {
  const out = new PbfWriter();
  write(out);
  return out.finish();
}

const nest = (out: PbfWriter, field: number, write: () => void) =>
  out.writeMessage(field, write, null);

const deltas = (values: number[]) => values.map((value, index) => value - (values[index - 1] ?? 0));

function block(type: string, write: Write): Buffer {
  const data = message(write);
  const blob = message((out) => {
    out.writeVarintField(2, data.length);
    out.writeBytesField(3, deflateSync(data));
  });
  const label = message((out) => {
    out.writeStringField(1, type);
    out.writeVarintField(3, blob.length);
  });
  const labelLength = Buffer.alloc(4);
  labelLength.writeUInt32BE(label.length);
  return Buffer.concat([labelLength, label, blob]);
}

function writeHeader(out: PbfWriter, box?: Bounds): void {
  if (box) {
    nest(out, 1, () =>
      [box.west, box.east, box.north, box.south].forEach((edge, index) =>
        out.writeSVarintField(index + 1, Math.round(edge * HEADER_UNITS_PER_DEGREE)),
      ),
    );
  }
  out.writeStringField(4, 'OsmSchema-V0.6');
  out.writeStringField(4, 'DenseNodes');
}

function writeNodes(out: PbfWriter, nodes: OsmNode[], intern: Intern): void {
  const keysAndValues: number[] = [];
  for (const { tags = {} } of nodes) {
    for (const [key, value] of Object.entries(tags)) keysAndValues.push(intern(key), intern(value));
    keysAndValues.push(0);
  }
  out.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
  out.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * UNITS_PER_DEGREE))));
  out.writePackedSVarint(9, deltas(nodes.map(({ lon }) => Math.round(lon * UNITS_PER_DEGREE))));
  out.writePackedVarint(10, keysAndValues);
}

function writeWayOrRelation(out: PbfWriter, object: OsmWay | OsmRelation, intern: Intern): void {
  out.writeVarintField(1, object.id);
  out.writePackedVarint(2, Object.keys(object.tags ?? {}).map(intern));
  out.writePackedVarint(3, Object.values(object.tags ?? {}).map(intern));
  if (object.type === 'way') return out.writePackedSVarint(8, deltas(object.refs));
  const roles = object.members.map(({ role }) => intern(role));
  const types = object.members.map(({ type }) => OBJECT_TYPES.indexOf(type));
  out.writePackedVarint(8, roles);
  out.writePackedSVarint(9, deltas(object.members.map(({ ref }) => ref)));
  out.writePackedVarint(10, types);
}

function writeGroup(out: PbfWriter, objects: OsmObject[]): void {
  // Place 0 ends a node's tags, so no string may take it.
  const strings = new Map<string | null, number>([[null, 0]]);
  const intern: Intern = (text) => {
    if (!strings.has(text)) strings.set(text, strings.size);
    return strings.get(text) ?? 0;
  };
  const group = message((out) => {
    const nodes = objects.filter((object) => object.type === 'node');
    if (nodes.length > 0) nest(out, 2, () => writeNodes(out, nodes, intern));
    for (const object of objects) {
      if (object.type === 'node') continue;
      nest(out, object.type === 'way' ? 3 : 4, () => writeWayOrRelation(out, object, intern));
    }
  });
  nest(out, 1, () => strings.forEach((_, text) => out.writeStringField(1, text ?? '')));
  out.writeBytesField(2, group);
}

/** Objects are written in the order given. */
export function writeExtract(file: string, objects: Iterable<OsmObject>, box?: Bounds): void {
  const header = block('OSMHeader', (out) => writeHeader(out, box));
  writeFileSync(file, header);
  let group: OsmObject[] = [];
  const flush = () => {
    const data = block('OSMData', (out) => writeGroup(out, group));
    appendFileSync(file, data);
    group = [];
  };
  for (const object of objects) {
    const [first = object] = group;
    if (group.length === OBJECTS_PER_BLOCK || first.type !== object.type) flush();
    group.push(object);
  }
  if (group.length > 0) flush();
}
