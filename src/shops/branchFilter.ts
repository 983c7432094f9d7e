import { enumValues, type Branch } from '../api';
import { i18n } from '../i18n';
import { matchesSearch } from '../i18n/search';
import type { Coordinates } from '../services/types';
import { calculateDistanceMeters } from './distance';

export const shopCategories = ['all', 'bakery', 'butcher', 'snacks'] as const;

export type ShopCategory = (typeof shopCategories)[number];

export interface BranchFilter {
  search: string;
  category: ShopCategory;
  isOpenOnly: boolean;
  isDeliveryOnly: boolean;
  isFavoritesOnly: boolean;
}

export const emptyBranchFilter: BranchFilter = {
  search: '',
  category: 'all',
  isOpenOnly: false,
  isDeliveryOnly: false,
  isFavoritesOnly: false,
};

function matchesCategory(branch: Branch, category: ShopCategory): boolean {
  if (category === 'snacks') {
    return branch.hasConfigurator;
  }
  return category === 'all' || category === branch.shop.shopType;
}

/** Also searches the shop type in every language, so that "Bäckerei" finds a "Backstube". */
export function matchesBranchSearch(branch: Branch, search: string): boolean {
  const shopTypeNames = enumValues.Language.map(lng =>
    i18n.t(`common.shopType.${branch.shop.shopType}`, { lng }),
  );
  return matchesSearch(
    search,
    branch.name,
    branch.shop.name,
    branch.street,
    branch.postcode,
    branch.townName,
    ...shopTypeNames,
  );
}

/** `favorites` come from every town, so they replace `townBranches` instead of narrowing them. */
export function filterBranches(
  townBranches: Branch[],
  favorites: Branch[],
  filter: BranchFilter,
): Branch[] {
  // Only `townBranches` is polled, so its copy has the current opening status.
  const currentFavorites = favorites.map(
    favorite => townBranches.find(({ id }) => id === favorite.id) ?? favorite,
  );
  return (filter.isFavoritesOnly ? currentFavorites : townBranches).filter(
    branch =>
      matchesCategory(branch, filter.category) &&
      (branch.isOpen || !filter.isOpenOnly) &&
      (branch.offersDelivery || !filter.isDeliveryOnly) &&
      matchesBranchSearch(branch, filter.search),
  );
}

/** Keeps the server's order by name within the open and within the closed branches. */
export function sortOpenFirst(branches: Branch[]): Branch[] {
  return [
    ...branches.filter(branch => branch.isOpen),
    ...branches.filter(branch => !branch.isOpen),
  ];
}

export function sortByDistance(
  branches: Branch[],
  position: Coordinates,
): Branch[] {
  return [...branches].sort(
    (first, second) =>
      calculateDistanceMeters(position, first) -
      calculateDistanceMeters(position, second),
  );
}
