import type { Page } from '@playwright/test';
import { placeOrder, test } from '../support/checkout';
import { expect } from '../support/fixtures';
import { getButton, getText } from '../support/userActions';

async function waitUntilPersisted(page: Page, sliceName: string, text: string) {
  await expect
    .poll(() =>
      page.evaluate(
        key => sessionStorage.getItem(key) ?? '',
        `persist:${sliceName}`,
      ),
    )
    .toContain(text);
}

async function restartWithoutApi(page: Page, apiUrl: string) {
  await waitUntilPersisted(page, 'session', 'displayName');
  await page.route(`${apiUrl}/**`, route => route.abort());
  await page.reload();
}

test('offline, the cached menu shows and Pay is disabled', async ({
  token,
  openCart,
  context,
}) => {
  const page = await openCart({ token });
  await expect(getButton(page, 'Order and pay')).toBeEnabled();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await context.setOffline(true);
  await getText(page, 'Backstube Morgenrot').click();
  await expect(getText(page, 'Laugenbrezel')).toBeVisible();

  await getButton(page, /^Cart, /).click();
  await expect(getText(page, 'You need a connection to order.')).toBeVisible();
  await expect(getButton(page, 'Order and pay')).toBeDisabled();
});

test('the cart survives a restart without the API, and Pay recovers by itself', async ({
  api,
  token,
  openCart,
}) => {
  const page = await openCart({ token });
  await expect(getButton(page, 'Order and pay')).toBeEnabled();

  await waitUntilPersisted(page, 'menuCache', 'Laugenstange');
  await restartWithoutApi(page, api.url);
  await getText(page, 'Backstube Morgenrot').click();
  await getButton(page, /^Cart, /).click();
  await expect(page.getByLabel('Total incl. VAT €7.79')).toBeVisible();
  await expect(getButton(page, 'Order and pay')).toBeDisabled();

  await page.unrouteAll();
  await expect(getButton(page, 'Order and pay')).toBeEnabled();
});

test('the pickup code is readable after a restart without the API', async ({
  api,
  token,
  openApp,
}) => {
  const { pickupCode = '' } = await placeOrder(api, token);
  const page = await openApp({ token });
  await expect(getText(page, 'Order placed!')).toBeVisible();

  await waitUntilPersisted(page, 'accountCache', pickupCode);
  await restartWithoutApi(page, api.url);
  await getText(page, 'Order placed!').click();

  await expect(
    page.getByRole('img', { name: [...pickupCode].join(' ') }),
  ).toBeVisible();
});
