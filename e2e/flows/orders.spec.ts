import type { Page } from '@playwright/test';
import {
  advanceOrder,
  getApprovalButton,
  getPayPalTotals,
  listOrderStatuses,
  placeOrder,
  test,
} from '../support/checkout';
import { expect } from '../support/fixtures';
import { getButton, getText, openTab } from '../support/userActions';

// These flows start at the live order card, so they also cover its entering animation.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

async function cancelLiveOrder(page: Page) {
  await getText(page, 'Order placed!').click();
  await getButton(page, 'Cancel order').click();
  await getButton(page, 'Yes, cancel it').click();
}

test('a cancelled order is refunded and earns no points', async ({
  api,
  token,
  openApp,
}) => {
  await placeOrder(api, token);
  const page = await openApp({ token });

  await cancelLiveOrder(page);

  await expect(page.getByRole('heading', { name: 'Refunded' })).toBeVisible();
  expect(await getPayPalTotals(api, token)).toMatchObject({
    refundedCents: 779,
  });
  expect(await api.send('GET /profile', { token })).toMatchObject({
    pointBalance: 0,
  });
});

test('a cancellation scrolls the new status into the viewport of a small phone', async ({
  api,
  token,
  openApp,
}) => {
  await placeOrder(api, token);
  const page = await openApp({ token });
  await page.setViewportSize({ width: 320, height: 568 });

  await cancelLiveOrder(page);

  await expect(
    page.getByRole('heading', { name: 'Refunded' }),
  ).toBeInViewport();
});

test('a failed refund shows an error and leaves the order paid', async ({
  api,
  token,
  openApp,
}) => {
  await placeOrder(api, token);
  await api.send('POST /dev/paypal/faults', { body: { refund: 'declined' } });
  const page = await openApp({ token });

  await cancelLiveOrder(page);

  await expect(
    getText(page, 'The refund failed. The order is unchanged.'),
  ).toBeVisible();
  expect(await listOrderStatuses(api, token)).toEqual(['paid']);
});

test('a reorder reaches the payment page in three taps', async ({
  api,
  token,
  openApp,
}) => {
  await advanceOrder(api, await placeOrder(api, token), [
    'accept',
    'ready',
    'collect',
  ]);
  const page = await openApp({ token });

  await openTab(page, 'Orders');
  await getButton(page, 'Reorder').click();
  await getButton(page, 'Order and pay').click();

  await expect(getApprovalButton(page, 'approved')).toBeVisible();
});
