import { sourcesOf } from '../formula/actives.ts';
import { supportFor, type Benefit } from '../formula/benefits.ts';
import {
  inWords,
  isAboveTrace,
  isMain,
  isWellUnderstood,
  membersOf,
  type Component,
  type Formula,
} from '../formula/formula.ts';
import { bannedIn, scentsOf, strongCleansersOf, sunFiltersOf } from '../formula/groups.ts';
import { findIrritants } from '../formula/irritants.ts';
import { taperedSum } from '../taper.ts';
import { goalsInWords, isRaised, type Person } from '../person/person.ts';
import { reactedToItFinding } from './pastTroubles.ts';
import { about, tally, tapered, type Finding, type Maybe, type Tally } from './tally.ts';

const START = 55;
/** One ingredient with many uses is still one ingredient. */
const SECOND_CREDIT_SHARE = 0.4;
const HARSHNESS_WEIGHT = 1.3;
const NOTABLE_HARSHNESS = 6;
const MOST_FOR_HARSHNESS = 35;

const MERITS: [benefit: Benefit, label: string, points: number, does: string][] = [
  ['anti-aging', 'Proven against signs of ageing', 21, 'soften signs of ageing'],
  ['brightening', 'Proven for uneven tone', 19, 'even out skin tone'],
  ['acne', 'Proven against spots', 19, 'help against spots'],
  ['hydration', 'Moisturising base', 15, 'keep skin moisturised'],
  ['barrier', 'Supports the skin barrier', 14, 'support the skin barrier'],
  ['soothing', 'Soothing ingredients', 7, 'calm the skin'],
  ['antioxidant', 'Antioxidants', 6, 'add antioxidant protection'],
];

function merits(formula: Formula): Maybe<Finding>[] {
  // The filters earn their points as sun protection.
  const apartFromSun = formula.sunscreen ? { ...formula, sunscreen: false } : formula;
  const credited = new Set<Component | undefined>();
  return MERITS.map(([benefit, label, worth, does]) => {
    const { level, from } = supportFor(apartFromSun, benefit);
    if (level !== 'good') return null;
    const points = worth * (credited.has(from[0]) ? SECOND_CREDIT_SHARE : 1);
    credited.add(from[0]);
    return { label, points, says: `${inWords(from)} can ${does}`, gist: `it can ${does}`, from };
  });
}

function asSunscreen(formula: Formula): Maybe<Finding> {
  const { all: from, coversUva, coversUvb } = sunFiltersOf(formula);
  if (coversUva && coversUvb) {
    const gist = 'it filters both UVA and UVB';
    const says = `${gist} with ${inWords(from)}`;
    return { label: 'Filters UVA and UVB', points: 28, says, gist, from, headline: true };
  }
  if (formula.read === 'partial') return null;
  if (!from.length) {
    const says = 'no UV filter is in this list, so look for a separate panel of active ingredients';
    const alert =
      'This looks like a sunscreen, but the list has no UV filter. Do not rely on it in the sun unless the pack names its filters elsewhere.';
    return { label: 'No UV filter listed', points: -20, says, alert };
  }
  const missing = coversUva ? 'UVB' : 'UVA';
  const says = `it lists no filter that is strong against ${missing}`;
  return { label: `Little ${missing} cover`, points: -20, says, from };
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
    gist: 'it cleans mildly',
  }));
  return strong ?? (!sourcesOf(formula, 'scrub').length && mild);
}

function forGoals(formula: Formula, { profile }: Person): Maybe<Finding> {
  if (!profile.goals.length) return null;
  const served = profile.goals.filter((goal) => supportFor(formula, goal).level === 'good');
  if (served.length) {
    return {
      label: 'Serves your goals',
      points: 5 + 3 * served.length,
      says: `it serves your ${goalsInWords(served)}`,
      from: served.flatMap((goal) => supportFor(formula, goal).from),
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
      headline: true,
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

/** Skin gets nothing from a formula that it cannot keep using. */
function forSensitivity(formula: Formula, person: Person): Maybe<Finding> {
  const { reactivity } = person;
  const irritants = findIrritants(formula);
  const harshness = taperedSum(irritants.map(({ points }) => points));
  if (!isRaised(reactivity)) return null;
  if (harshness < NOTABLE_HARSHNESS) {
    return (
      isWellUnderstood(formula) &&
      !reactedToItFinding(formula, person) && {
        label: 'Kept mild enough for sensitive skin',
        points: 6,
        says: 'it is mild enough for sensitive skin',
        because: reactivity.fact,
      }
    );
  }
  return {
    label: 'Not made with sensitive skin in mind',
    points: -Math.min(MOST_FOR_HARSHNESS, harshness * HARSHNESS_WEIGHT * (reactivity.weight - 1)),
    says: 'it is not formulated with sensitive skin in mind',
    from: irritants.flatMap(({ from }) => from.slice(0, 2)),
    because: reactivity.fact,
  };
}

function flaws(formula: Formula): Maybe<Finding>[] {
  return [
    about(bannedIn(formula), (from) => ({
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
      points: -7,
      says: 'its scent adds some risk and no benefit',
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
    forSensitivity(formula, person),
    ...flaws(formula),
  ];
  return tally(
    'ingredientQuality',
    START,
    findings,
    'A plain formula, with no well-studied active at a useful amount.',
  );
}
