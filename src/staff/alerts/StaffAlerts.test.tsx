import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  buildProfile,
  buildSession,
} from '../../../dev/fakeApi/fixtures/account';
import { branch } from '../../../dev/fakeApi/fixtures/catalog';
import {
  acceptedOrder,
  otherPaidOrder,
  paidOrder,
} from '../../../dev/fakeApi/fixtures/queue';
import { fakeApi, renderApp, services } from '../../../dev/testing/renderApp';
import {
  buildStaffProfile,
  renderCounter,
  setQueue,
} from '../../../dev/testing/renderCounter';
import { pressButton } from '../../../dev/testing/userActions';
import * as storeModule from '../../store/createStore';

const connectionWarning = 'Connection lost. New orders will arrive late.';
const alertTarget = { channel: 'new_order', orderId: paidOrder.id };

function getAlertedOrderIds() {
  return services.notifications.showNotification.mock.calls
    .filter(([{ channel }]) => channel === 'new_order')
    .map(([{ orderId }]) => orderId);
}

function receiveOrder(order) {
  setQueue([order]);
  services.push.emitEvent({ type: 'order_received', branchId: branch.id });
}

async function renderCustomerView() {
  await renderApp({
    profile: buildStaffProfile(),
    persistedState: { settings: { isCustomerView: true } },
  });
  await screen.findByLabelText('Shops');
}

async function replaceStaffWithCustomer() {
  await pressButton('Profile');
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await userEvent.press(screen.getByLabelText('Sign out'));
  await screen.findByText('Sign in with Google');
  fakeApi.setResponse('GET /profile', buildProfile());
  fakeApi.setResponse('PUT /auth/session', buildSession());
  await pressButton('Sign in with Google');
  await screen.findByLabelText('Shops');
}

it('alerts although the notifications toggle is off', async () => {
  await renderCounter([], buildStaffProfile({ pushEnabled: false }));

  receiveOrder(paidOrder);

  await waitFor(() => expect(getAlertedOrderIds()).toEqual([paidOrder.id]));
});

it('alerts while the staff member uses the customer tabs', async () => {
  await renderCustomerView();

  receiveOrder(paidOrder);

  await waitFor(() => expect(getAlertedOrderIds()).toEqual([paidOrder.id]));
});

it('alerts while another request is pending', async () => {
  fakeApi.setResponse('PATCH /branches/:id', () => new Promise(() => {}));
  await renderCounter();
  await pressButton('Branch controls');
  await pressButton('30 min');

  receiveOrder(paidOrder);

  await waitFor(() => expect(getAlertedOrderIds()).toEqual([paidOrder.id]));
});

it('shows a new order as a toast when the permission is denied', async () => {
  services.notifications.getPermission.mockResolvedValue('denied');
  await renderCustomerView();

  receiveOrder(paidOrder);

  expect(await screen.findByText('New order No. 14')).toBeOnTheScreen();
});

it('counts the unanswered orders on the Queue tab', async () => {
  await renderCounter([acceptedOrder, otherPaidOrder]);

  expect(await screen.findByLabelText('Queue, 1 new')).toBeOnTheScreen();
});

it('warns when the loaded queue cannot be refetched', async () => {
  await renderCounter();
  fakeApi.setError('GET /branches/:id/queue', 500, 'internal_error');

  services.push.emitEvent({ type: 'order_received', branchId: branch.id });

  expect(await screen.findByText(/The list is out of date/)).toBeOnTheScreen();
});

describe('when the connection drops and two orders are paid', () => {
  beforeEach(async () => {
    await renderCounter();
    services.push.emitMessage({ kind: 'disconnected' });
    setQueue([paidOrder, otherPaidOrder]);
  });

  it('warns until the connection returns', async () => {
    expect(await screen.findByText(connectionWarning)).toBeOnTheScreen();

    services.push.emitMessage({ kind: 'connected' });

    await screen.findByText('Connected · taking orders');
    expect(screen.queryByText(connectionWarning)).not.toBeOnTheScreen();
  });

  it('alerts for both orders after reconnecting', async () => {
    services.push.emitMessage({ kind: 'connected' });

    await waitFor(() =>
      expect(getAlertedOrderIds()).toEqual([paidOrder.id, otherPaidOrder.id]),
    );
  });
});

describe('when staff sign out and a customer signs in', () => {
  let createStore;

  beforeEach(async () => {
    createStore = jest.spyOn(storeModule, 'createStore');
    await renderCounter([otherPaidOrder]);
    await replaceStaffWithCustomer();
  });

  afterEach(() => createStore.mockRestore());

  it('cancels the branch alert', () => {
    expect(services.notifications.cancelNotification).toHaveBeenCalledWith(
      'new-order-order-2',
    );
  });

  it('keeps neither the queue nor a query for it', () => {
    const state = JSON.stringify(createStore.mock.results[0].value.getState());

    expect(state).not.toContain(otherPaidOrder.customerName);
    expect(state).not.toContain('getQueue');
  });

  it('keeps the screen awake only until the sign-out', () => {
    expect(services.keepAwake.setEnabled.mock.calls).toEqual([[true], [false]]);
  });
});

it('warns when staff refuse the permission request', async () => {
  services.notifications.getPermission.mockResolvedValue('undetermined');
  services.notifications.requestPermission.mockResolvedValue('denied');

  await renderCounter();

  expect(
    await screen.findByText('Notifications are off. You may miss orders.'),
  ).toBeOnTheScreen();
});

it('returns to the new orders when an alert is pressed', async () => {
  await renderCounter([{ ...paidOrder, dueAt: '2099-01-01T08:00:00Z' }]);
  await pressButton('Branch controls');

  services.pressNotification(alertTarget);

  expect(await screen.findByText('No. 14')).toBeOnTheScreen();
});

it('leaves the customer tabs when an alert is pressed', async () => {
  await renderCustomerView();

  services.pressNotification(alertTarget);

  expect(await screen.findByText('Enter code')).toBeOnTheScreen();
});
