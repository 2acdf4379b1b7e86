import { MAX_INGREDIENT_NAME_LENGTH } from '../records/index.ts';
import { recogniseBuiltName } from './builtNames.ts';
import { memoised } from './caching.ts';
import { entriesByKey } from './catalogue.ts';
import { recognisePlantName } from './plantNames.ts';
import { insideBrackets, keyOf, outsideBrackets, tidy } from './spelling.ts';
import type { Recognised } from './types.ts';
import { mendSpelling } from './vocabulary.ts';

/** Words about grade and source, which leave the ingredient what it is. */
const QUALIFIERS =
  /\b(certified|organic|bio|pure|purified|natural|(extra )?virgin|cold[ -]pressed|(un)?refined|raw|fresh|fair ?trade|wild ?crafted|(non[ -]?)?(nano|gmo)|micronized|uncoated|encapsulated|anhydrous|(mono|di)hydrate|(plant|naturally)[ -](derived|based)|usp|nf|bp|ip)\b|^(and |(d|l|dl)[ -])/g;
const FRENCH_TRANSLATION =
  /\/(extraits?|huile|beurre|cire|eau|jus|poudre|proteines?|farine|amidon|gomme|feuille)\b[^/]*/g;
/** In these names a slash joins the parts of one substance. */
const COMPOUND = /polymer|ferment|lysate|\b(esters?|resin|aminopropanediol)$/;
const SHORTEST_PLURAL = 6;

function fromCatalogue(text: string): Recognised | null {
  const key = keyOf(text);
  const otherNumber = key.endsWith('s') ? key.slice(0, -1) : `${key}s`;
  const entry = entriesByKey().get(key);
  if (entry || key.length < SHORTEST_PLURAL || key === 'alcohols') return entry ?? null;
  return entriesByKey().get(otherNumber) ?? null;
}

function fromOneName(text: string): Recognised | null {
  const bare = text.replace(QUALIFIERS, '').replace(/ +/g, ' ').trim();
  return (
    fromCatalogue(text) ??
    fromCatalogue(bare) ??
    recognisePlantName(bare) ??
    recogniseBuiltName(bare)
  );
}

/** "Cera Alba/Beeswax": one ingredient under several names. */
function fromAlternatives(text: string): Recognised | null {
  if (!text.includes('/') || COMPOUND.test(text)) return null;
  const [first, ...others] = text.split('/').map(fromOneName);
  return first && others.every((other) => other?.kind === first.kind) ? first : null;
}

/** "Aqua Water": the same, with the slash lost. */
function fromRepeatedName(text: string): Recognised | null {
  for (const { index } of text.matchAll(/[ -]/g)) {
    const first = fromCatalogue(text.slice(0, index));
    const rest = text.slice(index + 1);
    if (first && first === (fromCatalogue(rest) ?? fromRepeatedName(rest))) return first;
  }
  return null;
}

function fromNames(text: string): Recognised | null {
  const names = text.replace(FRENCH_TRANSLATION, '');
  return (
    fromCatalogue(names) ?? fromAlternatives(names) ?? fromOneName(names) ?? fromRepeatedName(names)
  );
}

/** "Vitamin B (Niacinamide)", or an unlisted Latin name: "Rosa Xyz (Rose) Flower Oil". */
function fromBrackets(text: string): Recognised | null {
  const [inside] = insideBrackets(text);
  if (!inside) return null;
  const after = outsideBrackets(text.slice(text.indexOf('(')));
  return fromNames(`${inside} ${after}`.trim());
}

const fromPrinted = (text: string) => fromCatalogue(text) ?? fromNames(outsideBrackets(text));

export const recognise = memoised((printedName): Recognised | null => {
  if (printedName.length > MAX_INGREDIENT_NAME_LENGTH) return null;
  const text = tidy(printedName);
  const asPrinted = fromPrinted(text);
  if (asPrinted && !asPrinted.general) return asPrinted;
  // A misspelt species passes for an unlisted one, so a catalogue entry close by comes first.
  const mended = mendSpelling(text);
  const asMended = mended === text ? null : fromPrinted(mended);
  if (asMended && !asMended.general) return asMended;
  return asPrinted ?? asMended ?? fromBrackets(mended);
});
