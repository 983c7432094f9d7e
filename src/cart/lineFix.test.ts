import { components, items, menu } from '../../dev/fakeApi/fixtures/catalog';
import { buildCartLine } from '../../dev/fakeApi/fixtures/checkout';
import { describeLineProblem } from './lineFix';

const { wheatRoll, ham, gouda } = components;
const snack = buildCartLine({
  item: items.snack,
  components: [wheatRoll, ham, gouda],
});

it('offers to remove a sold-out item', () => {
  expect(
    describeLineProblem(buildCartLine(), { code: 'item_sold_out' }, menu),
  ).toEqual({ reason: 'soldOut', name: 'Laugenbrezel', fix: 'removeLine' });
});

it('offers to omit a component whose group stays at its minimum', () => {
  const problem = { code: 'component_unavailable', componentId: ham.id };

  expect(describeLineProblem(snack, problem, menu).fix).toBe('omitComponent');
});

it('offers the configurator for a component that its group needs', () => {
  const problem = { code: 'component_unavailable', componentId: wheatRoll.id };

  expect(describeLineProblem(snack, problem, menu).fix).toBe('editSnack');
});

it('offers the configurator when the limits of a group have changed', () => {
  const problem = { code: 'too_many_components', groupId: ham.groupId };

  expect(describeLineProblem(snack, problem, menu).fix).toBe('editSnack');
});
