import { lazy, obtain } from '../caching/index.ts';
import { catalogue } from '../ingredients/catalogue.ts';
import { FAMILIES, type Family } from '../ingredients/families.ts';
import { searchable, searchableNamesOf, type Searchable } from '../ingredients/names.ts';
import { isFragrant, plants } from '../ingredients/plants.ts';
import { namesIn, rowsOf } from '../ingredients/tables.ts';
import type { Plant } from '../ingredients/types.ts';
import { capitalise } from '../text/index.ts';
import { ABBREVIATIONS } from './data/abbreviations.ts';
import { EVERYDAY_GROUPS } from './data/everydayGroups.ts';
import { COULD_BELONG } from './data/openEnded.ts';
import { PATCH_TEST_GROUPS } from './data/patchTestGroups.ts';
import { listingOf, type Listing } from './listing.ts';
import { isMember, isPreparation, type Group, type Members } from './members.ts';

/** One thing that a tag can mean: a family, a plant or a single ingredient. */
export interface Concern extends Pick<Group, 'couldHold'> {
  kind: 'group' | 'plant' | 'ingredient';
  title: string;
  /** What a listed item is, as it completes "It is …", or null if it isn't this. */
  match: (listing: Listing) => string | null;
  /** All that `match` accepts, for an index to look up. */
  members: () => Members;
  /** Typical members, by which its relatives and hiding places are found. */
  samples: () => Listing[];
}

function groupConcern(
  title: string,
  { one, couldHold, ...members }: Omit<Group, 'called'>,
): Concern {
  const { families = [], names = [] } = members;
  return {
    kind: 'group',
    title,
    match(listing) {
      const family = families.find((candidate) => listing.families.has(candidate));
      if (family) return FAMILIES[family].one;
      return isMember(listing, members) ? one : null;
    },
    couldHold:
      couldHold ?? ((listing) => families.some((family) => COULD_BELONG[family]?.(listing))),
    members: () => members,
    samples: () => [
      { ...listingOf(title), identities: [], plants: [], families: new Set(families) },
      ...names.map(listingOf),
    ],
  };
}

export function plantConcern(plant: Plant): Concern {
  const { latin, common } = plant;
  const described = common[0] ? `${common[0]} (${capitalise(latin.toLowerCase())})` : latin;
  return {
    kind: 'plant',
    title: capitalise(common[0] ?? latin),
    match: (listing) => (isMember(listing, { plants: [latin] }) ? `made from ${described}` : null),
    members: () => ({ plants: [latin] }),
    samples: () => [listingOf(`${latin} ${isFragrant(plant) ? 'Flower Oil' : 'Extract'}`)],
  };
}

export function ingredientConcern(inci: string): Concern {
  const itself = { names: [inci] };
  const samePlant = lazy((): Members => {
    const own = listingOf(inci);
    return isPreparation(own) ? { plants: own.plants.map(({ latin }) => latin) } : {};
  });
  return {
    kind: 'ingredient',
    title: inci,
    match(listing) {
      if (isMember(listing, itself)) return inci;
      return isMember(listing, samePlant()) ? `from the same plant as ${inci}` : null;
    },
    members: () => ({ ...itself, ...samePlant() }),
    samples: () => [listingOf(inci)],
  };
}

export interface ConcernName extends Searchable {
  concern: Concern;
}

function standingFor(concern: Concern, names: readonly Searchable[]): ConcernName[] {
  const meaning = concern.title.toLowerCase();
  return names.map(({ name, key, spaced }) => ({ name, meaning, key, spaced, concern }));
}

const namesOf = (concern: Concern, names: readonly string[]): ConcernName[] =>
  standingFor(
    concern,
    names.map((name) => searchable(name, concern.title)),
  );

/** Every name by which something can be avoided: groups first, then by commonness. */
export const concernNames = lazy((): readonly ConcernName[] => {
  const groups = [...EVERYDAY_GROUPS, ...PATCH_TEST_GROUPS].flatMap(({ called, ...group }) => {
    const names = namesIn(called);
    return namesOf(groupConcern(names[0] ?? called, group), names);
  });
  const families = (Object.keys(FAMILIES) as Family[]).flatMap((family) => {
    const { title, one, aliases } = FAMILIES[family];
    return namesOf(groupConcern(title, { one, families: [family] }), [title, ...aliases]);
  });
  const latinNames: ConcernName[] = [];
  const plantNames = plants().map((plant) => {
    const concern = plantConcern(plant);
    latinNames.push(...namesOf(concern, [plant.latin, ...plant.otherLatin]));
    return { commonness: plant.commonness, names: namesOf(concern, plant.common) };
  });
  const ingredientNames = catalogue().map((entry) => ({
    commonness: entry.commonness,
    names: standingFor(ingredientConcern(entry.inci), searchableNamesOf(entry)),
  }));
  const singles = [...plantNames, ...ingredientNames]
    .sort((a, b) => b.commonness - a.commonness)
    .flatMap(({ names }) => names);
  const abbreviations = rowsOf(ABBREVIATIONS).flatMap(([inci = '', short]) =>
    namesOf(ingredientConcern(inci), namesIn(short)),
  );
  return [...families, ...groups, ...singles, ...latinNames, ...abbreviations];
});

const concernsByKey = lazy(() => {
  const index = new Map<string, Concern[]>();
  for (const { key, concern } of concernNames()) {
    const concerns = obtain(index, key, () => []);
    if (!concerns.includes(concern)) concerns.push(concern);
  }
  return index;
});

/** Everything that goes by a name, in the singular or the plural. */
export function concernsCalled(key: string): readonly Concern[] {
  const called = (form: string) => concernsByKey().get(form) ?? [];
  // "BHA" is a preservative's name and also the singular of the BHAs.
  const asTyped = [...called(`${key}s`).filter(({ kind }) => kind === 'group'), ...called(key)];
  const otherForms = [`${key}s`, key.replace(/s$/, ''), key.replace(/es$/, '').replace(/i$/, 'y')];
  return [asTyped, ...otherForms.map(called)].find(({ length }) => length) ?? [];
}
