import { isPro, type User } from '@dewprint/core/api';
import type { UserRow } from '#server/domain/account/tables.ts';
import { readQuota } from '#server/domain/scan/quota.ts';
import { describeSubscription } from '#server/domain/subscription/queries.ts';
import type { Services } from '#server/global/services.ts';

export async function describeUser({ db, now }: Services, user: UserRow): Promise<User> {
  const quota = await readQuota(db, user.id, now());
  return {
    id: user.id,
    authId: user.id,
    email: user.email,
    createdAt: user.createdAt.toISOString(),
    plan: isPro(user.proUntil, now()) ? 'pro' : 'free',
    proUntil: user.proUntil?.toISOString() ?? null,
    deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
    hasPassword: user.passwordHash !== null,
    scansLeft: quota.left,
    scansResetAt: quota.resetAt?.toISOString() ?? null,
    subscription: await describeSubscription(db, user.id, now()),
  };
}
