import { expect } from '../support/fixtures';
import { fillFields, getButtonByPrefix } from '../support/forms';
import { test } from '../support/operator';
import { getButton, getText, openTab, signIn } from '../support/userActions';

async function refundOrder(page, reason) {
  await page.getByRole('searchbox').fill('clara vogel');
  await getButton(page, /Clara Vogel/).click();
  await getButton(page, 'Refund order').click();
  await fillFields(page, { Reason: reason });
  await getButton(page, 'Refund €7.79').click();
}

test('a recommendation from an empty town shows as new in the operator’s list', async ({
  openApp,
  operatorToken,
}) => {
  const customerPage = await openApp();
  await signIn(customerPage, 'Neukunde');
  await customerPage.getByRole('searchbox').fill('Kemnath');
  await getText(customerPage, 'Kemnath').click();
  await expect(getText(customerPage, 'No partner here yet')).toBeVisible();
  await getButton(customerPage, 'Recommend a shop').click();
  await fillFields(customerPage, { 'Shop name': 'Landbäckerei Huber' });
  await getButton(customerPage, 'Send recommendation').click();
  await expect(getText(customerPage, /^Thank you/)).toBeVisible();

  const operatorPage = await openApp({ token: operatorToken });
  await openTab(operatorPage, 'Recommendations');

  await expect(
    getButtonByPrefix(operatorPage, 'Landbäckerei Huber'),
  ).toContainText(/New.*Kemnath/);
});

test('the operator refunds a collected order with a reason', async ({
  openOperatorTool,
  counter,
}) => {
  const order = await counter.createOrder();
  await counter.applyActions(order, 'accept', 'ready', 'collect');
  const page = await openOperatorTool('Support');

  await refundOrder(page, 'Wrong bag');

  await expect(getText(page, '“Wrong bag”')).toBeVisible();
  expect(await counter.getOrder(order)).toMatchObject({
    status: 'refunded',
    refundedCents: 779,
  });
});

test('polling finds the result of a pending refund', async ({
  openOperatorTool,
  api,
  counter,
  context,
}) => {
  await counter.createOrder();
  await api.send('POST /dev/paypal/faults', { body: { refund: 'pending' } });
  const page = await openOperatorTool('Support');
  await refundOrder(page, 'Wrong bag');
  await expect(
    getText(page, 'A refund for this order is in progress.'),
  ).toBeVisible();
  await api.send('POST /dev/paypal/settle', { body: { outcome: 'completed' } });

  await context.clock.fastForward(30_000);

  await expect(getText(page, 'Refunded by support')).toBeVisible();
});

test('the settlement of the chosen month is mailed as CSV', async ({
  openOperatorTool,
  api,
}) => {
  const page = await openOperatorTool('Settlement');
  await getButton(page, 'Previous month').click();

  await getButton(page, 'Email the CSV').click();

  await expect(
    getText(page, 'The CSV is on its way to your inbox.'),
  ).toBeVisible();
  await api.send('POST /dev/jobs');
  await expect
    .poll(
      async () => (await api.send<{ data: object[] }>('GET /dev/mail')).data,
    )
    .toContainEqual(
      expect.objectContaining({
        to: 'olga@example.test',
        attachments: [
          {
            filename: expect.stringMatching(/2027-02\.csv$/),
            content: expect.stringContaining('Backstube Morgenrot'),
          },
        ],
      }),
    );
});

test('a tap on a bar of the chart selects its day', async ({
  openOperatorTool,
}) => {
  const page = await openOperatorTool('Settlement');
  const chart = page.getByRole('img', { name: /^Bar chart/ });
  const { width, height } = (await chart.boundingBox())!;

  await chart.tap({ position: { x: width - 4, y: height / 2 } });

  await expect(getText(page, 'Wed, 31 Mar')).toBeVisible();
});
