/** The one way out to another server: it identifies us, paces requests and backs off when told. */
import axios, { type AxiosInstance } from 'axios';
import PQueue from 'p-queue';

import { name as appName, version } from '@/package.json';
import { Failure } from '@/server/failure';

interface Manners {
  queue: ConstructorParameters<typeof PQueue>[0];
  /** Beyond this many, a request is refused at once rather than left to miss its deadline. */
  maxWaiting: number;
  refusals: number[];
  minCoolDownS: number;
}

/** The public servers allow one request a second, one at a time, and ask for 30 s after a 429. */
const PUBLIC: Manners = {
  queue: { concurrency: 1, interval: 1100, intervalCap: 1, strict: true },
  maxWaiting: 5,
  refusals: [403, 406, 429],
  minCoolDownS: 30,
};
const PRIVATE: Manners = {
  queue: { concurrency: 64 },
  maxWaiting: 512,
  refusals: [429],
  minCoolDownS: 5,
};
const MAX_COOL_DOWN_S = 3600;
/** A route across a continent, with its steps, is a few megabytes. */
const MAX_REPLY_BYTES = 32 * 2 ** 20;

export interface UpstreamReply {
  status: number;
  contentType: string;
  body: Buffer;
}

interface UpstreamRequest {
  url: string;
  /** Posted when given. */
  form?: URLSearchParams;
  signal: AbortSignal;
}

export class Upstream {
  readonly name: string;
  readonly #manners: Manners;
  readonly #queue: PQueue;
  readonly #http: AxiosInstance;
  #restsUntilMs = 0;

  constructor(name: string, { isPublic = false, contact = '' }) {
    this.name = name;
    this.#manners = isPublic ? PUBLIC : PRIVATE;
    this.#queue = new PQueue(this.#manners.queue);
    this.#http = axios.create({
      headers: { 'User-Agent': `${appName}/${version}${contact && ` (${contact})`}` },
      responseType: 'arraybuffer',
      maxContentLength: MAX_REPLY_BYTES,
      maxRedirects: 0,
      validateStatus: null,
    });
  }

  /** Resolves with any status but a refusal: some services put real answers in a 400. */
  async send(request: UpstreamRequest): Promise<UpstreamReply> {
    this.#failWhileResting();
    if (this.#queue.size >= this.#manners.maxWaiting) {
      throw new Failure('provider_busy', `Too many requests are waiting for ${this.name}.`, 5);
    }
    return this.#queue.add(() => this.#exchange(request), { signal: request.signal });
  }

  /** Reads a JSON reply. Any other status or shape is the provider's failure. */
  readJson<Value>(reply: UpstreamReply, read: (json: unknown) => Value, statuses = [200]): Value {
    const refusal = () => this.failure(`answered HTTP ${reply.status}`);
    if (!statuses.includes(reply.status)) throw refusal();
    try {
      return read(JSON.parse(reply.body.toString()));
    } catch {
      throw reply.status === 200 ? this.failure('sent a reply that could not be read') : refusal();
    }
  }

  failure(what: string): Failure {
    return new Failure('provider_failed', `${this.name} ${what}.`);
  }

  async #exchange({ url, form, signal }: UpstreamRequest): Promise<UpstreamReply> {
    this.#failWhileResting();
    const { status, headers, data } = await this.#http
      .request<Buffer>({ url, method: form ? 'POST' : 'GET', data: form, signal })
      .catch((error: NodeJS.ErrnoException) => {
        // Only the code is kept: the error also holds the address, with the query and the key.
        throw this.failure(`could not be reached (${error.code})`);
      });
    if (this.#manners.refusals.includes(status)) {
      this.#rest(String(headers['retry-after']));
      this.#failWhileResting();
    }
    return { status, contentType: String(headers['content-type']), body: data };
  }

  /** `Retry-After` is a number of seconds or a date. */
  #rest(retryAfter: string): void {
    const askedS = Number(retryAfter) || (Date.parse(retryAfter) - Date.now()) / 1000 || 0;
    const restS = Math.min(Math.max(askedS, this.#manners.minCoolDownS), MAX_COOL_DOWN_S);
    this.#restsUntilMs = Date.now() + restS * 1000;
  }

  #failWhileResting(): void {
    const leftS = Math.ceil((this.#restsUntilMs - Date.now()) / 1000);
    if (leftS > 0) {
      throw new Failure('provider_busy', `${this.name} is refusing requests for now.`, leftS);
    }
  }
}

/** What a provider needs to ask one service. Services on one public server share an `upstream`. */
export interface Connection {
  upstream: Upstream;
  baseUrl: string;
  deadlineMs: number;
}
