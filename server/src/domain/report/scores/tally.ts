import { sumOf } from '@dewprint/core/lists';
import type { ScoreFactor, SubScore, SubScoreKey } from '@dewprint/core/report';
import { capitalise } from '@dewprint/core/text';
import { namesOf, type Component } from '../formula/formula.ts';
import { taperAt } from '../taper.ts';

/** Something that moves a sub-score. */
export interface Finding {
  label: string;
  points: number;
  /** The finding as a clause, for the sub-score's one-line reason. */
  says: string;
  /** A plainer clause for the verdict, where that one is a string of names. */
  gist?: string;
  from?: readonly Component[];
  /** The fact about the user that makes it count. */
  because?: string | null;
  /** For a serious finding, the sentence that stands at the top of the report. */
  alert?: string;
  /** The verdict mentions it even if it moves few points. */
  headline?: boolean;
}

/** Lets a list of findings be written with `condition && finding`. */
export type Maybe<Value> = Value | false | null | undefined;

export interface Tally {
  subScore: SubScore;
  findings: Finding[];
}

const MOST_NAMES = 8;
/** A smaller loss gives way to a merit in the one-line reason. */
const NOTABLE_LOSS = -6;

/** Below this, each point lost counts for less, so that bad and worse stay apart. */
const EASING_STARTS_AT = 30;

export const present = <Value>(values: readonly Maybe<Value>[]): Value[] =>
  values.filter((value): value is Value => !!value);

/** The finding that `describe` makes of some ingredients, if there are any. */
export const about = (
  from: readonly Component[],
  describe: (from: readonly Component[]) => Finding,
): Finding | null => (from.length ? { from, ...describe(from) } : null);

/** The largest finding counts in full and each further one for less. */
export const tapered = (findings: readonly Maybe<Finding>[]): Finding[] =>
  present(findings)
    .sort((a, b) => Math.abs(b.points) - Math.abs(a.points))
    .map((finding, rank) => ({ ...finding, points: finding.points * taperAt(rank) }));

export const totalOf = (findings: readonly { points: number }[]): number =>
  sumOf(findings, ({ points }) => points);

const toFactor = ({ label, points, from = [], because }: Omit<Finding, 'says'>): ScoreFactor => ({
  label,
  points,
  ingredients: namesOf(from).slice(0, MOST_NAMES),
  because: because ?? null,
});

function leadingFinding(worstFirst: readonly Finding[]): Finding | undefined {
  const [worst] = worstFirst;
  const best = worstFirst.at(-1);
  if (worst && worst.points <= NOTABLE_LOSS && -worst.points * 2 > (best?.points ?? 0))
    return worst;
  return best && best.points > 0 ? best : worst;
}

/** Eases a low sum towards 0, which it never reaches: 0 gives 15, and -90 gives 6. */
function scoreOf(sum: number): number {
  if (sum >= EASING_STARTS_AT) return Math.min(100, sum);
  return Math.floor(EASING_STARTS_AT ** 2 / (2 * EASING_STARTS_AT - sum));
}

/** Adds findings to a starting score, so that the factors shown sum to the score shown. */
export function tally(
  key: SubScoreKey,
  start: number,
  candidates: readonly Maybe<Finding>[],
  reasonWithoutFindings: string,
): Tally {
  const findings = present(candidates)
    .map((finding) => ({ ...finding, points: Math.round(finding.points) }))
    .filter(({ points, alert }) => points !== 0 || alert)
    .sort((a, b) => a.points - b.points);
  const sum = start + totalOf(findings);
  const score = scoreOf(sum);
  const limit =
    score < sum ? 'Scores stop at 100' : `Losses count for less below ${EASING_STARTS_AT}`;
  const leading = leadingFinding(findings);
  const factors = present([
    { label: 'Starting score', points: start },
    ...findings.toSorted((a, b) => Math.abs(b.points) - Math.abs(a.points)),
    score !== sum && { label: limit, points: score - sum },
  ]).map(toFactor);
  const reason = leading ? `${capitalise(leading.says)}.` : reasonWithoutFindings;
  return { subScore: { key, score, reason, factors }, findings };
}

export const notAssessed = (key: SubScoreKey, reason: string): Tally => ({
  subScore: { key, score: null, reason, factors: [] },
  findings: [],
});
