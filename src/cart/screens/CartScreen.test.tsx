import { screen, waitFor } from '@testing-library/react-native';
import { buildProfile } from '../../../dev/fakeApi/fixtures/account';
import {
  branch,
  components,
  items,
  menu,
} from '../../../dev/fakeApi/fixtures/catalog';
import {
  buildCartLine,
  buildQuote,
} from '../../../dev/fakeApi/fixtures/checkout';
import {
  listSentOrders,
  navigateToCart,
  openCart,
  setCheckoutResponses,
} from '../../../dev/testing/checkoutActions';
import { fakeApi, restartApp, services } from '../../../dev/testing/renderApp';
import { renderShops } from '../../../dev/testing/shoppingActions';
import { fillField, pressButton } from '../../../dev/testing/userActions';

const { wheatRoll, ham, gouda } = components;
const snack = buildCartLine({
  item: items.snack,
  components: [wheatRoll, ham, gouda],
  qty: 1,
});
const deletedHamQuote = buildQuote({
  problems: [
    { code: 'component_unavailable', lineIndex: 0, componentId: ham.id },
  ],
});

function findPayButton(disabled) {
  return screen.findByRole('button', { name: 'Order and pay', disabled });
}

function setPretzelPrice(priceCents, quote = {}) {
  const item = { ...items.pretzel, priceCents };
  fakeApi.setResponse('GET /branches/:id/menu', {
    ...menu,
    categories: [{ ...menu.categories[0], items: [item] }],
  });
  fakeApi.setResponse(
    'POST /orders/quote',
    buildQuote({ itemsCents: 2 * priceCents, ...quote }),
  );
  return buildCartLine({ item });
}

beforeEach(setCheckoutResponses);

