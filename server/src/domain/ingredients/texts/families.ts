import type { Family } from '@dewprint/core/ingredients';

/** The usual cautions, added to the text of every member so that none can be left out. */
export const FAMILY_CAUTIONS: readonly (readonly [Family, string])[] = [
  ['banned', 'It is not allowed in skincare sold in the EU.'],
  ['rinseOffOnly', 'The EU allows it only in products that are rinsed off.'],
  ['medicine', 'The EU treats it as a medicine.'],
  ['prescription', 'It needs a prescription in many countries.'],
  ['formaldehydeReleaser', 'Avoid it if you are allergic to formaldehyde.'],
  ['fragranceAllergen', 'It is among the fragrance allergens that EU labels must name.'],
  ['sunSensitising', 'It can make skin burn more easily, so wear sunscreen by day.'],
  ['phototoxic', 'Unless purified, it can react with sunlight when left on the skin.'],
  [
    'pregnancyCaution',
    'It is usually avoided in pregnancy: ask a doctor or midwife if that applies to you.',
  ],
  ['lanolin', 'Avoid it if you are allergic to lanolin.'],
  ['treeNut', 'It comes from a tree nut, and unrefined grades can hold nut protein.'],
  ['peanut', 'It comes from the peanut, and unrefined grades can hold peanut protein.'],
  ['compositae', 'It comes from the daisy family, in case you are allergic to those plants.'],
];
