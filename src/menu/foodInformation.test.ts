import { components, items } from '../../dev/fakeApi/fixtures/catalog';
import { combineFoodInformation } from './foodInformation';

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
