import { countOf, listOf } from '../../text/index.ts';
import type { Entry } from '../entries.ts';
import type { Pattern } from '../patterns/findPatterns.ts';
import { describePattern, patternCaveats, patternTitle } from '../patterns/wording.ts';
import type { Suspect } from '../suspects/findSuspects.ts';
import { describeAlike, describeSuspect, LEAD_TITLES } from '../suspects/wording.ts';
import { tagsOf } from '../titles.ts';
import type { ProductUse } from './gatherSummary.ts';

export function ingredientsLine({ product }: ProductUse): string {
  if (!product) return 'Not scanned';
  const warning = product.read === 'partial' ? ' (partly read, so there may be more)' : '';
  return product.ingredients.join(', ') + warning;
}

export const ticksLine = ({ spell }: ProductUse): string =>
  spell
    ? `Ticked on ${countOf(spell.tickedDays, 'day')} in this period`
    : 'Linked to an entry; not in the routine';

export const tagLines = (entry: Entry): string[] =>
  Object.entries(tagsOf(entry))
    .filter(([, tags]) => tags.length)
    .map(([heading, tags]) => `${heading}: ${tags.join(', ')}`);

export const suspectLine = (suspect: Suspect): string =>
  [
    `${LEAD_TITLES[suspect.lead]}.`,
    describeSuspect(suspect),
    `Listed in ${listOf(suspect.blamedIn)}.`,
  ]
    .concat(describeAlike(suspect) ?? [])
    .join(' ');

export const patternLine = (pattern: Pattern): string =>
  `${patternTitle(pattern)}. ${describePattern(pattern)} ${patternCaveats(pattern)}`;
