/** Builds what is missing or stale. Name parts (`server`, `pages`, `web`) to build only those. */
import 'dotenv/config';

import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { build } from 'esbuild';

import { filesUnder } from './files';
import { buildPages } from './pages/build';
import { QUIET_EXPO, run } from './run';

interface Part {
  title: string;
  inputs: string[];
  /** A setting that is built into it. */
  setting?: string;
  output: string;
  make: () => Promise<unknown> | void;
}

const APP_FOLDERS = ['screens', 'components', 'hooks', 'contexts', 'services', 'config', 'assets'];
const APP_FILES = ['index.ts', 'App.tsx', 'app.config.ts', 'babel.config.js', 'metro.config.js'];
const SHARED_INPUTS = ['core', 'style', 'package-lock.json', 'scripts/build.ts'];

const PARTS: Record<string, Part> = {
  server: {
    title: 'the backend',
    inputs: ['server'],
    output: 'dist/server/cli.js',
    make: () =>
      build({
        entryPoints: ['server/cli.ts', 'server/prepare.ts'],
        outdir: 'dist/server',
        bundle: true,
        platform: 'node',
        packages: 'external',
      }),
  },
  pages: {
    title: 'the map and panorama pages',
    inputs: ['pages', 'scripts/pages', 'server/world', 'server/places/world'],
    output: 'components/web/map.generated.json',
    make: buildPages,
  },
  web: {
    title: 'the web app',
    inputs: [...APP_FOLDERS, ...APP_FILES, 'public'],
    setting: process.env.BACKEND_URL,
    output: 'dist/web/index.html',
    make() {
      run('npx expo export --platform web --output-dir dist/web', QUIET_EXPO);
      filesUnder('dist/web')
        .filter((file) => /\.(js|html|css|ttf)$/.test(file))
        .forEach(compress);
    },
  },
};

/** The backend sends these as they are, so no request waits on compression. */
function compress(file: string): void {
  const content = readFileSync(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
  writeFileSync(`${file}.br`, brotliCompressSync(content, { params }));
}

function fingerprint({ inputs, setting = '' }: Part): string {
  const hash = createHash('sha1').update(setting);
  for (const file of [...inputs, ...SHARED_INPUTS].flatMap(filesUnder)) {
    if (!/\.test\.|[\\/]testing[\\/]/.test(file)) hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function buildStale(names: string[]): Promise<void> {
  mkdirSync('.cache', { recursive: true });
  for (const [name, part] of Object.entries(PARTS)) {
    if (names.length > 0 && !names.includes(name)) continue;
    const { title, output, make } = part;
    const stamp = `.cache/${name}.built`;
    const current = fingerprint(part);
    if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current)
      continue;
    console.error(`Building ${title}…`);
    rmSync(stamp, { force: true });
    await make();
    writeFileSync(stamp, current);
  }
}

void buildStale(process.argv.slice(2));
