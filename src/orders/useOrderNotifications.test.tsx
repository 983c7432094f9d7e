import { cleanupAsync, screen, waitFor } from '@testing-library/react-native';
import { buildProfile } from '../../dev/fakeApi/fixtures/account';
import { buildOrder } from '../../dev/fakeApi/fixtures/orders';
import { fakeApi, renderApp, services } from '../../dev/testing/renderApp';
import { renderShops } from '../../dev/testing/shoppingActions';

const order = buildOrder({ dueAt: '2036-07-06T05:30:00Z' });
const reminderId = 'order-reminder-order-1';
const target = { channel: 'order_status', orderId: order.id };
const acceptedEvent = {
  type: 'order_changed',
  orderId: order.id,
  orderNumber: 14,
  status: 'accepted',
  dueAt: '2027-07-06T05:30:00Z',
};

async function renderWithOpenOrder(profile = buildProfile()) {
  await renderApp({ profile });
  await screen.findByText('Order placed!');
}

beforeEach(() => {
  fakeApi.setResponse('GET /orders', { data: [order] });
  fakeApi.setResponse('GET /orders/:id', order);
});

it('announces a status change with the due time in Berlin time', async () => {
  await renderWithOpenOrder();

  services.push.emitEvent(acceptedEvent);

  expect(services.notifications.showNotification).toHaveBeenCalledWith(
    expect.objectContaining({
      title: 'Order No. 14: Accepted',
      body: expect.stringContaining('07:30'),
    }),
  );
});

it.each([
  ['an expired draft', { status: 'cancelled', orderNumber: undefined }],
  ['a change without a new status', { status: undefined }],
  ['an event of the queue', { type: 'queue_changed' }],
])('does not announce %s', async (_name, overrides) => {
  await renderWithOpenOrder();

  services.push.emitEvent({ ...acceptedEvent, ...overrides });

  expect(services.notifications.showNotification).not.toHaveBeenCalled();
});

it('only updates the screen when notifications are off', async () => {
  await renderWithOpenOrder(buildProfile({ pushEnabled: false }));
  fakeApi.setResponse('GET /orders', {
    data: [{ ...order, status: 'accepted' }],
  });

  services.push.emitEvent(acceptedEvent);

  await screen.findByText('Confirmed!');
  expect(services.notifications.showNotification).not.toHaveBeenCalled();
  expect(services.notifications.scheduleNotification).not.toHaveBeenCalled();
});

it('does not request the permission without an open order', async () => {
  services.notifications.getPermission.mockResolvedValue('undetermined');
  fakeApi.setResponse('GET /orders', { data: [] });

  await renderApp({ profile: buildProfile() });

  await screen.findByText(order.branch.name);
  expect(services.notifications.requestPermission).not.toHaveBeenCalled();
});

it('requests the permission for an open order', async () => {
  services.notifications.getPermission.mockResolvedValue('undetermined');

  await renderWithOpenOrder();

  await waitFor(() =>
    expect(services.notifications.requestPermission).toHaveBeenCalled(),
  );
});

it('schedules a reminder for the due time', async () => {
  await renderWithOpenOrder();

  await waitFor(() =>
    expect(services.notifications.scheduleNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: reminderId }),
      Date.parse(order.dueAt),
    ),
  );
});

it('cancels the reminder when the order ends', async () => {
  await renderWithOpenOrder();
  fakeApi.setResponse('GET /orders', { data: [] });

  services.push.emitEvent({ ...acceptedEvent, status: 'refunded' });

  await waitFor(() =>
    expect(services.notifications.cancelNotification).toHaveBeenCalledWith(
      reminderId,
    ),
  );
});

it('cancels the reminder when a full refund is pending', async () => {
  await renderWithOpenOrder();
  fakeApi.setResponse('GET /orders', {
    data: [{ ...order, isFullRefundPending: true }],
  });

  services.push.emitEvent({ type: 'order_changed' });

  await waitFor(() =>
    expect(services.notifications.cancelNotification).toHaveBeenCalledWith(
      reminderId,
    ),
  );
});

it('keeps the reminder when the app closes', async () => {
  await renderWithOpenOrder();

  await cleanupAsync();

  expect(services.notifications.cancelNotification).not.toHaveBeenCalledWith(
    reminderId,
  );
});

it('cancels the reminder of an order that ended while the app was closed', async () => {
  await renderWithOpenOrder();
  await cleanupAsync();
  fakeApi.setResponse('GET /orders', { data: [] });

  await renderApp();

  await waitFor(() =>
    expect(services.notifications.cancelNotification).toHaveBeenCalledWith(
      reminderId,
    ),
  );
});

it('opens the order of a pressed notification', async () => {
  await renderWithOpenOrder();

  services.pressNotification(target);

  expect(await screen.findByText('Your pickup code')).toBeOnTheScreen();
});

it('opens the order of the notification that launched the app', async () => {
  services.notifications.onPress = handler => {
    handler(target);
    return () => {};
  };

  await renderApp({ profile: buildProfile() });

  expect(await screen.findByText('Your pickup code')).toBeOnTheScreen();
});

it('asks a guest who presses a notification to sign in', async () => {
  await renderShops();
  await screen.findByText(order.branch.name);

  services.pressNotification(target);

  expect(
    await screen.findByText(/^Sign in to see your orders/),
  ).toBeOnTheScreen();
});
