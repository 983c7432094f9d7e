import { typeCode } from '../support/counter';
import { expect, test } from '../support/fixtures';
import { getButton, getText, openTab, signIn } from '../support/userActions';

test('a new customer signs in, pays and collects, and a restart keeps the result', async ({
  openApp,
}) => {
  const staff = await openApp();
  await signIn(staff, 'Theke');
  await expect(getText(staff, 'Connected · taking orders')).toBeVisible();
  const customer = await openApp();
  await signIn(customer, 'Neukunde');

  await test.step('the customer pays 7.79 € for items worth 7.50 €', async () => {
    await getText(customer, 'Düsseldorf').click();
    await getText(customer, 'Backstube Morgenrot').click();
    await getButton(customer, 'Add Laugenbrezel').click();
    await getButton(customer, 'Laugenbrezel: one more').click();
    await getButton(customer, 'Add Laugenstange').click();
    await getButton(customer, 'Add Roggenmischbrot').click();
    await getButton(customer, /^Cart, /).click();
    await expect(getText(customer, '€7.79').first()).toBeVisible();
    await getButton(customer, /Order and pay/).click();
    await customer
      .frameLocator('iframe')
      .getByRole('button', { name: 'Approve' })
      .click();
  });

  await test.step('staff accept, pack and hand over the order', async () => {
    const spelledCode = await customer
      .getByRole('img', { name: /^(\w ){5}\w$/ })
      .getAttribute('aria-label');
    const card = staff
      .getByRole('group')
      .filter({ hasText: '10:15' })
      .filter({ hasNotText: 'Lena Hoffmann' });
    await getButton(card, 'Accept').click();
    await getButton(card, 'Ready').click();
    await getButton(card, 'Handed over').click();
    await typeCode(staff, spelledCode);
    await expect(
      getText(customer, 'You have collected your order.'),
    ).toBeVisible();
  });

  await test.step('the order and 7 points are there after a restart', async () => {
    await customer.reload();
    await openTab(customer, 'Orders');
    await expect(getText(customer, 'Collected')).toBeVisible();
    await openTab(customer, 'Bonus');
    await expect(getText(customer, '7')).toBeVisible();
  });
});
