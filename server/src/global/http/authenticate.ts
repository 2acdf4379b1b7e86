import { isPro } from '@dewprint/core/api';
import type { Request } from 'express';
import { isTokenOfDeletedAccount } from '#server/domain/account/deletion.ts';
import { resumeSession, type SignedInUser } from '#server/domain/account/sessions.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';

export async function authenticate(
  services: Services,
  request: Request,
  { pro }: { pro: boolean },
): Promise<SignedInUser> {
  const { db, now } = services;
  const token = request.get('authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw new Refusal('signed_out');
  const user = await resumeSession(db, token, now());
  if (!user) {
    const isDeleted = await isTokenOfDeletedAccount(services, token);
    throw new Refusal(isDeleted ? 'account_deleted' : 'signed_out');
  }
  if (pro && !isPro(user.proUntil, now())) throw new Refusal('pro_required');
  return user;
}
