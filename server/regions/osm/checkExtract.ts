/** The quick checks on a user's file, made before any long work starts. */
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { open, stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import { ExtractError, readHeader } from './readExtract';

export const MAX_EXTRACT_MB = 200;

/** What people download by mistake, known by how it starts. */
const OTHER_KINDS: [start: RegExp, problem: string][] = [
  [/^$/, 'is empty. Download it again.'],
  [/<(!doctype html|html)/i, 'is a web page, not an extract. Check the download address.'],
  [/<(\?xml|osm)/, 'is XML, not PBF. Convert it with "osmium cat FILE -o NAME.osm.pbf".'],
  [/^(\x1f\x8b|BZh|PK\x03\x04|\xfd7zXZ)/, 'is a compressed archive, not an .osm.pbf. Unpack it.'],
  [/^/, 'is not an OpenStreetMap extract in the .osm.pbf format.'],
];

async function startOf(file: string): Promise<string> {
  const handle = await open(file);
  const { buffer, bytesRead } = await handle.read().finally(() => handle.close());
  return buffer.toString('latin1', 0, Math.min(bytesRead, 512));
}

async function problemWith(file: string): Promise<string | undefined> {
  const stats = await stat(file);
  if (!stats.isFile()) return 'is a folder or a device. Name an .osm.pbf file.';
  const start = await startOf(file);
  if (!/^\0\0.{0,40}OSMHeader/s.test(start)) {
    return OTHER_KINDS.find(([pattern]) => pattern.test(start))?.[1];
  }
  if (stats.size <= MAX_EXTRACT_MB * 1e6) return undefined;
  return (
    `is ${Math.ceil(stats.size / 1e6)} MB, and the limit is ${MAX_EXTRACT_MB} MB. ` +
    'Cut a city from it with "osmium extract", or serve the area from self-hosted Nominatim, ' +
    'Overpass and OSRM (NOMINATIM_URL, OVERPASS_URL, OSRM_CAR_URL).'
  );
}

/** Throws a message that names the file unless it is a whole extract. Gives its content's digest. */
export async function checkExtract(file: string): Promise<string> {
  const problem = await problemWith(file).catch(({ code }: NodeJS.ErrnoException) =>
    code === 'ENOENT' ? 'does not exist. Check REGION_FILES.' : `cannot be read (${code}).`,
  );
  if (problem) throw new ExtractError(file, problem);
  readHeader(file);
  const hash = createHash('sha1');
  await pipeline(createReadStream(file, { highWaterMark: 2 ** 20 }), hash);
  return hash.digest('hex');
}
