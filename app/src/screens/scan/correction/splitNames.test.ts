import { expect, it } from 'vitest';
import { splitNames } from './splitNames.ts';

it.each([
  [' Glycerin ,Parfum; ', ['Glycerin', 'Parfum']],
  ['1,2-Hexanediol', ['1,2-Hexanediol']],
  ['Ceteareth-20, 1,2-Hexanediol', ['Ceteareth-20', '1,2-Hexanediol']],
  ['Aqua (Water, Eau), Urea', ['Aqua (Water, Eau)', 'Urea']],
])('splits %j', (typed, names) => expect(splitNames(typed)).toEqual(names));
