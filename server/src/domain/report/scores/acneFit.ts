import { supportFor } from '../formula/benefits.ts';
import {
  belongsTo,
  inWords,
  isMain,
  isWellUnderstood,
  weightOf,
  type Formula,
} from '../formula/formula.ts';
import { isStripping, mayClogPores } from '../formula/groups.ts';
import { isRaised, type Person } from '../person/person.ts';
import { taperedSum } from '../taper.ts';
import { pastBreakoutFinding } from './pastTroubles.ts';
import { about, tally, tapered, totalOf, type Finding, type Tally } from './tally.ts';

const START = 75;
const RINSE_OFF_SHARE = 0.3;
/** Pore-clogging ratings are weak evidence, so they can never cost more than this. */
const MOST_FOR_RATINGS = 25;

function concerns(formula: Formula, { acneProneness }: Person): Finding[] {
  const weight = acneProneness.weight * (formula.rinseOff ? RINSE_OFF_SHARE : 1);
  const because = acneProneness.fact;
  const rich = formula.components.filter(
    (it) => isMain(it) && belongsTo(it, 'plantOil', 'wax', 'lanolin', 'mineralOil'),
  );
  const stripping = formula.components.filter((it) => isStripping(it) && isMain(it));
  return tapered([
    about(formula.components.filter(mayClogPores), (from) => ({
      label: 'Rated pore-clogging, on weak evidence',
      points: -Math.min(MOST_FOR_RATINGS, 7 * taperedSum(from.map(weightOf)) * weight),
      says: `${inWords(from)} may clog pores, though the evidence is weak`,
      because,
    })),
    about(rich, (from) => ({
      label: 'Rich, oily base',
      points: -4 * taperedSum(from.map(weightOf)) * weight,
      says: `its rich base of ${inWords(from)} can feel heavy on skin that breaks out`,
      gist: 'its rich base may feel heavy',
      because,
    })),
    about(stripping, (from) => ({
      label: 'Stripping can aggravate spots',
      points: -3 * acneProneness.weight,
      says: `${inWords(from)} can strip the skin, which does not help spots`,
      because,
    })),
  ]);
}

function treatment(formula: Formula, { acneProneness }: Person): Finding | null {
  const { level, from } = supportFor(formula, 'acne');
  if (level !== 'good') return null;
  return {
    label: 'Acts against spots',
    points: isRaised(acneProneness) ? 14 : 5,
    says: `${inWords(from)} can help against spots`,
    from,
    because: acneProneness.fact,
  };
}

/** Recent breakouts make whichever way the formula leans count for more. */
function duringBreakouts(findings: Finding[], { recent }: Person): Finding | null {
  const lean = totalOf(findings);
  if (!recent.breakouts || !findings.length) return null;
  const points = 3 + 7 * recent.breakouts.weight;
  const from = findings.filter((it) => it.points > 0 === lean > 0).flatMap((it) => it.from ?? []);
  const shared = { from, because: recent.breakouts.fact };
  if (lean > 0) {
    const says = `${inWords(from)} may help with your recent breakouts`;
    return { ...shared, label: 'Timely for your breakouts', points, says };
  }
  const says = `${inWords(from)} may not suit you while you are breaking out`;
  return { ...shared, label: 'Counts for more during breakouts', points: -points, says };
}

export function scoreAcneFit(formula: Formula, person: Person): Tally {
  const against = concerns(formula, person);
  const helps = treatment(formula, person);
  const findings = helps ? [...against, helps] : against;
  const brokeOut = pastBreakoutFinding(formula, person);
  const unlikelyToClog = isWellUnderstood(formula) &&
    !against.length &&
    !brokeOut && {
      label: 'Unlikely to clog pores',
      points: 10,
      says: 'nothing high in its list is rated pore-clogging',
      gist: 'it is unlikely to clog pores',
    };
  return tally(
    'acneFit',
    START,
    [...findings, brokeOut, unlikelyToClog, duringBreakouts(findings, person)],
    'Nothing that was read is likely to clear spots or to cause them.',
  );
}
