import { randomUUID } from 'node:crypto';
import {
  advanceOrder,
  createAddress,
  placeOrder,
  test,
  updateItem,
} from '../support/checkout';
import { expect } from '../support/fixtures';
import { failRequests, holdRequests } from '../support/network';
import { createGuestOptions } from '../support/shopping';
import type { TestApi } from '../support/TestApi';
import { getButton, getText, openTab } from '../support/userActions';

// A notification would intercept clicks on the header.
const path = '/?notifications=denied';

async function createDispatchedOrder(api: TestApi, token: string) {
  const { id: addressId } = await createAddress(api, token);
  const order = await placeOrder(api, token, {
    mode: 'delivery',
    dueAt: '2027-03-09T12:00:00+01:00',
    addressId,
  });
  await advanceOrder(api, order, ['accept', 'dispatch']);
  return order;
}

test('order list', async ({ api, token, openApp, captureScreen, t }) => {
  const rejectedOrder = await placeOrder(api, token, {
    branchName: 'Metzgerei Eichenhof',
    lines: [
      'Leberkäsebrötchen',
      'Kartoffelsalat',
      'Frikadelle',
      'Weißwurst',
    ].map(name => ({ name })),
  });
  await advanceOrder(api, rejectedOrder, ['reject'], {
    reason: 'Unser Ofen ist heute leider ausgefallen.',
  });
  await api.send('PUT /dev/clock', {
    body: { now: '2027-03-09T10:05:00+01:00' },
  });
  await advanceOrder(api, await placeOrder(api, token), [
    'accept',
    'ready',
    'collect',
  ]);
  await advanceOrder(api, await placeOrder(api, token), ['accept']);
  await updateItem(api, 'Laugenstange', { available: false });
  const page = await openApp({ token, path });
  await expect(getText(page, t('orders.headline.accepted'))).toBeVisible();
  await captureScreen(page, 'orders-live-card');

  await openTab(page, t('common.tabs.orders'));
  await expect(getText(page, t('orders.list.past'))).toBeVisible();
  await captureScreen(page, 'orders');

  await getButton(page, t('orders.list.details')).first().click();
  await expect(getText(page, t('orders.subline.collected'))).toBeVisible();
  await captureScreen(page, 'order-collected');
  await getButton(page, t('orders.reorder.label')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'order-collected-summary');
  await getButton(page, t('common.back')).click();

  await getButton(page, t('orders.reorder.shortLabel')).first().click();
  await expect(getButton(page, t('cart.pay.submit'))).toBeEnabled();
  await captureScreen(page, 'orders-reorder');
  await getButton(page, t('common.back')).click();

  const orderPath = new RegExp(rejectedOrder.id);
  const restoreOrder = await failRequests(page, orderPath);
  const releaseOrder = await holdRequests(page, orderPath);
  await getText(page, t('common.orderStatus.refunded')).click();
  await captureScreen(page, 'order-loading');

  releaseOrder();
  await expect(getButton(page, t('common.retry'))).toBeEnabled();
  await captureScreen(page, 'order-error');

  await restoreOrder();
  await getButton(page, t('common.retry')).click();
  await expect(getButton(page, t('orders.reorder.label'))).toBeVisible();
  await captureScreen(page, 'order-rejected');

  await getButton(page, t('orders.reorder.label')).click();
  await expect(getText(page, t('cart.otherBranch.title'))).toBeVisible();
  await captureScreen(page, 'cart-other-branch-dialog');
});

