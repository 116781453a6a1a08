import { execFile, type ExecFileException } from 'node:child_process';
import { rm, symlink } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { readObjects } from '@/server/regions/osm/readExtract';
import { writeExtract } from '@/server/regions/osm/writeExtract';
import { packageFile } from '@/server/regions/packageFile';
import type { DrivingSide } from '@/server/regions/survey/drivingSide';

import { ENGINE_PACKAGE, engineConfig } from './engine';

const MAX_THREADS = 4;

/** Valhalla drives on the right unless a way says otherwise, and counts a roundabout's exits by it. */
function* withLeftSideTagged(extract: string, { side, contraryWays }: DrivingSide) {
  const contrary = new Set(contraryWays);
  for (const object of readObjects(extract)) {
    const isRoad = object.type === 'way' && object.tags?.highway;
    const keepsLeft = isRoad && (side === 'left') !== contrary.has(object.id);
    yield keepsLeft ? { ...object, tags: { driving_side: 'left', ...object.tags } } : object;
  }
}

/** Builds an extract's routing graph in `folder`. */
export async function buildGraph(
  extract: string,
  drivingSide: DrivingSide,
  folder: string,
): Promise<void> {
  const config = engineConfig(folder, {
    concurrency: Math.min(MAX_THREADS, availableParallelism()),
    data_processing: { use_admin_db: false },
  });
  // Valhalla tells a file's format by its name, and the user's file may be called anything.
  const input = path.join(folder, 'input.osm.pbf');
  const keepsRight = drivingSide.side === 'right' && drivingSide.contraryWays.length === 0;
  if (keepsRight) await symlink(extract, input);
  else writeExtract(input, withLeftSideTagged(extract, drivingSide));
  const program = `${process.platform}/${process.arch}/valhalla_build_tiles`;
  const building = promisify(execFile)(
    packageFile(ENGINE_PACKAGE, program),
    ['--inline-config', JSON.stringify(config), input],
    { cwd: folder, maxBuffer: Infinity },
  );
  // The program must not outlive this process.
  const stop = () => building.child.kill();
  process.once('SIGTERM', stop);
  await building
    .catch(({ stderr, code, signal }: ExecFileException) => {
      throw new Error(`Valhalla stopped (${signal ?? code}). ${stderr?.trim().split('\n').at(-1)}`);
    })
    .finally(() => process.off('SIGTERM', stop));
  await rm(input);
}
