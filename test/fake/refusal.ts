import { ApiError } from '@dewprint/app/api/ApiError.ts';
import { REFUSALS, type RefusalCode } from '@dewprint/core/api';

export function refuse(code: RefusalCode, resetAt?: string): never {
  throw new ApiError(code, REFUSALS[code][1], resetAt);
}
