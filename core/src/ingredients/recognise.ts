import { memoised } from '../caching/index.ts';
import { MAX_INGREDIENT_NAME_LENGTH } from '../records/index.ts';
import { recogniseBuiltName } from './builtNames.ts';
import { entriesByKey } from './catalogue.ts';
import type { Kind } from './kinds.ts';
import { recognisePlantName } from './plantNames.ts';
import { isOrIsWithin, plantsIn, startsWithListedSpecies } from './plants.ts';
import { plantForms } from './plantWords.ts';
import { insideBrackets, keyOf, outsideBrackets, tidy, wordsOf } from './spelling.ts';
import type { Recognised } from './types.ts';
import { respellingsOf } from './vocabulary.ts';

/** Words about grade and source, which leave the ingredient what it is. */
const QUALIFIERS =
  /\b(certified|organic|bio|pure|purified|natural|(extra )?virgin|cold[ -]pressed|(un)?refined|raw|fresh|fair ?trade|wild ?crafted|(non[ -]?)?(nano|gmo)|micronized|uncoated|encapsulated|anhydrous|(mono|di)hydrate|(plant|naturally)[ -](derived|based)|usp|nf|[bi]\.?p|q\.?s)\b|(?<=\w) sunscreen$|^(and |(d|l|dl)[ -](?!.*peptide))/g;
const FRENCH_TRANSLATION =
  /\/(extraits?|huile|beurre|cire|eau|jus|poudre|proteines?|farine|amidon|gomme|feuille)\b[^/]*/g;
