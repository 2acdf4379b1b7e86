import { CODE_LIFETIME_MINUTES } from '@dewprint/core/api';
import { newCode, redeemCode, saveCode } from '#server/domain/account/codes.ts';
import type { CodePurpose } from '#server/domain/account/tables.ts';
import { createTally } from '#server/global/rateLimits.ts';
import { Refusal } from '#server/global/refusal.ts';
import type { Services } from '#server/global/services.ts';
import { limitGuesses, mailedCodeLimits, wrongCodeLimits, type Caller } from './limits.ts';

const INSTRUCTIONS: Record<CodePurpose, string> = {
  signUp: 'Enter it in the app to create your account, or to open the one you have.',
  signIn: 'Enter it in the app to sign in or to choose a new password.',
  deletion: 'Enter it on the deletion page to erase your account for good.',
};

const letter = (code: string, purpose: CodePurpose) => `Your Dewprint code is ${code}

${INSTRUCTIONS[purpose]}
It works once, within ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.

If you did not ask for a code, you can ignore this message.
`;

/** Never looks for an account, so neither the reply nor its timing can tell who has one. */
export async function mailCode(services: Services, caller: Caller, purpose: CodePurpose) {
  const unusedCodes = createTally(services, mailedCodeLimits(caller));
  await unusedCodes.add();
  const code = newCode();
  try {
    const text = letter(code, purpose);
    await services.mailer.send({ to: caller.email, subject: 'Your Dewprint code', text });
  } catch (error) {
    if (error instanceof Refusal && error.code === 'unavailable') await unusedCodes.takeBack();
    throw error;
  }
  await saveCode(services, caller.email, code, purpose);
}

/** Uses up a code that was mailed for one of these purposes, and says which. */
export async function proveAddress(
  services: Services,
  caller: Caller,
  code: string,
  purposes: CodePurpose[],
): Promise<CodePurpose> {
  const purpose = await limitGuesses(services, wrongCodeLimits(caller), () =>
    redeemCode(services, caller.email, code, purposes),
  );
  if (!purpose) throw new Refusal('wrong_code');
  await createTally(services, mailedCodeLimits(caller)).takeBack();
  return purpose;
}
