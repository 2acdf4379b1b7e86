import { GOALS, SENSITIVITIES, SKIN_TYPES } from '@dewprint/core/records';
import { CONTAINERS, overallScore, reportSchema } from '@dewprint/core/report';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  BASE,
  leading,
  PRODUCTS,
  reportOn,
  sample,
  score,
  SENSITIVE,
  subScore,
  trailing,
} from './support.ts';

const PLAIN = `Ingredients: ${BASE}`;

const factorsIn = (...args) => JSON.stringify(subScore(...args).factors);

describe('any report', () => {
  const names = [...new Set(PRODUCTS.flatMap(({ ingredients }) => ingredients))];
  const list = fc
    .shuffledSubarray(names, { minLength: 3, maxLength: 30 })
    .map((it) => it.join(', '));
  const profile = fc.record({
    skinType: fc.constantFrom(...SKIN_TYPES),
    sensitivity: fc.constantFrom(...SENSITIVITIES),
    goals: fc.subarray([...GOALS]),
  });
  const label = fc.record({
    container: fc.constantFrom(null, ...CONTAINERS),
    category: fc.constantFrom('cleanser', 'serum', 'sunscreen'),
    read: fc.constantFrom('complete', 'partial'),
    prose: fc.constantFrom('', 'Gentle, brightening and oil-free. Reef safe. SPF 30'),
  });
  const always = (check) =>
    fc.assert(fc.property(list, profile, label, check), { seed: 4, numRuns: 80 });

  it('has factors that add up, and calm words', () =>
    always((text, profile, changes) => {
      const user = { profile, evening: ['retinolSerum'] };
      const report = reportSchema.parse(reportOn(`Ingredients: ${text}`, user, changes));
      const listed = report.ingredients.map(({ name }) => name);
      for (const { score, factors } of report.subScores) {
        expect(factors.reduce((sum, { points }) => sum + points, 0)).toBe(score ?? 0);
        expect(listed).toEqual(expect.arrayContaining(factors.flatMap((it) => it.ingredients)));
      }
      expect(report.overall).toBe(overallScore(report.subScores));
      expect(JSON.stringify(report)).not.toMatch(/\b(safe|toxic|clean|undefined|NaN)\b/i);
    }));

  it('is scored alike whatever the user avoids', () =>
    always((text, profile, changes) => {
      const scoresFor = (avoidances) =>
        reportOn(`Ingredients: ${text}`, { profile: { ...profile, avoidances } }, changes)
          .subScores;
      expect(scoresFor(['fragrance', 'acid', 'aqua'])).toEqual(scoresFor([]));
    }));

  it('is harder on fragrance for highly sensitive skin', () =>
    always((text, { skinType }, changes) => {
      const irritationFor = (profile) =>
        score('irritation', `Ingredients: ${text}, Parfum`, { profile }, changes);
      expect(irritationFor({ skinType, sensitivity: 'high' })).toBeLessThan(
        irritationFor({ sensitivity: 'low' }),
      );
    }));
});

describe('amounts', () => {
  it('weighs a name near the top, and raises no alarm over a trace', () => {
    expect(score('irritation', leading('Alcohol Denat.'))).toBeLessThan(80);
    for (const name of ['Alcohol Denat.', 'Lactic Acid', 'Sodium Hydroxide']) {
      expect(score('irritation', trailing(name))).toBe(score('irritation', PLAIN));
    }
    expect(score('acneFit', trailing('Cocos Nucifera Oil'))).toBe(score('acneFit', PLAIN));
  });

  it('reads nothing into a place in an alphabetical list', () => {
    const rest = 'Butylene Glycol, Carbomer, Dimethicone, Glycerin, Panthenol, Squalane';
    expect(score('irritation', `Ingredients: Alcohol Denat., ${rest}, Water`)).toBeGreaterThan(
      score('irritation', `Ingredients: Alcohol Denat., Water, Urea, ${rest}, Betaine`),
    );
  });

  it('uses a strength from the list or from the name', () => {
    const at = (percent) => score('irritation', leading(`Glycolic Acid ${percent}%`));
    expect(at(10)).toBeLessThan(at(4));
    expect(score('irritation', `Glycolic Acid 4% Toner\n${leading('Glycolic Acid')}`)).toBe(at(4));
    expect(score('irritation', `100% pure retinol\n${trailing('Retinol')}`)).toBe(
      score('irritation', trailing('Retinol')),
    );
  });

  it('counts a rinse-off product for less, but not for an eye warning', () => {
    const withProse = (prose) =>
      score('irritation', trailing('Parfum'), {}, { category: 'treatment', prose });
    expect(withProse('Leave on for ten minutes, then rinse.')).toBeGreaterThan(withProse(''));
    expect(withProse('If it gets into your eyes, rinse with water.')).toBe(withProse(''));
    expect(withProse('Rinse well if it gets into the eyes.')).toBe(withProse(''));
    expect(withProse('Apply after your face wash. Do not rinse.')).toBe(withProse(''));
  });
});

