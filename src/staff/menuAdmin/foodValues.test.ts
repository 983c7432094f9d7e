import { toFoodValues, toggleDeclaredValue } from './foodValues';

it('leaves the lists of a new product undeclared', () => {
  expect(toFoodValues(undefined)).toMatchObject({
    allergens: null,
    additives: null,
  });
});

it('replaces "none" with the first selected value', () => {
  expect(toggleDeclaredValue([], 'milk')).toEqual(['milk']);
});

it('does not declare "none" when the last value is removed', () => {
  expect(toggleDeclaredValue(['milk'], 'milk')).toBeNull();
});
