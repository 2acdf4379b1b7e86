import { expect, it } from 'vitest';
import type { Label } from '../label/index.ts';
import { applyChange, keepCorrections } from './corrections.ts';

/** A name that ends in a question mark was read with doubt. */
const labelOf = (...names: string[]): Label => ({
  ingredients: names.map((name) => ({
    name: name.replace('?', ''),
    doubtful: name.endsWith('?'),
    mayContain: false,
    drugActive: false,
    strength: null,
  })),
  read: 'partial',
  gaps: ['The end looks cut off.'],
  prose: '',
  productName: 'Cream',
  category: 'moisturizer',
  container: 'jar',
});
const namesOf = ({ ingredients }: Label) => ingredients.map(({ name }) => name);

function readAgain(first: Label, changes: object[], second: Label) {
  const { label, corrections } = changes.reduce(
    (state, change) => applyChange(state.label, state.corrections, change),
    { label: first, corrections: {} },
  );
  return keepCorrections(second, label, corrections);
}

it('mends the same misreading again, in its place', () => {
  const first = labelOf('Aqua', 'Lxnxlxn?', 'Glycerin');
  const second = labelOf('Aqua', 'Lxnxlxn?', 'Glycerin', 'Parfum');
  const changes = [{ ingredients: ['Aqua', 'Lanolin', 'Glycerin'] }, {}];
  expect(namesOf(readAgain(first, changes, second))).toEqual([
    'Aqua',
    'Lanolin',
    'Glycerin',
    'Parfum',
  ]);
});

it('does not double an added name that is now read', () => {
  const changes = [{ ingredients: ['Aqua', 'fragrance'] }];
  const label = readAgain(labelOf('Aqua'), changes, labelOf('Aqua', 'Parfum'));
  expect(namesOf(label)).toEqual(['Aqua', 'Parfum']);
});

it('brings back a removed name that is now read clearly, and judges completeness afresh', () => {
  const changes = [{ ingredients: ['Aqua'], complete: true }];
  const label = readAgain(labelOf('Aqua', 'Linalool?'), changes, labelOf('Aqua', 'Linalool'));
  expect(namesOf(label)).toEqual(['Aqua', 'Linalool']);
  expect(label.read).toBe('partial');
});

it('remembers a container that the user cleared', () => {
  const changes = [{ container: null }, { category: 'serum' }];
  expect(readAgain(labelOf('Aqua'), changes, labelOf('Aqua'))).toMatchObject({
    container: null,
    category: 'serum',
  });
});
