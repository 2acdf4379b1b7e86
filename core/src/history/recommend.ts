import type { SkinProfile } from '../records/index.ts';
import {
  bandOf,
  profileChangesSince,
  SUB_SCORE_KEYS,
  SUB_SCORE_TITLES,
  SUB_SCORE_WEIGHTS,
  type Report,
  type SubScoreKey,
} from '../report/index.ts';
import { listOf } from '../text/index.ts';
import type { Candidate } from './candidates.ts';
import { describeBadDays } from './links.ts';

/** The scores are not precise enough to call a smaller lead a difference. */
const SMALLEST_LEAD = 3;
const NAMES_IN_A_REASON = 2;

interface Recommendation {
  /** Null when none can be recommended, or when the best are level. */
  pick: Candidate | null;
  /** The two halves of one sentence, before and after its colon. */
  verdict: string;
  reason: string;
}

export const subScoreOf = (report: Report, key: SubScoreKey): number | null =>
  report.subScores.find((subScore) => subScore.key === key)?.score ?? null;

const few = (names: readonly string[]): string => listOf(names, NAMES_IN_A_REASON);

/** What is known against a product. It completes a sentence that starts with the product's name. */
function drawbackOf({ avoided, entries, unsuited, suspects, report }: Candidate): string | null {
  const badDays = describeBadDays(entries);
  if (avoided.found.length) return `contains ${few(avoided.found)}, which you avoid`;
  if (badDays) return `is linked to ${badDays} in your journal`;
  if (unsuited) return 'didn’t suit you before';
  if (suspects.length) return `contains ${few(suspects)}, which your journal suspects`;
  if (report.alerts.length) return 'has a warning on its report';
  return null;
}

/** What is not known of a product, and would have to be before recommending it. */
function doubtOf({ avoided, report, superseded }: Candidate): string | null {
  if (report.read === 'partial') return 'was only partly read';
  if (avoided.unsure.length) return `may contain ${few(avoided.unsure)}, which you avoid`;
  if (superseded) return 'lists other ingredients in a newer scan';
  return null;
}

const objectionTo = (candidate: Candidate): string | null =>
  drawbackOf(candidate) ??
  doubtOf(candidate) ??
  (bandOf(candidate.report.overall) === 'poor' ? 'scores poorly for your skin' : null);

const objectionsTo = (candidates: readonly Candidate[]): string =>
  candidates.map((candidate) => `${candidate.title} ${objectionTo(candidate)}`).join('; ');

/** The sub-scores that add most to one report's lead over another. */
function strengthsOf(best: Report, next: Report): string[] {
  return SUB_SCORE_KEYS.flatMap((key) => {
    const [ours, theirs] = [subScoreOf(best, key), subScoreOf(next, key)];
    if (ours === null || theirs === null || ours <= theirs) return [];
    return { key, lead: (ours - theirs) * SUB_SCORE_WEIGHTS[key] };
  })
    .sort((a, b) => b.lead - a.lead)
    .slice(0, NAMES_IN_A_REASON)
    .map(({ key }) => SUB_SCORE_TITLES[key].toLowerCase());
}

function chooseByScore(best: Candidate, next: Candidate, suits: string, isCurrent: boolean) {
  const both = `${best.title} and ${next.title}`;
  const scores = `${best.report.overall} against ${next.report.overall}`;
  if (!isCurrent) {
    const reason = `they scored ${scores}, but your profile has changed since`;
    return { pick: null, verdict: `${both} can’t be ranked yet`, reason };
  }
  if (best.report.overall - next.report.overall < SMALLEST_LEAD) {
    return {
      pick: null,
      verdict: `${both} suit you about equally`,
      reason: `they score ${scores}`,
    };
  }
  const strengths = strengthsOf(best.report, next.report);
  const why = strengths.length ? `, and does better on ${listOf(strengths)}` : '';
  return { pick: best, verdict: `${best.title} ${suits}`, reason: `it scores ${scores}${why}` };
}

/** Scores decide only among products with nothing known against them and nothing in doubt. */
export function recommend(candidates: readonly Candidate[], profile: SkinProfile): Recommendation {
  const isPair = candidates.length === 2;
  const suits = isPair ? 'suits you better' : 'suits you best';
  const setAside = candidates.filter(objectionTo);
  const contenders = candidates
    .filter((candidate) => !setAside.includes(candidate))
    .sort((a, b) => b.report.overall - a.report.overall);
  const [best, next] = contenders;

  if (!best) {
    const none = isPair ? 'Neither' : 'None of these';
    return {
      pick: null,
      verdict: `${none} is a clear fit for you`,
      reason: objectionsTo(setAside),
    };
  }
  if (!next) {
    const isByDefault = setAside.some((other) => !drawbackOf(other) && doubtOf(other));
    const verdict = isByDefault ? 'is the clearer choice' : suits;
    return { pick: best, verdict: `${best.title} ${verdict}`, reason: objectionsTo(setAside) };
  }
  const isCurrent = contenders.every(({ report }) => !profileChangesSince(report, profile).length);
  const choice = chooseByScore(best, next, suits, isCurrent);
  const rest = setAside.length ? `, while ${objectionsTo(setAside)}` : '';
  return { ...choice, reason: choice.reason + rest };
}
