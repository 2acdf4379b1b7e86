import type { ChangePasswordRequest } from '@dewprint/core/api';
import { hashPassword, matchesPassword, setPassword } from '#server/domain/account/passwords.ts';
import type { SignedInUser } from '#server/domain/account/sessions.ts';
import { lockAccount } from '#server/domain/account/users.ts';
import { Refusal } from '#server/global/refusal.ts';
import type { Services } from '#server/global/services.ts';
import { limitGuesses, wrongPasswordLimits } from '../auth/limits.ts';

export async function changePassword(
  services: Services,
  user: SignedInUser,
  network: string,
  { currentPassword = '', password }: ChangePasswordRequest,
): Promise<void> {
  if (user.passwordHash) {
    const limits = wrongPasswordLimits({ email: user.email, network });
    const isRight = await limitGuesses(services, limits, () =>
      matchesPassword(user.passwordHash, currentPassword),
    );
    if (!isRight) throw new Refusal('wrong_password');
  }
  const newHash = await hashPassword(password);
  await services.db.transaction(async (tx) => {
    const { passwordHash } = await lockAccount(tx, user.id);
    if (passwordHash !== user.passwordHash) throw new Refusal('wrong_password');
    await setPassword(tx, user, newHash);
  });
}
