import { assert, describe, expect, test } from 'vitest';
import { GAPS, TIPS } from './advice.ts';
import { labelOfPages } from './readLabel.ts';

const ROW = 30;
const COLUMN = 10;

/** A page as the reader would give it. A "?" follows a letter that it was unsure of. */
function pageOf(rows, changeLine = (_index) => ({})) {
  const lines = rows.flatMap((row, index) => {
    const y = ROW * (index + 1);
    const glyphs = Array.from(row.matchAll(/(.)(\?)?/g), ([, char, unsure], at) => ({
      char,
      probability: unsure ? 0.5 : 0.99,
      alternatives: [],
      missedBefore: [],
      x: COLUMN * at,
      y,
    }));
    const line = {
      text: row.replaceAll('?', ''),
      glyphs,
      confidence: 0.98,
      read: 'whole',
      box: { left: 0, right: COLUMN * glyphs.length, top: y - 12, bottom: y + 12 },
      height: 24,
      start: 'clear',
      end: 'clear',
      edgeAbove: false,
      edgeBelow: false,
    };
    return row ? { ...line, ...changeLine(index) } : [];
  });
  return { width: 800, height: 600, turn: 0, sharpness: 1, blocks: [{ lines }] };
}

function labelOf(...pages) {
  const outcome = labelOfPages(pages);
  assert(outcome.found);
  return outcome.label;
}
const namesOf = (label) => label.ingredients.map(({ name }) => name);
const amidList = (print) =>
  labelOf(pageOf([`Ingredients: Aqua, Glycerin, ${print}, Carbomer, Urea.`]));

const ROWS = [
  'Ingredients: Aqua, Glycerin, Caprylic/Capric Triglyceride,',
  'Cetearyl Alcohol, Butyrospermum Parkii (Shea) Butter, Sodium',
  'Hyaluronate, Niacinamide, Tocopheryl Acetate, Xanthan Gum,',
  'Sodium Hydroxide, Disodium EDTA, Citric Acid, Phenoxyethanol,',
  'Methylparaben, Parfum, Benzyl Salicylate, Hexyl Cinnamal,',
  'Linalool.',
];
const NAMES = ROWS.join(' ').slice('Ingredients: '.length, -1).split(', ');

/** What a photo of some of the columns shows. */
const strip = (from, to = Infinity) =>
  pageOf(
    ROWS.map((row) => row.slice(from, to)),
    (index) => ({
      start: from ? 'edge' : 'clear',
      end: ROWS[index].length > to ? 'edge' : 'clear',
    }),
  );

