import { components, items } from '../../dev/fakeApi/fixtures/catalog';
import {
  combineFoodInformation,
  findFilteredAllergens,
} from './foodInformation';

const { wheatRoll, gouda, ham } = components;

it('lists each allergen of the item and its components once', () => {
  expect(
    combineFoodInformation(items.roll, [gouda, wheatRoll]).allergens,
  ).toEqual(['wheat', 'milk']);
});

it('lists the additives of the components', () => {
  expect(combineFoodInformation(items.snack, [ham]).additives).toEqual([
    'nitrite_curing_salt',
  ]);
});

it.each([
  ['vegan', [wheatRoll]],
  ['vegetarian', [wheatRoll, gouda]],
  ['none', [wheatRoll, gouda, ham]],
])(
  'derives the diet "%s" from the least strict component',
  (expected, selections) => {
    expect(combineFoodInformation(items.snack, selections).diet).toBe(expected);
  },
);

it.each(['spelt', 'khorasan'])('finds %s with a filter for wheat', allergen => {
  expect(
    findFilteredAllergens({ allergens: [allergen, 'oats'] }, ['wheat']),
  ).toEqual([allergen]);
});

it('does not find wheat with a filter for spelt', () => {
  expect(findFilteredAllergens({ allergens: ['wheat'] }, ['spelt'])).toEqual(
    [],
  );
});
