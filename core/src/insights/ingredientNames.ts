import { identify, type Identity, type Level } from '../ingredients/index.ts';
import { foldText } from '../text/index.ts';

const STRENGTHS_AND_MARKS = /\(?\d+([.,]\d+)? ?%\)?|[*†‡°]/g;
const BRACKETS = / ?\([^()]*\)/g;

/** The standard name where the label uses it, and otherwise the one that the user will find there. */
export function plainName(printed: string): string {
  const standard = identify(printed)?.inci;
  const spellings = [printed, printed.replace(BRACKETS, '')].map(foldText);
  if (standard && spellings.some((text) => text.includes(foldText(standard)))) return standard;
  return printed.replace(STRENGTHS_AND_MARKS, '').trim();
}

const isMarked = (level: Level): boolean => level === 'moderate' || level === 'high';

/** What an ingredient is known for doing to skin, in a few words. */
export function reputationOf(identity: Identity | null): string | null {
  if (!identity) return null;
  if (isMarked(identity.allergen)) return 'Known allergen';
  return isMarked(identity.irritant) ? 'Can irritate' : null;
}
