import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';
import { payForCart } from '../support/checkout';
import { typeCode } from '../support/counter';
import { expect, test } from '../support/fixtures';
import {
  fillFields,
  getButtonByPrefix,
  getRadio,
  saveForm,
  selectOption,
} from '../support/forms';
import { serverExecutablePath } from '../support/globalSetup';
import { createFirstCategory, saveProductForm } from '../support/menuAdmin';
import type { TestApi } from '../support/TestApi';
import { getButton, getText, openTab, signIn } from '../support/userActions';

// invite-operator reads the real clock, so its code would have expired at a `now` in the future.
test.use({ hasDemoData: false, now: '2026-03-09T10:00:00+01:00' });

const street = { 'Street and number': 'Steinweg 3', Postcode: '59821' };

async function runInviteOperator(api: TestApi) {
  const { url } = await api.send<{ url: string }>('GET /dev/database');
  const output = execFileSync(serverExecutablePath, ['invite-operator'], {
    env: { ...process.env, DATABASE_URL: url },
    encoding: 'utf8',
  });
  return /Invitation code: (\S+)/.exec(output)![1]!;
}

async function createAccount(page: Page) {
  await signIn(page, 'Neukunde');
  await getText(page, 'Arnsberg').click();
}

async function acceptInvitation(page: Page, code: string) {
  await openTab(page, 'Profile');
  await getButtonByPrefix(page, 'Invitation code').click();
  await fillFields(page, { Code: code });
  await getButton(page, 'Use code').click();
}

async function createShop(page: Page) {
  await getButton(page, 'New shop').click();
  await fillFields(page, {
    Name: 'Ruhrbäcker',
    'Email address': 'ruhrbaecker@example.test',
    'Legal name': 'Ruhrbäcker GmbH',
    ...street,
    Town: 'Arnsberg',
  });
  await saveForm(page);
}

async function setMondayHours(page: Page) {
  await getButtonByPrefix(page, 'Monday').click();
  await getRadio(page, 'Open').click();
  await fillFields(page, { From: '6', Until: '18' });
  await getButton(page, 'Apply').click();
}

async function createBranch(page: Page) {
  await getButton(page, 'New branch').click();
  await selectOption(page, 'Shop', 'Ruhrbäcker');
  await selectOption(page, 'Town', 'Arnsberg');
  await fillFields(page, {
    Name: 'Ruhrbäcker Altstadt',
    Phone: '02931 12345',
    ...street,
    Coordinates: '51,3967 8,0644',
  });
  await setMondayHours(page);
  await saveForm(page);
}

async function inviteStaff(page: Page) {
  await getText(page, 'Invite the staff').click();
  await getButton(page, 'Invite staff').click();
  return getText(page, /^\w{4}-\w{4}-\w{4}$/).innerText();
}

async function createItem(page: Page) {
  await createFirstCategory(page, 'Brot');
  await getButtonByPrefix(page, 'Add the first item').click();
  await fillFields(page, { Name: 'Pumpernickel', Price: '3,20' });
  await saveProductForm(page);
}

/** Returns the pickup code. */
async function orderItem(page: Page) {
  await getText(page, 'Ruhrbäcker Altstadt').click();
  await getButton(page, 'Add Pumpernickel').click();
  await payForCart(page);
  return (await page.getByRole('img', { name: /^\w( \w){5}$/ }).textContent())!;
}

async function handOverOrder(page: Page, pickupCode: string) {
  await openTab(page, 'Queue');
  await getButton(page, 'Accept').click();
  await getButton(page, 'Ready').click();
  await getButton(page, 'Handed over').click();
  await typeCode(page, pickupCode);
}

test('a customer collects an order from a service set up on an empty database', async ({
  openApp,
  api,
  t,
}) => {
  const operatorPage = await openApp();
  await createAccount(operatorPage);
  await acceptInvitation(operatorPage, await runInviteOperator(api));
  await createShop(operatorPage);
  await createBranch(operatorPage);
  const staffCode = await inviteStaff(operatorPage);

  const staffPage = await openApp();
  await createAccount(staffPage);
  await acceptInvitation(staffPage, staffCode);
  await createItem(staffPage);

  const customerPage = await openApp();
  await createAccount(customerPage);
  await handOverOrder(staffPage, await orderItem(customerPage));

  await expect(
    getText(customerPage, t('orders.headline.collected')),
  ).toBeVisible();
});
