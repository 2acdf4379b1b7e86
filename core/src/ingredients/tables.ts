import type { Family } from './families.ts';
import type { Kind } from './kinds.ts';
import type { Level, Traits } from './types.ts';

/**
 * Catalogue rows by kind, one a line: `name | tier | traits | synonyms`. A trait is a family,
 * `allergen:LEVEL`, `irritant:LEVEL` or `comedogenic`. The tests check every row against a schema,
 * so that a phone need not.
 */
export type Tables = Partial<Record<Kind, string>>;

export const RARE = 0.001;
export const UNCOMMON = 0.004;

/** The rough share of products that list an ingredient of tier 1 to 7. */
const TIER_SHARES = [RARE, UNCOMMON, 0.014, 0.04, 0.13, 0.32, 0.75];

export const rowsOf = (table: string): string[][] =>
  table
    .split('\n')
    .filter((line) => line.trim())
    .map((line) => line.split('|').map((cell) => cell.trim()));

export const namesIn = (cell = ''): string[] => (cell ? cell.split('; ') : []);

export const tokensIn = (text = ''): string[] => text.match(/\S+/g) ?? [];

export const commonnessOf = (tier = ''): number => TIER_SHARES[Number(tier) - 1] ?? NaN;

export function traitsIn(cell = ''): Traits {
  const families: Family[] = [];
  const traits: Traits = { families };
  for (const token of tokensIn(cell)) {
    const [name, level] = token.split(':');
    if (name === 'allergen' || name === 'irritant') traits[name] = level as Level;
    else if (name === 'comedogenic') traits.comedogenic = true;
    else families.push(token as Family);
  }
  return traits;
}
