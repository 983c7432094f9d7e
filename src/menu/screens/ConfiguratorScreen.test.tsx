import { act, screen } from '@testing-library/react-native';
import {
  branch,
  components,
  items,
} from '../../../dev/fakeApi/fixtures/catalog';
import { fakeApi, services } from '../../../dev/testing/renderApp';
import {
  expectCartLines,
  openMenu,
  renderShops,
} from '../../../dev/testing/shoppingActions';
import { pressButton, pressControl } from '../../../dev/testing/userActions';
import { createLineKey } from '../../store/slices/cartSlice';

async function openConfigurator(persistedState) {
  await openMenu(persistedState);
  await pressButton('Build your snack');
}

async function selectRollWithGouda() {
  await openConfigurator();
  await pressControl('checkbox', 'Weizenbrötchen');
  await pressButton('Next');
  await pressControl('checkbox', 'Gouda');
}

it('disables Next until the step has its minimum', async () => {
  await openConfigurator();

  expect(await screen.findByRole('button', { name: 'Next' })).toBeDisabled();
});

it('adds the selected components to the base price', async () => {
  await selectRollWithGouda();

  expect(screen.getByLabelText('Your price: €2.70, details')).toBeOnTheScreen();
});

it('names the allergens of the selected components', async () => {
  await selectRollWithGouda();

  expect(screen.getByText('Contains: Wheat, Milk')).toBeOnTheScreen();
});

it('marks a component that contains a filtered allergen', async () => {
  await openConfigurator({ settings: { allergenFilter: ['wheat'] } });

  expect(
    await screen.findByRole('checkbox', { name: 'Weizenbrötchen' }),
  ).toHaveTextContent(/Contains: Wheat/);
});

it('names a skipped group on the last step', async () => {
  await openConfigurator();

  await pressControl('tab', 'Belag');

  expect(screen.getByText('Still missing: Brot')).toBeOnTheScreen();
});

it('adds the snack to the cart', async () => {
  await selectRollWithGouda();

  await pressButton('Add');

  await expectCartLines([
    {
      item: items.snack,
      components: [components.wheatRoll, components.gouda],
      qty: 1,
    },
  ]);
});

it('disables Add while offline', async () => {
  await selectRollWithGouda();

  act(() => services.setConnected(false));

  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
});

it('changes only the components of an edited cart line', async () => {
  const { wheatRoll, ham, gouda } = components;
  const line = {
    item: items.snack,
    components: [wheatRoll, ham],
    note: 'halved',
    qty: 2,
  };
  fakeApi.setResponse('POST /orders/quote', () => new Promise(() => {}));
  await renderShops({
    cart: { branch, lines: [{ ...line, key: createLineKey(line) }] },
  });
  await pressButton('Cart, 2 items');
  await pressButton(/Dein Snack €/);
  await pressButton('Change ingredients');

  await pressControl('tab', 'Belag');
  await pressControl('checkbox', 'Gouda');
  await pressButton('Save');

  await expectCartLines([{ ...line, components: [wheatRoll, ham, gouda] }]);
});
