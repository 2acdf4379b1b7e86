import { obtain } from '../../caching/index.ts';
import type { SkinContext } from '../../context/index.ts';
import { identify } from '../../ingredients/index.ts';
import { sum } from '../../lists/index.ts';
import { plainName, reputationOf } from '../ingredientNames.ts';
import { trialsOf, type Trial, type Trials } from './evidence.ts';
import { scoreIngredient, type Score } from './score.ts';

export interface Suspect {
  /** As `ingredientKey` gives it. */
  key: string;
  name: string;
  lead: 'strong' | 'fair' | 'weak';
  reputation: string | null;
  /** Names of the products that contain it and are linked to reactions. */
  blamedIn: string[];
  /** How many products are linked to reactions in all. */
  blamedCount: number;
  /** Names of the products that contain it and were ticked with no linked reaction. */
  toleratedIn: string[];
  /** Ingredients in exactly the same products, which the journal can't tell from it. */
  alike: string[];
}

interface Candidate extends Score {
  key: string;
  printed: string;
  blamed: Trial[];
  tolerated: Trial[];
}

const MOST_RIVALS = 5;
const FURTHER_SEARCHES = 2;
/** Keeps out what is in nearly every product, such as glycerin. */
const LEAST_SUPPORT = 3;
/** An ingredient is left out when the leader is this many times likelier. */
const OUTCLASSED = 300;
const STRONG_LEAD = { products: 3, share: 0.5 };
const FAIR_LEAD = { products: 2, share: 0.1 };

function holdersByIngredient(trials: readonly Trial[]): Map<string, Trial[]> {
  const holders = new Map<string, Trial[]>();
  for (const trial of trials) {
    for (const key of trial.names.keys()) obtain(holders, key, () => []).push(trial);
  }
  return holders;
}

/** The likeliest first. In a tie the label's order stands, which puts the larger amount first. */
function rankCandidates(trials: Trials): Candidate[] {
  const toleratedHolders = holdersByIngredient(trials.tolerated);
  const candidates: Candidate[] = [];
  holdersByIngredient(trials.blamed).forEach((blamed, key) => {
    const printed = blamed[0]?.names.get(key) ?? key;
    const identity = identify(printed);
    if (identity?.kind === 'water') return;
    const tolerated = toleratedHolders.get(key) ?? [];
    const { support, score } = scoreIngredient(identity, blamed, tolerated);
    candidates.push({ key, printed, blamed, tolerated, support, score });
  });
  return candidates.sort((a, b) => b.score - a.score);
}

const sameTrials = (a: Trial[], b: Trial[]): boolean =>
  a.length === b.length && a.every((trial, index) => trial === b[index]);

const areAlike = (a: Candidate, b: Candidate): boolean =>
  a !== b && sameTrials(a.blamed, b.blamed) && sameTrials(a.tolerated, b.tolerated);

function leadOf({ blamed, score }: Candidate, all: readonly Candidate[]): Suspect['lead'] {
  const share = 1 / sum(all.map((other) => Math.exp(other.score - score)));
  const reaches = (bar: typeof FAIR_LEAD) => blamed.length >= bar.products && share >= bar.share;
  if (reaches(STRONG_LEAD)) return 'strong';
  return reaches(FAIR_LEAD) ? 'fair' : 'weak';
}

const productNames = (trials: Trial[]) => trials.map(({ product }) => product.productName);

/** The leader and those that could take its place. */
function shortlist(candidates: readonly Candidate[]): Candidate[] {
  const supported = candidates.filter(({ support }) => support >= Math.log(LEAST_SUPPORT));
  const [leader] = supported;
  if (!leader) return [];
  return supported
    .filter(({ score }) => score > leader.score - Math.log(OUTCLASSED))
    .filter(({ blamed }) => blamed.length >= leader.blamed.length / 2)
    .slice(0, MOST_RIVALS);
}

/** A person can have several allergies, so the products that a leader leaves are searched again. */
function leadsByKey(candidates: readonly Candidate[], { blamed, tolerated }: Trials) {
  let ranked = shortlist(candidates);
  const leads = new Map(ranked.map((suspect) => [suspect.key, leadOf(suspect, candidates)]));
  let unexplained = blamed;
  for (let search = 0; ranked[0] && search < FURTHER_SEARCHES; search++) {
    const { key } = ranked[0];
    unexplained = unexplained.filter(({ names }) => !names.has(key));
    const remaining = rankCandidates({ blamed: unexplained, tolerated });
    ranked = shortlist(remaining).filter((suspect) => leadOf(suspect, remaining) !== 'weak');
    if (ranked[0]) leads.set(ranked[0].key, leadOf(ranked[0], remaining));
  }
  return leads;
}

/** The ingredients that best explain the reactions of the whole journal, likeliest first. */
export function findSuspects(context: SkinContext): Suspect[] {
  const trials = trialsOf(context);
  const candidates = rankCandidates(trials);
  const leads = leadsByKey(candidates, trials);
  return candidates.flatMap((candidate) => {
    const lead = leads.get(candidate.key);
    if (!lead) return [];
    return {
      key: candidate.key,
      name: plainName(candidate.printed),
      lead,
      reputation: reputationOf(identify(candidate.printed)),
      blamedIn: productNames(candidate.blamed),
      blamedCount: trials.blamed.length,
      toleratedIn: productNames(candidate.tolerated),
      alike: candidates
        .filter((other) => areAlike(candidate, other))
        .map(({ printed }) => plainName(printed)),
    };
  });
}
