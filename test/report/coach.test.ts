import { acceptSuggestion } from '@dewprint/core/coach';
import { ENTRY_KINDS, GOALS, SENSITIVITIES, SKIN_TYPES } from '@dewprint/core/records';
import { stepsInSlot } from '@dewprint/core/routine';
import { suggestChanges } from '@dewprint/server/domain/coach/suggestChanges.ts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { contextOf, PRODUCTS, TODAY } from './support.ts';

const SOUND = { morning: ['SPF 50'], evening: ['Face wash', 'Moisturiser'] };

const advise = (context, history = {}) =>
  suggestChanges(context, { userId: 'user', suggestions: [], unsuited: [], ...history });
const suggestionsFor = (user, history) => advise(contextOf({ ...SOUND, ...user }), history);
const textsFor = (...args) => suggestionsFor(...args).map(({ text }) => text);

function accept(steps, suggestion) {
  const { changed = [] } = acceptSuggestion(suggestion, steps, TODAY);
  return [...steps.filter(({ id }) => !changed.some((step) => step.id === id)), ...changed];
}

describe('the coach', () => {
  it.each([
    [{}, []],
    [{ morning: [] }, ['Add a sunscreen (SPF 30 or higher) to your morning routine']],
    [{ morning: [], night: ['Sun cream'] }, ['Move Sun cream to your morning routine']],
    [{ morning: ['Retinol serum', 'SPF 50'] }, ['Move Retinol serum to your evening routine']],
    [
      { evening: ['Night cream', 'Cleanser'] },
      ['Use Cleanser before Night cream in your evening routine'],
    ],
    [{ morning: ['SPF 50', 'Toner', 'Day cream'] }, ['Use SPF 50 last in your morning routine']],
    [{ evening: ['Cleanser', 'Moisturiser', 'Retinol serum'] }, []],
    [{ night: ['Glycolic toner', 'BHA liquid'] }, ['Take BHA liquid out of your night routine']],
    [
      { night: ['Retinol', 'Benzoyl peroxide gel'] },
      ['Move Benzoyl peroxide gel to your morning routine'],
    ],
    [
      { morning: ['Lip balm SPF 15'] },
      ['Add a sunscreen (SPF 30 or higher) to your morning routine'],
    ],
    [{ night: ['Hand cream', 'Serum', 'Lip balm SPF 15'] }, []],
    [{ night: ['Gua sha', 'Drink water'] }, []],
    [{ profile: { goals: ['brightening'] } }, ['Add a niacinamide serum to your evening routine']],
  ])('answers %j with %j', (user, texts) => {
    expect(textsFor(user)).toEqual(texts);
  });

  it('gives reasons from the user’s own journal and profile', () => {
    const [reacted, avoided] = suggestionsFor({
      profile: { avoidances: ['sulfates'] },
      evening: ['foamingWash', 'roseCream'],
      journal: [{ kind: 'reaction', scanIds: ['roseCream'] }],
    });
    expect(reacted).toMatchObject({ action: 'remove', stepId: 'evening-1', rank: 0 });
    expect(reacted.reason).toContain('1 reaction');
    expect(avoided.reason).toContain('Sodium Lauryl Sulfate');

    const journal = [{ kind: 'drySpell' }, { kind: 'drySpell' }];
    expect(suggestionsFor({ evening: ['Face wash'], journal })[0].reason).toContain('2 dry spells');
  });

  it('does not leave the mornings bare when a sunscreen has to go', () => {
    const journal = [{ kind: 'reaction', scanIds: ['mineralSunscreen'] }];
    const [{ reason }] = suggestionsFor({ morning: ['mineralSunscreen'], journal });
    expect(reason).toContain('another sunscreen');
  });

  it('does not speak of one product as two', () => {
    const [{ reason }] = suggestionsFor({ morning: ['spotGel', 'SPF 50'], night: ['spotGel'] });
    expect(reason).toContain('once a day');
  });

  it('does not drop a product over letters that merely match', () => {
    const user = { profile: { avoidances: ['alcohol'] }, night: ['barrierCream'] };
    expect(textsFor(user)).toEqual([]);
  });

  it('proposes a scanned product, unless the user avoids it or ever reacted to it', () => {
    const user = { morning: [], shelf: ['mineralSunscreen'] };
    const proposed = (...args) => suggestionsFor(...args)[0];
    expect(proposed(user).scanId).toBe('mineralSunscreen');
    expect(proposed({ ...user, profile: { avoidances: ['silicones'] } }).scanId).toBeNull();
    const earlierScan = { ...PRODUCTS.find(({ id }) => id === 'mineralSunscreen'), id: 'earlier' };
    expect(proposed(user, { unsuited: [earlierScan] }).scanId).toBeNull();
    expect(
      proposed({ morning: [], profile: { avoidances: ['chemical sunscreens'] } }).name,
    ).toMatch(/^Mineral/);
  });

  it('leaves a prescription alone, and changes what clashes with it', () => {
    expect(textsFor({ morning: ['Tretinoin 0.05%', 'SPF 50'] })).toEqual([]);
    expect(textsFor({ night: ['Retinol serum', 'Differin'] })).toEqual([
      'Take Retinol serum out of your night routine',
    ]);
  });

  it('keeps a dismissed suggestion away, and brings an accepted one back if the need returns', () => {
    const user = { morning: [] };
    const [{ id }] = suggestionsFor(user);
    expect(suggestionsFor(user, { suggestions: [{ id, status: 'dismissed' }] })).toEqual([]);
    const [again] = suggestionsFor(user, { suggestions: [{ id, status: 'accepted' }] });
    expect(again.id).not.toBe(id);
  });

  it('runs out of changes when everything is accepted, without undoing its own advice', () => {
    const keys = PRODUCTS.map(({ id }) => id);
    const prescriptions = ['Tretinoin cream', 'Duac gel'];
    const typed = ['Retinol SPF 30', 'AHA toner', 'BHA', 'Scrub', 'Vitamin C', 'Cleanser', 'Mask'];
    const slot = fc.array(fc.constantFrom(...keys, ...typed, ...prescriptions), { maxLength: 6 });
    const entry = fc.record({
      kind: fc.constantFrom(...ENTRY_KINDS),
      note: fc.constantFrom('', 'stinging'),
      scanIds: fc.subarray(keys, { maxLength: 1 }),
    });
    const users = fc.record({
      profile: fc.record({
        skinType: fc.constantFrom(...SKIN_TYPES),
        sensitivity: fc.constantFrom(...SENSITIVITIES),
        goals: fc.subarray([...GOALS]),
        avoidances: fc.subarray(['fragrance', 'niacinamide', 'zinc oxide']),
      }),
      journal: fc.array(entry, { maxLength: 4 }),
      shelf: fc.subarray(keys),
      morning: slot,
      evening: slot,
      night: slot,
    });

    fc.assert(
      fc.property(users, fc.boolean(), (user, lastFirst) => {
        const context = contextOf(user);
        const own = context.steps.filter(({ name }) => !prescriptions.includes(name));
        const accepted = [];
        let open = advise(context);
        for (let round = 0; open.length && round < 12; round++) {
          context.steps = (lastFirst ? open.toReversed() : open).reduce(accept, context.steps);
          accepted.push(...open.map((suggestion) => ({ ...suggestion, status: 'accepted' })));
          open = advise(context, { suggestions: accepted });
        }
        expect(open).toEqual([]);
        const moved = accepted.filter(({ action }) => action === 'remove' || action === 'swapSlot');
        expect(own.map(({ id }) => id)).toEqual(
          expect.arrayContaining(moved.map((it) => it.stepId)),
        );
      }),
      { seed: 8, numRuns: 120 },
    );
  });
});

