import { parseLabelText } from './parseLabelText.ts';
import { resemblesAvoidedName } from './vocabulary/avoided.ts';
import { guide } from './vocabulary/guide.ts';

/** Builds the tables that are otherwise built on first use, so that the first scan need not wait. */
export function loadVocabulary(): void {
  const needsEveryTable = 'Aqua Glycerin Rosa Canina Fruit Oil';
  parseLabelText(needsEveryTable);
  resemblesAvoidedName(needsEveryTable);
  guide.listLikeness(needsEveryTable);
  guide.proseLikeness(needsEveryTable);
}
