import { screen, waitFor } from '@testing-library/react-native';
import { buildProfile } from '../../../dev/fakeApi/fixtures/account';
import { branch } from '../../../dev/fakeApi/fixtures/catalog';
import { buildCartLine } from '../../../dev/fakeApi/fixtures/checkout';
import {
  findPayButton,
  listSentOrders,
  navigateToCart,
  openCart,
  setCheckoutResponses,
  setPretzelPrice,
} from '../../../dev/testing/checkoutActions';
import { fakeApi, services } from '../../../dev/testing/renderApp';
import { renderShops } from '../../../dev/testing/shoppingActions';
import { fillField, pressButton } from '../../../dev/testing/userActions';

beforeEach(setCheckoutResponses);

it('needs a new tap after the server rejects a changed total', async () => {
  await openCart();
  await findPayButton({ disabled: false });
  setPretzelPrice(280);
  fakeApi.setError('POST /orders', 409, 'price_changed', { totalCents: 589 });

  await pressButton('Order and pay');

  expect(
    await screen.findByLabelText('Total incl. VAT €5.89'),
  ).toBeOnTheScreen();
  expect(listSentOrders()).toMatchObject([{ expectedTotalCents: 249 }]);
  expect(fakeApi.getRequests('POST /payments/paypal')).toEqual([]);
});

it('ignores a quantity change while the order is being submitted', async () => {
  fakeApi.setResponse('POST /orders', () => new Promise(() => {}));
  await openCart();
  await pressButton('Order and pay');

  await pressButton('Laugenbrezel: one more');

  expect(screen.getByLabelText('Total incl. VAT €2.49')).toBeOnTheScreen();
});

it('asks for a missing email address, then continues to the payment', async () => {
  await openCart({ profile: buildProfile({ email: undefined }) });

  await pressButton('Order and pay');
  await fillField(/^email/i, 'kundin@example.test');
  await pressButton('Save');

  expect(await screen.findByTestId('payment-web-view')).toBeOnTheScreen();
});

describe('when a guest presses Pay', () => {
  afterEach(() => jest.spyOn(Date, 'now').mockRestore());

  async function pressPayAsGuest(payment = {}) {
    await renderShops({ cart: { branch, lines: [buildCartLine()] }, payment });
    await navigateToCart();
    await pressButton('Order and pay');
  }

  it('continues to the payment after the sign-in', async () => {
    await pressPayAsGuest();

    await pressButton('Sign in with Google');

    expect(await screen.findByTestId('payment-web-view')).toBeOnTheScreen();
  });

  it('sends the total of the tap when a price changes during the sign-in', async () => {
    await pressPayAsGuest();
    setPretzelPrice(130);
    // A reconnect reloads the menu.
    services.setConnected(false);
    services.setConnected(true);
    await screen.findByText(/^New price/, { includeHiddenElements: true });

    await pressButton('Sign in with Google');

    await waitFor(() =>
      expect(listSentOrders()).toMatchObject([{ expectedTotalCents: 249 }]),
    );
  });

  it('needs a new tap after a sign-in of 5 minutes', async () => {
    await pressPayAsGuest();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 5 * 60_000);

    await pressButton('Sign in with Google');

    expect(await findPayButton({ disabled: false })).toBeOnTheScreen();
    expect(listSentOrders()).toEqual([]);
  });

  it('returns to the cart when the sign-in is skipped', async () => {
    await pressPayAsGuest();

    await pressButton('Not now');

    expect(await findPayButton({ disabled: false })).toBeOnTheScreen();
  });

  it('sends no order after the sign-in while an earlier payment is undecided', async () => {
    await pressPayAsGuest({
      attempts: [
        { orderId: 'order-1', quantitiesByLineKey: {}, isChecking: true },
      ],
    });

    await pressButton('Sign in with Google');

    await screen.findByText('We are still checking your last payment.');
    expect(await findPayButton({ disabled: true })).not.toBeBusy();
    expect(listSentOrders()).toEqual([]);
  });
});
