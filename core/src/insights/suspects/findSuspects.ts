import type { SkinContext } from '../../context/index.ts';
import { identify } from '../../ingredients/index.ts';
import { countOf, listOf } from '../../text/index.ts';
import { plainName, reputationOf } from '../ingredientNames.ts';
import { groupBy, sum } from '../lists.ts';
import { trialsOf, type Trial } from './evidence.ts';
import { scoreIngredient } from './score.ts';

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

interface Candidate {
  key: string;
  printed: string;
  blamed: Trial[];
  tolerated: Trial[];
  score: number;
}

const MOST_SUSPECTS = 5;
/** An ingredient is left out when the leader is this many times likelier. */
const OUTCLASSED = 300;
const STRONG_LEAD = { products: 3, share: 0.5 };
const FAIR_LEAD = { products: 2, share: 0.1 };

function trialsByIngredient(trials: readonly Trial[]) {
  const listings = trials.flatMap((trial) =>
    [...trial.names].map(([key, printed]) => ({ key, printed, trial })),
  );
  return groupBy(listings, ({ key }) => key);
}

/** The likeliest first. In a tie the label's order stands, which puts the larger amount first. */
function rankCandidates(trials: { blamed: Trial[]; tolerated: Trial[] }): Candidate[] {
  const toleratedListings = trialsByIngredient(trials.tolerated);
  return [...trialsByIngredient(trials.blamed)]
    .flatMap(([key, listings]) => {
      const { printed } = listings[0];
      const identity = identify(printed);
      if (identity?.kind === 'water') return [];
      const blamed = listings.map(({ trial }) => trial);
      const tolerated = toleratedListings.get(key)?.map(({ trial }) => trial) ?? [];
      const score = scoreIngredient(identity, blamed, tolerated);
      return { key, printed, blamed, tolerated, score };
    })
    .sort((a, b) => b.score - a.score);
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

/** The ingredients that best explain the reactions of the whole journal, likeliest first. */
export function findSuspects(context: SkinContext): Suspect[] {
  const trials = trialsOf(context);
  const candidates = rankCandidates(trials);
  const leastScore = Math.max(0, (candidates[0]?.score ?? 0) - Math.log(OUTCLASSED));
  return candidates
    .filter(({ score }) => score > leastScore)
    .slice(0, MOST_SUSPECTS)
    .map((candidate) => ({
      key: candidate.key,
      name: plainName(candidate.printed),
      lead: leadOf(candidate, candidates),
      reputation: reputationOf(identify(candidate.printed)),
      blamedIn: productNames(candidate.blamed),
      blamedCount: trials.blamed.length,
      toleratedIn: productNames(candidate.tolerated),
      alike: candidates
        .filter((other) => areAlike(candidate, other))
        .map(({ printed }) => plainName(printed)),
    }));
}

/** "In 3 of the 4 products linked to your reactions, and in none that you used without one." */
export function describeSuspect({ blamedIn, blamedCount, toleratedIn }: Suspect): string {
  const share = blamedCount === 1 ? '' : `${blamedIn.length} of `;
  return `In ${share}the ${countOf(blamedCount, 'product')} linked to reactions, and in ${toleratedIn.length || 'none'} used without one.`;
}

export const describeAlike = ({ alike, blamedIn }: Suspect): string | null =>
  alike.length
    ? `Can’t be told apart from ${listOf(alike, 3)}, found in the same ${blamedIn.length === 1 ? 'product' : 'products'}.`
    : null;
