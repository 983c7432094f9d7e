import { getOrderCard, openCustomerOrder, test } from '../support/counter';
import { expect } from '../support/fixtures';
import { getButton, getText, openTab } from '../support/userActions';

test('a delivery earns its points when it is delivered', async ({
  counter,
  openApp,
}) => {
  const order = await counter.createDelivery('2027-03-09T11:30:00+01:00');
  const customer = await openApp({ token: counter.customerToken });
  await openTab(customer, 'Bonus');
  const staff = await openApp({ token: counter.staffToken });
  const card = getOrderCard(staff, order);

  await getButton(card, 'Accept').click();
  await getButton(card, 'Out for delivery').click();
  await getButton(card, 'Delivered').click();
  await getButton(staff, 'Yes, delivered').click();

  await expect(getText(customer, '+ 7')).toBeVisible();
  expect(await counter.getOrder(order)).toMatchObject({ status: 'delivered' });
});

test('the customer sees the reason of a rejection', async ({
  counter,
  openApp,
}) => {
  const order = await counter.createOrder();
  const customer = await openApp({ token: counter.customerToken });
  await openCustomerOrder(customer);
  const staff = await openApp({ token: counter.staffToken });

  await getButton(getOrderCard(staff, order), 'Reject').click();
  await staff.getByRole('textbox').fill('The oven is broken');
  await getButton(staff, 'Reject and refund €7.79').click();

  await expect(getText(customer, /The oven is broken/)).toBeVisible();
  await expect(getOrderCard(staff, order)).toBeHidden();
});

test('a missing item is refunded and the order stays open', async ({
  counter,
  openApp,
}) => {
  const order = await counter.createOrder();
  const staff = await openApp({ token: counter.staffToken });

  await getButton(getOrderCard(staff, order), /More/).click();
  await getButton(staff, /Missing item/).click();
  await getButton(staff, 'Refund €1.50').click();

  await expect(getOrderCard(staff, order)).toContainText('4 × Buttercroissant');
  expect(await counter.getOrder(order)).toMatchObject({
    status: 'paid',
    refundedCents: 150,
  });
});

test('a double tap takes one step', async ({ counter, openApp }) => {
  const order = await counter.createOrder();
  const card = getOrderCard(
    await openApp({ token: counter.staffToken }),
    order,
  );

  await getButton(card, 'Accept').dblclick();

  await expect(getButton(card, 'Ready')).toBeEnabled();
  expect(await counter.getOrder(order)).toMatchObject({ status: 'accepted' });
});

test('each of two devices shows the changes of the other', async ({
  counter,
  openApp,
}) => {
  const order = await counter.createOrder();
  const firstCard = getOrderCard(
    await openApp({ token: counter.staffToken }),
    order,
  );
  const secondCard = getOrderCard(
    await openApp({ token: counter.staffToken }),
    order,
  );
  await expect(getButton(secondCard, 'Accept')).toBeVisible();

  await getButton(firstCard, 'Accept').click();
  await getButton(secondCard, 'Ready').click();

  await expect(getButton(firstCard, 'Handed over')).toBeVisible();
});

test('polling finds an order whose event was lost', async ({
  counter,
  openApp,
  context,
}) => {
  await context.routeWebSocket(/events$/, () => {});
  const staff = await openApp({ token: counter.staffToken });
  await expect(getButton(staff, 'Accept')).toBeVisible();
  const order = await counter.createOrder();

  await context.clock.fastForward(30_000);

  await expect(getOrderCard(staff, order)).toBeVisible();
});

test('a lost connection raises a notification', async ({
  counter,
  openApp,
  context,
}) => {
  const staff = await openApp({ token: counter.staffToken });
  await expect(getButton(staff, 'Accept')).toBeVisible();
  await context.setOffline(true);
  await expect(getText(staff, 'Not connected')).toBeVisible();

  await context.clock.fastForward(20_000);

  await expect(staff.locator('#notifications')).toContainText('No connection');
});

test('an expired session raises a notification', async ({
  counter,
  openApp,
  context,
}) => {
  const staff = await openApp({ token: counter.staffToken });
  await expect(getText(staff, 'Connected · taking orders')).toBeVisible();
  await counter.sendAsStaff('DELETE /auth/session');
  await expect(getButton(staff, /Google/)).toBeVisible();

  await context.clock.fastForward(20_000);

  await expect(staff.locator('#notifications')).toContainText(
    'You were signed out',
  );
});

test('denied notifications show a warning and leave the queue live', async ({
  counter,
  openApp,
}) => {
  const staff = await openApp({
    token: counter.staffToken,
    path: '/?notifications=denied',
  });
  await expect(
    getText(staff, 'Notifications are off. You may miss orders.'),
  ).toBeVisible();
  await expect(getText(staff, 'Connected · taking orders')).toBeVisible();

  const order = await counter.createOrder();

  await expect(getOrderCard(staff, order)).toBeVisible();
});

test('a pause blocks only the due times before its end', async ({
  counter,
  openApp,
  context,
  now,
}) => {
  await context.clock.setFixedTime(now);
  const staff = await openApp({ token: counter.staffToken });

  await getButton(staff, 'Branch controls').click();
  await getButton(staff, '30 min').click();

  await expect(getText(staff, 'Paused until 10:30')).toBeVisible();
  await expect(counter.createOrder()).rejects.toThrow('branch_paused');
  expect(
    await counter.createOrder({ dueAt: '2027-03-09T10:30:00+01:00' }),
  ).toMatchObject({ status: 'paid' });
});
