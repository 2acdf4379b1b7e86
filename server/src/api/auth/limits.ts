import { createTally, type Limit } from '#server/global/rateLimits.ts';
import type { Services } from '#server/global/services.ts';
import { HOUR, MINUTE } from '#server/global/time.ts';

/** Someone who claims an address and has not proved it yet. */
export interface Caller {
  email: string;
  network: string;
}

// Each list starts with a tight limit on one network's tries at one address. What that refuses is
// not counted further, so a stranger on one network cannot use up the owner's allowance.

export const mailedCodeLimits = ({ email, network }: Caller): Limit[] => [
  { name: 'mail-pair', subjects: [email, network], most: 10, within: 6 * HOUR },
  { name: 'mail-network', subjects: [network], most: 200, within: HOUR },
  { name: 'mail-address', subjects: [email], most: 30, within: 6 * HOUR },
];

export const wrongCodeLimits = ({ email, network }: Caller): Limit[] => [
  { name: 'code-pair', subjects: [email, network], most: 25, within: HOUR },
  { name: 'code-network', subjects: [network], most: 500, within: HOUR },
];

export const wrongPasswordLimits = ({ email, network }: Caller): Limit[] => [
  { name: 'password-pair', subjects: [email, network], most: 10, within: 15 * MINUTE },
  { name: 'password-network', subjects: [network], most: 300, within: 15 * MINUTE },
  { name: 'password-address', subjects: [email], most: 100, within: HOUR },
];

/** Makes a guess, which is wrong when its result is falsy. Only wrong guesses are counted. */
export async function limitGuesses<Result>(
  services: Services,
  limits: Limit[],
  guess: () => Promise<Result>,
): Promise<Result> {
  const wrongGuesses = createTally(services, limits);
  await wrongGuesses.requireRoom();
  const result = await guess();
  // Looking again keeps a right guess from standing out in a burst that filled the limit meanwhile.
  await (result ? wrongGuesses.requireRoom() : wrongGuesses.add());
  return result;
}