describe('safety', () => {
  it('puts one serious concern above any number of mild ones', () => {
    const mild =
      'Parfum, Linalool, Limonene, Citral, Geraniol, Eugenol, Cinnamal, Lanolin, DMDM Hydantoin, Propolis Extract, Retinol, Citrus Limon Peel Oil';
    expect(reportOn(trailing(mild), { profile: SENSITIVE }).alerts).toEqual([]);
    expect(score('safety', trailing(mild), { profile: SENSITIVE })).toBeGreaterThan(
      score('safety', trailing('Isobutylparaben')),
    );
  });

  it.each(['Butylphenyl Methylpropional', 'Hydroquinone', 'Methylisothiazolinone'])(
    'puts %s at the top',
    (name) => {
      const { alerts, verdict } = reportOn(trailing(name));
      expect(alerts).toEqual([expect.stringContaining(name)]);
      expect(verdict).toContain(name);
    },
  );

  it.each([
    'Lyral',
    'Parfum (Linalool, Butylphenyl Methylpropional)',
    'Sodium Isobutylparaben',
    'Mercuric Iodide',
    'Lead Acetate',
    'Sodium Perborate',
    'Hexachlorophene',
    'Theophylline',
    'CI 45170',
    'Colloidal Gold (nano)',
    'Tretinoin',
    'Dexamethasone',
    'Progesterone',
    'Hydrocortisone',
    'Lidocaine HCl',
  ])('raises an alert over %s', (name) => {
    expect(reportOn(trailing(name)).alerts).toEqual([expect.stringMatching(/^The EU/)]);
    expect(score('safety', trailing(name))).toBeLessThanOrEqual(50);
  });

  it.each([
    'Petrolatum',
    'Paraffinum Liquidum',
    'Citrus Limon Peel Oil',
    'Cyclomethicone',
    'Colloidal Gold',
    'Zinc Oxide (nano)',
    'Boron Nitride',
    'Calcium Sodium Borosilicate',
    'Benzophenone-4',
    'Styrene/Acrylates Copolymer',
    'Ethylhexyl Dimethyl PABA',
    'Adipic Acid/Diethylene Glycol/Glycerin',
    'Triethanolamine',
    't-Butyl Hydroquinone',
    'CI 14700',
  ])('raises no alert over %s', (name) => {
    expect(reportOn(leading(name)).alerts).toEqual([]);
  });

  it('raises no alert over a rinse-off preservative in a wash', () => {
    expect(reportOn(sample('foamingWash')).alerts).toEqual([]);
  });

  it('does not vouch for names that it does not know', () => {
    expect(subScore('safety', trailing('Dimorpholinopyridazinone')).reason).toContain('recognised');
  });
});

describe('the profile', () => {
  it('sets apart a bland cream and a perfumed one for sensitive skin', () => {
    const [bland, perfumed] = ['barrierCream', 'roseCream'].map((key) =>
      reportOn(sample(key), { profile: SENSITIVE }),
    );
    expect(bland.overall - perfumed.overall).toBeGreaterThanOrEqual(30);
    expect(bland.verdict).toMatch(/^A good match for your highly sensitive skin/);
    expect(perfumed.verdict).toMatch(/^Probably too harsh/);
  });

  it('weighs pore-clogging for acne-prone skin, but never heavily', () => {
    const prone = { profile: { skinType: 'oily', goals: ['acne'] } };
    const clogging = leading('Isopropyl Myristate, Isopropyl Palmitate, Myristyl Myristate');
    expect(score('acneFit', clogging, prone)).toBeLessThan(score('acneFit', clogging));
    expect(score('acneFit', clogging, prone)).toBeGreaterThanOrEqual(50);
    expect(score('acneFit', sample('spotGel'), prone)).toBeGreaterThan(90);
  });

  it('rewards a formula that serves a goal, and says which ingredient does', () => {
    const user = { profile: { goals: ['brightening'] } };
    const text = sample('vitaminCSerum');
    expect(score('ingredientQuality', text, user)).toBeGreaterThan(
      score('ingredientQuality', text),
    );
    expect(reportOn(text, user).ingredients[1]).toMatchObject({
      key: true,
      forYou: 'Works towards your brightening goal.',
    });
  });

  it('does not credit an alcohol toner with hydration', () => {
    const user = { profile: { goals: ['hydration'] } };
    expect(factorsIn('ingredientQuality', leading('Alcohol Denat.'), user)).not.toContain('Serves');
  });
});

