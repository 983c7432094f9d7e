import { useMemo } from 'react';
import type { Category, Menu } from '../api';
import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/slices/settingsSlice';
import {
  applyFoodFilter,
  countItems,
  createMenuEntries,
  getListedCategories,
  searchCategories,
  type MenuEntry,
} from './menuEntries';

interface FilteredMenu {
  categories: Category[];
  entries: MenuEntry[];
  itemCount: number;
  /** Items that match the search but not the diet and allergen filter. */
  hiddenItemCount: number;
}

export function useFilteredMenu(
  menu: Menu | undefined,
  search = '',
): FilteredMenu {
  const { dietFilter, allergenFilter } = useAppSelector(selectSettings);
  return useMemo(() => {
    const searchResults = searchCategories(getListedCategories(menu), search);
    const categories = applyFoodFilter(searchResults, {
      dietFilter,
      allergenFilter,
    });
    const itemCount = countItems(categories);
    return {
      categories,
      entries: createMenuEntries(categories),
      itemCount,
      hiddenItemCount: countItems(searchResults) - itemCount,
    };
  }, [menu, search, dietFilter, allergenFilter]);
}
