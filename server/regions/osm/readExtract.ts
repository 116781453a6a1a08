/**
 * Reads an .osm.pbf file (wiki.openstreetmap.org/wiki/PBF_Format). The parser library decodes the
 * blocks; finding them is done here, because the library crashes on a damaged file.
 */
import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { inflateSync } from 'node:zlib';

import { parse } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';

import type { Bounds } from '@/core/geo/bounds';

import { HEADER_UNITS_PER_DEGREE, OBJECT_TYPES, type OsmObject } from './objects';

/** The format's own limits. */
const MAX_LABEL_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

/** A fault in the user's file, worded for them. */
export class ExtractError extends Error {
  constructor(file: string, problem: string) {
    super(`The region file ${file} ${problem}`);
  }
}

/** Runs a decoder, and blames the file if it throws. */
function decoded<Result>(file: string, decode: () => Result): Result {
  try {
    return decode();
  } catch (error) {
    if (error instanceof ExtractError) throw error;
    throw new ExtractError(file, 'is damaged. Download it again.');
  }
}

function inflate(file: string, blob: Buffer): Buffer {
  const reader = new PbfReader(blob);
  let data: Buffer | undefined;
  reader.readFields((field) => {
    if (field === 1) data = Buffer.from(reader.readBytes());
    if (field === 3) data = inflateSync(reader.readBytes(), { maxOutputLength: MAX_BLOCK_BYTES });
    if (field > 3) {
      throw new ExtractError(file, 'is not compressed with zlib. Convert it with "osmium cat".');
    }
  }, null);
  if (!data) throw new RangeError('A block has no data.');
  return data;
}

/** Each block in turn; `data` reads it. Throws on reaching a block that the file cuts short. */
function* blocksOf(file: string) {
  const handle = openSync(file, 'r');
  try {
    const { size } = fstatSync(handle);
    let offset = 0;
    const take = (length: number, most: number) => {
      if (length > most) throw new RangeError('A block is too long.');
      const start = offset;
      offset += length;
      if (offset > size) throw new ExtractError(file, 'is cut short. Download it again.');
      return () => {
        const bytes = Buffer.alloc(length);
        readSync(handle, bytes, 0, length, start);
        return bytes;
      };
    };
    while (offset < size) {
      yield decoded(file, () => {
        const label = { type: '', length: 0 };
        const reader = new PbfReader(take(take(4, 4)().readUInt32BE(), MAX_LABEL_BYTES)());
        reader.readFields((field) => {
          if (field === 1) label.type = reader.readString();
          if (field === 3) label.length = reader.readVarint();
        }, null);
        if (!/^OSM(Header|Data)$/.test(label.type)) throw new RangeError('A block has no type.');
        const blob = take(label.length, MAX_BLOCK_BYTES);
        return { type: label.type, endShare: offset / size, data: () => inflate(file, blob()) };
      });
    }
  } finally {
    closeSync(handle);
  }
}

function readBox(reader: PbfReader): Bounds {
  const edges: number[] = [];
  reader.readMessage((field) => {
    edges[field - 1] = reader.readSVarint() / HEADER_UNITS_PER_DEGREE;
  }, null);
  const [west = 0, east = 0, north = 0, south = 0] = edges;
  return { west, south, east, north };
}

/** The box that the file says it covers, if it says. Also finds a file cut short, at little cost. */
export function readHeader(file: string): { box?: Bounds } {
  const header: { box?: Bounds } = {};
  for (const block of blocksOf(file)) {
    if (block.type !== 'OSMHeader') continue;
    decoded(file, () => {
      const reader = new PbfReader(block.data());
      reader.readFields((field) => {
        if (field === 1) header.box = readBox(reader);
        if (field !== 4) return;
        const feature = reader.readString();
        if (!KNOWN_FEATURES.includes(feature)) {
          throw new ExtractError(file, `needs "${feature}" to be read. Use a plain extract.`);
        }
      }, null);
    });
  }
  return header;
}

/** Every object, in the sorted order that the importer and the routing engine rely on. */
export function* readObjects(
  file: string,
  onProgress?: (share: number) => void,
): Generator<OsmObject> {
  let lastType = 0;
  let lastId = 0;
  for (const block of blocksOf(file)) {
    if (block.type !== 'OSMData') continue;
    for (const object of decoded(file, () => parse(block.data(), {}) as OsmObject[])) {
      const type = OBJECT_TYPES.indexOf(object.type);
      if (object.id <= 0) {
        throw new ExtractError(file, 'has ids below 1. Fix it with "osmium renumber".');
      }
      if (type < lastType || (type === lastType && object.id <= lastId)) {
        throw new ExtractError(file, 'is not sorted by type and id. Fix it with "osmium sort".');
      }
      lastType = type;
      lastId = object.id;
      yield object;
    }
    onProgress?.(block.endShare);
  }
}
