import { isKnownTag } from '../avoidance/index.ts';
import { CATEGORIES, type Category, type Scan } from '../records/index.ts';
import { foldText } from '../text/index.ts';
import { CATEGORY_TITLES } from '../titles/index.ts';
import { nonEmpty, type Group, type Hit } from './groups.ts';
import type { IndexedScan, IngredientHit, ScanIndex } from './ScanIndex.ts';

/** Below this, only a known abbreviation such as HA is looked for among ingredients. */
const SHORTEST_INGREDIENT_QUERY = 3;
/** "MI" is in Niacinamide, but nobody means that. */
const SHORTEST_LOOSE_QUERY = 4;

const GROUP_TITLES = {
  name: 'In the name',
  ingredient: 'In the ingredients',
  category: 'In this category',
  note: 'In your note',
  nearName: 'Similar names',
  letters: 'Other ingredients with these letters',
};

type Way = keyof typeof GROUP_TITLES;

interface SearchResult {
  /** By how a scan matched, the strongest first. A scan is in one group at most. */
  groups: Group[];
  /** The query is the name of an ingredient or a family, so a label may hide it. */
  namesIngredient: boolean;
}

function categoryCalled(query: string): Category | undefined {
  const singular = foldText(query).replace(/s$/, '');
  return CATEGORIES.find((category) =>
    [category, foldText(CATEGORY_TITLES[category])].includes(singular),
  );
}

/** Each group keeps the order of `scans`. */
export function searchScans(index: ScanIndex, scans: readonly Scan[], typed: string): SearchResult {
  const query = typed.trim();
  const indexedScans = scans.map((scan) => index.add(scan));
  const namesIngredient = query.length > 1 && isKnownTag(query);
  const readsLists = namesIngredient || query.length >= SHORTEST_INGREDIENT_QUERY;
  const findIngredient = readsLists ? index.ingredientFinder(query) : () => null;
  const isInName = index.productNames.finder(query);
  const isNearName = index.productNames.finder(query, { forgiving: true });
  const isInNote = index.notes.finder(query);
  const category = categoryCalled(query);

  function wayOf({ scan, number }: IndexedScan, ingredient: IngredientHit | null): Way | null {
    if (isInName(number)) return 'name';
    if (ingredient && !ingredient.lettersOnly) return 'ingredient';
    if (category && scan.category === category) return 'category';
    if (isInNote(number)) return 'note';
    if (isNearName(number)) return 'nearName';
    return ingredient && query.length >= SHORTEST_LOOSE_QUERY ? 'letters' : null;
  }

  const groups = new Map<string, Group>(
    Object.entries(GROUP_TITLES).map(([way, title]) => [way, { title, hits: [] }]),
  );
  for (const indexed of indexedScans) {
    const { scan } = indexed;
    const ingredient = findIngredient(indexed);
    const way = wayOf(indexed, ingredient);
    if (way) groups.get(way)?.hits.push({ scan, why: whyOf(scan, way, ingredient) });
  }
  return { groups: nonEmpty([...groups.values()]), namesIngredient };
}

function whyOf(scan: Scan, way: Way, ingredient: IngredientHit | null): string | undefined {
  if (way === 'note') return `“${scan.note}”`;
  const isTelling = ingredient && (!ingredient.lettersOnly || way === 'letters');
  return isTelling ? `Lists ${ingredient.name}` : undefined;
}

/** Adds the scans in which the ingredient can't be ruled out, so that none passes for clear. */
export function withDoubts(groups: readonly Group[], doubtful: readonly Hit[]): Group[] {
  const unplaced = new Map(doubtful.map((hit) => [hit.scan, hit]));
  const marked = groups.map(({ title, hits }) => ({
    title,
    hits: hits.map((hit) => {
      const doubt = unplaced.get(hit.scan)?.doubt;
      return unplaced.delete(hit.scan) ? { ...hit, doubt } : hit;
    }),
  }));
  return nonEmpty([...marked, { title: 'Can’t rule out', hits: [...unplaced.values()] }]);
}
