import { bandOf, SUB_SCORE_WEIGHTS, type Band, type SubScoreKey } from '@dewprint/core/report';
import { capitalise } from '@dewprint/core/text';
import { isStrongActive } from './formula/actives.ts';
import type { Formula } from './formula/formula.ts';
import { isRaised, type Person } from './person/person.ts';
import type { Finding, Tally } from './scores/tally.ts';

/** Points times the sub-score's weight: about two points of the overall score. */
const WORTH_A_MENTION = 200;
/** A good pack or an honest label is no reason to use a product. */
const SIDE_MATTERS: SubScoreKey[] = ['packaging', 'marketing'];
const LEAST_RECOGNISED_SHARE = 0.5;

const MATCHES: Record<Band, string> = {
  good: 'a good match',
  mixed: 'a mixed match',
  poor: 'a poor match',
};

const gistOf = (finding?: Finding) => finding?.gist ?? finding?.says;

function byImpact(tallies: readonly Tally[]) {
  return tallies
    .flatMap(({ subScore: { key }, findings }) =>
      findings.map((it) => ({ ...it, key, impact: it.points * SUB_SCORE_WEIGHTS[key] })),
    )
    .sort((a, b) => b.impact - a.impact);
}

function judge(
  formula: Formula,
  tallies: readonly Tally[],
  overall: number,
  { skin, reactivity }: Person,
): string {
  const findings = byImpact(tallies);
  const serious = findings.findLast(({ alert }) => alert);
  if (serious) return `take care with this one: ${serious.says}`;

  const irritation = tallies.find(({ subScore }) => subScore.key === 'irritation');
  const comfort = bandOf(irritation?.subScore.score ?? overall);
  const band = bandOf(overall);
  if (comfort === 'poor') {
    const credit = band === 'good' ? 'well made, but ' : '';
    return `${credit}probably too harsh for your ${skin}: ${irritation?.findings[0]?.says}`;
  }

  const merits = findings.filter(({ impact, key }) => impact > 0 && !SIDE_MATTERS.includes(key));
  const concerns = findings.filter(({ impact }) => impact < 0).reverse();
  const merit = gistOf(merits.find(({ headline }) => headline) ?? merits[0]);
  const concern = gistOf(
    concerns.find(({ key, headline }) => headline && key === 'routineFit') ??
      concerns.find(({ impact, headline }) => impact <= -WORTH_A_MENTION || headline),
  );
  const needsEasingIn =
    comfort === 'mixed' && (isRaised(reactivity) || formula.components.some(isStrongActive));
  const match = band === 'good' && needsEasingIn ? 'one to try slowly' : MATCHES[band];
  const opening = `${match} for your ${skin}`;
  if (merit) return concern ? `${opening}: ${merit}, but ${concern}` : `${opening}: ${merit}`;
  if (!concern) return opening;
  return match === MATCHES.good ? `${opening}, though ${concern}` : `${opening}: ${concern}`;
}

/** One sentence on how the product suits this person, with its chief merit and concern. */
export function writeVerdict(
  formula: Formula,
  tallies: readonly Tally[],
  overall: number,
  person: Person,
): string {
  const { components, read } = formula;
  const recognised = components.filter(({ identity }) => identity).length;
  const hasAlert = tallies.some(({ findings }) => findings.some(({ alert }) => alert));
  if (recognised < LEAST_RECOGNISED_SHARE * components.length && !hasAlert) {
    return `Too few of these names were recognised to say how it suits your ${person.skin}.`;
  }
  const sentence = judge(formula, tallies, overall, person);
  return read === 'partial'
    ? `From the part that was read, ${sentence}.`
    : `${capitalise(sentence)}.`;
}
