import { memoised } from '../caching/index.ts';
import { IMPLIED_FAMILIES, type Family } from './families.ts';
import { familiesByName } from './familiesByName.ts';
import { KINDS } from './kinds.ts';
import { recognise } from './recognise.ts';
import { keyOf, keyOfName, outsideBrackets, tidy } from './spelling.ts';
import type { Identity, Level } from './types.ts';

/** The level that a family's members have unless their entry says otherwise, highest first. */
type UsualLevels = readonly [Level, readonly Family[]][];

const USUAL_ALLERGEN: UsualLevels = [
  ['high', ['isothiazolinone', 'formaldehydeReleaser']],
  ['moderate', ['fragranceAllergen', 'essentialOil', 'lanolin']],
  ['low', ['fragrance', 'fragrantPlant']],
];
const USUAL_IRRITANT: UsualLevels = [
  ['moderate', ['aha', 'harshSurfactant', 'dryingAlcohol', 'essentialOil', 'cooling']],
  ['low', ['retinoid', 'exfoliant', 'fragrance', 'isothiazolinone']],
];

const usualLevel = (levels: UsualLevels, families: readonly Family[]): Level =>
  levels.find(([, members]) => members.some((family) => families.includes(family)))?.[0] ?? 'none';

export const withImplied = (families: readonly Family[]): Family[] => [
  ...new Set(families.flatMap((family) => [family, ...(IMPLIED_FAMILIES[family] ?? [])])),
];

/** What a name is, as a label prints it; null where that can't be told with confidence. */
export const identify = memoised((printedName): Identity | null => {
  const recognised = recognise(printedName);
  if (!recognised) return null;
  const { inci, kind, commonness, traits, general } = recognised;
  const families = withImplied([
    ...KINDS[kind].families,
    ...traits.families,
    ...familiesByName(tidy(inci)),
  ]);
  return {
    inci,
    kind,
    role: KINDS[kind].role,
    families,
    allergen: traits.allergen ?? usualLevel(USUAL_ALLERGEN, families),
    irritant: traits.irritant ?? usualLevel(USUAL_IRRITANT, families),
    commonness,
    comedogenic: traits.comedogenic ?? false,
    general,
  };
});

/** Equal for two spellings of one ingredient. An unrecognised name has a key too. */
export const ingredientKey = memoised((printedName): string => {
  const recognised = recognise(printedName);
  if (recognised) return keyOfName(recognised.inci);
  const text = tidy(printedName);
  return keyOf(outsideBrackets(text)) || keyOf(text) || printedName;
});

/** A name's families, also where it is unrecognised and only its letters tell. */
export const familiesOf = memoised(
  (printedName): readonly Family[] =>
    identify(printedName)?.families ?? withImplied(familiesByName(tidy(printedName))),
);

/** False for a name that is not recognised. */
export const isInFamilies = (printedName: string, families: readonly Family[]): boolean =>
  identify(printedName)?.families.some((family) => families.includes(family)) ?? false;
