import { z } from 'zod';
import { SCAN_LIMIT, SCAN_LIMIT_DAYS, stampSchema } from '../records/index.ts';

/** Each refusal's HTTP status, and its message where nothing more exact is known. */
export const REFUSALS = {
  invalid_input: [400, 'Some of that input is not valid'],
  invalid_photo: [400, 'That file is not a JPEG, PNG or WebP photo'],
  invalid_receipt: [400, 'The store could not confirm that purchase'],
  ended_receipt: [400, 'That subscription has ended'],
  wrong_credentials: [401, 'Wrong email or password'],
  wrong_code: [401, 'That code is wrong or has expired'],
  signed_out: [401, 'Sign in again to continue'],
  account_deleted: [401, 'This account has been deleted'],
  pro_required: [402, 'This needs Dewprint Pro'],
  wrong_password: [403, 'That is not your current password'],
  https_required: [403, 'Use a secure (HTTPS) connection'],
  not_found: [404, 'Not found'],
  account_not_found: [404, 'Account not found'],
  conflict: [409, 'That has changed in the meantime'],
  receipt_in_use: [
    409,
    'That subscription belongs to another Dewprint account — sign in to that one',
  ],
  too_large: [413, 'That is too large to send'],
  scan_limit: [429, `You have used your ${SCAN_LIMIT} scans for these ${SCAN_LIMIT_DAYS} days`],
  too_many_tries: [429, 'Too many tries — wait a little and try again'],
  server_error: [500, 'Something went wrong on our side — try again'],
  unavailable: [503, 'Dewprint is unavailable for a moment — try again'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type RefusalCode = keyof typeof REFUSALS;

export const errorBodySchema = z
  .object({
    code: z.string(),
    message: z.string(),
    /** When a limit next has room. */
    resetAt: stampSchema.optional(),
  })
  .meta({ id: 'Error' });

export type ErrorBody = z.infer<typeof errorBodySchema>;
