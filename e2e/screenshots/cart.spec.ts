import {
  createAddress,
  getApprovalButton,
  test,
  updateItem,
} from '../support/checkout';
import { expect } from '../support/fixtures';
import { failRequests, holdRequests } from '../support/network';
import { getButton, getText } from '../support/userActions';

test('cart', async ({ api, token, openCart, captureScreen, t }) => {
  await createAddress(api, token);
  await createAddress(api, token, 'Friedrich-Ebert-Straße 155', '40597');
  const page = await openCart({ token });
  const sheet = page.getByRole('dialog');
  await expect(getButton(page, t('cart.pay.submit'))).toBeEnabled();
  await captureScreen(page, 'cart');

  await getButton(page, /^Dein Snack.*Gouda/).click();
  await sheet.getByRole('textbox').click();
  await captureScreen(page, 'cart-line-sheet');
  await sheet.getByRole('textbox').fill('Bitte halbieren');
  await getButton(sheet, t('common.close')).click();
  await captureScreen(page, 'cart-line-discard');
  await getButton(page, t('common.discard.cancel')).click();
  await getButton(sheet, t('cart.line.editSnack')).click();
  await expect(getButton(page, t('configurator.next'))).toBeInViewport();
  await expect(sheet).toHaveCount(0);
  await captureScreen(page, 'configurator-edit');
  await getButton(page, t('common.save')).click();

  await getText(page, t('cart.time.later')).click();
  await sheet.getByRole('radio').nth(5).click();
  await sheet.getByRole('radio', { name: '08:30' }).click();
  await captureScreen(page, 'cart-slots');
  await getButton(sheet, /08:30/).click();
  await expect(sheet).toHaveCount(0);
  await getText(
    page,
    t('cart.summary.points', { count: 7 }),
  ).scrollIntoViewIfNeeded();
  await captureScreen(page, 'cart-summary');

  await getText(page, t('cart.time.asap')).click();
  await page.getByRole('radio', { name: t('cart.mode.delivery') }).click();
  await expect(getButton(page, t('cart.pay.fix.chooseTime'))).toBeVisible();
  await captureScreen(page, 'cart-delivery');

  await getText(page, 'Uferweg 18').click();
  await expect(getButton(sheet, t('cart.address.add'))).toBeInViewport();
  await captureScreen(page, 'cart-addresses');
  await getButton(sheet, t('common.close')).click();

  await getButton(page, t('cart.pay.fix.chooseTime')).click();
  await sheet.getByRole('radio', { name: '11:00' }).click();
  await captureScreen(page, 'cart-slots-rejected');
});

test('cart problems', async ({
  api,
  token,
  openCart,
  captureScreen,
  context,
  t,
}) => {
  const page = await openCart({
    token,
    allergenFilter: ['spelt'],
    lines: [
      { name: 'Dinkelvollkornbrot', qty: 2 },
      { name: 'Mohnbrötchen', qty: 2 },
      { name: 'Dein Snack', componentNames: ['Laugenbrötchen', 'Schnitzel'] },
    ],
  });
  await updateItem(api, 'Dinkelvollkornbrot', { priceCents: 510 });
  await expect(getText(page, /5.10.*4.80/)).toBeVisible();
  await captureScreen(page, 'cart-flagged');

  await context.setOffline(true);
  await expect(getText(page, t('cart.pay.offline'))).toBeVisible();
  await captureScreen(page, 'cart-offline');
  await context.setOffline(false);

  await getButton(page, t('cart.clear.label')).click();
  await captureScreen(page, 'cart-clear-dialog');
  await getButton(page, t('cart.clear.confirm')).click();
  await expect(getText(page, t('cart.empty.title'))).toBeVisible();
  await captureScreen(page, 'cart-empty');
});

