import type { SkinContext } from '../context/index.ts';
import { findPatterns, type PatternSearch } from './patterns/findPatterns.ts';
import { findSuspects, type Suspect } from './suspects/findSuspects.ts';
import { findTolerated, type Tolerated } from './suspects/findTolerated.ts';

export interface Insights extends PatternSearch {
  suspects: Suspect[];
  tolerated: Tolerated;
}

export function analyseJournal(context: SkinContext): Insights {
  const search = findPatterns(context);
  const suspects = findSuspects(context);
  return { ...search, suspects, tolerated: findTolerated(context, suspects, search.patterns) };
}
