import { items, menu } from '../../dev/fakeApi/fixtures/catalog';
import { buildCartLine } from '../../dev/fakeApi/fixtures/checkout';
import { buildOrder, buildOrderLine } from '../../dev/fakeApi/fixtures/orders';
import { planReorder, subtractCartLines } from './reorder';

const { roll, pretzel, loaf, snack } = items;
const order = buildOrder({
  lines: [roll, pretzel, loaf].map(({ id, name, priceCents }) =>
    buildOrderLine({ itemId: id, name, unitCents: priceCents }),
  ),
});

function buildMenu(menuItems) {
  return { ...menu, categories: [{ ...menu.categories[0], items: menuItems }] };
}

const changedMenu = buildMenu([
  roll,
  { ...pretzel, priceCents: 130 },
  { ...loaf, available: false },
]);

it('uses today’s prices', () => {
  const { lines } = planReorder(order, changedMenu);

  expect(lines.map(({ item }) => item.priceCents)).toEqual([55, 130]);
});

it('names an unavailable line', () => {
  expect(planReorder(order, changedMenu).missingNames).toEqual([
    'Roggenmischbrot',
  ]);
});

it('keeps a line that is sold out for one date only', () => {
  const soldOutMenu = buildMenu([
    { ...roll, soldOutDate: '2027-01-09' },
    pretzel,
    loaf,
  ]);

  expect(planReorder(order, soldOutMenu).missingNames).toEqual([]);
});

it('names a snack whose component was deleted', () => {
  const line = buildOrderLine({
    itemId: snack.id,
    name: snack.name,
    components: [{ componentId: 'deleted', name: 'Ei', priceCents: 90 }],
  });

  expect(planReorder(buildOrder({ lines: [line] }), menu)).toEqual({
    lines: [],
    missingNames: ['Dein Snack (Ei)'],
  });
});

it('adds only the units that the cart lacks', () => {
  const lines = [
    buildCartLine({ qty: 3 }),
    buildCartLine({ item: roll, qty: 1 }),
  ];
  const cartLines = [
    buildCartLine({ qty: 1 }),
    buildCartLine({ item: roll, qty: 4 }),
  ];

  expect(subtractCartLines(lines, cartLines)).toEqual([
    buildCartLine({ qty: 2 }),
  ]);
});