test('cart of a new customer', async ({
  token,
  context,
  openCart,
  captureScreen,
  t,
}) => {
  await context.route(/\/quote$/, () => {}, { times: 1 });
  const page = await openCart({ token, lines: [{ name: 'Baguette' }] });
  await expect(getText(page, t('cart.pay.checkingCart'))).toBeVisible();
  await captureScreen(page, 'cart-loading');

  await page.getByRole('radio', { name: t('cart.mode.delivery') }).click();
  await getText(page, t('cart.address.choose')).click();
  await expect(getButton(page, t('cart.address.add'))).toBeInViewport();
  await captureScreen(page, 'cart-addresses-empty');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('common.back')).click();
  await getButton(page, t('common.back')).click();
  await page.getByRole('radio', { name: t('shops.category.butcher') }).click();
  await getText(page, 'Metzgerei Eichenhof').click();
  await getButton(
    page,
    t('menu.addItem', { name: 'Leberkäsebrötchen' }),
  ).click();
  await captureScreen(page, 'cart-other-branch');
});

test.describe('during the lunch break', () => {
  test.use({ now: '2027-03-09T13:30:00+01:00' });

  test('cart of a closed branch', async ({ openCart, captureScreen, t }) => {
    const page = await openCart({
      branchName: 'Metzgerei Eichenhof',
      lines: [{ name: 'Leberkäsebrötchen' }],
    });
    const sheet = page.getByRole('dialog');
    await expect(getButton(page, t('cart.time.takeSlot'))).toBeVisible();
    await captureScreen(page, 'cart-closed');

    const releaseSlots = await holdRequests(page, /\/slots$/);
    await getButton(page, t('cart.pay.fix.chooseTime')).click();
    await expect(sheet.getByRole('progressbar')).toBeInViewport();
    await captureScreen(page, 'cart-slots-loading');
    releaseSlots();

    await sheet
      .getByRole('radio', { name: t('cart.slots.closed') })
      .first()
      .click();
    await expect(getText(page, t('cart.slots.empty'))).toBeVisible();
    await captureScreen(page, 'cart-slots-empty');

    await failRequests(page, /\/(slots|quote)$/);
    await sheet.getByRole('radio').nth(6).click();
    await expect(getButton(sheet, t('common.retry'))).toBeVisible();
    await captureScreen(page, 'cart-slots-error');
    await getButton(sheet, t('common.close')).click();

    await getButton(
      page,
      t('common.increase', { name: 'Leberkäsebrötchen' }),
    ).click();
    await expect(getButton(page, t('cart.pay.fix.retry'))).toBeVisible();
    await captureScreen(page, 'cart-error');
  });
});

test('payment', async ({ api, token, openCart, captureScreen, t }) => {
  const page = await openCart({ token });
  const releaseApprovalPage = await holdRequests(page, /\/checkout\//);
  await getButton(page, t('cart.pay.submit')).click();
  await expect(getText(page, t('payment.loading.title'))).toBeVisible();
  await captureScreen(page, 'payment-loading');

  await page.clock.fastForward('00:15');
  await expect(getText(page, t('payment.loadFailure.title'))).toBeVisible();
  await captureScreen(page, 'payment-timeout');

  releaseApprovalPage();
  await getButton(page, t('common.retry')).click();
  await expect(getApprovalButton(page, 'approved')).toBeVisible();
  await expect(getText(page, t('payment.loading.title'))).toHaveCount(0);
  await captureScreen(page, 'payment-approval');

  await getButton(page, t('payment.openInBrowser')).click();
  await page.bringToFront();
  await captureScreen(page, 'payment-in-browser');
  await getButton(page, t('payment.browser.payInApp')).click();

  await getApprovalButton(page, 'failed').click();
  await expect(getText(page, t('payment.failureTitle'))).toBeVisible();
  await captureScreen(page, 'payment-failed');
  await getButton(page, t('payment.backToCart')).click();

  await api.send('POST /dev/paypal/faults', { body: { capture: 'pending' } });
  await getButton(page, t('cart.pay.submit')).click();
  await getApprovalButton(page, 'approved').click();
  await expect(getButton(page, t('payment.checking.checkAgain'))).toBeVisible();
  await captureScreen(page, 'payment-checking');

  await getButton(page, t('common.close')).click();
  await expect(getText(page, t('errors.payment_pending'))).toBeVisible();
  await captureScreen(page, 'cart-payment-pending');
});