describe('accepting', () => {
  const context = contextOf({ morning: ['Retinol'], evening: ['Cream', 'Cleanser'] });
  const [add, swap, reorder] = advise(context);
  const namesIn = (steps, slot) => stepsInSlot(steps, slot, TODAY).map(({ name }) => name);
  const without = (id) => context.steps.filter((step) => step.id !== id);

  it('adds one step, however often and on however many phones', () => {
    const once = accept(context.steps, add);
    expect(namesIn(once, 'morning')).toEqual(['Retinol', add.name]);
    expect(accept(once, add)).toEqual(once);
    expect(accept(context.steps, add)).toEqual(once);
  });

  it('moves and reorders', () => {
    const steps = [reorder, swap].reduce(accept, context.steps);
    expect(namesIn(steps, 'evening')).toEqual(['Cleanser', 'Cream', 'Retinol']);
  });

  it('explains when the routine has moved on', () => {
    const reasonFor = (suggestion, steps) => acceptSuggestion(suggestion, steps, TODAY).reason;
    expect(reasonFor(swap, without(swap.stepId))).toContain('no longer');
    expect(reasonFor(swap, accept(context.steps, swap))).toContain('already in your evening');
    expect(reasonFor(reorder, without(reorder.beforeStepId))).toContain('steps have changed');
    expect(reasonFor(add, accept(context.steps, { ...add, id: 'by-hand' }))).toContain('already');
  });
});
