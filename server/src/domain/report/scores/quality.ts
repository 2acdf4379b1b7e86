import { listOf } from '@dewprint/core/text';
import { supportFor, type Benefit } from '../formula/benefits.ts';
import { inWords, isAboveTrace, isMain, membersOf, type Formula } from '../formula/formula.ts';
import { scentsOf, strongCleansersOf, sunFiltersOf } from '../formula/groups.ts';
import { GOAL_NAMES, isRaised, type Person } from '../person/person.ts';
import { about, tally, tapered, type Finding, type Maybe, type Tally } from './tally.ts';

const START = 55;

const MERITS: [benefit: Benefit, label: string, points: number, does: string][] = [
  ['anti-aging', 'Proven against signs of ageing', 18, 'soften signs of ageing'],
  ['brightening', 'Proven for uneven tone', 17, 'even out skin tone'],
  ['acne', 'Proven against spots', 17, 'help against spots'],
  ['barrier', 'Supports the skin barrier', 19, 'support the skin barrier'],
  ['hydration', 'Moisturising base', 14, 'keep skin moisturised'],
  ['soothing', 'Soothing ingredients', 7, 'calm the skin'],
  ['antioxidant', 'Antioxidants', 6, 'add antioxidant protection'],
];

function merits(formula: Formula): Maybe<Finding>[] {
  // The filters earn their points as sun protection.
  const apartFromSun = { ...formula, sunscreen: false };
  return MERITS.map(([benefit, label, points, does]) => {
    const { level, from } = supportFor(apartFromSun, benefit);
    return level === 'good' && { label, points, says: `${inWords(from)} can ${does}`, from };
  });
}

function asSunscreen(formula: Formula): Maybe<Finding> {
  const { all: from, coversUva, coversUvb } = sunFiltersOf(formula);
  if (coversUva && coversUvb) {
    const says = `it filters both UVA and UVB with ${inWords(from)}`;
    return { label: 'Filters UVA and UVB', points: 28, says, from };
  }
  if (formula.read === 'partial') return null;
  if (!from.length) {
    const says = 'no UV filter is in this list, so look for a separate panel of active ingredients';
    return { label: 'No UV filter listed', points: -20, says };
  }
  const missing = coversUva ? 'UVB' : 'UVA';
  const says = `it lists no filter that is strong against ${missing}`;
  return { label: `Little ${missing} cover`, points: -12, says, from };
}

function asCleanser(formula: Formula): Maybe<Finding> {
  const strong = about(strongCleansersOf(formula), (from) => ({
    label: 'Built on strong cleansing agents',
    points: from.some(isMain) ? -8 : -3,
    says: `it cleans with ${inWords(from)}, where milder agents would do`,
  }));
  const surfactants = membersOf(formula, 'surfactant');
  const agents = surfactants.length ? surfactants : membersOf(formula, 'emollient', 'peg');
  const mild = about(agents.filter(isAboveTrace), (from) => ({
    label: 'Mild cleansing base',
    points: 24,
    says: `it cleans mildly, with ${inWords(from)}`,
  }));
  return strong ?? mild;
}

function forGoals(formula: Formula, { profile }: Person): Maybe<Finding> {
  if (!profile.goals.length) return null;
  const goalsInWords = (goals: typeof profile.goals) =>
    `${listOf(goals.map((goal) => GOAL_NAMES[goal]))} ${goals.length > 1 ? 'goals' : 'goal'}`;
  const served = profile.goals.filter((goal) => supportFor(formula, goal).level === 'good');
  if (served.length) {
    return {
      label: 'Serves your goals',
      points: 5 + 3 * served.length,
      says: `it serves your ${goalsInWords(served)}`,
      from: served.flatMap((goal) => supportFor(formula, goal).from.slice(0, 3)),
      because: `You set the ${goalsInWords(served)}`,
      headline: true,
    };
  }
  const hasAnotherJob = formula.category === 'cleanser' || formula.sunscreen;
  return (
    !hasAnotherJob && {
      label: 'Does little for your goals',
      points: -8,
      says: `it does little for your ${goalsInWords(profile.goals)}`,
      because: `You set the ${goalsInWords(profile.goals)}`,
    }
  );
}

function forDryness(formula: Formula, { profile, recent }: Person): Maybe<Finding>[] {
  const sealing = membersOf(formula, 'occlusive', 'emollient', 'barrierLipid').filter(isAboveTrace);
  const { level, from } = supportFor(formula, 'hydration');
  if (formula.rinseOff || level !== 'good') return [];
  return [
    profile.skinType === 'dry' &&
      about(sealing, () => ({
        label: 'Replaces oils that dry skin lacks',
        points: 4,
        says: `${inWords(sealing)} can soften your dry skin`,
        because: 'Your skin is dry',
      })),
    recent.drySpells && {
      label: 'Timely for your dry spells',
      points: 2 + 4 * recent.drySpells.weight,
      says: `${inWords(from)} may ease your recent dryness`,
      from,
      because: recent.drySpells.fact,
    },
  ];
}

function flaws(formula: Formula, { reactivity }: Person): Maybe<Finding>[] {
  const medicines = membersOf(formula, 'prescription');
  const withdrawn = membersOf(formula, 'banned').filter((it) => !medicines.includes(it));
  const sensitive = isRaised(reactivity);
  return [
    about(withdrawn, (from) => ({
      label: 'Out-of-date formula',
      points: -25,
      says: `it still uses ${inWords(from)}, which current EU formulas leave out`,
    })),
    about(membersOf(formula, 'dryingAlcohol').filter(isMain), (from) => ({
      label: 'Built on alcohol',
      points: -10,
      says: `much of it is ${inWords(from)}, which lightens the feel and does nothing for skin`,
    })),
    about(scentsOf(formula), () => ({
      label: 'Scent that does nothing for skin',
      points: sensitive ? -14 : -5,
      says: 'its scent adds some risk and no benefit',
      because: sensitive ? reactivity.fact : null,
    })),
  ];
}

export function scoreQuality(formula: Formula, person: Person): Tally {
  const job = formula.sunscreen
    ? asSunscreen(formula)
    : formula.category === 'cleanser' && asCleanser(formula);
  const doesItsJob = !!job && job.points > 0;
  const findings = [
    ...tapered([doesItsJob && job, ...merits(formula)]),
    !doesItsJob && job,
    forGoals(formula, person),
    ...forDryness(formula, person),
    ...flaws(formula, person),
  ];
  return tally(
    'ingredientQuality',
    START,
    findings,
    'A plain formula, with no well-studied active at a useful amount.',
  );
}
