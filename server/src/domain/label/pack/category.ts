import { isInFamilies, type Family } from '@dewprint/core/ingredients';
import type { Category } from '@dewprint/core/records';
import { foldText } from '@dewprint/core/text';
import type { ListedIngredient } from '../types.ts';

type Cues = [Category, RegExp][];

/** In order of precedence: a "Moisturiser SPF 30" is a sunscreen, an "Acne Wash" a cleanser. */
const KIND_WORDS: Cues = [
  [
    'other',
    /\b(?:shampoo\w*|champu|sampon|conditioner|hair|deodorant|anti-?perspirant|toothpaste|mouthwash|mascara|lipstick|eau de (?:toilette|parfum)|shaving)\b/,
  ],
  [
    'sunscreen',
    /\b(?:spf ?\d+|sun ?(?:screen|block|cream|lotion|milk|fluid|stick|gel)|broad spectrum)\b/,
  ],
  [
    'cleanser',
    /\b(?:cleanser|cleansing|(?:face|facial|body|hand|foaming|acne|gel|daily) ?wash|soap(?![ -]free)|micellar|shower|scrub|make-?up remover|nettoyant|douche|ducha|dusch\w*)\b/,
  ],
  ['serum', /\b(?:serum|ampoule|essence|booster|concentrate|(?:face|facial) oil)\b/],
  [
    'treatment',
    /\b(?:treatment|peel(?! (?:oil|extract|here|off|back))|peeling (?:gel|solution)|exfoliant|exfoliator|exfoliating|mas(?:k|que)|toner|tonic|spot (?:gel|cream|corrector))\b/,
  ],
  [
    'moisturizer',
    /\b(?:moisturi[sz]er|cream|creme|crema|lotion|balm|body (?:butter|milk)|emulsion|ointment|water gel|eye gel)\b/,
  ],
];

const USE_WORDS: Cues = [
  ['sunscreen', /before sun exposure|helps prevent sunburn/],
  ['cleanser', /\blather\b|(?:wet|damp)[^.]{0,80}\brinse\b/],
];

/** Directions name other products: "after cleansing", "follow with a moisturiser and SPF 30". */
const MENTION_OF_ANOTHER =
  /\b(?:after|before|under|over|follow(?:ed)? (?:with|by)|(?:use|use of|using|wear|apply|with)\s(?:a|an|your)|recommend|(?:use|wear|apply|with)\s(?=sun|spf))[^.]{0,80}/g;

/** Acids and retinoids all tell the user to wear a sunscreen. */
const SUN_WARNING = /minimum\sspf|spf ?\d+\s(?:or|is)\b|sensitivity\sto/;

const LEADING_INGREDIENTS = 6;
const HAIR_OR_ORAL_CARE =
  /(?:behen|ce)trimonium chloride|amodimethicone|pyrithione|fluoride|chlorohydr(?:ate|ex)/i;

const firstCue = (cues: Cues, text: string) => cues.find(([, cue]) => cue.test(text))?.[0];

export const categoryOfName = (name: string): Category | undefined =>
  firstCue(KIND_WORDS, foldText(name));

const countIn = (ingredients: ListedIngredient[], ...families: Family[]) =>
  ingredients.filter(({ name }) => isInFamilies(name, families)).length;

function categoryOfActives(ingredients: ListedIngredient[]): Category | undefined {
  const actives = ingredients.filter(({ drugActive, strength }) => drugActive || strength);
  return countIn(actives, 'organicFilter', 'mineralFilter') ? 'sunscreen' : undefined;
}

function categoryOfFormula(ingredients: ListedIngredient[]): Category {
  const sure = ingredients.filter(({ mayContain }) => !mayContain);
  const leading = sure.slice(0, LEADING_INGREDIENTS);
  const upper = sure.slice(0, 2 * LEADING_INGREDIENTS);
  const names = (some: ListedIngredient[]) => some.map(({ name }) => name).join();
  const isSoap =
    /(?:myristic|lauric) acid/i.test(names(leading)) && /potassium hydroxide/i.test(names(upper));
  if (countIn(upper, 'organicFilter') > 2 || countIn(leading, 'organicFilter') > 1)
    return 'sunscreen';
  if (HAIR_OR_ORAL_CARE.test(names(sure)) || /^talc/i.test(names(sure))) return 'other';
  if (isSoap || countIn(leading, 'harshSurfactant', 'mildSurfactant', 'soap')) return 'cleanser';
  if (countIn(sure.slice(0, 3), 'mineralFilter') || countIn(leading, 'uvFilter') > 1)
    return 'sunscreen';
  if (countIn(leading, 'aha', 'bha', 'benzoylPeroxide') || /kaolin|bentonite/i.test(names(leading)))
    return 'treatment';
  if (countIn(upper, 'fattyAlcohol', 'occlusive', 'oil', 'plantOil') > 1) return 'moisturizer';
  if (countIn(leading, 'fattyAlcohol', 'occlusive')) return 'moisturizer';
  const hasActive = countIn(
    upper,
    'hyaluronic',
    'brightening',
    'retinoid',
    'peptide',
    'antiAging',
    'vitaminC',
  );
  return hasActive ? 'serum' : 'other';
}

/** Goes by the product's name, then by the rest of the print, and last by the formula. */
export function findCategory(
  name: string | null,
  prose: string,
  ingredients: ListedIngredient[],
): Category {
  const isPossible = ([category]: Cues[number]) =>
    category !== 'sunscreen' || (countIn(ingredients, 'uvFilter') > 0 && !SUN_WARNING.test(print));
  const print = prose.split('\n').map(foldText).join('\n');
  return (
    categoryOfName(name ?? '') ??
    categoryOfActives(ingredients) ??
    firstCue(KIND_WORDS.filter(isPossible), print.replace(MENTION_OF_ANOTHER, '')) ??
    firstCue(USE_WORDS.filter(isPossible), print) ??
    categoryOfFormula(ingredients)
  );
}
