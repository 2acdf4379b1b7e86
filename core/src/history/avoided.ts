import { checkAvoidances } from '../avoidance/index.ts';
import type { ScanSummary } from '../records/index.ts';
import { foldText, listOf } from '../text/index.ts';

export interface Avoided {
  /** Printed names that match an avoidance. */
  found: string[];
  /** Avoidances that were not found but can't be ruled out. */
  unsure: string[];
}

export function avoidedIn(
  { ingredients, read }: Omit<ScanSummary, 'overall'>,
  tags: readonly string[],
): Avoided {
  if (!tags.length) return { found: [], unsure: [] };
  const { matches, doubts } = checkAvoidances(ingredients, tags, read);
  return {
    found: ingredients.filter((_, index) => matches.some((match) => match.index === index)),
    unsure: tags.filter((tag) => doubts.some((doubt) => doubt.tag === tag)),
  };
}

/** The whole verdict, for text that leaves the app. */
export function describeAvoided({ found, unsure }: Avoided): string {
  const findings = [
    found.length > 0 && `Contains ${listOf(found)}`,
    unsure.length > 0 && `Can’t rule out ${listOf(unsure)}`,
  ];
  return findings.filter(Boolean).join('. ') || 'None found';
}

export function addedAvoidances(before: readonly string[], after: readonly string[]): string[] {
  const known = new Set(before.map(foldText));
  return after.filter((tag) => !known.has(foldText(tag)));
}
