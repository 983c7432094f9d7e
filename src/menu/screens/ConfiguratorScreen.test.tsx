import { act, screen } from '@testing-library/react-native';
import { components, items } from '../../../dev/fakeApi/fixtures/catalog';
import { buildCartLine } from '../../../dev/fakeApi/fixtures/checkout';
import { openCart } from '../../../dev/testing/checkoutActions';
import { fakeApi, services } from '../../../dev/testing/renderApp';
import {
  expectCartLines,
  openMenu,
} from '../../../dev/testing/shoppingActions';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../dev/testing/userActions';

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

describe('for a cart line', () => {
  const { wheatRoll, ham, gouda } = components;
  const line = {
    item: items.snack,
    components: [wheatRoll, ham],
    note: 'halved',
    qty: 2,
  };
  const lineWithGouda = { ...line, components: [wheatRoll, ham, gouda] };

  async function openLineSheet(...otherLines) {
    fakeApi.setResponse('POST /orders/quote', () => new Promise(() => {}));
    await openCart({ lines: [line, ...otherLines].map(buildCartLine) });
    await pressButton(/Dein Snack €6\.00/);
  }

  async function addGouda() {
    await pressButton('Change ingredients');
    await pressButton('Next');
    await pressControl('checkbox', 'Gouda');
    await pressButton('Save');
  }

  it('changes only the components', async () => {
    await openLineSheet();

    await addGouda();

    await expectCartLines([lineWithGouda]);
  });

  it('keeps a note that was typed in the line’s sheet', async () => {
    await openLineSheet();
    await fillField('Note for the shop', 'toasted');

    await addGouda();

    await expectCartLines([{ ...lineWithGouda, note: 'toasted' }]);
  });

  it('rejects a change that merges two lines into 100 units', async () => {
    await openLineSheet({ ...lineWithGouda, qty: 98 });

    await addGouda();

    await screen.findByText('You can order at most 99 of one item.');
    await expectCartLines([{ qty: 2 }, { qty: 98 }]);
  });
});
