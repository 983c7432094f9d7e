import { buildItem, items, menu } from '../../dev/fakeApi/fixtures/catalog';
import {
  applyFoodFilter,
  getListedCategories,
  searchCategories,
} from './menuEntries';

const cake = buildItem({
  id: 'cake',
  name: 'Käsekuchen',
  description: 'Mit Quark',
  priceCents: 320,
  diet: 'vegetarian',
});
const sausage = buildItem({
  id: 'sausage',
  name: 'Weißwurst',
  priceCents: 180,
  diet: 'none',
  allergens: [],
});
const categories = [
  { id: 'baked', name: 'Gebäck', items: [items.loaf, cake] },
  { id: 'hot', name: 'Heiße Theke', items: [sausage] },
];

function getItems(result) {
  return result.flatMap(category => category.items);
}

it('does not list the base item of the snack', () => {
  expect(getItems(getListedCategories(menu))).toEqual([
    items.roll,
    items.pretzel,
    items.loaf,
  ]);
});

it.each([
  ['vegetarian', [items.loaf, cake]],
  ['vegan', [items.loaf]],
])('keeps the items that suit a %s diet', (dietFilter, expected) => {
  expect(
    getItems(applyFoodFilter(categories, { dietFilter, allergenFilter: [] })),
  ).toEqual(expected);
});

it('hides the items that contain any filtered allergen', () => {
  const filter = { dietFilter: 'none', allergenFilter: ['rye', 'wheat'] };

  expect(getItems(applyFoodFilter(categories, filter))).toEqual([sausage]);
});

it.each([
  ['name', 'KAESE', cake],
  ['description', 'quark', cake],
  ['category', 'heisse theke', sausage],
])('finds an item by its %s', (_field, search, expected) => {
  expect(getItems(searchCategories(categories, search))).toEqual([expected]);
});

it('drops a category without matches', () => {
  expect(searchCategories(categories, 'wurst')).toMatchObject([{ id: 'hot' }]);
});
