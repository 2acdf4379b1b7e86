import { z } from 'zod';
import { idSchema, stampSchema } from '../records/index.ts';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const emailSchema = z
  .string('Enter your email address')
  .trim()
  .toLowerCase()
  .max(254, { error: 'That email address is too long', abort: true })
  .regex(z.regexes.html5Email, 'Enter an email address such as name@example.com');

/** People paste codes with spaces or a dash in them. */
export const codeSchema = z
  .string('Enter the code from your inbox')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH}-digit code`);

/**
 * Normalised, because keyboards differ in how they compose an accented letter. The length is
 * checked first, since normalising a long run of accents takes quadratic time.
 */
export const passwordSchema = z
  .string('Enter your password')
  .min(1, { error: 'Enter your password', abort: true })
  .max(MAX_PASSWORD_LENGTH, { error: `Use at most ${MAX_PASSWORD_LENGTH} characters`, abort: true })
  .normalize('NFKC');

export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

export const signUpRequestSchema = z.object({ email: emailSchema });

export const signInRequestSchema = z.object({
  email: emailSchema,
  password: passwordSchema.optional(),
  code: codeSchema.optional(),
});

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  /** Set once the code has proved the address: for a new account or a forgotten password. */
  password: newPasswordSchema.optional(),
});

export const changePasswordRequestSchema = z.object({
  /** Required when the account has a password. */
  currentPassword: passwordSchema.optional(),
  password: newPasswordSchema,
});

export const tokenSchema = z.object({ token: z.string() }).meta({ id: 'Token' });

export const CHECK_YOUR_INBOX = 'Check your inbox for the code';

export const codeSentSchema = z.object({ message: z.string() }).meta({ id: 'CodeSent' });

const STORES = ['apple', 'google'] as const;

export const receiptSchema = z.object({
  store: z.enum(STORES),
  receipt: z.string().min(1).max(20_000),
});

export const userSchema = z
  .object({
    id: idSchema,
    authId: z.string(),
    email: z.string(),
    createdAt: stampSchema,
    plan: z.enum(['free', 'pro']),
    proUntil: stampSchema.nullable(),
    deletionRequestedAt: stampSchema.nullable(),
    hasPassword: z.boolean(),
    scansLeft: z.int().min(0),
    /** When the oldest counted scan leaves the window; null when none is counted. */
    scansResetAt: stampSchema.nullable(),
    subscription: z
      .object({
        store: z.enum(STORES),
        status: z.enum(['active', 'cancelled', 'expired']),
        currentPeriodEnd: stampSchema,
      })
      .nullable(),
  })
  .meta({ id: 'User' });

export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;
export type Store = (typeof STORES)[number];
export type Receipt = z.infer<typeof receiptSchema>;
export type User = z.infer<typeof userSchema>;

export const isPro = (proUntil: string | Date | null, now: Date): boolean =>
  proUntil !== null && new Date(proUntil) > now;
