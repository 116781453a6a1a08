import path from 'node:path';

import { build } from 'esbuild';

import { dependencies, optionalDependencies } from '@/package.json';

const ROOT = path.join(__dirname, '..');

test('the package installs just the libraries that the backend imports or reads data from', async () => {
  const { metafile, outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: ['server/cli.ts', 'server/prepare.ts'],
    outdir: 'unwritten',
    write: false,
    bundle: true,
    platform: 'node',
    packages: 'external',
    metafile: true,
  });
  const installed = Object.keys({ ...dependencies, ...optionalDependencies });
  const imported = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports.map(({ path }) => /^(@[^/]+\/)?[^/]+/.exec(path)[0]))
    .filter((name) => !name.startsWith('node:'));
  expect(imported.filter((name) => !installed.includes(name))).toEqual([]);

  // The bundles carry a copy of package.json, where every name is followed by its version.
  const code = outputFiles.map(({ text }) => text.replace(/^.*: "\d+\.\d+\.\d+",?$/gm, '')).join();
  expect(installed.filter((name) => !new RegExp(`"${name}["/]`).test(code))).toEqual([]);
});
