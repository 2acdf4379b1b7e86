import { addDays } from '@dewprint/core/calendar';
import { parseLabelText } from '@dewprint/server/domain/label/index.ts';
import { buildReport } from '@dewprint/server/domain/report/index.ts';
import { describe, expect, it } from 'vitest';
import {
  contextOf,
  leading,
  reportOn,
  sample,
  score,
  SENSITIVE,
  subScore,
  TODAY,
  trailing,
} from './support.ts';

const RETINOL = `Night Serum\n${leading('Retinol')}`;
const ACID = `Toner\n${leading('Glycolic Acid')}`;
const morning = ['Sunscreen'];

describe('a typed step', () => {
  const fitBeside = (...evening) => score('routineFit', RETINOL, { morning, evening });

  it.each([
    'Glycolic toner',
    'BHA 2%',
    '2% BHA liquid',
    'AHA/BHA pads',
    'salicylic acid',
    'Acid toner',
    'My acid serum',
    'Acide glycolique',
    'Exfoliant',
    'Chemical peel',
    'Benzoyl peroxide 5%',
    'BP gel',
    'Retin-A',
    'tret',
    'Differin',
    'Retinaldehyde cream',
    'Retinoic acid',
    'Rétinol',
    'Night cream with retinol',
    'Oil-free retinol gel',
    'No7 retinol',
  ])('“%s” clashes with a retinol', (name) => {
    expect(fitBeside(name)).toBeLessThan(fitBeside() - 25);
  });

  it.each([
    'Hyaluronic acid serum',
    'Amino acid toner',
    'Azelaic acid',
    'Niacinamide',
    'Bakuchiol (retinol alternative)',
    'Moisturiser, no retinol',
    'Toner without glycolic acid',
    'AHA/BHA-free toner',
    'Salicylic acid face wash',
    'Peel-off mask',
    'Cream for peeling skin',
  ])('“%s” does not', (name) => {
    expect(fitBeside(name)).toBe(fitBeside());
  });

  it.each([
    'SPF50+',
    'Sun cream',
    'Moisturiser with SPF 30',
    'Sonnencreme',
    'Crème solaire',
    'Protector solar',
  ])('“%s” is a sunscreen', (name) => {
    expect(score('routineFit', RETINOL, { morning: [name] })).toBe(fitBeside());
  });

  it('stops counting once it has ended', () => {
    const context = contextOf({ morning, evening: ['Glycolic toner'] });
    const steps = context.steps.map((step) =>
      step.slot === 'evening' ? { ...step, endedOn: addDays(TODAY, -1) } : step,
    );
    const { subScores } = buildReport('scan', parseLabelText(RETINOL).label, { ...context, steps });
    expect(subScores).toContainEqual(subScore('routineFit', RETINOL, { morning }));
  });
});

describe('a journal note', () => {
  const after = (note) => score('irritation', ACID, { journal: [{ kind: 'breakout', note }] });

  it.each([
    'STINGING',
    'It burns',
    'flaky round the nose',
    'No spots, but very red',
    'Has not stopped peeling',
  ])('“%s” makes an acid count for more', (note) => expect(after(note)).toBeLessThan(after('')));

  it.each([
    'No stinging or peeling',
    'Didn’t sting',
    'not red at all',
    'The itching has stopped',
    'Testing an interesting cream',
  ])('“%s” does not', (note) => expect(after(note)).toBe(after('')));
});

describe('a product linked to a journal entry', () => {
  const text = sample('barrierCream');
  const linked = (kind, daysAgo = 2) => ({
    morning,
    journal: [{ kind, daysAgo, scanIds: ['barrierCream'] }],
  });

  it('fits no routine after a reaction, even one that lacks its kind', () => {
    expect(score('routineFit', text, { morning })).toBeGreaterThan(90);
    expect(score('routineFit', text, linked('reaction'))).toBeLessThan(40);
  });

  it('is not called mild after a reaction', () => {
    const { subScores } = reportOn(text, { ...linked('reaction'), profile: SENSITIVE });
    expect(JSON.stringify(subScores)).not.toMatch(/mild enough|No common irritant/);
  });

  it('loses acne fit after a breakout', () => {
    expect(subScore('acneFit', text, linked('breakout')).reason).toContain(
      'linked a recent breakout',
    );
  });

  it.each(['reaction', 'breakout', 'drySpell'])('is unmoved by a %s of 30 days ago', (kind) => {
    expect(reportOn(text, linked(kind, 30))).toEqual(reportOn(text, { morning }));
  });
});

it.each(['Eye Cream', 'Body Lotion', 'Lip Balm SPF 30'])(
  'does not let %s fill a gap in face care',
  (name) => {
    const text = `${name}\n${leading('Zinc Oxide')}`;
    expect(subScore('routineFit', text, { morning: ['Cleanser'] }).reason).toMatch(
      /^No clash found/,
    );
  },
);

it('credits neither a clay mask with hydration nor a scrub with mildness', () => {
  const user = { profile: { goals: ['hydration'] } };
  expect(reportOn(`Clay Mask\n${leading('Kaolin')}`, user).verdict).not.toContain('serves');
  expect(reportOn(`Face Scrub\n${leading('Pumice, Decyl Glucoside')}`).verdict).not.toContain(
    'mildly',
  );
});

it('keeps bad and worse apart at the bottom of the scale', () => {
  const perfumed = 'Parfum, Linalool, Limonene, Citral, Geraniol';
  const journal = [{ kind: 'reaction', severity: 5, note: 'Stinging' }];
  const [bad, worse, worst] = [
    score('irritation', trailing(perfumed), { profile: SENSITIVE }),
    score('irritation', leading(`Alcohol Denat., Menthol, ${perfumed}`), { profile: SENSITIVE }),
    score('irritation', leading(`Alcohol Denat., Menthol, ${perfumed}`), {
      profile: SENSITIVE,
      journal,
    }),
  ];
  expect(bad).toBeGreaterThan(Math.max(25, worse));
  expect(worse).toBeGreaterThan(worst);
  expect(worst).toBeGreaterThan(0);
});

describe('whether a product is rinsed off', () => {
  const alertsFor = (prose) => reportOn(`${prose}\n${trailing('Methylisothiazolinone')}`).alerts;

  it.each([
    'Foaming Cleanser',
    'Shower Gel',
    'Clay Mask\nLeave on for 10 minutes, then rinse.',
    'Hydrating Cream Mask\nApply, leave on skin for 5 minutes and rinse off.',
    'Face Scrub',
    'Gel nettoyant',
  ])('%j is', (prose) => expect(alertsFor(prose)).toEqual([]));

  it.each([
    'Night Cream',
    'Micellar Water\nNo need to rinse.',
    'Cleansing Wipes',
    'Spot Treatment\nWash your face, rinse and pat dry before applying.',
    'Eye Treatment\nIn the event of contact with eyes, rinse well.',
    'Overnight Mask\nApply at bedtime and rinse off in the morning.',
  ])('%j is not', (prose) => expect(alertsFor(prose)).toHaveLength(1));
});

it.each([
  ['Retinol', 0.1, 1],
  ['Benzoyl Peroxide', 2.5, 10],
  ['Salicylic Acid', 0.5, 2],
  ['Lactic Acid', 5, 10],
  ['Ascorbic Acid', 5, 15],
  ['Retinal', 0.01, 0.1],
])('%s irritates less at a strength of %d than of %d', (name, low, high) => {
  const at = (percent) => score('irritation', leading(`${name} ${percent}%`));
  expect(at(high)).toBeLessThan(at(low));
});
