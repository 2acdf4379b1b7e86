import { memoised } from '../caching/index.ts';
import type { Family } from '../ingredients/families.ts';
import { familiesByName } from '../ingredients/familiesByName.ts';
import { identify, withImplied } from '../ingredients/identify.ts';
import { plantsIn, startsWithListedSpecies } from '../ingredients/plants.ts';
import { runTogether } from '../ingredients/recognise.ts';
import { insideBrackets, outsideBrackets, tidy, wordsOf } from '../ingredients/spelling.ts';
import type { Identity, Plant } from '../ingredients/types.ts';
import { MAX_INGREDIENT_NAME_LENGTH } from '../records/index.ts';
import { foldText } from '../text/index.ts';

/** All that one item of a label's list is known to hold. */
export interface Listing {
  printed: string;
  /** As printed, in lower case and without accents. */
  folded: string;
  identity: Identity | null;
  /** Its own identity, and any in its brackets or run together with it. */
  identities: readonly Identity[];
  families: ReadonlySet<Family>;
  plants: readonly Plant[];
  /** The printed and the standard names, each as words between spaces. */
  spellings: readonly string[];
}

const JOINER = /, | ?[/;&+:] ?|\. | and /;

export const spacedOut = (text: string): string => ` ${wordsOf(text).join(' ')} `;

/** "Parfum (Linalool, Citral)" holds three ingredients, and so may a badly split line. */
function partsOf(text: string, identity: Identity | null): string[] {
  const isOneSubstance = identity?.inci.includes('/') ?? false;
  const pieces = [...insideBrackets(text), ...(isOneSubstance ? [] : [outsideBrackets(text)])];
  const joined = identity ? null : runTogether(outsideBrackets(text));
  return [
    ...pieces.flatMap((piece) => piece.split(JOINER)),
    ...(joined ?? []).map(({ inci }) => inci),
  ];
}

export const listingOf = memoised((printedName): Listing => {
  const text = tidy(printedName.slice(0, MAX_INGREDIENT_NAME_LENGTH)).replaceAll('(and)', 'and');
  const identity = identify(printedName);
  const isPlain = identity && !/[(/,]/.test(text);
  const parts = isPlain ? [] : partsOf(text, identity).map(identify);
  const identities = [
    ...new Set([identity, ...parts.filter((part) => !identity || !part?.general)]),
  ].filter((found) => found !== null);
  const standardNames = identities.map(({ inci }) => tidy(inci));
  // A listed Latin name settles the plant, where "(Orange)" could be one of several.
  const addsNothing = standardNames.includes(text) || (identity && startsWithListedSpecies(text));
  const ownNames = addsNothing ? [] : [text];
  return {
    printed: printedName,
    folded: foldText(printedName),
    identity,
    identities,
    families: new Set([
      ...identities.flatMap(({ families }) => families),
      ...withImplied(ownNames.flatMap(familiesByName)),
    ]),
    plants: [...ownNames, ...standardNames].flatMap((name) => plantsIn(name)),
    spellings: [...new Set([text, outsideBrackets(text), ...standardNames])].map(spacedOut),
  };
});
