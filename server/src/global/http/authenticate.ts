import { isPro } from '@dewprint/core/api';
import type { Request } from 'express';
import { resumeSession, type SignedInUser } from '#server/domain/account/sessions.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';

export async function authenticate(
  { db, now }: Services,
  request: Request,
  { pro }: { pro: boolean },
): Promise<SignedInUser> {
  const token = request.get('authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  const user = token && (await resumeSession(db, token, now()));
  if (!user) throw new Refusal('signed_out');
  if (pro && !isPro(user.proUntil, now())) throw new Refusal('pro_required');
  return user;
}
