import { screen } from '@testing-library/react-native';
import { branch } from '../../dev/fakeApi/fixtures/catalog';
import { buildCartLine } from '../../dev/fakeApi/fixtures/checkout';
import { openMenu } from '../../dev/testing/shoppingActions';
import { pressButton } from '../../dev/testing/userActions';

const otherCart = {
  branch: { id: 'branch-2', name: 'Eichenhof' },
  lines: [buildCartLine({ qty: 2 })],
};

async function addRollToCart(cart) {
  await openMenu({ cart });
  await pressButton('Add Kaiserbrötchen');
}

it('replaces the cart of another branch after a confirmation', async () => {
  await addRollToCart(otherCart);

  await pressButton('Start new cart');

  expect(await screen.findByLabelText('Cart, 1 item')).toBeOnTheScreen();
});

it('keeps the cart of another branch when the dialog is dismissed', async () => {
  await addRollToCart(otherCart);

  await pressButton('Keep my cart');

  expect(screen.getByLabelText('Cart, 2 items')).toBeOnTheScreen();
});

it('names the limit when a 31st line is added', async () => {
  const lines = Array.from({ length: 30 }, (_, index) =>
    buildCartLine({ qty: 1, note: String(index) }),
  );

  await addRollToCart({ branch, lines });

  expect(
    await screen.findByText(/at most 30 different items/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Cart, 30 items')).toBeOnTheScreen();
});
