import type { Slot } from '@dewprint/core/records';
import { listOf } from '@dewprint/core/text';
import { ACTIVE_NAMES, sourcesOf } from '../formula/actives.ts';
import { supportFor } from '../formula/benefits.ts';
import { sunSensitisersOf } from '../formula/groups.ts';
import { isRaised, type Person } from '../person/person.ts';
import { BASICS, lacks, serves, worksOn } from '../routine/basics.ts';
import { clashesIn, isDoubling, type Clash } from '../routine/clashes.ts';
import { stepsWornWith, type KnownStep, type Routine, type Usage } from '../routine/routine.ts';
import { reactedToItFinding } from './pastTroubles.ts';
import {
  about,
  notAssessed,
  tally,
  tapered,
  type Finding,
  type Maybe,
  type Tally,
} from './tally.ts';

const START = 78;
const CLASH_POINTS = { serious: -36, mild: -12, keptApart: -9 };
const SENSITIVE_SKIN_WEIGHT = 1.25;

const whereIs = ({ name, slot }: KnownStep): string => `${name} is in your ${slot} routine`;

function clashFinding(clash: Clash, { formula }: Usage, { reactivity }: Person): Finding {
  const { active, meets, step, effect, serious } = clash;
  const weight = isRaised(reactivity) ? SENSITIVE_SKIN_WEIGHT : 1;
  const doubled = isDoubling(clash);
  return {
    label: `${doubled ? 'Doubles' : 'Clashes with'} your ${ACTIVE_NAMES[meets]}`,
    points: CLASH_POINTS[serious ? 'serious' : 'mild'] * weight,
    says: doubled
      ? `it doubles the ${ACTIVE_NAMES[active]} in ${step.name}, and two ${effect}`
      : `its ${ACTIVE_NAMES[active]} and the ${ACTIVE_NAMES[meets]} in ${step.name} together ${effect}`,
    gist: `it ${doubled ? 'doubles up on' : 'clashes with'} ${step.name} in your routine`,
    headline: serious,
    from: sourcesOf(formula, active),
    because: whereIs(step),
  };
}

/** Serious clashes that the best slot avoids, which the user still has to know of. */
function keptApart(routine: Routine, usage: Usage, slot: Slot): Finding[] {
  return clashesIn(routine, usage, slot === 'morning' ? 'evening' : 'morning')
    .filter((clash) => clash.serious && !isDoubling(clash))
    .map(({ active, meets, step }) => ({
      label: `Must be kept apart from your ${ACTIVE_NAMES[meets]}`,
      points: CLASH_POINTS.keptApart,
      says: `it fits only your ${slot} routine, away from ${step.name}`,
      from: sourcesOf(usage.formula, active),
      because: whereIs(step),
    }));
}

function basicFindings(routine: Routine, usage: Usage, slot: Slot): Maybe<Finding>[] {
  return BASICS.filter((basic) => serves(usage, basic)).map((basic) => {
    const where = basic === 'sunscreen' ? 'morning routine' : 'routine';
    if (lacks(routine, basic)) {
      return {
        label: `Fills a gap: ${basic}`,
        points: basic === 'sunscreen' ? 22 : 16,
        says: `it adds the ${basic} that your ${where} lacks`,
        because: `Your ${where} has no ${basic}`,
        headline: true,
      };
    }
    const twin = stepsWornWith(routine, slot).find((step) => serves(step, basic));
    return (
      twin && {
        label: `You already have a ${basic}`,
        points: -4,
        says: `it would replace ${twin.name} and not add to it`,
        because: whereIs(twin),
      }
    );
  });
}

function goalFinding(routine: Routine, { formula }: Usage, { profile }: Person): Maybe<Finding> {
  const newlyServed = profile.goals.filter(
    (goal) => supportFor(formula, goal).level === 'good' && !worksOn(routine, goal),
  );
  const goals = listOf(newlyServed);
  return about(
    newlyServed.flatMap((goal) => supportFor(formula, goal).from.slice(0, 2)),
    () => ({
      label: `Fills a gap: ${goals}`,
      points: 12,
      says: `it would be your first step for ${goals}`,
      because: `No step of yours is known to work on ${goals}`,
    }),
  );
}

export function scoreRoutineFit(routine: Routine, usage: Usage, slot: Slot, person: Person): Tally {
  if (!routine.length) {
    return notAssessed('routineFit', 'Add your other steps under Routines to have this judged.');
  }
  const clashes = clashesIn(routine, usage, slot);
  const reacted = reactedToItFinding(usage.formula, person);
  const findings = [
    reacted,
    ...tapered([
      ...clashes.map((clash) => clashFinding(clash, usage, person)),
      ...keptApart(routine, usage, slot),
    ]),
    // A gap is not worth filling with something that the skin or the routine cannot take.
    ...(reacted || clashes.some(({ serious }) => serious)
      ? []
      : tapered([...basicFindings(routine, usage, slot), goalFinding(routine, usage, person)])),
    lacks(routine, 'sunscreen') &&
      about(sunSensitisersOf(usage.formula), () => ({
        label: 'Needs a daily sunscreen',
        points: -12,
        says: 'it raises sun sensitivity, and your mornings have no sunscreen',
        because: 'Your morning routine has no sunscreen',
      })),
  ];
  return tally(
    'routineFit',
    START,
    findings,
    `No clash found; it would suit your ${slot} routine.`,
  );
}
