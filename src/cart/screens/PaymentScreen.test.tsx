import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { branch } from '../../../dev/fakeApi/fixtures/catalog';
import { approval, buildDraft } from '../../../dev/fakeApi/fixtures/checkout';
import { buildOrder } from '../../../dev/fakeApi/fixtures/orders';
import {
  emitWebViewEvent,
  listSentOrders,
  navigateToCart,
  openCart,
  openPaymentPage,
  setCheckoutResponses,
  setServerOrder,
} from '../../../dev/testing/checkoutActions';
import { fakeApi, restartApp, services } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';

const captureRoute = 'POST /payments/:id/capture';

async function dropCaptureResponse() {
  await openPaymentPage();
  fakeApi.dropResponses(captureRoute);
  await emitWebViewEvent('navigate', approval.returnUrl);
  await screen.findByText('Check now');
}

beforeEach(setCheckoutResponses);

it('sends the order only after its id is in storage', async () => {
  await openCart();
  const { setItem } = services.persistentStorage;
  let storedState;
  let storedStateAtRequest;
  // The write completes after a round trip, as slowly as a request does.
  services.persistentStorage.setItem = async (key, value) => {
    await fetch(`${fakeApi.url}/config`);
    await setItem(key, value);
    storedState = key === 'persist:payment' ? value : storedState;
  };
  fakeApi.setResponse('POST /orders', () => {
    services.persistentStorage.setItem = setItem;
    storedStateAtRequest = storedState;
    return buildDraft();
  });

  await pressButton('Order and pay');

  await screen.findByTestId('payment-web-view');
  expect(storedStateAtRequest).toContain(listSentOrders()[0].id);
});

it('opens Order detail after a completed capture', async () => {
  await openPaymentPage();
  fakeApi.setResponse(captureRoute, () => {
    setServerOrder(buildOrder());
    return buildOrder({ id: listSentOrders()[0].id });
  });

  await emitWebViewEvent('navigate', `${approval.returnUrl}?token=1`);

  expect(await screen.findByLabelText('K 7 M 4 X P')).toBeOnTheScreen();
});

it('captures once when the web view reports the return URL twice', async () => {
  await openPaymentPage();
  const { onNavigate } = screen.getByTestId('payment-web-view').props;

  onNavigate(approval.returnUrl);
  onNavigate(approval.returnUrl);

  await screen.findByText('Check now');
  expect(fakeApi.getRequests(captureRoute)).toHaveLength(1);
});

it('lets the web view visit the bank of a card', async () => {
  await openPaymentPage();
  const { onNavigate } = screen.getByTestId('payment-web-view').props;

  expect(onNavigate('https://bank.example.test/verify')).toBe(true);
});

it('names the cause when an item was switched off during the approval', async () => {
  await openPaymentPage();
  fakeApi.setError(captureRoute, 409, 'item_unavailable');

  await emitWebViewEvent('navigate', approval.returnUrl);

  expect(
    await screen.findByText(/^An item is no longer available\./),
  ).toBeOnTheScreen();
});

it('asks the server for the order when the screen is closed', async () => {
  await openPaymentPage();
  await waitFor(() =>
    expect(fakeApi.getRequests('GET /orders/:id')).not.toEqual([]),
  );
  setServerOrder(buildOrder());

  await pressButton('Close');

  expect(await screen.findByText('Your pickup code')).toBeOnTheScreen();
});

it('starts no second payment when the first was approved in the meantime', async () => {
  await openPaymentPage();
  await pressButton('Close');
  fakeApi.setResponse('POST /orders', () => {
    setServerOrder(buildOrder());
    return buildDraft();
  });

  await pressButton('Order and pay');

  await screen.findByText('Your pickup code');
  expect(fakeApi.getRequests('POST /payments/paypal')).toHaveLength(1);
});

it('keeps Pay disabled after a restart while the result is unknown', async () => {
  await dropCaptureResponse();

  await restartApp();
  await navigateToCart();

  expect(
    await screen.findByText('We are still checking your last payment.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Order and pay' })).toBeDisabled();
});

it('empties the cart when a restart finds the order paid', async () => {
  await dropCaptureResponse();
  fakeApi.setReachable(false);
  await restartApp();

  setServerOrder(buildOrder());
  fakeApi.setReachable(true);

  await screen.findByText(/Your payment went through/);
  await userEvent.press(await screen.findByText(branch.name));
  await screen.findByText('Laugenbrezel');
  expect(screen.queryByLabelText(/^Cart, /)).toBeNull();
});

it('finds the order paid after the session expired during the capture', async () => {
  await openPaymentPage();
  fakeApi.setError(captureRoute, 401, 'unauthorized');
  await emitWebViewEvent('navigate', approval.returnUrl);
  await screen.findByText(/^Your session has ended/);
  setServerOrder(buildOrder());

  await pressButton('Sign in with Google');

  expect(
    await screen.findByText(/Your payment went through/),
  ).toBeOnTheScreen();
});

it('reports a failure that it learns of on another screen', async () => {
  await dropCaptureResponse();
  await pressButton('Close');

  setServerOrder(buildDraft({ paymentStatus: 'failed' }));
  services.push.emitEvent({ type: 'order_changed' });

  expect(await screen.findByText(/did not go through/)).toBeOnTheScreen();
});

it('checks an unapproved payment again on reconnect', async () => {
  await openPaymentPage();
  services.setConnected(false);
  await screen.findByText(/You are offline/);
  setServerOrder(buildOrder());

  services.setConnected(true);

  expect(await screen.findByText('Your pickup code')).toBeOnTheScreen();
});

it('loads the approval page again after a failure', async () => {
  await openPaymentPage();
  await emitWebViewEvent('error');

  await pressButton('Try again');

  expect(await screen.findByTestId('payment-web-view')).toBeOnTheScreen();
});

it('opens the approval page in the browser on request', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openPaymentPage();

  await pressButton('Open in browser');

  expect(Linking.openURL).toHaveBeenCalledWith(approval.approvalUrl);
});