describe('mending', () => {
  test.each([
    ['SODIUMLAURETHSULFATECOCAMIDOPROPYLBETAINE', 'SODIUM LAURETH SULFATE|COCAMIDOPROPYL BETAINE'],
    ['Alpha-lsomethy lonone.Linalol', 'Alpha-Isomethyl Ionone|Linalool'],
    ['Mthylisothazolinone', 'Methylisothiazolinone'],
    [
      'PEG-1OOStearate, Cl77891, Cl2-15AlkylBenzoate',
      'PEG-100 Stearate|CI 77891|C12-15 Alkyl Benzoate',
    ],
    ['Ceteareth-201.2-Hexanediol', 'Ceteareth-20|1,2-Hexanediol'],
    ['ButyrospermumParkiShea)Butter', 'Butyrospermum Parkii (Shea) Butter'],
    ['COCAMIDEMIPALAURETH4', 'COCAMIDE MIPA|LAURETH-4'],
    ['CIO-4O Isoalkyl Acid', 'C10-40 Isoalkyl Acid'],
    ['Zea Mays (Com Starch', 'Zea Mays (Corn) Starch'],
    ['Persea Gratissima Oil (Macno aBokaAo)', 'Persea Gratissima Oil'],
    ['Octocrylene 1o.o%', 'Octocrylene 10.0%'],
  ])('restores %j', (print, names) => {
    const label = amidList(print);
    expect(namesOf(label).slice(2, -2)).toEqual(names.split('|'));
    expect(label.gaps).toEqual([]);
  });

  test.each([
    'Retinal',
    'Ceramide III',
    'Babassu Oil Glycereth-8 Esters',
    'Ethylparaben',
    'Ethanolamine',
    'Maleic Acid',
    'Sodium Myreth Sulfate',
    'Poloxamer 185',
    'PEG-140 Stearate',
    'Benzophenone-9',
    'Allium Sativum Extract',
    'Tambourissa Trichophylla Leaf Extract',
    'Steareth-12',
    'Dodoxynol-13',
    'Sodium Chlorite',
    'Actinidia Polygama Fruit Extract',
    'Turbinaria Ornata Extract',
  ])('leaves a well-read %j alone', (name) => {
    expect(namesOf(amidList(name)).slice(2, -2)).toEqual([name]);
  });

  test('a plainly read new name is worth a glance, and no warning', () => {
    const { ingredients, gaps } = amidList('Mangostin');
    expect([ingredients[2].doubtful, gaps]).toEqual([true, []]);
  });

  test('names no allergen on a guess', () => {
    expect(namesOf(amidList('L?N?O?L?'))[2]).toBe('LNOL');
  });

  test('marks a guess as doubtful', () => {
    expect(amidList('Hexyl G?namil').ingredients[2]).toMatchObject({
      name: 'Hexyl Cinnamal',
      doubtful: true,
    });
  });

  test.each(['Mw?vkzq?thx', 'Qwxzvk Jjwq', 'Lx?w?l'])('keeps %j as printed and warns', (print) => {
    const label = amidList(print);
    expect(label.ingredients[2]).toMatchObject({ name: print.replaceAll('?', ''), doubtful: true });
    expect(label.gaps).toContain(GAPS.illegible);
  });

  test.each([
    'NOFRAGRANCE',
    'SANS PARFUM',
    'Fragrancefree',
    '0% parfum',
    '0% Parabens, Colourants, Parfum',
    'Fragrance & paraben free',
    'FRAGRANCE,PARABENANDDYEFREE',
    'Fara parabeni, parfum',
    'Made without alcohol, lanolin, fragrance, mineral oil',
  ])('takes %j under the list for a claim', (claim) => {
    const label = labelOf(pageOf(['Ingredients: Aqua, Glycerin, Urea, Carbomer', claim]));
    expect(namesOf(label)).toEqual(['Aqua', 'Glycerin', 'Urea', 'Carbomer']);
    expect(label.prose).toMatch(/\bfragrance\b|parfum/i);
    expect(label.gaps).toEqual([]);
  });

  test.each([
    'P?ro?n?r',
    'a?e?r',
    'f?m',
    '      ',
    'G?um (Fragrance)',
    'Limonene/Linalool',
    'o?nene',
    'Methylp?a?',
    'Ethylparaben, ethylparaben',
  ])('never lets %j pass for a name or for nothing', (print) => {
    expect(amidList(print).gaps).toContain(GAPS.illegible);
  });

  test('finds a list with no heading amid another script', () => {
    const label = labelOf(
      pageOf([
        'HaHeCHTe KpeM Ha KOKy nMLa.',
        'CocTaB: Aqua, Urea, Lanolin, Parfum.',
        'M3roToBMTenb: OOO',
      ]),
    );
    expect(namesOf(label)).toEqual(['Aqua', 'Urea', 'Lanolin', 'Parfum']);
    expect(label).toMatchObject({ read: 'complete', productName: 'Moisturiser' });
  });

  test('reads a one-ingredient product', () => {
    const label = labelOf(pageOf(['Apply a few drops.', 'Ingredients: Squalane.']));
    expect([namesOf(label), label.read]).toEqual([['Squalane'], 'complete']);
  });

  test('reads a Drug Facts panel and its may-contain colours', () => {
    const label = labelOf(
      pageOf([
        'Drug Facts',
        'Active ingredients Purpose',
        'Avobenzone3%........Sunscreen',
        'Octocrylene 10%........Sunscreen',
        'Uses helps prevent sunburn',
        'Directions apply liberally. Reapply after swimming. Rinse with water.',
        'Inactive ingredients water, glycerin, silica,',
        'fragrance. May contain: mica, iron oxides',
        'Questions or comments',
      ]),
    );
    expect(label).toMatchObject({ gaps: [], category: 'sunscreen' });
    expect(namesOf(label).join()).toBe(
      'Avobenzone 3%,Octocrylene 10%,Water,Glycerin,Silica,Fragrance,Mica,Iron Oxides',
    );
    expect(label.ingredients.filter(({ drugActive }) => drugActive)).toHaveLength(2);
    expect(label.ingredients.filter(({ mayContain }) => mayContain)).toHaveLength(2);
  });
});

