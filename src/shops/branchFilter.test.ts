import { branch, shop } from '../../dev/fakeApi/fixtures/catalog';
import {
  emptyBranchFilter,
  filterBranches,
  sortByDistance,
  sortOpenFirst,
} from './branchFilter';

const bakery = branch;
const butcher = {
  ...branch,
  id: 'branch-2',
  name: 'Eichenhof',
  street: 'Lindenstraße 4',
  shop: { ...shop, name: 'Eichenhof', shopType: 'butcher' },
  lat: 51.3,
  hasConfigurator: false,
  isOpen: false,
  offersDelivery: true,
};

function applyFilter(filter, favorites = []) {
  return filterBranches([bakery, butcher], favorites, {
    ...emptyBranchFilter,
    ...filter,
  });
}

it.each(['backerei', 'Baeckerei', 'BÄCKEREI', ' bakery ', 'morgenrot'])(
  'finds the bakery by "%s"',
  search => {
    expect(applyFilter({ search })).toEqual([bakery]);
  },
);

it('finds a branch by its street', () => {
  expect(applyFilter({ search: 'lindenstrasse' })).toEqual([butcher]);
});

it.each([
  [{ category: 'bakery' }, bakery],
  [{ category: 'butcher' }, butcher],
  [{ category: 'snacks' }, bakery],
  [{ isOpenOnly: true }, bakery],
  [{ isDeliveryOnly: true }, butcher],
])('filters by %j', (filter, expected) => {
  expect(applyFilter(filter)).toEqual([expected]);
});

it('requires every active filter', () => {
  expect(applyFilter({ isOpenOnly: true, isDeliveryOnly: true })).toEqual([]);
});

it('lists a favorite from another town', () => {
  const favorite = { ...bakery, id: 'branch-3', townId: 'town-kemnath' };

  expect(applyFilter({ isFavoritesOnly: true }, [favorite])).toEqual([
    favorite,
  ]);
});

it('prefers the town’s copy of a favorite', () => {
  const staleFavorite = { ...bakery, isOpen: false };

  expect(applyFilter({ isFavoritesOnly: true }, [staleFavorite])).toEqual([
    bakery,
  ]);
});

it('sorts an open branch before a closed one', () => {
  expect(sortOpenFirst([butcher, bakery])).toEqual([bakery, butcher]);
});

it('sorts the nearest branch first', () => {
  expect(sortByDistance([bakery, butcher], { lat: 51.31, lng: 6.78 })).toEqual([
    butcher,
    bakery,
  ]);
});
