import { countOf, listOf } from '../../text/index.ts';
import type { Suspect } from './findSuspects.ts';

export const LEAD_TITLES: Record<Suspect['lead'], string> = {
  strong: 'Strong lead',
  fair: 'Possible lead',
  weak: 'Weak lead',
};

/** "In 3 of 4 products linked to reactions, and in none used without one." */
export function describeSuspect({ blamedIn, blamedCount, toleratedIn }: Suspect): string {
  const blamed =
    blamedCount === 1
      ? 'the only product linked to a reaction'
      : `${blamedIn.length} of ${countOf(blamedCount, 'product')} linked to reactions`;
  return `In ${blamed}, and in ${toleratedIn.length || 'none'} used without one.`;
}

export function describeAlike({ alike, blamedIn }: Suspect): string | null {
  if (!alike.length) return null;
  const products = blamedIn.length === 1 ? 'product' : 'products';
  return `Can’t be told apart from ${listOf(alike, 3)}, found in the same ${products}.`;
}
