import {
  createAddress,
  getApprovalButton,
  getPayPalTotals,
  test,
  updateItem,
} from '../support/checkout';
import { expect } from '../support/fixtures';
import { getButton, getText, signIn } from '../support/userActions';

test('items worth 7.50 € cost 7.79 € and earn 7 points', async ({
  openCart,
}) => {
  const page = await openCart();

  await expect(page.getByLabel('Items €7.50')).toBeVisible();
  await expect(page.getByLabel('Service fee €0.29')).toBeVisible();
  await expect(page.getByLabel('Total incl. VAT €7.79')).toBeVisible();
  await expect(getText(page, 'You earn 7 bonus points')).toBeInViewport({
    ratio: 1,
  });
});

test('the fee is still 0.29 € for items worth 42.00 €', async ({
  openCart,
}) => {
  const page = await openCart({
    lines: [{ name: 'Roggenmischbrot', qty: 10 }],
  });

  await expect(getText(page, 'You earn 42 bonus points')).toBeVisible();
  await expect(page.getByLabel('Service fee €0.29')).toBeVisible();
  await expect(page.getByLabel('Total incl. VAT €42.29')).toBeVisible();
});

test('at 10:00 a delivery is rejected for 11:00 and accepted for 11:30', async ({
  api,
  token,
  openCart,
}) => {
  await createAddress(api, token);
  const page = await openCart({ token });
  await page.getByRole('radio', { name: 'Delivery' }).click();
  await getButton(page, 'Choose time').click();

  await page.getByRole('radio', { name: '11:00' }).click();
  await expect(
    getText(page, 'A delivery must be at least 90 minutes ahead.'),
  ).toBeVisible();
  await expect(getButton(page, 'Choose a time')).toBeDisabled();

  await page.getByRole('radio', { name: '11:30' }).click();
  await getButton(page, 'Confirm today, 11:30').click();
  await getButton(page, 'Order and pay').click();
  await getApprovalButton(page, 'approved').click();
  await expect(getText(page, 'Delivery today, 11:30').first()).toBeVisible();
});

for (const { date, description } of [
  { date: '10 Mar', description: 'more slots' },
  { date: '14 Mar', description: 'fewer slots' },
]) {
  test(`the slot sheet keeps its height for a date with ${description}`, async ({
    openCart,
  }) => {
    const page = await openCart();
    await getText(page, 'Later').click();
    await page.getByRole('radio', { name: '11:00' }).click();
    const title = getText(page, 'Pickup time');
    const expectedBox = await title.boundingBox();

    await getText(page, date).click();
    await page.getByRole('radio', { name: '07:00' }).click();

    expect(await title.boundingBox()).toEqual(expectedBox);
  });
}

test('a small phone shows the due time of a long cart without scrolling', async ({
  openCart,
}) => {
  const page = await openCart();

  await page.setViewportSize({ width: 320, height: 568 });

  await expect(getText(page, 'Today, about 10:15')).toBeInViewport({
    ratio: 1,
  });
});

test('a branch without delivery shows no delivery option', async ({
  openCart,
}) => {
  const page = await openCart({
    branchName: 'Metzgerei Eichenhof',
    lines: [{ name: 'Frikadelle' }],
  });

  await expect(getButton(page, 'Order and pay')).toBeEnabled();
  await expect(page.getByRole('radio', { name: 'Delivery' })).toHaveCount(0);
});

test('a changed price needs a new tap on Pay', async ({
  api,
  token,
  openCart,
  context,
}) => {
  // Without the socket's event, the app learns of the price only from the refused order.
  await context.routeWebSocket(/\/events/, () => {});
  const page = await openCart({ token, lines: [{ name: 'Baguette', qty: 2 }] });
  await expect(getButton(page, 'Order and pay')).toBeEnabled();
  await updateItem(api, 'Baguette', { priceCents: 280 });

  await getButton(page, 'Order and pay').click();
  await expect(getText(page, 'New price: €2.80, was €2.40')).toBeVisible();
  await expect(page.getByLabel('Total incl. VAT €5.89')).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);

  await getButton(page, 'Order and pay').click();
  await getApprovalButton(page, 'approved').click();
  await expect(getText(page, 'Your pickup code')).toBeVisible();
  expect(await getPayPalTotals(api, token)).toMatchObject({
    capturedCents: 589,
  });
});

test('a sell-out flags an open cart until the line is removed', async ({
  api,
  token,
  openCart,
}) => {
  const page = await openCart({ token });
  await expect(getButton(page, 'Order and pay')).toBeEnabled();

  await updateItem(api, 'Laugenstange', { soldOutDate: '2027-03-09' });
  await expect(
    getText(page, 'Laugenstange is sold out on that day.'),
  ).toBeVisible();
  await expect(getButton(page, 'Order and pay')).toBeDisabled();

  await getButton(page, 'Remove').click();
  await expect(getButton(page, 'Order and pay')).toBeEnabled();
});

test('a snack edited from the cart replaces its line', async ({ openCart }) => {
  const page = await openCart();

  await getButton(page, /^Dein Snack\s+€/).click();
  await getButton(page, 'Change ingredients').click();
  await getText(page, 'Laugenbrötchen').click();
  await getButton(page, 'Save').click();

  await expect(page.getByLabel('Items €7.60')).toBeVisible();
});

test('an address added from the cart becomes the delivery address', async ({
  api,
  token,
  openCart,
}) => {
  await createAddress(api, token);
  const page = await openCart({ token });
  await page.getByRole('radio', { name: 'Delivery' }).click();
  await getText(page, 'Uferweg 18').click();

  await getButton(page, 'New address').click();
  const fields = {
    'Street and number': 'Parkallee 5',
    Postcode: '40597',
    Town: 'Düsseldorf',
    Phone: '0211 123456',
  };
  for (const [name, value] of Object.entries(fields)) {
    await page.getByRole('textbox', { name }).fill(value);
  }
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Parkallee 5')).toBeVisible();
  await expect(
    getText(page, 'The shop doesn’t deliver to this postcode.'),
  ).toBeVisible();
});

test('a guest who signs in at Pay continues to the payment', async ({
  openCart,
}) => {
  const page = await openCart();

  await getButton(page, 'Order and pay').click();
  await signIn(page, /Testkundin/);
  await getApprovalButton(page, 'approved').click();

  await expect(page.getByLabel('Paid with PayPal €7.79')).toBeVisible();
});
