import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { catalogue, FAMILIES, identify, KINDS, LEVELS, plants } from './index.ts';
import { keyOfName } from './spelling.ts';

const name = z.string().regex(/^[\p{L}\d][\p{L}\d ,./'()-]*$/u);
const share = z.number().gt(0).lt(1);
const families = z.array(z.enum(Object.keys(FAMILIES)));

const entrySchema = z.strictObject({
  inci: name,
  kind: z.enum(Object.keys(KINDS)),
  commonness: share,
  traits: z.strictObject({
    families,
    allergen: z.enum(LEVELS).optional(),
    irritant: z.enum(LEVELS).optional(),
    comedogenic: z.literal(true).optional(),
  }),
  synonyms: z.array(name),
  general: z.literal(false),
});

const latin = z.string().regex(/^[A-Z][a-z]+([ -][A-Z][a-z]+)*$/);
const plantSchema = z.object({
  latin,
  otherLatin: z.array(latin),
  common: z.array(name),
  commonness: share,
  families,
});

function repeated(names: string[]) {
  const seen = new Set<string>();
  return names.map(keyOfName).filter((key) => seen.has(key) || !seen.add(key));
}

describe('the catalogue', () => {
  it('has at least 1,500 entries, each fitting the schema', () => {
    expect(catalogue().length).toBeGreaterThanOrEqual(1500);
    expect(catalogue().filter((entry) => !entrySchema.safeParse(entry).success)).toEqual([]);
  });

  it('gives no name to two entries, or twice to one', () => {
    expect(repeated(catalogue().flatMap(({ inci, synonyms }) => [inci, ...synonyms]))).toEqual([]);
  });

  it('finds each entry by every one of its names, in capitals too', () => {
    for (const { inci, synonyms } of catalogue()) {
      for (const name of [inci, ...synonyms]) expect(identify(name.toUpperCase())?.inci).toBe(inci);
    }
  });

  it.each([
    ['Butylphenyl Methylpropional', true],
    ['Isobutylparaben', true],
    ['Quaternium-15', true],
    ['Hydroquinone', true],
    // Annex II names these only for an impurity, a form or a use.
    ['Petrolatum', false],
    ['Citrus Limon Peel Oil', false],
    ['Cyclomethicone', false],
    ['Styrene/Acrylates Copolymer', false],
    ['Sodium Hydroxymethylglycinate', false],
    ['Colloidal Gold', false],
    ['CI 14700', false],
  ])('marks %s as banned: %s', (inci, isBanned) => {
    expect(identify(inci)?.families.includes('banned')).toBe(isBanned);
  });
});

describe('the plant table', () => {
  it('fits its schema and lists each Latin name once', () => {
    expect(plants().filter((plant) => !plantSchema.safeParse(plant).success)).toEqual([]);
    expect(repeated(plants().flatMap((plant) => [plant.latin, ...plant.otherLatin]))).toEqual([]);
  });
});
