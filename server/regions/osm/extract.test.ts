import { mkdirSync, readFileSync, truncateSync, utimesSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import fc from 'fast-check';

import { scratchPaths } from '@/server/regions/testing/scratch';
import { tinyTown } from '@/server/regions/testing/tinyTown';

import { checkExtract, MAX_EXTRACT_MB } from './checkExtract';
import { readHeader, readObjects } from './readExtract';
import { writeExtract } from './writeExtract';

const scratch = scratchPaths();
const town = readFileSync(tinyTown().write(scratch()));

function saved(content) {
  const file = scratch();
  writeFileSync(file, content);
  return file;
}

const objectsOf = (file) => [...readObjects(file)];

test('what is written is read back the same', () => {
  const id = fc.integer({ min: 1, max: 2 ** 40 });
  const text = fc.string({ unit: 'grapheme' });
  const tags = fc.option(
    fc.dictionary(fc.stringMatching(/^[a-z:]{1,8}$/), text, { minKeys: 1, noNullPrototype: true }),
    { nil: undefined },
  );
  const degrees = (most) => fc.integer({ min: -most * 1e7, max: most * 1e7 }).map((n) => n / 1e7);
  const member = fc.record({
    type: fc.constantFrom('node', 'way', 'relation'),
    ref: id,
    role: text,
  });
  const list = (type, fields) =>
    fc
      .uniqueArray(fc.record({ type: fc.constant(type), id, tags, ...fields }), {
        selector: (object) => object.id,
      })
      .map((objects) => objects.sort((a, b) => a.id - b.id));
  fc.assert(
    fc.property(
      list('node', { lat: degrees(90), lon: degrees(180) }),
      list('way', { refs: fc.array(id) }),
      list('relation', { members: fc.array(member) }),
      (...lists) => {
        const file = scratch('round-trip');
        writeExtract(file, lists.flat());
        expect(objectsOf(file)).toEqual(lists.flat());
      },
    ),
    { numRuns: 30 },
  );
});

test("the header's box is read when there is one", () => {
  const box = { west: -56.3, south: -34.9, east: -55.9, north: -34.8 };
  expect(readHeader(tinyTown().write(scratch(), box))).toEqual({ box });
  expect(readHeader(saved(town))).toEqual({});
});

describe('a file that is not a whole extract is refused by name', () => {
  test.each([
    ['empty', '', 'is empty'],
    ['XML', '<?xml version="1.0"?>\n<osm version="0.6"></osm>', 'is XML, not PBF'],
    ['gzipped', gzipSync(town), 'is a compressed archive'],
    ['an error page', '\n<!DOCTYPE HTML><title>404 Not Found</title>', 'is a web page'],
    ['text', 'd41d8cd98f  monaco.osm.pbf', 'is not an OpenStreetMap extract'],
    ['cut short', town.subarray(0, -9), 'is cut short'],
    ['followed by junk', Buffer.concat([town, Buffer.from('junk junk')]), 'is damaged'],
  ])('%s', async (_, content, problem) => {
    const file = saved(content);
    await expect(checkExtract(file)).rejects.toThrow(`${file} ${problem}`);
  });

  test('missing', async () => {
    await expect(checkExtract(scratch('nowhere'))).rejects.toThrow('nowhere does not exist');
  });

  test('a folder', async () => {
    mkdirSync(scratch('maps'));
    await expect(checkExtract(scratch('maps'))).rejects.toThrow('maps is a folder');
  });

  test('too large, with a pointer to self-hosted services', async () => {
    const file = saved(town);
    truncateSync(file, (MAX_EXTRACT_MB + 1) * 1e6);
    await expect(checkExtract(file)).rejects.toThrow(/the limit is \d+ MB.*self-hosted Nominatim/);
  });

  test('out of order', () => {
    const file = scratch();
    writeExtract(file, tinyTown().objects().reverse());
    expect(() => objectsOf(file)).toThrow(`${file} is not sorted`);
  });

  test("with an editor's negative ids", () => {
    const file = scratch();
    writeExtract(file, [{ type: 'node', id: -1, lat: 0, lon: 0 }]);
    expect(() => objectsOf(file)).toThrow('osmium renumber');
  });
});

test('a changed byte either does no harm or is blamed on the file', () => {
  const intact = objectsOf(saved(town));
  fc.assert(
    fc.property(fc.nat(town.length - 1), fc.integer({ min: 1, max: 255 }), (index, flip) => {
      const bytes = Buffer.from(town);
      bytes[index] ^= flip;
      const file = saved(bytes);
      let outcome;
      try {
        readHeader(file);
        outcome = objectsOf(file);
      } catch (error) {
        return expect(error.message).toContain(file);
      }
      expect(outcome).toEqual(intact);
    }),
    { numRuns: 200 },
  );
});

test("a file's digest follows its content, not its name or date", async () => {
  const [first, copy] = [saved(town), saved(town)];
  utimesSync(copy, 0, 0);
  const other = tinyTown({ name: 'Tinyfort' }).write(scratch());
  expect(await checkExtract(copy)).toBe(await checkExtract(first));
  expect(await checkExtract(other)).not.toBe(await checkExtract(first));
});
