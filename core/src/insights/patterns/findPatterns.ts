import type { SkinContext } from '../../context/index.ts';
import { TROUBLE_KINDS, type TroubleKind } from '../entries.ts';
import { routineUseOf, type Usage } from '../usage.ts';
import { countDays, countRepeats, plainGap, type Counts } from './counts.ts';
import {
  daysWith,
  delayed,
  readDiary,
  sightingsOf,
  UNSEEN,
  usesOf,
  type DiaryDay,
  type Sighting,
  type Use,
} from './diary.ts';
import { modelFlares } from './flareModel.ts';
import { oddsNeeded } from './oddsNeeded.ts';
import { keepsToWeekdays, likelihoodOtherwise, presenceOf } from './rivals.ts';

export interface Pattern extends Counts {
  name: string;
  scanId: string | undefined;
  /** Every step that has held the product. */
  stepIds: string[];
  kind: TroubleKind;
  /** In days. */
  delay: number;
  /** Anything else that happens on those weekdays would look the same. */
  keepsToWeekdays: boolean;
  /** Products whose use fits the same entries about as well. */
  alike: string[];
}

export interface PatternSearch {
  patterns: Pattern[];
  tickedDays: number;
  /** Days with the commonest kind of trouble. */
  troubledDays: number;
  /** Products with enough days of use, and enough without. */
  compared: number;
}

interface Candidate {
  usage: Usage;
  use: Use;
}

interface Finding extends Candidate {
  delay: number;
  odds: number;
}

export const LEAST_DAYS = 4;
const LEAST_REPEATS = 3;
const DELAYS = [0, 1, 2, 3];
/** Smaller plain gaps, in bad days and in their onsets, are not worth the model's time. */
const LEAST_GAP = { days: 1, onsets: 1.7 };
const GAP_BEFORE_USE = 2;
const HABITUAL_USES = 10;
/** Of two products used on matching days, one is preferred only if it is this many times likelier. */
const CLEAR_LEAD = 10;

const isComparable = ({ use }: Candidate): boolean =>
  [0, 1].every((used) => use.filter((day) => day === used).length >= LEAST_DAYS);

/** A treatment is reached for once trouble has begun: on a few bad days, or the day after one. */
function looksLikeTreatment(sightings: readonly Sighting[], { use, delay }: Finding): boolean {
  if (delay > 1 || keepsToWeekdays(use)) return false;
  if (delay === 0 && use.filter(Boolean).length < HABITUAL_USES) return true;
  return plainGap(countDays(sightings, delayed(use, -1))) >= GAP_BEFORE_USE;
}

const byOdds = (a: Finding, b: Finding) => b.odds - a.odds;

/** The products that beat every other explanation, each at its best delay, strongest first. */
function testProducts(
  days: readonly DiaryDay[],
  sightings: readonly Sighting[],
  candidates: readonly Candidate[],
  needed: number,
): Finding[] {
  const model = modelFlares(sightings);
  const onsets = sightings.map((sighting, day) =>
    sightings[day - 1]?.isLogged ? UNSEEN : sighting,
  );

  function oddsOf(use: Use): number {
    const counts = countDays(sightings, use);
    if (counts.after.logged < LEAST_DAYS || plainGap(counts) < LEAST_GAP.days) return 0;
    if (plainGap(countDays(onsets, use)) < LEAST_GAP.onsets) return 0;
    if (countRepeats(sightings, use) < LEAST_REPEATS) return 0;
    const likelihood = model.given(presenceOf(use));
    if (likelihood < needed * model.byChance) return 0;
    return likelihood / likelihoodOtherwise(model, days, use);
  }

  return candidates
    .flatMap(({ usage, use }) =>
      DELAYS.map((delay) => ({ usage, use, delay, odds: oddsOf(delayed(use, delay)) }))
        .sort(byOdds)
        .slice(0, 1),
    )
    .filter((finding) => finding.odds >= needed && !looksLikeTreatment(sightings, finding))
    .sort(byOdds);
}

function patternsOfKind(
  days: readonly DiaryDay[],
  candidates: readonly Candidate[],
  kind: TroubleKind,
): Pattern[] {
  const sightings = sightingsOf(days, kind);
  const needed = oddsNeeded(days, candidates, kind);
  const [leader, ...others] = testProducts(days, sightings, candidates, needed);
  if (!leader) return [];

  // A weaker finding may only share the leader's days, so it is tested again on the other days.
  const leaderUse = delayed(leader.use, leader.delay);
  const otherDays = sightings.map((sighting, day) => (leaderUse[day] ? UNSEEN : sighting));
  const separate = others.filter((other) => testProducts(days, otherDays, [other], needed).length);
  const tied = [leader, ...others].filter(
    (finding) => !separate.includes(finding) && finding.odds * CLEAR_LEAD > leader.odds,
  );

  return [...tied, ...separate].map((finding) => {
    const { usage, use, delay } = finding;
    const alike = tied.includes(finding) ? tied.filter((other) => other !== finding) : [];
    return {
      name: usage.name,
      scanId: usage.product?.id,
      stepIds: usage.steps.map(({ id }) => id),
      kind,
      delay,
      keepsToWeekdays: keepsToWeekdays(use),
      alike: alike.map((other) => other.usage.name),
      ...countDays(sightings, delayed(use, delay)),
    };
  });
}

/** Products whose use is followed by one kind of entry too often for chance; see docs/journal.md. */
export function findPatterns(context: SkinContext): PatternSearch {
  const days = readDiary(context);
  const candidates = routineUseOf(context)
    .usages.map((usage) => ({ usage, use: usesOf(days, usage) }))
    .filter(isComparable);
  return {
    patterns: TROUBLE_KINDS.flatMap((kind) => patternsOfKind(days, candidates, kind)),
    tickedDays: days.filter(({ hasTicks }) => hasTicks).length,
    troubledDays: Math.max(...TROUBLE_KINDS.map((kind) => daysWith(days, kind))),
    compared: candidates.length,
  };
}
