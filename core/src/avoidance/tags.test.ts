import { describe, expect, it } from 'vitest';
import { FAMILIES, identify } from '../ingredients/index.ts';
import { rowsOf } from '../ingredients/tables.ts';
import { MAX_AVOIDANCES } from '../records/index.ts';
import { ABBREVIATIONS } from './data/abbreviations.ts';
import { EVERYDAY_GROUPS } from './data/everydayGroups.ts';
import { PATCH_TEST_GROUPS } from './data/patchTestGroups.ts';
import { addTags, describeTag, isKnownTag, splitTags, suggestTags } from './index.ts';

describe('the names that can be avoided', () => {
  it('point only at catalogue entries', () => {
    const names = [
      ...[...EVERYDAY_GROUPS, ...PATCH_TEST_GROUPS].flatMap((group) => group.names ?? []),
      ...rowsOf(ABBREVIATIONS).map(([inci = '']) => inci),
    ];
    for (const inci of names) expect(identify(inci)).toMatchObject({ inci, general: false });
  });

  it('include every family’s title and aliases', () => {
    const names = Object.values(FAMILIES).flatMap(({ title, aliases }) => [title, ...aliases]);
    expect(names.filter((name) => !isKnownTag(name))).toEqual([]);
  });
});

describe('describeTag', () => {
  it('says what a tag catches, and what its letters also match', () => {
    expect(describeTag('perfume').summary).toBe('Catches Parfum, Linalool, Limonene and more.');
    expect(describeTag('MI').summary).toBe(
      'Catches Methylisothiazolinone. Its letters also match names such as Niacinamide.',
    );
    expect(describeTag('strawberry').summary).toBe('Catches Fragaria Extract.');
  });

  it('points out a tag that matches nothing, with a correction where one is near', () => {
    expect(describeTag('parabans')).toMatchObject({ isKnown: false, didYouMean: 'Parabens' });
    expect(describeTag('niacina')).toMatchObject({ isKnown: false, didYouMean: 'Niacin' });
    expect(describeTag('xyzzy')).toMatchObject({ isKnown: false, didYouMean: null });
  });
});

describe('suggestTags', () => {
  it('offers groups and plants before single ingredients', () => {
    expect(suggestTags('retin', 1)).toEqual([{ tag: 'Retinoids', detail: null }]);
    expect(suggestTags('lav', 1)).toEqual([{ tag: 'Lavender', detail: null }]);
  });

  it('spells out an abbreviation', () => {
    expect(suggestTags('mi', 1)).toEqual([{ tag: 'Methylisothiazolinone', detail: 'MI' }]);
  });
});

describe('editing tags', () => {
  it('splits at commas, except inside a chemical name', () => {
    const { tags } = addTags([], splitTags('1,2-Hexanediol, quaternium-15, nuts;soy,'));
    expect(tags).toEqual(['1,2-Hexanediol', 'quaternium-15', 'nuts', 'soy']);
  });

  it('skips a repeat, and hands back what is past the limits', () => {
    expect(addTags(['Tea tree'], ['tea-tree', 'x', 'talc'])).toEqual({
      tags: ['Tea tree', 'talc'],
      refused: ['x'],
      error: 'Use at least 2 characters',
    });
    const full = Array.from({ length: MAX_AVOIDANCES }, (_, n) => `PEG-${n}`);
    expect(addTags(full, ['talc'])).toMatchObject({ tags: full, refused: ['talc'] });
  });
});
