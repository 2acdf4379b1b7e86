import { expect, it } from 'vitest';
import { inMixedCase } from './inMixedCase.ts';

it.each([
  'Aqua/Water/Eau',
  'Oryza Sativa (Rice) Bran Oil',
  'PEG-100 Stearate',
  'DMDM Hydantoin',
  'Ceramide EOP',
  'BHT',
  'Titanium Dioxide (CI 77891)',
  'C12-15 Alkyl Benzoate',
])('restores %s from capitals', (name) => {
  expect(inMixedCase(name.toUpperCase())).toBe(name);
});

it.each(['sodium hyaluronate', 'ZQXVANE'])('leaves %s as printed', (name) => {
  expect(inMixedCase(name)).toBe(name);
});
