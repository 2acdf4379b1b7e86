import type { RefusalCode } from '@dewprint/core/api';

export const NO_CONNECTION = 'No connection — try again';

export type ApiErrorCode = RefusalCode | 'offline' | 'cancelled';

/** Every failed API call throws one of these. Its message is fit to show. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly resetAt?: string,
  ) {
    super(message);
  }
}

export const failedWith = (error: unknown, code: ApiErrorCode): error is ApiError =>
  error instanceof ApiError && error.code === code;

export const rejectsToken = (error: unknown): boolean =>
  failedWith(error, 'signed_out') || failedWith(error, 'account_deleted');