describe('print beside the list', () => {
  const ENDED = [...ROWS.slice(0, 3), 'Citric Acid, Carbomer.'];

  test.each([
    'Retinol Night Cream',
    'RETINOL',
    'Lanolin may cause skin reactions',
    'Fragrance|free',
    'Enriched with shea butter, lanolin, aloe vera,|vitamin E, jojoba oil, argan oil and retinol.',
  ])('%j is no part of it', (print) => {
    const rows = print.split('|');
    for (const page of [pageOf([...rows, ...ENDED]), pageOf([...ENDED, ...rows])]) {
      const label = labelOf(page);
      expect([namesOf(label), label.gaps]).toEqual([namesOf(labelOf(pageOf(ENDED))), []]);
    }
  });

  test.each(['Parfum Made in France', 'Parfum|Paraben free', 'Parfum 12M', 'Parfum 80196.987'])(
    'does not swallow the last name of %j when its comma is lost',
    (print) => {
      const label = labelOf(pageOf([ROWS[0], 'Urea, Carbomer', ...print.split('|')]));
      expect([namesOf(label).at(-1), label.gaps]).toEqual(['Parfum', []]);
    },
  );

  test.each([
    [['Night Cream'], {}, 'Night Cream'],
    [['Night Cream'], { end: 'edge' }, 'Moisturiser with Niacinamide'],
    [['For best results use with', 'Night Cream'], {}, 'Moisturiser with Niacinamide'],
  ])('%j, %j names the product %j', (rows, line, name) => {
    const page = pageOf([...rows, ...ROWS], (index) => (index ? {} : line));
    expect(labelOf(page).productName).toBe(name);
  });
});

describe('a list that is not all there', () => {
  test.each([
    [
      'all but the key names',
      pageOf(['Key Ingredients: Aqua, Urea, Parfum &', 'Colour C.I. 42090.']),
      GAPS.keyOnly,
    ],
    ['a garbled last name', pageOf(ROWS.with(5, 'Limonene.Lw?nq?qol.')), GAPS.end],
    ['a last name that passes for prose', pageOf(ROWS.with(5, 'Limonene.anA?LO?rL.')), GAPS.end],
    ['half of its last name', pageOf(ROWS.with(5, 'Linalool (Natural) CYCLOHEXASI-')), GAPS.end],
    [
      'the form of its last plant',
      pageOf([ROWS[0], 'Urea, Carbomer, Calendula Officinalis (Marigold) Flower']),
      GAPS.end,
    ],
    [
      'its first names, to noise',
      pageOf(['Ingredients/CocTaB:AQx sovCiz-3PxRT', ...ROWS.slice(1)]),
      GAPS.start,
    ],
    ['the row under its heading', pageOf(['Ingredients:', '', ...ROWS.slice(1)]), GAPS.start],
    ['its left side', strip(15), GAPS.side],
    ['its right side', strip(0, 45), GAPS.side],
    [
      'what curls away',
      pageOf(
        ROWS.map((row) => row.slice(0, 45)),
        () => ({ end: 'curled' }),
      ),
      GAPS.wrapped,
    ],
    ['its first rows', pageOf(ROWS.slice(3), (index) => ({ edgeAbove: index === 0 })), GAPS.start],
    ['its last rows', pageOf(ROWS.slice(0, 4), (index) => ({ edgeBelow: index === 3 })), GAPS.end],
    ['the rest of its last name', pageOf(ROWS.slice(0, 2)), GAPS.end],
    ['a row under glare', pageOf(ROWS.with(3, '')), GAPS.missedLine],
    [
      'a row of noise',
      pageOf(ROWS.with(3, 'WxqKvz nMHpBq zzkqwv xHKMw qpzvkx wqHnmB kzq')),
      GAPS.skipped,
    ],
  ])('admits the loss of %s', (_, page, gap) => {
    expect(labelOf(page).gaps).toContain(gap);
  });

  test('admits that a full row runs into print that could not be read', () => {
    const rows = [...ROWS.slice(0, 3), ROWS[3].slice(0, -1), ROWS[4]];
    const page = pageOf(rows, (index) => (index === 4 ? { read: 'none' } : {}));
    expect(labelOf(page).gaps).toEqual([GAPS.end]);
    expect(labelOf(pageOf(rows.slice(0, 4))).gaps).toEqual([]);
  });

  test('admits that the full stop of a full row may be a comma', () => {
    const page = pageOf([...ROWS.slice(0, 3), ROWS[3].replace(/,$/, '.')]);
    expect(labelOf(page).gaps).toEqual([]);
    page.blocks[0].lines[3].glyphs.at(-1).alternatives = [{ char: ',', probability: 0.3 }];
    expect(labelOf(page).gaps).toEqual([GAPS.end]);
  });

  test('a tight crop is no loss', () => {
    const crop = pageOf(ROWS, (index) => ({
      start: 'edge',
      edgeAbove: index === 0,
      edgeBelow: index === 5,
    }));
    expect(labelOf(crop).gaps).toEqual([]);
  });
});

