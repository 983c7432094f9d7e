import type { Page } from '@playwright/test';
import { payForCart } from '../support/checkout';
import { getOrderCard } from '../support/counter';
import { expect } from '../support/fixtures';
import {
  fillFields,
  getButtonByPrefix,
  getRadio,
  saveForm,
  uploadFile,
} from '../support/forms';
import { createFirstCategory, saveProductForm } from '../support/menuAdmin';
import { createEmptyBranch, test } from '../support/operator';
import { getButton, getText, openTab } from '../support/userActions';

test('a customer orders a snack from a menu built in an empty branch', async ({
  openApp,
  api,
  operatorToken,
}) => {
  const branch = await createEmptyBranch(api, operatorToken);
  const staffPage = await openApp({
    token: await api.createSession({ role: 'staff', branchId: branch.id }),
  });
  await createFirstCategory(staffPage, 'Snacks');
  await getRadio(staffPage, 'Components').click();

  await getText(staffPage, 'Add the base item').click();
  await fillFields(staffPage, { Name: 'Bilker Snack', Price: '1,50' });
  await saveProductForm(staffPage);

  await getText(staffPage, 'Add groups').click();
  await getRadio(staffPage, 'Filling').click();
  await saveForm(staffPage);

  await getText(staffPage, 'Add components').click();
  await fillFields(staffPage, { Name: 'Bergkäse', 'Extra charge': '0.8' });
  await saveProductForm(staffPage);
  await openTab(staffPage, 'Queue');

  const customerPage = await openApp({ token: await api.createSession() });
  await customerPage.getByRole('searchbox').fill(branch.name);
  await getText(customerPage, branch.name).click();
  await getText(customerPage, 'Build your snack').click();
  await customerPage.getByRole('checkbox', { name: /Bergkäse/ }).click();
  await getButton(customerPage, 'Add').click();
  await payForCart(customerPage);

  await expect(getText(customerPage, '€2.59').first()).toBeVisible();
  await expect(getOrderCard(staffPage, { orderNumber: 1 })).toContainText(
    /Bilker Snack.*Bergkäse/,
  );
});

test('a sell-out flags the line in a customer’s open cart', async ({
  openApp,
  counter,
}) => {
  const customerPage = await openApp({ token: counter.customerToken });
  await getText(customerPage, counter.branch.name).click();
  await getButton(customerPage, 'Add Kaiserbrötchen').click();
  await getButtonByPrefix(customerPage, 'Cart, ').click();
  await expect(getButtonByPrefix(customerPage, 'Order and pay')).toBeEnabled();

  const staffPage = await openApp({ token: counter.staffToken });
  await openTab(staffPage, 'Menu');
  await staffPage
    .getByRole('switch', { name: 'Kaiserbrötchen available' })
    .click();

  await expect(
    getText(customerPage, 'Kaiserbrötchen is sold out on that day.'),
  ).toBeVisible();
  await expect(getButtonByPrefix(customerPage, 'Order and pay')).toBeDisabled();
});

test.describe('photo upload', () => {
  let page: Page;

  test.beforeEach(async ({ openApp, counter }) => {
    page = await openApp({ token: counter.staffToken });
    await openTab(page, 'Menu');
    await getButtonByPrefix(page, 'Kaiserbrötchen').click();
  });

  test('an uploaded photo replaces the item’s illustration', async () => {
    await uploadFile(page, 'Upload photo', await page.screenshot());
    await expect(page.locator('img[src*="/dev/s3/"]')).toBeVisible();
    await saveForm(page);

    const photo = getButtonByPrefix(page, 'Kaiserbrötchen').locator(
      'img[src*="/dev/s3/"]',
    );
    await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  });

  test('a file that is not an image is rejected', async () => {
    await uploadFile(page, 'Upload photo', Buffer.from('Preisliste'));

    await expect(getText(page, /JPEG, PNG or WebP/)).toBeVisible();
  });
});
