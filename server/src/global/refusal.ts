import { REFUSALS, type ErrorBody, type RefusalCode } from '@dewprint/core/api';

interface Details {
  /** Fit to show, and more exact than the code's own. */
  message?: string;
  resetAt?: Date;
  cause?: unknown;
}

/** An answer other than success, which the caller may be told about. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly status: number;
  readonly body: ErrorBody;

  constructor(
    readonly code: RefusalCode,
    { message, resetAt, cause }: Details = {},
  ) {
    const [status, standardMessage] = REFUSALS[code];
    super(message ?? standardMessage, { cause });
    this.status = status;
    this.body = { code, message: this.message, resetAt: resetAt?.toISOString() };
  }
}

/** For the `catch` of a call to another service, such as mail or the image store. */
export function asOutage(cause: unknown): never {
  throw new Refusal('unavailable', { cause });
}
