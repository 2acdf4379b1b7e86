import { ingredientKey } from '@dewprint/core/ingredients';
import { describeSuspect, findSuspects, LEAD_TITLES } from '@dewprint/core/insights';
import { useMemo } from 'react';
import { useSkinContext } from '#app/store/records/index.ts';

/** Why the journal suspects an ingredient, by its index among `names`. */
export function useSuspectMarks(names: readonly string[]): Map<number, string> {
  const context = useSkinContext();
  const suspects = useMemo(() => findSuspects(context), [context]);
  return useMemo(() => {
    const marks = new Map<number, string>();
    for (const suspect of suspects) {
      const reason = `${LEAD_TITLES[suspect.lead]} from your journal. ${describeSuspect(suspect)}`;
      names.forEach((name, index) => {
        if (ingredientKey(name) === suspect.key) marks.set(index, reason);
      });
    }
    return marks;
  }, [names, suspects]);
}
