import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BASE, leading, reportOn, trailing } from './support.ts';

const claimsIn = (prose) =>
  reportOn(`Ingredients: ${BASE}`, {}, { prose }).claims.map(({ text }) => text.split(' (')[0]);

describe('finding claims', () => {
  it.each([
    ['FRAGRANCE–FREE', ['Fragrance-free']],
    [
      'Free from parabens, sulphates and silicones.',
      ['Paraben-free', 'Sulfate-free', 'Silicone-free'],
    ],
    ['FREEFROMPARABENSANDSILICONES', ['Paraben-free', 'Silicone-free']],
    ['NOPARABENSNOSULFATES', ['Paraben-free', 'Sulfate-free']],
    ['Formulated without:\nParabens\nMineral oil', ['Paraben-free', 'Mineral oil-free']],
    [
      'Made without talc, BHT, parabens, triclosan or dyes',
      ['Talc-free', 'BHT-free', 'Paraben-free', 'Triclosan-free', 'Dye-free'],
    ],
    ['Does not contain alcohol or added perfume', ['Alcohol-free', 'Fragrance-free']],
    ['Oil- and fragrance-free', ['Oil-free', 'Fragrance-free']],
    ['Paraben, soap & phthalate free', ['Paraben-free', 'Soap-free', 'Phthalate-free']],
    ['Oil-free, alcohol-free', ['Oil-free', 'Alcohol-free']],
    ['0% alcohol • sans parfum', ['Alcohol-free', 'Fragrance-free']],
    ['No artificial colours or fragrances', ['No synthetic dyes', 'No synthetic fragrance']],
    ['No artificial colours, no fragrance', ['No synthetic dyes', 'Fragrance-free']],
    ['Essential oil free', ['Essential-oil-free']],
    ['With argan oil, paraben-free', ['Paraben-free']],
    ['With a light fragrance and paraben free', ['Paraben-free']],
    ['Mild fragrance and soap free cleanser', ['Fragrance-free', 'Soap-free']],
    ['With jojoba oil\nFree from parabens', ['Paraben-free']],
    ['Free from parabens, with almond oil, fragrance and love', ['Paraben-free']],
    ['Won’t clog pores', ['Non-comedogenic']],
    ['NONCOMEDOGENICDERMATOLOGISTTESTED', ['Non-comedogenic', 'Dermatologist tested']],
    ['Helps restore the\nskin’s natural barrier', ['Barrier support']],
    ['Non-greasy hydrating gel for dry to sensitive skin', ['Hydrating', 'For sensitive skin']],
    ['Not tested on animals. Vegan', ['Cruelty-free', 'Vegan']],
    ['Avoid contact with eyes\nVegan\nHypoallergenic', ['Vegan', 'Hypoallergenic']],
  ])('reads %j', (prose, claims) => {
    expect(claimsIn(prose)).toEqual(claims);
  });

  it.each([
    'This product is not fragrance-free.',
    'Not suitable for sensitive skin.',
    'Not water resistant. Not suitable for vegans.',
    'Leaves no oily residue.',
    'Cleanses without stripping natural oils.',
    'Argan oil fights free radicals.',
    'Use a broad spectrum SPF 30 during the day.',
    'Do not use with other exfoliating products.',
    'Follow with your hydrating cream.',
    'Massage in with gentle circular motions.',
    'For dehydration lines.',
    'Use of a sunscreen with a minimum\nSPF15 is recommended.',
    'Do not use with retinol. Pairs well with vitamin C. Does not contain niacinamide.',
  ])('finds no claim in %j', (prose) => {
    expect(claimsIn(prose)).toEqual([]);
  });

  it.each([
    ['FREE FROM PARABENS', 'Paraben-free'],
    ['Sans parfum', 'Fragrance-free (“sans parfum”)'],
    ['Won’t clog pores', 'Non-comedogenic (“won’t clog pores”)'],
    ['Fades dark spots', 'Brightening (“dark spots”)'],
  ])('shows %j as %s', (prose, text) => {
    expect(reportOn(`Ingredients: ${BASE}`, {}, { prose }).claims).toMatchObject([{ text }]);
  });

  it('gives each claim once, whatever the text', () => {
    const words = [
      'free',
      'from',
      'no',
      'not',
      'oil',
      'parabens',
      'and',
      ',',
      '-',
      '\n',
      ' ',
      'vegan',
    ];
    const prose = fc.array(fc.oneof(fc.constantFrom(...words), fc.string()), { maxLength: 40 });
    fc.assert(
      fc.property(prose, (parts) => {
        const claims = claimsIn(parts.join(''));
        expect(new Set(claims).size).toBe(claims.length);
      }),
      { seed: 4, numRuns: 100 },
    );
  });
});

