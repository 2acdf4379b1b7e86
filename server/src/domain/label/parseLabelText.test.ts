import { MAX_LABEL_TEXT_LENGTH, MAX_LISTED_INGREDIENTS } from '@dewprint/core/records';
import fc from 'fast-check';
import { assert, describe, expect, it, test } from 'vitest';
import { GAPS, TIPS } from './advice.ts';
import { parseLabelText } from './parseLabelText.ts';

function labelOf(text) {
  const outcome = parseLabelText(text);
  assert(outcome.found, text);
  return outcome.label;
}
const namesOf = (text) => labelOf(text).ingredients.map(({ name }) => name);

describe('a whole list', () => {
  test.each([
    ['Squalane', 'Squalane'],
    [
      'Aqua, Urea, BHT. Made without the following banned ingredients (see our site): parabens, talc, triclosan, lanolin, oxybenzone, mineral oil.',
      'Aqua|Urea|BHT',
    ],
    [
      'Aqua, 1,10-Decanediol, 1,\n2-Hexanediol, Urea et BHT',
      'Aqua|1,10-Decanediol|1,2-Hexanediol|Urea|BHT',
    ],
    ['Key ingredients: Retinol, Urea. Other ingredients: Aqua, BHT', 'Retinol|Urea|Aqua|BHT'],
    ['1. Aqua\n2. 1,2-Hexanediol\n3. Zorbanium\n4. Parfum', 'Aqua|1,2-Hexanediol|Zorbanium|Parfum'],
    [
      'Aqua\nGlycerin\nSodium\nHyaluronate\nZorbanium',
      'Aqua|Glycerin|Sodium Hyaluronate|Zorbanium',
    ],
    [
      'aqua glycerin sodium hyaluronate zorbania extract parfum',
      'aqua|glycerin|sodium hyaluronate|zorbania extract|parfum',
    ],
    [
      'Aqua / Urea / Caprylic/Capric Triglyceride / BHT',
      'Aqua|Urea|Caprylic/Capric Triglyceride|BHT',
    ],
    [
      'AQUA,POLYSORBATE 20,1,2-HEXANEDIOL,YELLOW NO. 5,C.I. 77891',
      'AQUA|POLYSORBATE 20|1,2-HEXANEDIOL|YELLOW NO. 5|C.I. 77891',
    ],
    [
      'Aqua, 1, 2-Hexanediol, Penty- lene Glycol, PEG - 8',
      'Aqua|1, 2-Hexanediol|Pentylene Glycol|PEG - 8',
    ],
    [
      'Aqua, Alcohol Denat. Parfum, Tocopherol Limonene',
      'Aqua|Alcohol Denat|Parfum|Tocopherol|Limonene',
    ],
    ['Aqua, Niacinamid, Phenoxyethnol <ILN41207>', 'Aqua|Niacinamid|Phenoxyethnol'],
    ['<p><b>Ingredients:</b>&nbsp;Aqua，Urea™、BHT</p>', 'Aqua|Urea|BHT'],
    [
      'Aqua, Parfum (Limonene, Linalool), Iron Oxides (CI 77491, CI 77492)',
      'Aqua|Parfum|Limonene|Linalool|Iron Oxides (CI 77491, CI 77492)',
    ],
    [
      'Aqua, Urea, Lavender Oil*. *Naturally occurring: Linalool, Limonene',
      'Aqua|Urea|Lavender Oil|Linalool|Limonene',
    ],
    [
      'Aqua, Urea, Fragrance without phthalates, Limonene, Linalool',
      'Aqua|Urea|Fragrance|Limonene|Linalool',
    ],
    ['Aqua, Bergamot Oil bergaptene free, Limonene', 'Aqua|Bergamot Oil bergaptene free|Limonene'],
    [
      'Rose Water, Preservatives: Phenoxyethanol, Sodium Benzoate',
      'Rose Water|Phenoxyethanol|Sodium Benzoate',
    ],
    ['Aqua, Urea, BHT, Fragrance free', 'Aqua|Urea|BHT'],
    ['Aqua, Urea, BHT. Paraben, sulfate and fragrance free.', 'Aqua|Urea|BHT'],
    ['Aqua, Urea, BHT.\nFree from:\nParabens\nFragrance\nMineral Oil\nLanolin', 'Aqua|Urea|BHT'],
    ['Aqua, Urea, Parfum Made in France', 'Aqua|Urea|Parfum'],
    ['Shea Butter\nAqua, Urea, Parfum', 'Aqua|Urea|Parfum'],
    [
      'Key ingredients: Retinol, Vitamin C.\nFull ingredients: Aqua, Urea, Retinol.',
      'Aqua|Urea|Retinol',
    ],
    [
      'Ingredients: Water, Glycerin, Cetyl Alcohol, Fragrance.\nIngrédients : Eau, Glycérine, Alcool cétylique, Parfum.',
      'Water|Glycerin|Cetyl Alcohol|Fragrance',
    ],
  ])('%j', (text, names) => {
    expect(namesOf(text)).toEqual(names.split('|'));
    expect(labelOf(text).gaps).toEqual([]);
  });

  test('is the same however it is typed', () => {
    const names = [
      'Aqua/Water',
      'Glycerin',
      '1,2-Hexanediol',
      'PEG-100 Stearate',
      'Butyrospermum Parkii (Shea) Butter',
      'Acrylates/C10-30 Alkyl Acrylate Crosspolymer',
      'Polysorbate 20',
      'Retinal',
      'Ethylparaben',
      'Sodium Hyaluronate',
      'Parfum (Fragrance)',
      'Urea',
      'CI 77891',
    ];
    const typing = fc.record({
      list: fc.shuffledSubarray(names, { minLength: 3 }),
      heading: fc.constantFrom(
        '',
        '\ufeff',
        'Ingredients: ',
        'Ingredients\r\n',
        'INCI : ',
        'Ingredients - ',
      ),
      divider: fc.constantFrom(
        ', ',
        ',',
        ' ,  ',
        '; ',
        '. ',
        ' • ',
        ' | ',
        ' - ',
        '\n',
        '\r\n',
        ',\r\n',
        '\n\n',
        '\t',
        ',\u00a0',
      ),
      ending: fc.constantFrom('', '.', '\r\n', '. Made in Italy.'),
      casing: fc.constantFrom('toString', 'toUpperCase', 'toLowerCase'),
    });
    fc.assert(
      fc.property(typing, ({ list, heading, divider, ending, casing }) => {
        const text = (heading + list.join(divider) + ending)[casing]();
        expect(namesOf(text)).toEqual(list.map((name) => name[casing]()));
        expect(labelOf(text).read).toBe('complete');
      }),
      { seed: 3, numRuns: 400 },
    );
  });

  test('keeps the actives of a Drug Facts table with their strengths', () => {
    const label = labelOf(`Drug Facts
      Active ingredients   Purpose
      Avobenzone 3%
      Homosalate 10% } Sunscreen
      Octisalate 5% Octocrylene 7.5%
      Uses helps prevent sunburn
      Inactive ingredients water, fragrance [+/- CI 77491]
      Questions? Call us`);
    expect(label.category).toBe('sunscreen');
    expect(
      label.ingredients.map(({ drugActive, strength, mayContain }) => [
        drugActive,
        strength,
        mayContain,
      ]),
    ).toEqual([
      [true, 3, false],
      [true, 10, false],
      [true, 5, false],
      [true, 7.5, false],
      [false, null, false],
      [false, null, false],
      [false, null, true],
    ]);
  });

  test('reads strengths in each notation', () => {
    const { ingredients } = labelOf(
      '100% Organic Aloe Vera Juice, Urea 0,5 %, Niacinamide (20,000 ppm), .3% Retinol',
    );
    expect(ingredients.map(({ strength }) => strength)).toEqual([null, 0.5, 2, 0.3]);
  });
});