it('shows the points of the items, not of the total', async () => {
  await openCart({ lines: [setPretzelPrice(390, { points: 7 })] });

  expect(await screen.findByText('You earn 7 bonus points')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total incl. VAT €8.09')).toBeOnTheScreen();
});

describe('while the quote for a changed quantity is loading', () => {
  beforeEach(async () => {
    await openCart();
    await findPayButton(false);
    fakeApi.setResponse('POST /orders/quote', () => new Promise(() => {}));
    await pressButton('Laugenbrezel: one more');
  });

  it('already shows the new total', () => {
    expect(screen.getByLabelText('Total incl. VAT €3.59')).toBeOnTheScreen();
  });

  it('disables Pay with a reason', async () => {
    expect(await findPayButton(true)).toBeOnTheScreen();
    expect(screen.getByText('Checking your cart…')).toBeOnTheScreen();
  });
});

it('needs a new tap after the server rejects a changed total', async () => {
  await openCart({ lines: [setPretzelPrice(250)] });
  await findPayButton(false);
  setPretzelPrice(280);
  fakeApi.setError('POST /orders', 409, 'price_changed', { totalCents: 589 });

  await pressButton('Order and pay');

  expect(
    await screen.findByLabelText('Total incl. VAT €5.89'),
  ).toBeOnTheScreen();
  expect(listSentOrders()).toMatchObject([{ expectedTotalCents: 529 }]);
  expect(fakeApi.getRequests('POST /payments/paypal')).toEqual([]);
});

it('ignores a quantity change while the order is being submitted', async () => {
  fakeApi.setResponse('POST /orders', () => new Promise(() => {}));
  await openCart();
  await pressButton('Order and pay');

  await pressButton('Laugenbrezel: one more');

  expect(screen.getByLabelText('Total incl. VAT €2.49')).toBeOnTheScreen();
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
  await findPayButton(false);
  setPretzelPrice(130, { itemsCents: 390 });

  await pressButton('Laugenbrezel: one more');

  expect(
    await screen.findByLabelText('Total incl. VAT €4.19'),
  ).toBeOnTheScreen();
});

describe('when a component was deleted', () => {
  beforeEach(async () => {
    fakeApi.setResponse('POST /orders/quote', deletedHamQuote);
    await openCart({ lines: [snack] });
  });

  it('flags the line', async () => {
    expect(
      await screen.findByText('Kochschinken is no longer available.'),
    ).toBeOnTheScreen();
  });

  it('disables Pay', async () => {
    await screen.findByText('Leave out');

    expect(await findPayButton(true)).toBeOnTheScreen();
  });

  it('omits the component with one tap', async () => {
    await pressButton('Leave out');

    expect(await screen.findByText('Weizenbrötchen, Gouda')).toBeOnTheScreen();
  });

  it('keeps the line flagged after a restart without the API', async () => {
    await screen.findByText('Leave out');

    fakeApi.setReachable(false);
    await restartApp();
    await navigateToCart();

    expect(
      await screen.findByText('Kochschinken is no longer available.'),
    ).toBeOnTheScreen();
  });
});

it('lists the allergens of all components on the line', async () => {
  await openCart({ lines: [snack] });

  expect(await screen.findByText(/^Contains: wheat, milk/i)).toBeOnTheScreen();
});

it('names the additives in the line’s sheet', async () => {
  await openCart({ lines: [snack] });

  await pressButton(/Dein Snack €/);

  expect(await screen.findByText(/nitrite/)).toBeOnTheScreen();
});

it('marks a line that contains a filtered allergen', async () => {
  await openCart({ lines: [snack], settings: { allergenFilter: ['milk'] } });

  expect(
    await screen.findByText('In your allergen filter: Milk'),
  ).toBeOnTheScreen();
});

it('sends a trimmed note with its line', async () => {
  await openCart();

  await pressButton(/Laugenbrezel €/);
  await fillField('Note for the shop', ' well done ');
  await pressButton('Save');
  await screen.findByText('“well done”');
  await pressButton('Order and pay');

  await screen.findByTestId('payment-web-view');
  expect(listSentOrders()[0].lines).toMatchObject([{ note: 'well done' }]);
});

it('asks before it discards a typed note', async () => {
  await openCart();
  await pressButton(/Laugenbrezel €/);
  await fillField('Note for the shop', 'well done');

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('hides the previous points when the quote for a changed cart fails', async () => {
  await openCart();
  await screen.findByText('You earn 2 bonus points');
  fakeApi.setError('POST /orders/quote', 500, 'internal_error');

  await pressButton('Laugenbrezel: one more');

  await screen.findByText('Reload');
  expect(screen.queryByText(/^You earn/)).toBeNull();
});

it('offers no stepper while offline', async () => {
  await openCart();

  services.setConnected(false);

  await screen.findByText('You need a connection to order.');
  expect(screen.queryByLabelText('Laugenbrezel: one more')).toBeNull();
});

it('enables Pay after a retry of a failed quote', async () => {
  fakeApi.setError('POST /orders/quote', 500, 'internal_error');
  await openCart();
  await screen.findByText(/went wrong on our side/);
  fakeApi.setResponse('POST /orders/quote', buildQuote());

  await pressButton('Reload');

  expect(await findPayButton(false)).toBeOnTheScreen();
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

    expect(await findPayButton(false)).toBeOnTheScreen();
    expect(listSentOrders()).toEqual([]);
  });

  it('returns to the cart when the sign-in is skipped', async () => {
    await pressPayAsGuest();

    await pressButton('Not now');

    expect(await findPayButton(false)).toBeOnTheScreen();
  });

  it('sends no order after the sign-in while an earlier payment is undecided', async () => {
    await pressPayAsGuest({
      attempts: [
        { orderId: 'order-1', quantitiesByLineKey: {}, isChecking: true },
      ],
    });

    await pressButton('Sign in with Google');

    await screen.findByText('We are still checking your last payment.');
    expect(await findPayButton(true)).not.toBeBusy();
    expect(listSentOrders()).toEqual([]);
  });
});