describe('judging claims', () => {
  const judge = (prose, list, changes = {}) => reportOn(list, {}, { prose, ...changes }).claims[0];

  it.each([
    ['Fragrance-free', 'Parfum', 'inconsistent'],
    ['Fragrance-free', 'Citrus Limon Peel Oil', 'inconsistent'],
    ['Fragrance-free', 'Rosa Damascena Flower Water', 'unclear'],
    ['Fragrance-free', 'Benzyl Alcohol, Tocopherol', 'consistent'],
    ['Fragrance-free', 'Menthol', 'unclear'],
    ['Soap-free', 'Myristic Acid, Potassium Hydroxide', 'unclear'],
    ['Brightening', 'Ascorbyl Glucoside', 'consistent'],
    ['With ceramides', 'Ceramide NP', 'consistent'],
    ['With retinol', 'Retinyl Palmitate', 'unclear'],
    ['Enriched with vitamin C', 'Citric Acid', 'inconsistent'],
    ['Unscented', 'Parfum', 'unclear'],
    ['Unscented', 'Parfum, Linalool', 'inconsistent'],
    ['No synthetic fragrance', 'Lavandula Angustifolia Oil, Linalool', 'consistent'],
    ['No synthetic fragrance', 'Parfum', 'unclear'],
    ['Alcohol-free', 'SD Alcohol 40-B', 'inconsistent'],
    ['Alcohol-free', 'Behenyl Alcohol, Benzyl Alcohol', 'consistent'],
    ['Sulfate-free', 'Ammonium Lauryl Sulfate', 'inconsistent'],
    ['Sulfate-free', 'Zinc Sulfate, Behentrimonium Methosulfate', 'consistent'],
    ['SLS-free', 'Sodium Laureth Sulfate', 'consistent'],
    ['SLS-free', 'Sodium Lauryl Sulfate', 'inconsistent'],
    ['Silicone-free', 'Cyclopentasiloxane', 'inconsistent'],
    ['Silicone-free', 'Hydrated Silica', 'consistent'],
    ['Paraben-free', 'Sodium Propylparaben', 'inconsistent'],
    ['Oil-free', 'Paraffinum Liquidum', 'inconsistent'],
    ['Oil-free', 'PEG-40 Hydrogenated Castor Oil', 'consistent'],
    ['Mineral oil free', 'Petrolatum', 'inconsistent'],
    ['Phthalate-free', 'Parfum', 'unclear'],
    ['Nut-free', 'Prunus Amygdalus Dulcis Oil', 'inconsistent'],
    ['Gluten-free', 'Hydrolyzed Wheat Protein', 'inconsistent'],
    ['Formaldehyde-free', 'DMDM Hydantoin', 'inconsistent'],
    ['Oxybenzone-free', 'Oxybenzone', 'inconsistent'],
    ['Oxybenzone-free', 'Avobenzone', 'consistent'],
    ['Dye-free', 'Yellow 5', 'inconsistent'],
    ['Vegan', 'Lanolin', 'inconsistent'],
    ['Hypoallergenic', 'Methylisothiazolinone', 'inconsistent'],
    ['Hypoallergenic', 'Panthenol', 'unclear'],
    ['Dermatologist tested', 'Panthenol', 'unclear'],
    ['Non-comedogenic', 'Isopropyl Myristate, Cocos Nucifera Oil', 'inconsistent'],
    ['Non-comedogenic', 'Dimethicone', 'consistent'],
    ['Brightening', 'Alpha-Arbutin', 'consistent'],
    ['Brightening', 'Dimethicone', 'inconsistent'],
    ['Barrier repair', 'Ceramide NP', 'consistent'],
    ['Anti-wrinkle', 'Retinal', 'consistent'],
    ['Clears breakouts', 'Salicylic Acid', 'consistent'],
    ['Exfoliating', 'Citric Acid', 'inconsistent'],
    ['For sensitive skin', 'Alcohol Denat., Menthol', 'inconsistent'],
    ['Broad spectrum', 'Zinc Oxide', 'consistent'],
    ['Broad spectrum', 'Octinoxate', 'inconsistent'],
    ['Mineral sunscreen', 'Zinc Oxide, Octocrylene', 'inconsistent'],
  ])('%s with %s is %s', (prose, names, verdict) => {
    expect(judge(prose, leading(names)).verdict).toBe(verdict);
  });

  it('names the evidence, and the look-alike that does not count', () => {
    expect(judge('Paraben-free', trailing('Methylparaben')).reason).toContain('Methylparaben');
    expect(judge('Alcohol-free', leading('Alcohol Denat.')).reason).toBe(
      'The list has Alcohol Denat.',
    );
    expect(judge('Alcohol-free', trailing('Tocopherol')).reason).toContain('Cetearyl Alcohol');
  });

  it('credits only the ingredients that do the work', () => {
    expect(judge('Hydrating', leading('Isopropyl Myristate')).reason).not.toContain('Isopropyl');
    expect(judge('Hydrating', 'Ingredients: Aqua, Isopropyl Myristate, Carbomer').verdict).toBe(
      'unclear',
    );
    expect(judge('Brightening', leading('Niacinamide, Ascorbyl Palmitate')).reason).toBe(
      'Niacinamide can even out skin tone.',
    );
  });

  it('doubts a promise that rests on a trace', () => {
    expect(judge('With niacinamide', trailing('Niacinamide')).verdict).toBe('unclear');
    expect(judge('Brightening', trailing('Ascorbic Acid')).verdict).toBe('unclear');
  });

  it('never confirms an absence from a partial read, but still contradicts one', () => {
    const partial = { read: 'partial' };
    for (const prose of ['Fragrance-free', 'Unscented', 'Vegan', 'Non-comedogenic', 'Gentle']) {
      expect(judge(prose, trailing('Panthenol'), partial).verdict).toBe('unclear');
    }
    expect(judge('Fragrance-free', trailing('Parfum'), partial).verdict).toBe('inconsistent');
  });

  it('does not confirm an absence past a name that could be the thing', () => {
    const withName = (name, doubtful = false) => ({
      ingredients: [...BASE.split(', '), name].map((each) => ({
        name: each,
        doubtful,
        strength: null,
      })),
    });
    const verdictWith = (...args) =>
      judge('Paraben-free', trailing('Urea'), withName(...args)).verdict;
    expect(verdictWith('Mcthylparab')).toBe('unclear');
    expect(verdictWith('Xqzvw', true)).toBe('unclear');
    expect(verdictWith('Zorbitex Gel')).toBe('consistent');
  });
});
