/** Brings the data folder up to date. One process prepares at a time; the others wait for it. */
import { accessSync, constants, mkdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import PQueue from 'p-queue';

import { tryLock, type Release } from './fileLock';
import { holdAll, isWhole, tidy } from './folders';
import type { Step } from './plan';
import { runStep, type Workshop } from './runStep';

/** More at once would gain little, and each holds a whole extract's nodes in memory. */
const MAX_CHILDREN = 4;
const RETRY_MS = 200;

type Options = Omit<Workshop, 'signal'>;

function whyUnwritable(folder: string): string | undefined {
  try {
    mkdirSync(folder, { recursive: true });
    accessSync(folder, constants.W_OK);
    return undefined;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code;
  }
}

/** Stops the other steps at the first failure, and settles only when every child has gone. */
async function runMissing(steps: readonly Step[], options: Options): Promise<void> {
  const queue = new PQueue({ concurrency: Math.min(MAX_CHILDREN, availableParallelism()) });
  const failure = new AbortController();
  const runs = new Map<Step | undefined, Promise<void>>();
  for (const step of steps.filter(({ folder }) => !isWhole(folder))) {
    const run = async () => {
      await runs.get(step.after);
      await queue.add(() => runStep(step, { ...options, signal: failure.signal }));
    };
    runs.set(
      step,
      run().catch((error: unknown) => failure.abort(error)),
    );
  }
  await Promise.all(runs.values());
  failure.signal.throwIfAborted();
}

/** Makes every step's folder, and keeps it from being removed until the result is called. */
export async function prepareAll(
  root: string,
  steps: readonly Step[],
  options: Options,
): Promise<Release> {
  const folders = steps.map(({ folder }) => folder);
  const refusal = whyUnwritable(root);
  if (refusal) {
    // A folder that was prepared elsewhere may be read-only, as in a container's image.
    const release = holdAll(folders);
    if (release) return release;
    throw new Error(`The data folder ${root} cannot be written (${refusal}). Check DATA_DIR.`);
  }
  for (let attempt = 0; ; attempt++) {
    const unlock = tryLock(path.join(root, 'preparing.lock'), 'exclusive');
    try {
      if (unlock) {
        tidy(root, folders);
        await runMissing(steps, options);
      }
      const release = holdAll(folders);
      if (release) return release;
    } finally {
      unlock?.();
    }
    if (attempt === 1) options.onProgress('Waiting for another process that is preparing the data');
    await sleep(RETRY_MS);
  }
}
