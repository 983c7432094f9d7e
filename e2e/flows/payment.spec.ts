import type { Order } from '../../src/api/generated';
import {
  getApprovalButton,
  getPayPalTotals,
  listOrderStatuses,
  test,
} from '../support/checkout';
import { expect } from '../support/fixtures';
import { getButton, getText } from '../support/userActions';

test('a card payment leads to the order', async ({ token, openCart }) => {
  const page = await openCart({ token });

  await page.getByRole('radio', { name: 'Credit card' }).click();
  await getButton(page, 'Order and pay').click();
  await getApprovalButton(page, 'approved').click();
  await expect(page.getByLabel('Paid by card €7.79')).toBeVisible();
});

test('Back from a paid order leads to Orders', async ({ token, openCart }) => {
  const page = await openCart({ token });
  await getButton(page, 'Order and pay').click();
  await getApprovalButton(page, 'approved').click();
  await expect(getText(page, 'Your pickup code')).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Pickup code/)).toBeVisible();
});

test('a cancelled payment returns to Cart and pays no order', async ({
  api,
  token,
  openCart,
}) => {
  const page = await openCart({ token });

  await getButton(page, 'Order and pay').click();
  await getApprovalButton(page, 'cancelled').click();

  await expect(getButton(page, 'Order and pay')).toBeEnabled();
  expect(await listOrderStatuses(api, token)).toEqual([]);
});

test('a failed payment shows an error and leaves the order a draft', async ({
  api,
  token,
  openCart,
}) => {
  const page = await openCart({ token });
  const orderRequest = page.waitForRequest(`${api.url}/orders`);

  await getButton(page, 'Order and pay').click();
  await getApprovalButton(page, 'failed').click();

  await expect(
    getText(page, 'The payment was declined. Nothing was charged.'),
  ).toBeVisible();
  const { id } = (await orderRequest).postDataJSON();
  const order = await api.send<Order>(`GET /orders/${id}`, { token });
  expect(order.status).toBe('draft');
});

test('a lost capture response ends in one paid order after a restart', async ({
  api,
  token,
  openCart,
}) => {
  const page = await openCart({ token });
  await getButton(page, 'Order and pay').click();
  await expect(getApprovalButton(page, 'approved')).toBeVisible();
  await page.route(`${api.url}/orders/*`, route => route.abort());
  await page.route(`${api.url}/payments/*/capture`, async route => {
    await route.fetch();
    await route.abort();
  });
  await getApprovalButton(page, 'approved').click();
  await expect(getButton(page, 'Check now')).toBeVisible();

  await page.reload();
  await page.unrouteAll();

  await expect(getText(page, /^Your payment went through/)).toBeVisible();
  expect(await listOrderStatuses(api, token)).toEqual(['paid']);
  expect(await getPayPalTotals(api, token)).toMatchObject({
    captureCount: 1,
    capturedCents: 779,
  });
});

test('a pending payment blocks Pay until PayPal completes it', async ({
  api,
  token,
  openCart,
}) => {
  await api.send('POST /dev/paypal/faults', { body: { capture: 'pending' } });
  const page = await openCart({ token });
  await getButton(page, 'Order and pay').click();
  await getApprovalButton(page, 'approved').click();
  await expect(getButton(page, 'Check now')).toBeVisible();

  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Order and pay')).toBeDisabled();

  await api.send('POST /dev/paypal/settle', { body: { outcome: 'completed' } });
  await expect(getText(page, 'Your pickup code')).toBeVisible();
});
