import { careFor, currentCare, symptomsOf } from '@dewprint/core/insights';
import { expect, it } from 'vitest';
import { logged, TODAY } from './support.ts';

const levelOf = (more, kind = 'reaction') => careFor(logged(0, kind, more), [])?.level;

it.each([
  'My lips are SWOLLEN',
  'eyelids puffed up overnight',
  'Can’t breathe properly',
  'cant breath',
  'hard to swallow',
  'a bit short of breath',
  'breathing is difficult',
  'wheezy',
  'throat feels tight',
  'no itching but swelling',
  'no make-up today, face swelled',
  'not sure why my eyes are swollen',
  'never had swelling like this',
  'it hasn’t stopped swelling',
  'the swelling has gone to my neck',
  'swelling has not gone',
  `no ${'or '.repeat(150)}so much fresh swelling`,
])('urges help for the note "%s"', (note) => {
  expect(levelOf({ note, severity: 1 })).toBe('urgent');
});

it.each([
  'No swelling or trouble breathing',
  'itchy, not swollen',
  'didn’t have any swelling',
  'The swelling has gone.',
  'letting my skin breathe',
  'cheeks feel tight',
  'been using this serum for two weeks',
])('raises no alarm for the note "%s"', (note) => {
  expect(levelOf({ note })).toBeUndefined();
});

it.each([
  [{ symptoms: ['swelling'] }, 'urgent'],
  [{ symptoms: ['troubleBreathing'], note: 'no trouble breathing' }, 'urgent'],
  [{ severity: 4 }, 'professional'],
  [{ severity: 3 }, undefined],
  [{ symptoms: ['blisters'] }, 'professional'],
  [{ note: 'It is oozing' }, 'professional'],
  [{ note: 'Won’t go away' }, 'professional'],
  [{ note: 'I have had this for three weeks' }, 'professional'],
])('answers %j with %s', (more, level) => expect(levelOf(more)).toBe(level));

it('notices a reaction that persists through unlogged days, but not across a good one', () => {
  const flare = [logged(6, 'reaction'), logged(3, 'reaction'), logged(0, 'reaction')];
  expect(currentCare(flare, TODAY).detail).toContain('This reaction has lasted 7 days');
  expect(currentCare([...flare, logged(2, 'goodDay')], TODAY)).toBeNull();
  expect(currentCare([logged(30, 'reaction'), logged(0, 'reaction')], TODAY)).toBeNull();
});

it('lets urgent advice fade with time, and end with a good day', () => {
  const swollen = (age: number) => logged(age, 'reaction', { symptoms: ['swelling'] });
  expect(currentCare([swollen(1), logged(0, 'breakout')], TODAY).level).toBe('urgent');
  expect(currentCare([swollen(5)], TODAY).level).toBe('professional');
  expect(currentCare([swollen(9)], TODAY)).toBeNull();
  expect(currentCare([swollen(1), logged(0, 'goodDay')], TODAY)).toBeNull();
});

it('reads symptoms from chips and notes together', () => {
  const note = 'Stung after the glycolic peel; flaky, no redness';
  expect(symptomsOf({ note, symptoms: ['bumps'] })).toEqual(['stinging', 'peeling', 'bumps']);
  expect(symptomsOf({ note: 'Used a peel, drank red wine', symptoms: [] })).toEqual([]);
});
