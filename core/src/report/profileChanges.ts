import { GOALS, type SkinProfile } from '../records/index.ts';
import type { Report } from './schema.ts';

/** The parts of a profile that move scores and are no longer what the report was built for. */
export function profileChangesSince({ builtFor }: Report, profile: SkinProfile): string[] {
  const changed = {
    'skin type': builtFor.skinType !== profile.skinType,
    sensitivity: builtFor.sensitivity !== profile.sensitivity,
    goals: GOALS.some((goal) => builtFor.goals.includes(goal) !== profile.goals.includes(goal)),
  };
  return Object.entries(changed).flatMap(([part, hasChanged]) => (hasChanged ? part : []));
}
