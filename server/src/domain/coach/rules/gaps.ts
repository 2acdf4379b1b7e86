import { sunSensitisersOf } from '../../report/formula/groups.ts';
import { isRaised } from '../../report/person/person.ts';
import { lacks, serves, type Basic } from '../../report/routine/basics.ts';
import { afterDark } from '../../report/routine/bestSlot.ts';
import { adding, type Advice, type Candidate, type Situation } from '../advice.ts';
import { findCandidate, type ProductKind } from '../candidates.ts';

const BASIC_KINDS: Record<Basic, ProductKind[]> = {
  sunscreen: [
    ['Sunscreen (SPF 30 or higher)', 'Avobenzone', 'Octocrylene', 'Zinc Oxide'],
    ['Mineral sunscreen (SPF 30 or higher)', 'Zinc Oxide'],
    ['Zinc-free sunscreen (SPF 30 or higher)', 'Ethylhexyl Triazone'],
  ],
  moisturiser: [['Plain moisturiser']],
  cleanser: [['Gentle cleanser']],
};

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