test('order list without orders', async ({
  token,
  openApp,
  captureScreen,
  t,
}) => {
  const page = await openApp({ token });
  const restoreOrders = await failRequests(page, /^\/orders$/);
  const releaseOrders = await holdRequests(page, /^\/orders$/);
  await openTab(page, t('common.tabs.orders'));
  await captureScreen(page, 'orders-loading');

  releaseOrders();
  await expect(getButton(page, t('common.retry'))).toBeEnabled();
  await captureScreen(page, 'orders-error');

  await restoreOrders();
  await getButton(page, t('common.retry')).click();
  await expect(getText(page, t('orders.list.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'orders-empty');
});

test('order list of a guest', async ({ api, openApp, captureScreen, t }) => {
  const page = await openApp(await createGuestOptions(api));
  await openTab(page, t('common.tabs.orders'));
  await captureScreen(page, 'orders-guest');
});

test('order of a guest', async ({ api, token, openApp, captureScreen, t }) => {
  const order = await placeOrder(api, token);
  const page = await openApp({ ...(await createGuestOptions(api)), token });
  await expect(getText(page, t('orders.headline.paid'))).toBeVisible();
  await page.clock.fastForward('15:00');
  // Only a notification opens an order for a guest. The handle outlives its removal from the page.
  const reminder = await page
    .getByText(t('orders.reminder.title.pickup'))
    .elementHandle();
  await api.send('DELETE /auth/session', { token });
  await getButton(page, t('auth.browse')).click();
  await expect(getText(page, order.branch.name)).toBeVisible();

  await reminder?.evaluate((element: HTMLElement) => element.click());
  await expect(getText(page, t('orders.list.guestTitle'))).toBeVisible();
  await captureScreen(page, 'order-guest');
});

test('pickup order', async ({
  api,
  token,
  openApp,
  captureScreen,
  context,
  t,
}) => {
  const order = await placeOrder(api, token);
  const page = await openApp({ token, path });
  await getText(page, t('orders.headline.paid')).click();
  await captureScreen(page, 'order-paid');

  await advanceOrder(api, order, ['accept']);
  await advanceOrder(api, order, ['line-refunds'], {
    id: randomUUID(),
    lineId: order.lines[1].id,
    qty: 2,
  });
  await expect(getText(page, t('orders.detail.refunded'))).toBeVisible();
  await captureScreen(page, 'order-accepted-missing-units');

  await advanceOrder(api, order, ['ready']);
  await expect(getText(page, t('orders.headline.ready'))).toBeVisible();
  await captureScreen(page, 'order-ready');

  await context.setOffline(true);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'order-offline');

  await getButton(page, t('common.back')).click();
  await openTab(page, t('common.tabs.orders'));
  await expect(getText(page, t('orders.list.incomplete'))).toBeVisible();
  await captureScreen(page, 'orders-offline');
  await getText(page, t('common.orderStatus.ready')).click();
  await context.setOffline(false);

  await api.send('PUT /dev/clock', {
    body: { now: '2027-03-09T18:05:00+01:00' },
  });
  await advanceOrder(api, order, ['not-collected']);
  await expect(getText(page, t('orders.cause.not_collected'))).toBeVisible();
  await captureScreen(page, 'order-not-collected');
});

test('delivery order', async ({ api, token, openApp, captureScreen, t }) => {
  const order = await createDispatchedOrder(api, token);
  const page = await openApp({ token, path });
  await getText(page, t('orders.headline.out_for_delivery')).click();
  await captureScreen(page, 'order-out-for-delivery');

  await advanceOrder(api, order, ['deliver']);
  await expect(getText(page, t('orders.subline.delivered'))).toBeVisible();
  await captureScreen(page, 'order-delivered');
});

test('undelivered order', async ({ api, token, openApp, captureScreen, t }) => {
  const order = await createDispatchedOrder(api, token);
  await api.send('PUT /dev/clock', {
    body: { now: '2027-03-09T18:05:00+01:00' },
  });
  await advanceOrder(api, order, ['not-collected']);
  const page = await openApp({ token });
  await openTab(page, t('common.tabs.orders'));
  await expect(getText(page, t('common.orderStatus.cancelled'))).toBeVisible();
  await captureScreen(page, 'orders-undelivered');

  await getButton(page, t('orders.list.details')).click();
  await expect(getText(page, t('orders.headline.undelivered'))).toBeVisible();
  await captureScreen(page, 'order-undelivered');
});

test('cancelled order', async ({ api, token, openApp, captureScreen, t }) => {
  await placeOrder(api, token);
  await api.send('PUT /dev/clock', {
    body: { now: '2027-03-09T10:20:00+01:00' },
  });
  const page = await openApp({ token, path });
  await getText(page, t('orders.headline.paid')).click();
  await captureScreen(page, 'order-acceptance-late');

  await api.send('POST /dev/paypal/faults', { body: { refund: 'declined' } });
  await getButton(page, t('orders.cancel.label')).click();
  await captureScreen(page, 'order-cancel-dialog');
  await getButton(page, t('orders.cancel.confirm')).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await captureScreen(page, 'order-refund-failed');

  await api.send('POST /dev/paypal/faults', { body: { refund: 'pending' } });
  await getButton(page, t('orders.cancel.label')).click();
  await getButton(page, t('orders.cancel.confirm')).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await captureScreen(page, 'order-refund-pending');

  await getButton(page, t('common.back')).click();
  await openTab(page, t('common.tabs.orders'));
  await expect(getText(page, t('orders.list.open'))).toBeVisible();
  await captureScreen(page, 'orders-refund-pending');
  await getButton(page, t('orders.list.details')).click();

  await api.send('POST /dev/paypal/settle', { body: { outcome: 'completed' } });
  await expect(
    getText(page, t('orders.cause.customer_cancelled')),
  ).toBeVisible();
  await captureScreen(page, 'order-refunded');
});

test('accepted order for a later date', async ({
  api,
  token,
  openApp,
  captureScreen,
  t,
}) => {
  const order = await placeOrder(api, token, {
    dueAt: '2027-03-13T08:00:00+01:00',
  });
  await advanceOrder(api, order, ['accept']);
  const page = await openApp({ token, path });

  await getText(page, t('orders.headline.scheduled')).click();

  await expect(
    page.getByRole('heading', { name: t('orders.headline.scheduled') }),
  ).toBeVisible();
  await captureScreen(page, 'order-scheduled');
});
