/** Builds each page under `pages/` into one HTML file that needs nothing else to start. */
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { PAGE_NAMES, pagePath, type PageName } from '@/core/bridge/pages';
import { packShapes } from '@/core/map/packedShapes';
import type { Embedded } from '@/pages/map/embedded';
import { packageFile } from '@/server/regions/packageFile';
import { readWorldLabels } from '@/server/world/worldLabels';
import { readWorldShapes } from '@/server/world/worldShapes';

import { makeEarthImages } from './earthImages';

const ROOT = path.join(__dirname, '..', '..');
/** Offline, the map has the names that show by this tile zoom. */
const LAST_EMBEDDED_LABEL_ZOOM = 4;

async function bundle(entry: string): Promise<{ script: string; styles: string }> {
  const { outputFiles } = await build({
    entryPoints: [entry],
    absWorkingDir: ROOT,
    outdir: 'page',
    write: false,
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16.4', 'chrome100'],
    loader: { '.png': 'dataurl', '.jpg': 'dataurl', '.svg': 'dataurl' },
    // MapLibre reads it only to find its worker, which the page supplies.
    logOverride: { 'empty-import-meta': 'silent' },
  });
  const textOf = (ending: string) => outputFiles.find((file) => file.path.endsWith(ending))?.text;
  return { script: textOf('.js') ?? '', styles: textOf('.css') ?? '' };
}

async function mapData(): Promise<Embedded> {
  const [worker, images] = await Promise.all([
    bundle(packageFile('maplibre-gl', 'dist/maplibre-gl-worker.mjs')),
    makeEarthImages(),
  ]);
  return {
    workerSource: worker.script,
    images,
    shapes: packShapes(readWorldShapes('50m')),
    labels: readWorldLabels(LAST_EMBEDDED_LABEL_ZOOM),
  };
}

async function pageHtml(name: PageName): Promise<string> {
  const entry = path.join(ROOT, 'pages', name, 'main.ts');
  const [{ script, styles }, data] = await Promise.all([
    bundle(entry),
    name === 'map' ? mapData() : null,
  ]);
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover">
<title>${name}</title>
<style>html,body{margin:0;height:100%;overflow:hidden}${styles}</style>
</head>
<body>
<script id="data" type="application/json">${JSON.stringify(data).replaceAll('<', '\\u003c')}</script>
<script>${script}</script>
</body>
</html>`;
}

/** Leaves an unchanged file alone, which keeps Metro's and Jest's caches warm. */
async function update(file: string, text: string): Promise<void> {
  const target = path.join(ROOT, file);
  if (existsSync(target) && (await readFile(target, 'utf8')) === text) return;
  const draft = `${target}.${process.pid}`;
  await mkdir(path.dirname(target), { recursive: true });
  await writeFile(draft, text);
  await rename(draft, target);
}

/** The web build serves the pages as files; the phone app carries them as strings. */
export async function buildPages(): Promise<void> {
  const pages = await Promise.all(
    PAGE_NAMES.map(async (name) => [name, await pageHtml(name)] as const),
  );
  await Promise.all(
    pages.flatMap(([name, html]) => [
      update(`public/${pagePath(name)}`, html),
      update(`components/web/${name}.generated.json`, JSON.stringify({ html })),
    ]),
  );
}
