import { bandOf, SUB_SCORE_WEIGHTS, type Band } from '@dewprint/core/report';
import { capitalise } from '@dewprint/core/text';
import type { Formula } from './formula/formula.ts';
import type { Person } from './person/person.ts';
import type { Finding, Tally } from './scores/tally.ts';

/** Points times the sub-score's weight: about one and a half points of the overall score. */
const WORTH_A_MENTION = 120;
const LEAST_RECOGNISED_SHARE = 0.5;

const MATCHES: Record<Band, string> = {
  good: 'a good match',
  mixed: 'a mixed match',
  poor: 'a poor match',
};

function byImpact(tallies: readonly Tally[]): (Finding & { impact: number })[] {
  return tallies
    .flatMap(({ subScore, findings }) =>
      findings.map((it) => ({ ...it, impact: it.points * SUB_SCORE_WEIGHTS[subScore.key] })),
    )
    .sort((a, b) => b.impact - a.impact);
}

function judge(tallies: readonly Tally[], overall: number, { skin }: Person): string {
  const findings = byImpact(tallies);
  const serious = findings.findLast(({ alert }) => alert);
  if (serious) return `take care with this one: ${serious.says}`;

  const irritation = tallies.find(({ subScore }) => subScore.key === 'irritation');
  const comfort = bandOf(irritation?.subScore.score ?? overall);
  if (comfort === 'poor') {
    return `probably too harsh for your ${skin}: ${irritation?.findings[0]?.says}`;
  }

  const merits = findings.filter(({ impact }) => impact > 0);
  const merit = (merits.find(({ headline }) => headline) ?? merits[0])?.says;
  const concern = findings.findLast(({ impact }) => impact <= -WORTH_A_MENTION)?.says;
  const band = bandOf(overall);
  const match = band === 'good' && comfort === 'mixed' ? 'one to try slowly' : MATCHES[band];
  const grounds = merit && concern ? `${merit}, but ${concern}` : (merit ?? concern);
  return `${match} for your ${skin}${grounds ? `: ${grounds}` : ''}`;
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
  const sentence = judge(tallies, overall, person);
  return read === 'partial'
    ? `From the part that was read, ${sentence}.`
    : `${capitalise(sentence)}.`;
}
