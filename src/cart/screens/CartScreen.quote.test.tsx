import { screen } from '@testing-library/react-native';
import { buildQuote } from '../../../dev/fakeApi/fixtures/checkout';
import {
  findPayButton,
  openCart,
  setCheckoutResponses,
  setPretzelPrice,
} from '../../../dev/testing/checkoutActions';
import { fakeApi } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';

beforeEach(setCheckoutResponses);

it('shows the points of the items, not of the total', async () => {
  setPretzelPrice(390, { points: 7 });

  await openCart();

  expect(await screen.findByText('You earn 7 bonus points')).toBeOnTheScreen();
  expect(
    await screen.findByLabelText('Total incl. VAT €8.09'),
  ).toBeOnTheScreen();
});

describe('while the quote for a changed quantity is loading', () => {
  beforeEach(async () => {
    await openCart();
    await findPayButton({ disabled: false });
    fakeApi.setResponse('POST /orders/quote', () => new Promise(() => {}));
    await pressButton('Laugenbrezel: one more');
  });

  it('already shows the new total', () => {
    expect(screen.getByLabelText('Total incl. VAT €3.59')).toBeOnTheScreen();
  });

  it('disables Pay with a reason', async () => {
    expect(await findPayButton({ disabled: true })).toBeOnTheScreen();
    expect(screen.getByText('Checking your cart…')).toBeOnTheScreen();
  });
});

it('marks a stored line whose price has changed', async () => {
  setPretzelPrice(130);

  await openCart();

  expect(
    await screen.findByText('New price: €1.30, was €1.10'),
  ).toBeOnTheScreen();
});

it('reloads the menu when a quote has other prices than the cart', async () => {
  await openCart();
  await findPayButton({ disabled: false });
  setPretzelPrice(130, { itemsCents: 390 });

  await pressButton('Laugenbrezel: one more');

  expect(
    await screen.findByLabelText('Total incl. VAT €4.19'),
  ).toBeOnTheScreen();
});

it('hides the previous points when the quote for a changed cart fails', async () => {
  await openCart();
  await screen.findByText('You earn 2 bonus points');
  fakeApi.setError('POST /orders/quote', 500, 'internal_error');

  await pressButton('Laugenbrezel: one more');

  await screen.findByText('Reload');
  expect(screen.queryByText(/^You earn/)).toBeNull();
});

it('enables Pay after a retry of a failed quote', async () => {
  fakeApi.setError('POST /orders/quote', 500, 'internal_error');
  await openCart();
  await screen.findByText(/went wrong on our side/);
  fakeApi.setResponse('POST /orders/quote', buildQuote());

  await pressButton('Reload');

  expect(await findPayButton({ disabled: false })).toBeOnTheScreen();
});
