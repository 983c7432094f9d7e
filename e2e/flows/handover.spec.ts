import { getOrderCard, test, typeCode } from '../support/counter';
import { expect } from '../support/fixtures';
import { dropNextResponse } from '../support/network';
import { getButton, getText, openTab } from '../support/userActions';

test('the right code collects the order, notifies the customer and adds points to the ledger', async ({
  counter,
  openApp,
}) => {
  const order = await counter.createOrder();
  const customer = await openApp({ token: counter.customerToken });
  await openTab(customer, 'Bonus');
  const staff = await openApp({ token: counter.staffToken });
  const card = getOrderCard(staff, order);

  await getButton(card, 'Accept').click();
  await getButton(card, 'Ready').click();
  await getButton(card, 'Handed over').click();
  await typeCode(staff, order.pickupCode);

  await expect(customer.locator('#notifications')).toContainText(
    `Order No. ${order.orderNumber}: Collected`,
  );
  await expect(getText(customer, '+ 7')).toBeVisible();
  expect(await counter.getOrder(order)).toMatchObject({ status: 'collected' });
});

test('a wrong code shows an error and leaves the status unchanged', async ({
  counter,
  openApp,
}) => {
  const order = await counter.createOrder();
  const staff = await openApp({ token: counter.staffToken });

  await getButton(staff, 'Enter code').click();
  // No pickup code contains a zero.
  await typeCode(staff, 'ABC000');

  await expect(staff.getByRole('alert')).toHaveText(/no open order/i);
  expect(await counter.getOrder(order)).toMatchObject({ status: 'paid' });
});

test('the right code on an order that is not ready needs one confirmation', async ({
  counter,
  openApp,
}) => {
  const order = await counter.createOrder();
  const staff = await openApp({ token: counter.staffToken });
  await getButton(staff, 'Enter code').click();
  await typeCode(staff, order.pickupCode?.toLowerCase());
  await expect(getText(staff, /not ready yet/)).toBeVisible();
  expect(await counter.getOrder(order)).toMatchObject({ status: 'paid' });

  await getButton(staff, 'Hand over now').click();

  await expect(getText(staff, /marked as collected/)).toBeVisible();
  expect(await counter.getOrder(order)).toMatchObject({ status: 'collected' });
});

test('a second use of a voucher names the time and branch of the first', async ({
  counter,
  openApp,
}) => {
  const voucher = await counter.createVoucher();
  const staff = await openApp({ token: counter.staffToken });
  await getButton(staff, 'Enter code').click();
  await staff.getByRole('radio', { name: 'Voucher' }).click();
  await typeCode(staff, voucher.code);
  await getButton(staff, 'Mark as used').click();
  await getButton(staff, 'Next code').click();

  await typeCode(staff, voucher.code);

  await expect(getText(staff, 'Already used')).toBeVisible();
  await expect(
    getText(staff, 'Today, 10:00 · Backstube Morgenrot'),
  ).toBeVisible();
});

test('a retry confirms a handover whose response was lost', async ({
  counter,
  openApp,
}) => {
  const order = await counter.createOrder();
  await counter.applyActions(order, 'accept', 'ready');
  const staff = await openApp({ token: counter.staffToken });
  await getButton(staff, 'Enter code').click();
  await dropNextResponse(staff, /handover$/);
  await typeCode(staff, order.pickupCode);
  await expect
    .poll(() => counter.getOrder(order))
    .toMatchObject({ status: 'collected' });

  await getButton(staff, 'Try again').click();

  await expect(
    getText(staff, 'Correct code · marked as collected'),
  ).toBeVisible();
});

test('after a lost response, the code leads from a reopened screen to the collected order', async ({
  counter,
  openApp,
}) => {
  const order = await counter.createOrder();
  await counter.applyActions(order, 'accept', 'ready');
  const staff = await openApp({ token: counter.staffToken });
  await getButton(staff, 'Enter code').click();
  await dropNextResponse(staff, /handover$/);
  await typeCode(staff, order.pickupCode);
  await expect(getButton(staff, 'Try again')).toBeVisible();
  await getButton(staff, 'Back').click();
  await getButton(staff, 'Enter code').click();
  await typeCode(staff, order.pickupCode);

  await getButton(staff, 'Search').click();
  await staff.getByRole('searchbox').fill('Vogel');

  await expect(getOrderCard(staff, order)).toContainText('Collected');
});

test('a retry confirms a voucher use whose response was lost', async ({
  counter,
  openApp,
}) => {
  const { code } = await counter.createVoucher();
  const staff = await openApp({ token: counter.staffToken });
  await getButton(staff, 'Enter code').click();
  await staff.getByRole('radio', { name: 'Voucher' }).click();
  await typeCode(staff, code);
  await dropNextResponse(staff, /vouchers\/use$/);
  await getButton(staff, 'Mark as used').click();
  await expect
    .poll(() => counter.sendAsStaff('POST /vouchers/check', { code }))
    .toMatchObject({ status: 'used' });

  await getButton(staff, 'Mark as used').click();

  await expect(getText(staff, 'Voucher marked as used')).toBeVisible();
});
