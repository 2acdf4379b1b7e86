import { familiesOf, identify } from '@dewprint/core/ingredients';
import type { Label } from '#server/domain/label/types.ts';
import { foldProse, phrase } from '../prose.ts';
import { withAdvertisedStrengths } from './advertisedStrengths.ts';
import { withAmounts } from './amounts.ts';
import { coversTheFace, isRinsedOff } from './exposure.ts';
import type { Formula } from './formula.ts';

const STATES_SPF = phrase('(spf|fps|lsf) \\d');

export function readFormula(label: Omit<Label, 'gaps' | 'container'>): Formula {
  const { category, read } = label;
  const name = foldProse(label.productName);
  const text = `${name}.\n${foldProse(label.prose)}`;
  const identified = label.ingredients.map((listed) => ({
    identity: identify(listed.name),
    families: familiesOf(listed.name),
    ...listed,
  }));
  return {
    components: withAmounts(withAdvertisedStrengths(identified, text), name),
    category,
    read,
    rinseOff: isRinsedOff(category, name, text),
    wholeFace: coversTheFace(name),
    sunscreen: category === 'sunscreen' || STATES_SPF.test(name),
  };
}