describe('several photos', () => {
  const front = pageOf(
    ['Stillwater', 'Night Cream', 'with shea butter', 'Paraben free'],
    (index) => ({ height: index < 2 ? 60 : 24 }),
  );
  const top = pageOf(ROWS.slice(0, 4), (index) => ({ edgeBelow: index === 3 }));
  const bottom = pageOf(ROWS.slice(3), (index) => ({ edgeAbove: index === 0 }));

  test.each([
    ['left and right', [strip(0, 35), strip(25)]],
    ['right and left', [strip(25), strip(0, 35)]],
    ['three strips out of order', [strip(38), strip(0, 26), strip(16, 48)]],
    ['bottom and top', [bottom, top]],
    ['the same view twice', [pageOf(ROWS), pageOf(ROWS)]],
    ['a row that only one shows', [pageOf(ROWS.with(2, '')), pageOf(ROWS.with(4, ''))]],
  ])('%s make one whole list', (_, pages) => {
    const label = labelOf(...pages);
    expect(namesOf(label)).toEqual(NAMES);
    expect(label.gaps).toEqual([]);
  });

  test('the front gives the name and claims, and no ingredient', () => {
    const label = labelOf(strip(25), front, strip(0, 35));
    expect(namesOf(label)).toEqual(NAMES);
    expect(label).toMatchObject({ productName: 'Stillwater Night Cream', read: 'complete' });
    expect(label.prose).toContain('Paraben free');
  });

  test('two products that start alike are not merged', () => {
    const other = pageOf([
      ROWS[0],
      'Stearic Acid, Dimethicone, Petrolatum, Panthenol, Allantoin,',
      'Triethanolamine, Carbomer, Retinol, Lanolin, Chlorphenesin.',
    ]);
    expect(labelOf(pageOf(ROWS), other).gaps).toContain(GAPS.several);
  });

  test('a scented and an unscented version are not merged', () => {
    const unscented = pageOf(
      ROWS.with(4, 'Methylparaben, Urea, Caprylyl Glycol, Panthenol, Allantoin,'),
    );
    const label = labelOf(unscented, pageOf(ROWS));
    expect([namesOf(label).includes('Parfum'), label.read]).toEqual([true, 'partial']);
  });

  test('photos that do not overlap are put in order, with a warning', () => {
    const label = labelOf(pageOf(ROWS.slice(3)), pageOf(ROWS.slice(0, 3)));
    expect(namesOf(label)).toEqual(NAMES);
    expect(label.gaps).toEqual([GAPS.unjoined]);
  });
});

test.each([
  [pageOf([]), TIPS.noText],
  [{ ...pageOf(['mwn?v']), sharpness: 0.1 }, TIPS.blurred],
  [pageOf(['Clarifying Face Wash', 'Salicylic Acid + Niacinamide', '100 ml']), TIPS.front],
  [pageOf(['Ingredients: Aq?xw, Gx?vzk, Pq?wvzx']), TIPS.unclear],
  [pageOf(['Renew Serum', 'Niacinamide, Hyaluronic Acid, Squalane, Retinol']), TIPS.front],
  [pageOf(['Ingredients: Carbonated water, sucrose, citric acid, flavourings.']), TIPS.food],
  [pageOf(['Keep out of reach of children. Made in France.']), TIPS.noList],
  [pageOf(['Ingredients: wheat flour, palm oil, salt, sugar.', 'Nutrition: 450 kcal']), TIPS.food],
])('a photo with no list gets the tip that fits (%#)', (page, tip) => {
  expect(labelOfPages([page])).toEqual({ found: false, tip });
});