/** One substance, although its name is made of other ingredients' names. */
const COMPOUND = /peptide|^hydrolyzed|(polymer( ?-?\d+)?|ferment( \w+)*|esters?)$/;
/** Brackets that are part of the name, as in Poly(C6-14 Olefin), and not a gloss on it. */
const STRUCTURAL_BRACKET = /(^|\/|\b(poly|di|tri|tetra|hexa|hepta|sesqui|bis|tris|s?r)-?)\(/;
const NEEDS_A_NOUN =
  /((peg|ppg|polyglyceryl)[ -]?\d+|yl|ed|sorbitan)$|^(peg|ppg)[ -]?\d+ \w+(?<!ate)$/;
const MOST_WORDS_GLOSSED = 3;
const COLOURS: readonly Kind[] = ['pigment', 'dye', 'mineralFilter'];
/** Labels print these in the singular and the plural alike. */
const COUNTABLE =
  /(ide|acid|lipid|ester|sterol|pherol|trienol|alkane|extract|oil|salt|protein|fragrance|flavor)s?$/;

function fromCatalogue(text: string): Recognised | null {
  const key = keyOf(text);
  const entry = entriesByKey().get(key);
  if (entry || !COUNTABLE.test(text)) return entry ?? null;
  return entriesByKey().get(key.endsWith('s') ? key.slice(0, -1) : `${key}s`) ?? null;
}

const withoutQualifiers = (text: string) => text.replace(QUALIFIERS, '').replace(/ +/g, ' ').trim();

const fromOneName = (text: string): Recognised | null =>
  fromCatalogue(text) ?? recognisePlantName(text) ?? recogniseBuiltName(text);

/** The two ingredients in a name such as "Linalool Citral", where a comma was lost. */
export function runTogether(text: string): [Recognised, Recognised] | null {
  for (const { index } of text.matchAll(/ /g)) {
    const [before, after] = [text.slice(0, index), text.slice(index + 1)];
    if (NEEDS_A_NOUN.test(before) || !(fromCatalogue(before) ?? fromCatalogue(after))) continue;
    const [first, second] = [fromOneName(before), fromOneName(after)];
    if (first && second) return [first, second];
  }
  return null;
}

function areOneIngredient(first: Recognised, other: Recognised): boolean {
  const [name, otherName] = [first, other].map(({ inci }) => inci.replace(/ Extract$/, ''));
  if (name === otherName) return true;
  if ([first, other].every(({ kind }) => COLOURS.includes(kind))) return true;
  const [plant] = plantsIn(tidy(first.inci));
  const isSamePlant = plantsIn(tidy(other.inci)).some(
    ({ latin }) => plant && isOrIsWithin(plant, latin),
  );
  return first.kind === other.kind && isSamePlant;
}

/** "Cera Alba/Beeswax" or "Aqua - Water - Eau": one ingredient under several names. */
function fromAlternatives(text: string, separator: RegExp): Recognised | null {
  const [name = '', ...otherNames] = text.split(separator);
  const first = otherNames.length ? fromOneName(name) : null;
  if (!first) return null;
  const others = otherNames.map(fromOneName);
  return others.every((other) => other && areOneIngredient(first, other)) ? first : null;
}

function fromNames(text: string): Recognised | null {
  const names = withoutQualifiers(text.replace(FRENCH_TRANSLATION, ''));
  // Canadian labels print English, Latin and French, and the first of them is enough.
  const english = text.match(FRENCH_TRANSLATION) ? names.replace(/\/.*/, '') : names;
  const known =
    fromCatalogue(text) ??
    fromCatalogue(names) ??
    fromCatalogue(english) ??
    fromAlternatives(names, /[/,:]/) ??
    recognisePlantName(names) ??
    fromAlternatives(names, /[ /-]+/);
  if (known) return known;
  const pair = COMPOUND.test(names) ? null : runTogether(names);
  if (!pair) return recogniseBuiltName(names);
  return areOneIngredient(...pair) ? pair[0] : null;
}

/** "Vitamin B (Niacinamide)", or an unlisted Latin name: "Rosa Xyz (Rose) Flower Oil". */
function fromBrackets(text: string): Recognised | null {
  const [inside] = insideBrackets(text);
  const opening = text.indexOf('(');
  if (!inside || !couldBeOneName(wordsOf(withoutQualifiers(text.slice(0, opening))))) return null;
  const after = outsideBrackets(text.slice(opening));
  const entry = after ? null : fromCatalogue(inside);
  return entry ?? recognisePlantName(`${inside} ${after}`.trim());
}

/** Not so if the words start with an ingredient of their own, which the bracket would hide. */
const couldBeOneName = (words: readonly string[]) =>
  words.length <= MOST_WORDS_GLOSSED &&
  !words.some((_word, at) => fromCatalogue(words.slice(0, at + 1).join(' ')));

function fromPrinted(text: string): Recognised | null {
  const outside = outsideBrackets(text);
  // In "Lavandula Angustifolia (Lavender Oil)", only the bracket gives the preparation.
  const needsBracket = outside !== text && !wordsOf(outside).some((word) => plantForms().has(word));
  return (
    fromCatalogue(text) ?? (needsBracket ? recognisePlantName(text) : null) ?? fromNames(outside)
  );
}

const isOnRecord = ({ general }: Recognised, text: string) =>
  !general || startsWithListedSpecies(withoutQualifiers(text));

/** A slip is mended only when exactly one whole name on record comes of it. */
function fromMisspelt(text: string): Recognised | null {
  const [first, ...others] = respellingsOf(text).flatMap((respelt) => {
    const found = fromPrinted(respelt);
    return found && isOnRecord(found, respelt) ? found : [];
  });
  return first && others.every(({ inci }) => inci === first.inci) ? first : null;
}

export const recognise = memoised((printedName): Recognised | null => {
  if (printedName.length > MAX_INGREDIENT_NAME_LENGTH) return null;
  const text = tidy(printedName);
  if (STRUCTURAL_BRACKET.test(text)) return fromNames(text);
  const asPrinted = fromPrinted(text);
  if (asPrinted && isOnRecord(asPrinted, text)) return asPrinted;
  // A misspelt species passes for an unlisted one, so a listed one close by comes first.
  return fromMisspelt(outsideBrackets(text)) ?? asPrinted ?? fromBrackets(text);
});
