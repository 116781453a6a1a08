import { execFile, type ExecFileException } from 'node:child_process';
import { rm, symlink } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { packageFile } from '@/server/regions/packageFile';
import type { DrivingSide } from '@/server/regions/survey/drivingSide';

import { ENGINE_PACKAGE, engineConfig } from './engine';

const MAX_THREADS = 4;

/** Builds an extract's routing graph in `folder`. */
export async function buildGraph(
  extract: string,
  drivingSide: DrivingSide,
  folder: string,
  signal?: AbortSignal,
): Promise<void> {
  const config = engineConfig(folder, {
    concurrency: Math.min(MAX_THREADS, availableParallelism()),
    // Valhalla has no setting for the side. Told to use a database of countries and given none, it
    // drives on the left; told to use none, on the right. Tests hold it to both.
    data_processing: { use_admin_db: drivingSide === 'left' },
  });
  // Valhalla tells a file's format by its name, and the user's file may be called anything.
  const link = path.join(folder, 'input.osm.pbf');
  await symlink(extract, link);
  const program = `${process.platform}/${process.arch}/valhalla_build_tiles`;
  await promisify(execFile)(
    packageFile(ENGINE_PACKAGE, program),
    ['--inline-config', JSON.stringify(config), link],
    { cwd: folder, maxBuffer: Infinity, signal },
  ).catch(({ stderr, code, signal: stop }: ExecFileException) => {
    throw new Error(`Valhalla stopped (${stop ?? code}). ${stderr?.trim().split('\n').at(-1)}`);
  });
  await rm(link);
}
