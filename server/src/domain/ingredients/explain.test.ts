import { catalogue, identify, type Kind } from '@dewprint/core/ingredients';
import { EVIDENCE_LEVELS } from '@dewprint/core/report';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { explain } from './index.ts';
import { allNotes } from './notes.ts';

const COMMON = 0.04;
const ACTIVE_KINDS: Kind[] = [
  'retinoid',
  'vitaminC',
  'acid',
  'enzyme',
  'brightener',
  'acneActive',
  'soother',
  'medicine',
  'mineralFilter',
  'organicFilter',
  'selfTan',
];

const sentences = z.string().regex(/^[A-Z].{10,250}\.$/);
const noteSchema = z.strictObject({
  inci: z.enum(catalogue().map(({ inci }) => inci)),
  evidence: z.enum(EVIDENCE_LEVELS).nullable(),
  why: sentences,
  caution: sentences.nullable(),
});

const identities = catalogue().map(({ inci }) => identify(inci)!);
const explained = (name: string) => explain(identify(name));

describe('the notes', () => {
  it('fit their schema, and each belongs to one catalogue entry', () => {
    const notes = allNotes();
    expect(notes.filter((note) => !noteSchema.safeParse(note).success)).toEqual([]);
    expect(new Set(notes.map(({ inci }) => inci)).size).toBe(notes.length);
  });

  it('cover the common ingredients, the known allergens and whatever the EU bans or limits', () => {
    const needed = identities.filter(
      ({ commonness, allergen, families }) =>
        commonness >= COMMON ||
        ['moderate', 'high'].includes(allergen) ||
        families.some((family) => ['fragranceAllergen', 'banned', 'restricted'].includes(family)),
    );
    expect(needed.filter((identity) => explain(identity).general)).toEqual([]);
  });

  it('give the strength of the evidence for every active', () => {
    const actives = identities.filter(({ kind }) => ACTIVE_KINDS.includes(kind));
    expect(actives.filter((identity) => !explain(identity).evidence)).toEqual([]);
  });

  it('call nothing safe or toxic', () => {
    const texts = identities.map(explain).map((text) => `${text.whyItMatters} ${text.caution}`);
    expect(texts.filter((text) => /\b((un)?safe|(non-)?toxic|toxins?)\b/i.test(text))).toEqual([]);
  });
});

describe('explain', () => {
  it('adds the usual cautions of an ingredient’s families', () => {
    expect(explained('Retinol')).toMatchObject({ role: 'Retinoid', evidence: 'strong' });
    expect(explained('Retinol').caution).toMatch(/sunscreen.*pregnancy/);
    expect(explained('Retinyl Soyate').caution).toMatch(/pregnancy/);
    expect(explained('Lilial').caution).toMatch(/not allowed in skincare sold in the EU/);
    expect(explained('Petrolatum').caution).not.toMatch(/not allowed/);
  });

  it('says when a text is only general', () => {
    const { role, whyItMatters, general } = explained('PEG-35 Castor Oil');
    expect({ role, general }).toEqual({ role: 'Emulsifier', general: true });
    expect(whyItMatters).toMatch(/general description/);
  });

  it('admits that an unknown name has not been assessed', () => {
    expect(explained('Zorblax')).toMatchObject({ role: 'Not recognised', evidence: null });
  });
});
