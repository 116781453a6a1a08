/**
 * Runs a provider's lookups. Identical ones share one run, a run that nobody waits for is dropped,
 * every run has a deadline, and answers (never failures) may be kept in a bounded cache.
 */
import { setMaxListeners } from 'node:events';

import { LRUCache } from 'lru-cache';

import { abandoned, Failure } from '@/server/failure';
import type { Caller } from '@/server/sources';

/** Measured as the length of the answers' JSON. */
const MAX_CACHE_SIZE = 4_000_000;

interface LookupOptions {
  deadlineMs: number;
  /** How long answers are kept; not at all when left out. */
  keepMs?: number;
}

interface Run<Answer> {
  answer: Promise<Answer>;
  controller: AbortController;
  waiting: number;
}

export class Lookups<Answer extends object> {
  readonly #name: string;
  readonly #deadlineMs: number;
  readonly #cache?: LRUCache<string, Answer>;
  readonly #runs = new Map<string, Run<Answer>>();

  constructor(name: string, { deadlineMs, keepMs }: LookupOptions) {
    this.#name = name;
    this.#deadlineMs = deadlineMs;
    if (keepMs) {
      this.#cache = new LRUCache({
        ttl: keepMs,
        maxSize: MAX_CACHE_SIZE,
        sizeCalculation: (answer, key) => key.length + JSON.stringify(answer).length,
      });
    }
  }

  /** The caller's signal says that it has gone; the one given to `load` says that all have. */
  async get(
    key: string,
    { signal, arrivedAtMs }: Caller,
    load: (signal: AbortSignal) => Promise<Answer>,
  ): Promise<Answer> {
    const kept = this.#cache?.get(key);
    if (kept) return kept;
    if (signal.aborted) throw abandoned();

    const current = this.#runs.get(key);
    const run =
      current && !current.controller.signal.aborted ? current : this.#start(key, arrivedAtMs, load);
    const leave = () => {
      if (--run.waiting === 0) run.controller.abort(abandoned());
    };
    run.waiting++;
    signal.addEventListener('abort', leave);
    try {
      return await run.answer;
    } finally {
      signal.removeEventListener('abort', leave);
    }
  }

  #start(
    key: string,
    arrivedAtMs: number,
    load: (signal: AbortSignal) => Promise<Answer>,
  ): Run<Answer> {
    const controller = new AbortController();
    // A run may send many requests at once, and each listens to this signal.
    setMaxListeners(Infinity, controller.signal);
    const leftMs = Math.max(0, arrivedAtMs + this.#deadlineMs - performance.now());
    const deadline = setTimeout(() => {
      controller.abort(new Failure('provider_timeout', `${this.#name} did not answer in time.`));
    }, leftMs);
    const answer = load(controller.signal)
      .then((loaded) => {
        this.#cache?.set(key, loaded);
        return loaded;
      })
      .catch((error: unknown) => {
        // Also stops whatever else the run had asked for in parallel.
        controller.abort(error);
        throw controller.signal.reason;
      })
      .finally(() => {
        clearTimeout(deadline);
        if (this.#runs.get(key) === run) this.#runs.delete(key);
      });
    const run = { answer, controller, waiting: 0 };
    this.#runs.set(key, run);
    return run;
  }
}
