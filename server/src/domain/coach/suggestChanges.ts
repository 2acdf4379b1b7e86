import type { Suggestion } from '@dewprint/core/coach';
import type { Product, SkinContext } from '@dewprint/core/context';
import { hash } from 'node:crypto';
import { readPerson } from '../report/person/person.ts';
import { readRoutine } from '../report/routine/routine.ts';
import { clashingActives, exfoliatingSoreSkin } from './rules/clashing.ts';
import { missingCleanser, missingMoisturiser, missingSunscreen } from './rules/gaps.ts';
import { unservedGoals } from './rules/goals.ts';
import { stepsOutOfOrder } from './rules/order.ts';
import { retinoidByDay, sunscreenAfterDark } from './rules/timing.ts';
import { holdingAvoidances, linkedToTrouble } from './rules/troubles.ts';

/** What the coach knows of a user beyond the last 30 days. */
interface CoachHistory {
  userId: string;
  suggestions: readonly Pick<Suggestion, 'id' | 'status'>[];
  unsuited: readonly Product[];
}

const MOST_SUGGESTIONS = 5;

/** The most pressing first. */
const RULES = [
  linkedToTrouble,
  holdingAvoidances,
  missingSunscreen,
  sunscreenAfterDark,
  retinoidByDay,
  exfoliatingSoreSkin,
  clashingActives,
  missingMoisturiser,
  stepsOutOfOrder,
  missingCleanser,
  unservedGoals,
];

/** A version 8 UUID, which is the version for ids made by a scheme of one's own. */
const uuidOf = (name: string): string =>
  hash('sha256', name).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');

/** A topic keeps its id until it is accepted. Should the need come back, it gets the next one. */
function idOf(userId: string, topic: string, spent: ReadonlySet<string>): string {
  for (let turn = 0; ; turn++) {
    const id = uuidOf(`${userId}/${topic}/${turn}`);
    if (!spent.has(id)) return id;
  }
}

/** The few changes that would most improve a routine, with at most one for each step. */
export function suggestChanges(context: SkinContext, history: CoachHistory): Suggestion[] {
  const routine = readRoutine(context);
  const person = readPerson(context);
  const unsuited = [...history.unsuited, ...person.recent.reactedTo];
  const idsOf = (records: readonly { id: string }[]) => new Set(records.map(({ id }) => id));
  const answered = (status: Suggestion['status']) =>
    history.suggestions.filter((suggestion) => suggestion.status === status);
  const spent = idsOf([...answered('accepted'), ...context.steps]);
  const dismissed = idsOf(answered('dismissed'));
  const leftAlone = idsOf(routine.filter(({ prescribed }) => prescribed));

  const suggestions: Suggestion[] = [];
  for (const rule of RULES) {
    for (const { topic, ...advice } of rule({ context, person, routine, unsuited })) {
      const id = idOf(history.userId, topic, spent);
      if (dismissed.has(id) || leftAlone.has(advice.stepId ?? '')) continue;
      if (advice.stepId) leftAlone.add(advice.stepId);
      suggestions.push({ ...advice, id, status: 'open', rank: suggestions.length });
    }
  }
  return suggestions.slice(0, MOST_SUGGESTIONS);
}