describe('the rest of the label', () => {
  test('keeps claims from both sides of the list, and no ingredient', () => {
    const { prose } = labelOf('Oil-free\nIngredients: Aqua, Urea, BHT. No parfum.');
    expect(prose).toBe('Oil-free\nIngredients:\nNo parfum.');
  });

  test.each([
    ['Calm Day Cream SPF 30\nOne pump is enough.', 'Calm Day Cream SPF 30', 'sunscreen', 'pump'],
    ['Daily sunscreen is essential.', 'Moisturiser with Niacinamide', 'moisturizer', null],
    ['Acne Face Wash', 'Acne Face Wash', 'cleanser', null],
    ['Night Serum\nUse the dropper. Follow with a moisturiser.', 'Night Serum', 'serum', 'dropper'],
    [
      'Fragrance free\nApply after cleansing. Use a sunscreen by day.',
      'Moisturiser with Niacinamide',
      'moisturizer',
      null,
    ],
  ])('%j', (print, productName, category, container) => {
    const label = labelOf(`${print}\nIngredients: Aqua, Cetearyl Alcohol, Niacinamide, Petrolatum`);
    expect(label).toMatchObject({ productName, category, container });
  });
});

describe('honesty', () => {
  test.each([
    ['Key ingredients: Retinol, Niacinamide', GAPS.keyOnly],
    ['Active ingredient: Salicylic Acid 2%', GAPS.activesOnly],
    ['Inactive ingredients: Water, Glycerin', GAPS.inactivesOnly],
    ['Aqua, Glycerin, Urea…', GAPS.end],
    ['Ingredients: Aqua, Urea, BHT. Gentle on the skin. Linalool', GAPS.stray],
    [
      'Wash:\nAqua, Urea, BHT, Talc, Mica.\nCream:\nWater, Lanolin, Retinol, Silica, Parfum.',
      GAPS.several,
    ],
  ])('%j is partial', (text, gap) => {
    expect(labelOf(text)).toMatchObject({ read: 'partial', gaps: [gap] });
  });

  test('says when it leaves out the end of an endless list', () => {
    const label = labelOf(
      Array.from({ length: 450 }, (_, n) => `PEG-${n + 1} Stearate`).join(', '),
    );
    expect(label.ingredients).toHaveLength(MAX_LISTED_INGREDIENTS);
    expect(label.gaps).toEqual([GAPS.tooLong]);
  });

  test.each([
    ['', TIPS.typed],
    ['Ingredients:', TIPS.typed],
    ['hello, how are you, see you soon', TIPS.typed],
    [
      'Enriched with shea butter, glycerin, vitamin E and aloe, this cream softens skin.',
      TIPS.typed,
    ],
    ['Ingredients: wheat flour, sugar, palm oil, salt, citric acid, water', TIPS.food],
    [
      'Cough syrup. Each 5 ml contains guaifenesin. Other ingredients: glycerin, water',
      TIPS.medicine,
    ],
  ])('%j is refused', (text, tip) => {
    expect(parseLabelText(text)).toEqual({ found: false, tip });
  });
});

