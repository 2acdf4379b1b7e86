import { uncapitalise } from '@dewprint/core/text';
import { supportFor } from '../formula/benefits.ts';
import { inWords, type Formula } from '../formula/formula.ts';
import type { Person } from '../person/person.ts';
import type { Trouble } from '../person/recentSkin.ts';
import { taperedSum } from '../taper.ts';
import { findIrritants, type Irritant } from '../formula/irritants.ts';
import { pastReactionFinding } from './pastTroubles.ts';
import { tally, tapered, type Finding, type Tally } from './tally.ts';

const START = 92;
const DRY_SKIN_WEIGHT = 1.2;
const MOST_FOR_ONE = 85;
/** At its worst, a recent trouble adds this share to what the irritants cost. */
const TROUBLE_SHARE = 0.6;
const TROUBLE_POINTS = { least: 3, most: 18 };

function forProfile({ label, causes, points, dries, from }: Irritant, person: Person): Finding {
  const { reactivity, profile, skin } = person;
  const feelsDrier = dries && profile.skinType === 'dry';
  return {
    label,
    points: -Math.min(
      MOST_FOR_ONE,
      points * reactivity.weight * (feelsDrier ? DRY_SKIN_WEIGHT : 1),
    ),
    says: `${inWords(from)} may cause ${causes}`,
    gist: `its ${uncapitalise(label)} may cause ${causes}`,
    from,
    because: feelsDrier ? `You have ${skin}` : reactivity.fact,
  };
}

function forTrouble(
  label: string,
  trouble: Trouble | null,
  irritants: readonly Irritant[],
): Finding | null {
  if (!trouble || !irritants.length) return null;
  const cost = taperedSum(irritants.map(({ points }) => points)) * TROUBLE_SHARE * trouble.weight;
  const from = irritants.flatMap((irritant) => irritant.from);
  return {
    label,
    points: -Math.min(TROUBLE_POINTS.most, Math.max(TROUBLE_POINTS.least, cost)),
    says: `your skin has been unsettled lately, and ${inWords(from)} may add to that`,
    gist: 'it may be too much while your skin is unsettled',
    from,
    because: trouble.fact,
  };
}

export function scoreIrritation(formula: Formula, person: Person): Tally {
  const { soreness, reactions, drySpells } = person.recent;
  const irritants = findIrritants(formula);
  const drying = irritants.filter(({ dries }) => dries);
  const soothing = supportFor(formula, 'soothing');
  const allKnown = formula.read === 'complete' && formula.components.every((it) => it.identity);
  const pastReaction = pastReactionFinding(formula, person);
  const findings = [
    ...tapered(irritants.map((irritant) => forProfile(irritant, person))),
    ...tapered([
      forTrouble('Harder on skin that is already sore', soreness, irritants),
      forTrouble('Harder on skin after a reaction', reactions, irritants),
      forTrouble('Harder on skin in a dry spell', drySpells, drying.length ? drying : irritants),
    ]),
    pastReaction,
    allKnown &&
      !pastReaction?.alert &&
      !irritants.length && {
        label: 'No common irritant',
        points: 5,
        says: 'nothing in it is a common irritant at its likely amount',
      },
    soothing.level === 'good' && {
      label: 'Soothing ingredients',
      points: 3,
      says: `${inWords(soothing.from)} may help to calm your skin`,
      from: soothing.from,
    },
  ];
  return tally('irritation', START, findings, 'No common irritant is among the names recognised.');
}
