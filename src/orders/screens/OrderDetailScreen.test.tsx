import { screen, userEvent } from '@testing-library/react-native';
import { buildProfile } from '../../../dev/fakeApi/fixtures/account';
import { branch, menu } from '../../../dev/fakeApi/fixtures/catalog';
import { buildQuote } from '../../../dev/fakeApi/fixtures/checkout';
import {
  buildOrder,
  buildOrderLine,
} from '../../../dev/fakeApi/fixtures/orders';
import {
  fakeApi,
  renderApp,
  restartApp,
  services,
} from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';
import { isOpenOrder } from '../orderState';

function buildChangedOrder(status, event = {}) {
  const [paidEvent] = buildOrder().events;
  return buildOrder({
    status,
    allowedActions: [],
    events: [paidEvent, { ...paidEvent, status, ...event }],
  });
}

function setOrder(order) {
  const scope = isOpenOrder(order) ? 'open' : 'past';
  fakeApi.setResponse('GET /orders', ({ query }) => ({
    data: query.scope === scope ? [order] : [],
  }));
  fakeApi.setResponse('GET /orders/:id', order);
}

async function navigateToOrder() {
  await pressButton('Orders');
  await pressButton(/^(Pickup code|Details)/);
}

async function openOrder(order) {
  setOrder(order);
  await renderApp({ profile: buildProfile() });
  await navigateToOrder();
  await screen.findByText('Order No. 14');
}

it('shows the due time in Berlin time', async () => {
  await openOrder(buildOrder({ dueAt: '2027-07-06T05:30:00Z' }));

  expect(screen.getByText(/^Marktgasse 12 Pickup .*07:30$/)).toBeOnTheScreen();
});

it('shows the time of a step on the due date', async () => {
  await openOrder(buildOrder());

  expect(screen.getByLabelText('Paid: 07:15')).toBeOnTheScreen();
});

it('shows the date of a step before the due date', async () => {
  await openOrder(buildOrder({ dueAt: '2027-07-07T05:00:00Z' }));

  expect(screen.getByLabelText(/^Paid: 6 Jul/)).toBeOnTheScreen();
});

describe('while a full refund is pending', () => {
  const order = buildOrder({
    isRefundPending: true,
    isFullRefundPending: true,
  });

  beforeEach(async () => {
    setOrder(order);
    await renderApp({ profile: buildProfile() });
  });

  it('shows the refund on the live order card', async () => {
    expect(await screen.findByText('Refund started')).toBeOnTheScreen();
  });

  it('prefers a later order on the live order card', async () => {
    await screen.findByText('Refund started');
    fakeApi.setResponse('GET /orders', {
      data: [order, buildOrder({ id: 'order-2' })],
    });

    services.push.emitEvent({ type: 'order_changed' });

    expect(await screen.findByText('Order placed!')).toBeOnTheScreen();
  });

  it('does not list the order as paid', async () => {
    await pressButton('Orders');

    await screen.findByText('Active');
    expect(screen.getByText('Refund started')).toBeOnTheScreen();
    expect(screen.queryByText('Paid')).toBeNull();
  });
});

it('offers no Cancel button once the order is accepted', async () => {
  await openOrder(buildChangedOrder('accepted'));

  expect(screen.queryByText('Cancel order')).toBeNull();
});

it('shows an error when the order was accepted just before the cancellation', async () => {
  await openOrder(buildOrder());
  fakeApi.setError('POST /orders/:id/cancel', 409, 'invalid_transition');

  await pressButton('Cancel order');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText(/status has changed/)).toBeOnTheScreen();
});

it('shows the reason for a rejection', async () => {
  await openOrder(
    buildChangedOrder('refunded', {
      cause: 'rejected',
      reason: 'Oven is broken',
    }),
  );

  expect(screen.getByText(/Reason: “Oven is broken”/)).toBeOnTheScreen();
});

it('explains that an uncollected order is not refunded', async () => {
  await openOrder(buildChangedOrder('cancelled', { cause: 'not_collected' }));

  expect(screen.getByText(/no refund and no points/)).toBeOnTheScreen();
});

it('does not describe an undelivered order as not collected', async () => {
  await openOrder({ ...buildChangedOrder('cancelled'), mode: 'delivery' });

  expect(screen.getByText('Not delivered')).toBeOnTheScreen();
  expect(screen.queryByText('Not collected')).toBeNull();
});

it('marks the refunded units of a line', async () => {
  await openOrder(
    buildOrder({
      refundedCents: 110,
      lines: [buildOrderLine({ refundedQty: 1 })],
    }),
  );

  expect(screen.getByText('1 item missing and refunded')).toBeOnTheScreen();
});

it('offers to call or cancel when the acceptance is late', async () => {
  await openOrder(buildOrder({ isAcceptanceLate: true }));

  expect(screen.getByRole('button', { name: 'Call shop' })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Cancel order' }),
  ).toBeOnTheScreen();
});

it('shows the newer of two stored copies after a restart without the API', async () => {
  await openOrder(buildOrder());
  await pressButton('Back');
  setOrder(buildChangedOrder('ready'));
  services.push.emitEvent({ type: 'order_changed' });
  await screen.findByText('Ready');

  fakeApi.setReachable(false);
  await restartApp();
  await navigateToOrder();

  expect(await screen.findByText('Ready for you!')).toBeOnTheScreen();
});

it('names in Cart the line that a reorder left out', async () => {
  const deletedLine = buildOrderLine({
    id: 'line-2',
    itemId: 'deleted',
    name: 'Stollen',
  });
  fakeApi.setResponse('POST /orders/quote', buildQuote());
  await openOrder({
    ...buildChangedOrder('collected'),
    lines: [buildOrderLine(), deletedLine],
  });

  await pressButton('Order this again');

  expect(
    await screen.findByText('Not available now, so not in your cart: Stollen'),
  ).toBeOnTheScreen();
});

it('discards a reorder when its screen is closed before the menu has loaded', async () => {
  let resolveMenu;
  const menuResponse = new Promise(resolve => (resolveMenu = resolve));
  fakeApi.setResponse('GET /branches/:id/menu', () => menuResponse);
  await openOrder(buildChangedOrder('collected'));
  await pressButton('Order this again');
  await pressButton('Back');
  await pressButton('Shops');
  await userEvent.press(await screen.findByText(branch.name));

  resolveMenu(menu);

  expect(await screen.findByLabelText('Add Laugenbrezel')).toBeOnTheScreen();
});