describe('any text', () => {
  const FRAGMENTS = [
    ...[
      'aqua',
      'Sodium ',
      'Parfum',
      'PEG-',
      'Rosa ',
      ' oil',
      'Ingredients: ',
      'Active ingredients ',
      'may contain',
    ],
    ...['free from: ', 'no ', ' and ', '5% ', '+/-', '-\n', ...' \n\t,.;:()[]/*-1é水😀\0'],
  ];

  test('gives a refusal or a well-formed label', () => {
    const text = fc.array(
      fc.oneof(
        { arbitrary: fc.constantFrom(...FRAGMENTS), weight: 9 },
        fc.string({ unit: 'binary', maxLength: 3 }),
      ),
      { maxLength: 80, size: 'max' },
    );
    fc.assert(
      fc.property(text, (fragments) => {
        const outcome = parseLabelText(fragments.join(''));
        if (!outcome.found) return;
        const { ingredients, productName, read, gaps } = outcome.label;
        expect(ingredients).not.toEqual([]);
        for (const { name } of ingredients) expect(name).toMatch(/^\S(?:.{0,298}\S)?$/u);
        expect(productName).toMatch(/^.{1,120}$/);
        expect(read === 'partial').toBe(gaps.length > 0);
        expect(JSON.stringify(outcome)).not.toMatch(/\\u(?:0000|d[89a-f])/);
      }),
      { seed: 9, numRuns: 600 },
    );
  });

  // A parser that backtracked or recursed would not finish these.
  test.each([
    'a',
    'aqua',
    'aqua, ',
    '(',
    'a (',
    '1,',
    '*',
    '. ',
    'a-\n',
    'ingredients: ',
    'may contain ',
  ])('of the greatest length is read to its end: %j repeated', (unit) => {
    const list = '.\n\nIngredients: Lanolin, Retinol, Linalool';
    const filler = unit.repeat((MAX_LABEL_TEXT_LENGTH - list.length) / unit.length);
    expect(namesOf(filler + list).slice(-3)).toEqual(['Lanolin', 'Retinol', 'Linalool']);
  });

  test('with far more undivided names than any list has is refused', () => {
    expect(namesOf('aqua glycerin urea '.repeat(150))).toHaveLength(3);
    expect(parseLabelText('aqua glycerin urea '.repeat(1000))).toEqual({
      found: false,
      tip: TIPS.typed,
    });
  });

  test('past the limit is refused', () => {
    const text = 'a'.repeat(MAX_LABEL_TEXT_LENGTH + 1);
    expect(parseLabelText(text)).toEqual({ found: false, tip: TIPS.tooLong });
  });
});

it.each([
  ['Cetearyl Alco', 'partial'],
  ['Cetearyl', 'partial'],
  ['Phenoxyethano', 'partial'],
  ['All', 'partial'],
  ['C', 'partial'],
  ['Cetearyl Alcohol', 'complete'],
  ['Alcohol', 'complete'],
  ['PEG-4', 'complete'],
  ['Zorblaxium', 'complete'],
  ['Cetearyl Alco.', 'complete'],
])('takes a pasted list that stops at “%s” as %s', (ending, read) => {
  const outcome = parseLabelText(`Ingredients: Aqua, Glycerin, Niacinamide, ${ending}`);
  expect(outcome).toMatchObject({ label: { read } });
});
