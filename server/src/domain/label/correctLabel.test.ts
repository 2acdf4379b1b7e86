import { expect, test } from 'vitest';
import { correctLabel } from './correctLabel.ts';

const listed = (name, rest = {}) => ({
  name,
  doubtful: false,
  mayContain: false,
  drugActive: false,
  strength: null,
  ...rest,
});
const label = {
  ingredients: [
    listed('Avobenzone 8%', { drugActive: true, strength: 8 }),
    listed('Glycerin', { doubtful: true }),
    listed('Lmnene', { doubtful: true }),
  ],
  read: 'partial',
  gaps: ['The end of the list seems to be missing.'],
  prose: 'Oil-free',
  productName: 'Sunscreen',
  category: 'sunscreen',
  container: 'tube',
};

test('a refresh changes nothing', () => {
  expect(correctLabel(label, {})).toEqual(label);
});

test('edited names are taken as typed, and the read stays partial', () => {
  const corrected = correctLabel(label, {
    ingredients: ['Avobenzone 3%', 'Glycerin', 'Limonene, Linalool', '1,2-Hexanediol'],
  });
  expect(corrected.read).toBe('partial');
  expect(corrected.ingredients).toEqual([
    listed('Avobenzone 3%', { drugActive: true, strength: 3 }),
    listed('Glycerin', { doubtful: true }),
    listed('Limonene'),
    listed('Linalool'),
    listed('1,2-Hexanediol'),
  ]);
});

test('the word that the list is whole ends every doubt', () => {
  const corrected = correctLabel(label, { complete: true });
  expect(corrected).toMatchObject({ read: 'complete', gaps: [] });
  expect(corrected.ingredients.filter(({ doubtful }) => doubtful)).toEqual([]);
});

test('the category changes, and the container can be cleared', () => {
  const change = { category: 'serum', container: null };
  expect(correctLabel(label, change)).toEqual({ ...label, ...change });
});
