import { identify } from '@dewprint/core/ingredients';
import { foldText } from '@dewprint/core/text';

const CUES = {
  food: /\b(?:nutrition(?:al)?|kcal|calories|servings?|carbohydrates?|saturate[sd]|per 100 ?g|(?:wheat|enriched) flour|noodles?|seasoning|flavou?r enhancers?|raising agents?|acidity regulators?|spices|cooking|boil(?:ing)?|refrigerated?|(?:corn|glucose) syrup|cheese|chicken|beef|carbonated|flavou?rings|(?:natural|artificial) flavou?rs?|cocoa mass|(?:whole|skimmed) milk|egg yolks?|contains? (?:traces|nuts|milk)|(?<=, |: )(?:sugar|salt|eggs?|onions?|garlic|flour|milk)(?= ?[,.]))\b/g,
  medicine:
    /\b(?:syrup|cough|dosage|doses?|tablets?|capsules?|teaspoon(?:ful)?s?|each \d+ ?ml|orally|supplement|daily value|expectorant|paracetamol|acetaminophen|ibuprofen|dextromethorphan|guai(?:f|ph)enesin)\b/g,
};
const ENOUGH_CUES = 2;
const EDIBLE =
  /water|aqua|glycer|acid|gum|oil|extract|starch|lecithin|ose$|sorb|sodium|potassium|calcium|butter|powder|caramel|tocopher|aroma|ci \d|dextrin|flour|propylene glycol|menthol|protein|gelatin|magnesium|caffeine/i;
const COSMETIC_NAMES_THAT_SETTLE_IT = 4;

/** Food and medicines have ingredient lists too, and share water, gums and acids with cosmetics. */
export function findOtherGoods(text: string, names: string[]): keyof typeof CUES | null {
  const cosmetic = names.filter((name) => !EDIBLE.test(identify(name)?.inci ?? 'water'));
  if (cosmetic.length >= COSMETIC_NAMES_THAT_SETTLE_IT) return null;
  const folded = foldText(text);
  const kinds = ['medicine', 'food'] as const;
  return kinds.find((kind) => new Set(folded.match(CUES[kind])).size >= ENOUGH_CUES) ?? null;
}
