import { SCORE_FILTERS, type Filters } from '@dewprint/core/history';
import { CATEGORIES, SHELF_STATUSES } from '@dewprint/core/records';
import { capitalise } from '@dewprint/core/text';
import { CATEGORY_TITLES, SHELF_TITLES } from '@dewprint/core/titles';
import { toggled } from '#app/lib/toggled.ts';

export interface Choice {
  label: string;
  selected: boolean;
  onPress: () => void;
}

export type FilterChoices = Record<keyof Filters, Choice[]>;

const AVOIDED_TITLES = { some: 'Contains something I avoid', none: 'None found that I avoid' };

/** Every filter as a chip, for the sheet and for the row above the list. */
export function filterChoices(
  filters: Filters,
  hasAvoidances: boolean,
  onChange: (filters: Filters) => void,
): FilterChoices {
  const { categories, bands, shelves, avoided } = filters;
  const choice = (label: string, selected: boolean, change: Partial<Filters>): Choice => ({
    label,
    selected,
    onPress: () => onChange({ ...filters, ...change }),
  });
  return {
    categories: CATEGORIES.map((category) =>
      choice(CATEGORY_TITLES[category], categories.includes(category), {
        categories: toggled(categories, category),
      }),
    ),
    bands: SCORE_FILTERS.map((band) =>
      choice(capitalise(band), bands.includes(band), { bands: toggled(bands, band) }),
    ),
    shelves: SHELF_STATUSES.map((shelf) =>
      choice(SHELF_TITLES[shelf], shelves.includes(shelf), { shelves: toggled(shelves, shelf) }),
    ),
    avoided: (['some', 'none'] as const)
      .filter((wanted) => hasAvoidances || avoided === wanted)
      .map((wanted) =>
        choice(AVOIDED_TITLES[wanted], avoided === wanted, {
          avoided: avoided === wanted ? null : wanted,
        }),
      ),
  };
}
