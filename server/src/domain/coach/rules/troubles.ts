import { checkAvoidances } from '@dewprint/core/avoidance';
import { JOURNAL_DAYS } from '@dewprint/core/context';
import type { EntryKind } from '@dewprint/core/records';
import { countOf, listOf } from '@dewprint/core/text';
import { recentEntries } from '../../report/person/recentSkin.ts';
import { removing, type Advice, type Situation } from '../advice.ts';

const BREAKOUTS_TO_ACT_ON = 2;

export function linkedToTrouble({ routine, context }: Situation): Advice[] {
  const entries = recentEntries(context);
  return routine.flatMap((step) => {
    const linked = (kind: EntryKind) =>
      entries.filter((it) => it.kind === kind && it.scanIds.includes(step.scanId ?? '')).length;
    const pause = (what: string) =>
      removing(
        step,
        `You linked it to ${what} in the last ${JOURNAL_DAYS} days. A few weeks without it will show whether your skin settles.`,
      );
    if (linked('reaction')) return pause(countOf(linked('reaction'), 'reaction'));
    // Spots in the first weeks of a retinoid or an acid may be purging, which passes.
    const breakouts = step.actives.length ? 0 : linked('breakout');
    return breakouts >= BREAKOUTS_TO_ACT_ON ? pause(countOf(breakouts, 'breakout')) : [];
  });
}

export function holdingAvoidances({ routine, person }: Situation): Advice[] {
  return routine.flatMap((step) => {
    if (!step.product) return [];
    const { ingredients, read } = step.product;
    const { matches } = checkAvoidances(ingredients, person.profile.avoidances, read);
    const telling = matches.filter(({ lettersOnly }) => !lettersOnly);
    const names = new Set(telling.flatMap(({ index }) => ingredients[index] ?? []));
    const tags = new Set(telling.map(({ tag }) => `“${tag}”`));
    const reason = `It lists ${listOf([...names], 2)}, and you avoid ${listOf([...tags], 2)}.`;
    return names.size ? removing(step, reason) : [];
  });
}
