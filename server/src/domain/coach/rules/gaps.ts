import type { Goal } from '@dewprint/core/records';
import { sunSensitisersOf } from '../../report/formula/groups.ts';
import { isRaised } from '../../report/person/person.ts';
import { helpsWith, lacks, serves, worksOn, type Basic } from '../../report/routine/basics.ts';
import { afterDark, bestSlot } from '../../report/routine/bestSlot.ts';
import { adding, type Advice, type Candidate, type Situation } from '../advice.ts';
import { findCandidate, type ProductKind } from '../candidates.ts';

const BREAKOUTS_TO_TREAT = 3;

const BASIC_KINDS: Record<Basic, ProductKind[]> = {
  sunscreen: [
    ['Sunscreen (SPF 30 or higher)', 'Avobenzone', 'Octocrylene', 'Zinc Oxide'],
    ['Mineral sunscreen (SPF 30 or higher)', 'Zinc Oxide'],
    ['Zinc-free sunscreen (SPF 30 or higher)', 'Ethylhexyl Triazone'],
  ],
  moisturiser: [['Plain moisturiser']],
  cleanser: [['Gentle cleanser']],
};

const NIACINAMIDE: ProductKind = ['Niacinamide serum', 'Niacinamide'];
/** A moisturiser or a sunscreen serves the other goals. */
const GOAL_KINDS = {
  acne: [
    ['Salicylic acid treatment', 'Salicylic Acid'],
    ['Treatment with azelaic acid', 'Azelaic Acid'],
  ],
  brightening: [NIACINAMIDE, ['Serum with alpha-arbutin', 'Alpha-Arbutin']],
  'anti-aging': [NIACINAMIDE],
} satisfies Partial<Record<Goal, ProductKind[]>>;

function addBasic(situation: Situation, basic: Basic, reason: string): Advice[] {
  const { routine } = situation;
  const isForSun = basic === 'sunscreen';
  const fits = (it: Candidate) =>
    serves(it, basic) && !it.actives.length && it.formula.sunscreen === isForSun;
  const candidate = lacks(routine, basic) && findCandidate(situation, fits, BASIC_KINDS[basic]);
  const slot = isForSun ? 'morning' : afterDark(routine);
  return candidate ? [adding(routine, { topic: basic, slot, reason }, candidate)] : [];
}

export function missingSunscreen(situation: Situation): Advice[] {
  const { routine, person } = situation;
  // One that is in the wrong slot is moved instead.
  if (routine.some((step) => serves(step, 'sunscreen'))) return [];
  const sensitiser = routine.find(({ formula }) => sunSensitisersOf(formula).length);
  const needsIt = person.profile.goals.some((it) => it === 'brightening' || it === 'anti-aging');
  const usually = needsIt
    ? 'and nothing else does as much for your goals'
    : 'and daylight is the main cause of skin damage';
  const stake = sensitiser ? `and ${sensitiser.name} makes skin burn more easily` : usually;
  return addBasic(situation, 'sunscreen', `Your morning routine has no sunscreen, ${stake}.`);
}

function needForMoisture({ routine, person }: Situation): string | null {
  const { recent, profile, skin, reactivity } = person;
  const drying = routine.find(({ actives }) => actives.some((active) => active !== 'vitaminC'));
  const goal = profile.goals.find((it) => it === 'hydration' || it === 'barrier');
  const trouble = recent.drySpells ?? recent.soreness;
  if (trouble) return trouble.fact;
  if (drying) return `${drying.name} can be drying`;
  if (goal) return `You set a ${goal} goal`;
  return profile.skinType === 'dry' || isRaised(reactivity) ? `You have ${skin}` : null;
}

export function missingMoisturiser(situation: Situation): Advice[] {
  const need = needForMoisture(situation);
  return need ? addBasic(situation, 'moisturiser', `${need}, and no step is a moisturiser.`) : [];
}

export function missingCleanser(situation: Situation): Advice[] {
  const sunscreen = situation.routine.find(({ formula }) => formula.sunscreen);
  const reason = `No step of yours is known to wash off ${sunscreen?.name ?? 'the day’s oil and sunscreen'} before bed.`;
  return addBasic(situation, 'cleanser', reason);
}

export function unservedGoals(situation: Situation): Advice[] {
  const { routine, person } = situation;
  const { reactions, soreness, drySpells, breakouts } = person.recent;
  // Unsettled skin is no time to start something new.
  if (reactions || soreness || !routine.length) return [];
  const takesStrongActive =
    !drySpells && !isRaised(person.reactivity) && routine.every(({ actives }) => !actives.length);
  const treatments = routine.filter(({ formula }) => !formula.sunscreen);

  function addFor(goal: keyof typeof GOAL_KINDS, fact: string | false): Advice[] {
    // A prescription may well be for this already.
    if (!fact || worksOn(treatments, goal) || routine.some((step) => step.prescribed)) return [];
    const fits = (it: Candidate) =>
      helpsWith(it, goal) &&
      it.formula.wholeFace &&
      !it.formula.sunscreen &&
      !it.formula.rinseOff &&
      !it.actives.includes('retinoid') &&
      (takesStrongActive || !it.actives.length);
    const candidate = findCandidate(situation, fits, GOAL_KINDS[goal]);
    if (!candidate) return [];
    const slot = bestSlot(routine, candidate, candidate.name);
    const reason = `${fact}, and no step of yours is known to treat that.`;
    return [adding(routine, { topic: goal, slot, reason }, candidate)];
  }

  const has = (goal: Goal) => person.profile.goals.includes(goal);
  const frequentBreakouts = !!breakouts && breakouts.count >= BREAKOUTS_TO_TREAT && breakouts.fact;
  // One new treatment at a time, so that a reaction can be traced.
  return [
    ...addFor('acne', frequentBreakouts || (has('acne') && 'You want to clear acne')),
    ...addFor('brightening', has('brightening') && 'You want a more even tone'),
    ...addFor('anti-aging', has('anti-aging') && 'You want to soften signs of ageing'),
  ].slice(0, 1);
}
