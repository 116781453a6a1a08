import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, rename, rm } from 'node:fs/promises';

import { PARTIAL, seal } from './folders';
import type { Job, Order, Report } from './jobs';
import type { Step } from './plan';

const TASKS: Record<Job['kind'], string> = {
  'world-places': 'indexing towns and landmarks',
  'world-tiles': 'cutting map tiles',
  sample: 'unpacking the sample',
  survey: 'reading the extract',
  places: 'indexing places',
  streets: 'cutting street tiles',
  routes: 'building the routing graph',
};
const NODE_OPTIONS = [
  // Jobs make millions of short-lived objects; with more room for them, far fewer are copied.
  '--max-semi-space-size=32',
  // Node's default depends on the machine, and the limit on an extract's size should not.
  '--max-old-space-size=4096',
];
const PROGRESS_EVERY_MS = 10_000;

export interface Workshop {
  /** The script that does jobs. */
  script: string;
  signal: AbortSignal;
  onProgress: (message: string) => void;
}

/** Does a step in a child process. Its folder appears, by a rename, only once it is whole. */
export async function runStep(step: Step, { script, signal, onProgress }: Workshop): Promise<void> {
  signal.throwIfAborted();
  const title = `${step.subject}: ${TASKS[step.job.kind]}`;
  onProgress(title);
  const folder = step.folder + PARTIAL + randomUUID();
  await mkdir(folder);
  const env = {
    ...process.env,
    // Not through `execArgv`: given one, `fork` also passes on --eval, and the child runs that.
    NODE_OPTIONS: [...NODE_OPTIONS, process.env.NODE_OPTIONS].join(' '),
    // SQLite would put the files of a large sort in the system's temporary folder.
    SQLITE_TMPDIR: folder,
  };
  const child = fork(script, [String(process.pid)], { env });
  const stop = () => child.kill();
  signal.addEventListener('abort', stop);

  let share = 0;
  let error: string | undefined;
  child.on('message', (report: Report) => {
    if ('error' in report) error = report.error;
    else share = report.share;
  });
  const startMs = Date.now();
  const ticker = setInterval(() => {
    const done = share > 0 && share < 1 ? `${Math.floor(share * 100)}% read, ` : '';
    onProgress(`${title} (${done}${Math.round((Date.now() - startMs) / 1000)} s)`);
  }, PROGRESS_EVERY_MS);

  try {
    // A child that dies before it hears the order is reported by how it closes.
    child.send({ job: step.job, folder } satisfies Order, () => undefined);
    if (signal.aborted) stop();
    const [code, killer] = (await once(child, 'close')) as [number | null, string | null];
    if (code !== 0) {
      const cause = killer ? `It was stopped by ${killer}; is memory short?` : `Exit code ${code}.`;
      throw new Error(`${title} failed. ${error ?? cause}`);
    }
    seal(folder);
    await rename(folder, step.folder);
  } finally {
    clearInterval(ticker);
    signal.removeEventListener('abort', stop);
    await rm(folder, { recursive: true, force: true });
  }
}
