import { components, items, menu } from '../../../dev/fakeApi/fixtures/catalog';
import {
  calculateMinimumCents,
  getStepGroups,
  isGroupValid,
  refreshSelections,
  toggleSelection,
} from './selections';

const [bread, filling] = menu.componentGroups;
const { wheatRoll, ham, gouda, salami } = components;
const unavailableGouda = { ...gouda, available: false };

it('rejects a selection beyond maxPick', () => {
  expect(toggleSelection([ham, gouda], filling, salami)).toEqual({
    error: 'maximum',
  });
});

it('counts only the selections of the same group', () => {
  expect(toggleSelection([wheatRoll, ham], filling, gouda)).toEqual({
    selections: [wheatRoll, ham, gouda],
  });
});

it('rejects an unavailable component', () => {
  expect(toggleSelection([], filling, unavailableGouda)).toEqual({
    error: 'unavailable',
  });
});

it('deselects a selected component', () => {
  expect(toggleSelection([ham, gouda], filling, ham)).toEqual({
    selections: [gouda],
  });
});

it('replaces the selection when maxPick is 1', () => {
  expect(
    toggleSelection([wheatRoll, ham], { ...filling, maxPick: 1 }, gouda),
  ).toEqual({ selections: [wheatRoll, gouda] });
});

it.each([
  [0, false],
  [1, true],
  [2, true],
  [3, false],
])(
  'validates %d selections in a group of 1 to 2 as %s',
  (selectionCount, expected) => {
    expect(
      isGroupValid(filling, filling.components.slice(0, selectionCount)),
    ).toBe(expected);
  },
);

it('drops selections that were deleted or became unavailable', () => {
  const groups = [{ ...filling, components: [ham, unavailableGouda] }];

  expect(refreshSelections(groups, [ham, gouda, salami])).toEqual([ham]);
});

it('skips an optional group without components', () => {
  expect(
    getStepGroups([bread, { ...filling, minPick: 0, components: [] }]),
  ).toEqual([bread]);
});

it('takes the minimum price from the cheapest available components', () => {
  const groups = [
    bread,
    {
      ...filling,
      components: [{ ...salami, priceCents: 200 }, ham, unavailableGouda],
    },
  ];

  expect(calculateMinimumCents(items.snack, groups)).toBe(150 + 40 + 110);
});