describe('what cannot be judged', () => {
  it('has no score, and says what would give it one', () => {
    const unjudged = reportOn(PLAIN).subScores.filter(({ score }) => score === null);
    expect(unjudged.map(({ reason }) => reason)).toEqual([
      expect.stringContaining('container'),
      expect.stringContaining('front of the pack'),
      expect.stringContaining('Routines'),
    ]);
  });

  it('never lets a partial read outscore the whole list', () => {
    const partial = reportOn(PLAIN, {}, { read: 'partial' });
    expect(partial.overall).toBeLessThan(reportOn(PLAIN).overall);
    expect(partial.verdict).toMatch(/^From the part that was read/);
  });
});

it('weighs the container against what the formula needs', () => {
  const packed = (text, container) => score('packaging', text, {}, { container });
  expect(packed(trailing('Retinol'), 'jar')).toBeLessThan(40);
  expect(packed(trailing('Retinol'), 'airless')).toBe(100);
  expect(packed(PLAIN, 'jar')).toBeGreaterThanOrEqual(70);
});

describe('routine fit', () => {
  const morning = ['mineralSunscreen'];
  const fit = (key, user) => subScore('routineFit', sample(key), { morning, ...user });

  it('sees clashes with scanned and typed steps, from evening through the night', () => {
    const alone = fit('retinolSerum', {}).score;
    expect(fit('retinolSerum', { evening: ['acidPeel'] }).score).toBeLessThan(alone - 25);
    expect(fit('retinolSerum', { night: ['AHA toner'] }).reason).toContain('AHA toner');
    expect(fit('retinolSerum', { night: ['Tretinoin 0.05%'] }).reason).toContain('doubles');
    expect(fit('retinolSerum', { night: ['Retinol-free cream'] }).score).toBe(alone);
  });

  it('puts a serious clash in the verdict', () => {
    const { verdict } = reportOn(sample('retinolSerum'), { morning, night: ['AHA toner'] });
    expect(verdict).toContain('clashes with AHA toner');
  });

  it('does not set a product against its own step', () => {
    expect(fit('retinolSerum', { evening: ['retinolSerum'] })).toEqual(fit('retinolSerum', {}));
  });

  it('sees a gap filled, and sunscreen that is missing', () => {
    const noSunscreen = { morning: ['gentleCleanser'] };
    expect(fit('drugFactsSunscreen', noSunscreen).score).toBe(100);
    expect(fit('drugFactsSunscreen', {}).score).toBeLessThan(80);
    expect(fit('acidPeel', noSunscreen).reason).toContain('no sunscreen');
  });

  it.each([
    ['mineralSunscreen', {}, 'morning'],
    ['vitaminCSerum', {}, 'morning'],
    ['retinolSerum', {}, 'evening'],
    ['retinolSerum', { night: ['barrierCream'] }, 'night'],
    ['spotGel', { evening: ['retinolSerum'] }, 'morning'],
  ])('puts %s with %j in the %s', (key, user, slot) => {
    expect(reportOn(sample(key), user).bestSlot).toBe(slot);
  });
});

describe('the journal', () => {
  const peelWith = (...journal) => score('irritation', leading('Glycolic Acid 7%'), { journal });

  it('counts recent trouble and what its notes say', () => {
    const dry = { kind: 'drySpell' };
    expect(peelWith(dry)).toBeLessThan(peelWith());
    expect(peelWith({ ...dry, note: 'Stinging and peeling' })).toBeLessThan(peelWith(dry));
    expect(peelWith({ ...dry, note: 'No stinging' })).toBe(peelWith(dry));
    expect(peelWith({ ...dry, daysAgo: 30 })).toBe(peelWith());
    expect(peelWith({ kind: 'goodDay' })).toBe(peelWith());
  });

  it('favours a bland cream in a dry spell, and a light one during breakouts', () => {
    const after = (kind, key) => reportOn(sample(key), { journal: kind ? [{ kind }] : [] }).overall;
    expect(after('drySpell', 'barrierCream')).toBeGreaterThanOrEqual(after(null, 'barrierCream'));
    expect(score('acneFit', sample('roseCream'), { journal: [{ kind: 'breakout' }] })).toBeLessThan(
      score('acneFit', sample('roseCream')),
    );
  });

  it('names what is shared with a product linked to a reaction, but not water', () => {
    const user = { journal: [{ kind: 'reaction', scanIds: ['lavenderCream'] }] };
    const { factors } = subScore('irritation', trailing('Linalool'), user);
    expect(factors).toContainEqual(
      expect.objectContaining({
        ingredients: ['Linalool'],
        because: expect.stringContaining('Lavender Night Cream'),
      }),
    );
    expect(score('irritation', PLAIN, user)).toBe(score('irritation', PLAIN));
    expect(reportOn(sample('lavenderCream'), user).alerts).toHaveLength(1);
  });
});
