import type { Category, Item, Menu } from '../api';
import { matchesSearch } from '../i18n/search';
import type { Settings } from '../store/slices/settingsSlice';
import { findFilteredAllergens, matchesDiet } from './foodInformation';

type FoodFilter = Pick<Settings, 'dietFilter' | 'allergenFilter'>;

export type MenuEntry =
  | { type: 'category'; key: string; category: Category }
  | {
      type: 'item';
      key: string;
      item: Item;
      isFirst: boolean;
      isLast: boolean;
    };

/** Drops the categories that are left without items. */
function filterItems(
  categories: Category[],
  isIncluded: (item: Item, category: Category) => boolean,
): Category[] {
  return categories
    .map(category => ({
      ...category,
      items: category.items.filter(item => isIncluded(item, category)),
    }))
    .filter(category => category.items.length > 0);
}

export function findSnackItem(menu: Menu): Item | undefined {
  return menu.categories
    .flatMap(category => category.items)
    .find(item => item.isConfigurable);
}

/** Leaves out the snack's base item, which only the configurator can add. */
export function getListedCategories(menu: Menu | undefined): Category[] {
  return filterItems(menu?.categories ?? [], item => !item.isConfigurable);
}

export function applyFoodFilter(
  categories: Category[],
  { dietFilter, allergenFilter }: FoodFilter,
): Category[] {
  return filterItems(
    categories,
    item =>
      matchesDiet(item.diet, dietFilter) &&
      findFilteredAllergens(item, allergenFilter).length === 0,
  );
}

export function searchCategories(
  categories: Category[],
  search: string,
): Category[] {
  return filterItems(categories, (item, category) =>
    matchesSearch(search, item.name, item.description, category.name),
  );
}

export function countItems(categories: Category[]): number {
  return categories.reduce((count, { items }) => count + items.length, 0);
}

/** Flattens the categories into the rows of one virtualized list. */
export function createMenuEntries(categories: Category[]): MenuEntry[] {
  return categories.flatMap((category): MenuEntry[] => [
    { type: 'category', key: category.id, category },
    ...category.items.map((item, index): MenuEntry => ({
      type: 'item',
      key: item.id,
      item,
      isFirst: index === 0,
      isLast: index === category.items.length - 1,
    })),
  ]);
}

/** Returns the copy of `item` in `entries`. An item that is no longer listed becomes unavailable. */
export function refreshItem(entries: MenuEntry[], item: Item): Item {
  const entry = entries.find(({ key }) => key === item.id);
  return entry?.type === 'item' ? entry.item : { ...item, available: false };
}
