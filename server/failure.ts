const STATUS_BY_CODE = {
  bad_request: 400,
  not_found: 404,
  rate_limited: 429,
  daily_cap: 429,
  abandoned: 499,
  internal: 500,
  provider_failed: 502,
  provider_busy: 503,
  not_configured: 503,
  provider_timeout: 504,
};

/** An error that a client may see. Its message never holds a query, a position or a key. */
export class Failure extends Error {
  readonly code: keyof typeof STATUS_BY_CODE;
  readonly statusCode: number;
  readonly retryAfterS?: number;

  constructor(code: Failure['code'], message: string, retryAfterS?: number) {
    super(message);
    this.code = code;
    this.statusCode = STATUS_BY_CODE[code];
    this.retryAfterS = retryAfterS;
  }

  get fromProvider(): boolean {
    return this.code.startsWith('provider_');
  }
}

export const abandoned = (): Failure => new Failure('abandoned', 'The client has gone.');
