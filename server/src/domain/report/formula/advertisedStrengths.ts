import type { Identity } from '@dewprint/core/ingredients';
import { phrase } from '../prose.ts';
import type { Identified } from './amounts.ts';

interface Advertised {
  pattern: RegExp;
  names: (identity: Identity) => boolean;
  /** A higher figure describes a blend or its purity, as in "100% pure retinol". */
  mostPercent: number;
}

const PERCENT = '(?<![\\d.,])(\\d{1,2}(?:[.,]\\d{1,3})?) %';
const BLEND = '(?! (?:complex|blend))';

const advertised = (
  words: string,
  mostPercent: number,
  names: Advertised['names'],
): Advertised => ({
  pattern: phrase(`(?:${words}) \\(?${PERCENT}${BLEND}|${PERCENT} (?:pure )?(?:${words})${BLEND}`),
  names,
  mostPercent,
});

const named = (inci: string, mostPercent: number) =>
  advertised(inci.toLowerCase(), mostPercent, (identity) => identity.inci === inci);

const ADVERTISED = [
  named('Glycolic Acid', 70),
  named('Lactic Acid', 70),
  named('Mandelic Acid', 50),
  named('Salicylic Acid', 30),
  named('Azelaic Acid', 20),
  named('Benzoyl Peroxide', 10),
  named('Niacinamide', 30),
  named('Retinol', 1),
  advertised('ahas?', 70, ({ families }) => families.includes('aha')),
  advertised('bha', 4, ({ families }) => families.includes('bha')),
  advertised('vitamin c', 30, ({ families }) => families.includes('vitaminC')),
];

/** Fills in strengths that the folded text around the list states: "Glycolic Acid 7% Toner". */
export function withAdvertisedStrengths(
  list: readonly Identified[],
  text: string,
): readonly Identified[] {
  if (!text.includes('%')) return list;
  const strengths = new Map<Identified, number>();
  for (const { pattern, names, mostPercent } of ADVERTISED) {
    const [, after, before] = pattern.exec(text) ?? [];
    const percent = Number((after ?? before)?.replace(',', '.'));
    if (!(percent > 0 && percent <= mostPercent)) continue;
    const item = list.find(({ identity }) => identity && names(identity));
    if (item && !strengths.has(item)) strengths.set(item, percent);
  }
  return list.map((item) => {
    const strength = strengths.get(item);
    return strength && item.strength === null ? { ...item, strength } : item;
  });
}
