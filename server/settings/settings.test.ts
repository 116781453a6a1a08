import { mkdirSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';

import { scratchFolder } from '@/server/testing/testBackend';

import { readEnvFile } from './envFile';
import { parseSettings, SETTING_NAMES } from './settings';

describe('settings', () => {
  it('by default listens on loopback, limits clients and asks no other server', () => {
    expect(parseSettings({})).toEqual({
      port: 8080,
      host: '127.0.0.1',
      dataDir: path.resolve('.data'),
      regionFiles: [],
      rateLimitPerMinute: 600,
      trustedProxies: [],
      servers: {},
    });
  });

  it.each(['', '  ', '""'])('takes the value %j as not set', (blank) => {
    const blanks = Object.fromEntries(SETTING_NAMES.map((name) => [name, blank]));
    expect(parseSettings(blanks)).toEqual(parseSettings({}));
  });

  it('turns on every public server with OSM_CONTACT alone', () => {
    expect(parseSettings({ OSM_CONTACT: 'ana@example.org' }).servers).toEqual({
      nominatim: { url: 'https://nominatim.openstreetmap.org', isPublic: true },
      overpass: { url: 'https://overpass-api.de/api/interpreter', isPublic: true },
      drive: { url: 'https://routing.openstreetmap.de/routed-car', isPublic: true },
      walk: { url: 'https://routing.openstreetmap.de/routed-foot', isPublic: true },
      bicycle: { url: 'https://routing.openstreetmap.de/routed-bike', isPublic: true },
    });
  });

  it('puts a self-hosted server in place of only its own public one', () => {
    const { servers } = parseSettings({
      OSM_CONTACT: 'ana@example.org',
      OSRM_FOOT_URL: 'http://osrm:5000',
    });
    expect(servers.walk).toEqual({ url: 'http://osrm:5000', isPublic: false });
    expect(servers.drive?.isPublic).toBe(true);
  });

  it('holds a public server to its policy when it is typed in as a URL', () => {
    const env = { OSRM_CAR_URL: 'https://Router.Project-OSRM.org/' };
    expect(() => parseSettings(env)).toThrow(/OSRM_CAR_URL.*OSM_CONTACT/);
    expect(parseSettings({ ...env, OSM_CONTACT: 'a@example.org' }).servers.drive?.isPublic).toBe(
      true,
    );
  });

  it('reads values with stray spaces, quotes, commas and slashes', () => {
    expect(
      parseSettings({
        PORT: ' "9000" ',
        HOST: '[::1]',
        REGION_FILES: ` "maps/a b.osm.pbf" , ~/c.osm.pbf,, ./maps/a b.osm.pbf,`,
        NOMINATIM_URL: "'HTTP://localhost:8088/nominatim//'",
        TRUST_PROXY: '127.0.0.1 , 10.0.0.0/8',
      }),
    ).toMatchObject({
      port: 9000,
      host: '::1',
      regionFiles: [path.resolve('maps/a b.osm.pbf'), path.join(homedir(), 'c.osm.pbf')],
      servers: { nominatim: { url: 'http://localhost:8088/nominatim' } },
      trustedProxies: ['127.0.0.1', '10.0.0.0/8'],
    });
  });

  it.each([
    [undefined, 300],
    ['0', 0],
    ['OFF', Infinity],
  ])('reads a daily image cap of %s as %s', (cap, dailyImages) => {
    const { streetView } = parseSettings({ STREET_VIEW_KEY: 'k', STREET_VIEW_DAILY_IMAGES: cap });
    expect(streetView).toEqual({ url: 'https://maps.googleapis.com', key: 'k', dailyImages });
  });

  it.each([
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['PORT', '80.5'],
    ['HOST', 'localhost:8080'],
    ['OSM_CONTACT', 'yes'],
    ['NOMINATIM_URL', 'localhost:8088'],
    ['OVERPASS_URL', 'ftp://example.org'],
    ['OSRM_CAR_URL', 'http://example.org/?steps=true'],
    ['STREET_VIEW_KEY', 'two words'],
    ['STREET_VIEW_SECRET', 'not base64!'],
    ['STREET_VIEW_DAILY_IMAGES', '1,000'],
    ['RATE_LIMIT_PER_MINUTE', '-1'],
    ['TRUST_PROXY', 'true'],
  ])('names %s when it is %j, and does not repeat the value', (name, value) => {
    const parse = () => parseSettings({ [name]: value });
    expect(parse).toThrow(new RegExp(`^${name} must `));
    expect(parse).not.toThrow(value);
  });

  it('names every wrong setting at once', () => {
    expect(() => parseSettings({ PORT: 'x', OSM_CONTACT: 'x' })).toThrow(/PORT.*\nOSM_CONTACT/);
  });
});

describe('a .env file', () => {
  function read(content, warn = jest.fn()) {
    const file = path.join(scratchFolder(), '.env');
    writeFileSync(file, content);
    return readEnvFile(file, warn);
  }

  it('is optional', () => {
    expect(readEnvFile(path.join(scratchFolder(), '.env'), jest.fn())).toEqual({});
  });

  it('is not a folder of that name', () => {
    const folder = path.join(scratchFolder(), '.env');
    mkdirSync(folder);
    expect(readEnvFile(folder, jest.fn())).toEqual({});
  });

  it.each(['~', '$HOME', '${HOME}'])('may start a path with %s', (home) => {
    expect(parseSettings(read(`DATA_DIR=${home}/maps`)).dataDir).toBe(path.join(homedir(), 'maps'));
  });

  it('keeps the backslashes of quoted Windows paths', () => {
    const [nepal, rome] = ['C:\\maps\\nepal.pbf', 'C:\\rome.pbf'];
    const settings = parseSettings(read(`DATA_DIR="D:\\new"\nREGION_FILES="${nepal}", "${rome}"`));
    expect(settings.dataDir).toBe(path.resolve('D:\\new'));
    expect(settings.regionFiles).toEqual([path.resolve(nepal), path.resolve(rome)]);
  });

  it('may have a BOM, Windows line ends, comments, spaces, quotes and exports', () => {
    const text = '\ufeffPORT = 9000 # mine\r\n\r\n  # note\r\nexport HOST="::1"\r\nDATA_DIR=\r\n';
    expect(read(text)).toEqual({ PORT: '9000', HOST: '::1', DATA_DIR: '' });
  });

  it('may quote each file of a list', () => {
    const { regionFiles } = parseSettings(read('REGION_FILES="a.pbf", "b.pbf"'));
    expect(regionFiles).toEqual([path.resolve('a.pbf'), path.resolve('b.pbf')]);
  });

  it('is refused at a line that cannot be read', () => {
    expect(() => read('PORT=1\nHOST 0.0.0.0')).toThrow(/^Line 2 of .*NAME=value/);
    expect(() => read(Buffer.from('\ufeffPORT=1', 'utf16le'))).toThrow(/Line 1 .*UTF-8/);
    expect(() => read(Buffer.from('DATA_DIR=données', 'latin1'))).toThrow(/Line 1 .*UTF-8/);
  });

  it('draws a warning for a misspelt name, but not for a setting of the app', () => {
    const warn = jest.fn();
    read('BACKEND_URL=https://example.org\nREGION_FILE=a.pbf', warn);
    expect(warn.mock.calls).toEqual([[expect.stringMatching(/Line 2 .* REGION_FILE,/)]]);
  });
});
