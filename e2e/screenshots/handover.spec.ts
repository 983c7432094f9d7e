import { test, typeCode } from '../support/counter';
import { expect } from '../support/fixtures';
import { failRequests, holdRequests } from '../support/network';
import { getButton, getText } from '../support/userActions';

test('pickup code', async ({ counter, openApp, captureScreen, context, t }) => {
  const order = await counter.createOrder();
  const page = await openApp({ token: counter.staffToken });
  await getButton(page, t('queue.enterCode')).click();
  await typeCode(page, 'ZZZ');
  await captureScreen(page, 'handover');

  const releaseRequests = await holdRequests(page, /handover$/);
  await typeCode(page, 'ZZZ');
  await expect(getText(page, t('handover.pickup.prompt'))).toBeHidden();
  await captureScreen(page, 'handover-loading');
  releaseRequests();
  await expect(getText(page, t('errors.pickup_code_unknown'))).toBeVisible();
  await captureScreen(page, 'handover-wrong-code');

  await getButton(page, t('handover.enterAgain')).click();
  await typeCode(page, order.pickupCode);
  await expect(getText(page, t('handover.pickup.notReady'))).toBeVisible();
  await captureScreen(page, 'handover-not-ready');

  await getButton(page, t('handover.pickup.completeSteps')).click();
  await expect(getText(page, t('handover.pickup.collected'))).toBeVisible();
  await captureScreen(page, 'handover-collected');

  await getButton(page, t('handover.nextCode')).click();
  await context.setOffline(true);
  await typeCode(page, order.pickupCode);
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen(page, 'handover-offline');
});

test('opened from a card', async ({ counter, openApp, captureScreen, t }) => {
  const order = await counter.createOrder({
    dueAt: '2027-03-10T07:00:00+01:00',
  });
  const page = await openApp({ token: counter.staffToken });
  await getButton(page, t('queue.action.collect')).click();
  await expect(getText(page, t('handover.pickup.prompt'))).toBeVisible();
  await captureScreen(page, 'handover-from-card');

  await typeCode(page, order.pickupCode);
  await expect(getText(page, t('handover.pickup.notReady'))).toBeVisible();
  await captureScreen(page, 'handover-other-order');

  await page.setViewportSize({ width: 1024, height: 768 });
  await captureScreen(page, 'handover-tablet');
});

test('without a code', async ({ counter, openApp, captureScreen, t }) => {
  const page = await openApp({ token: counter.staffToken });
  await getButton(page, t('queue.enterCode')).click();
  await getButton(page, t('handover.withoutCode.open')).click();
  await expect(getButton(page, /Lena Hoffmann/)).toBeInViewport();
  await captureScreen(page, 'handover-ready-orders');

  await getButton(page, /Lena Hoffmann/).click();
  await expect(getButton(page, t('common.cancel'))).toBeVisible();
  await captureScreen(page, 'handover-without-code');

  await getButton(page, t('queue.confirmation.collect.confirm')).click();
  await expect(getButton(page, t('common.cancel'))).toBeHidden();
  await captureScreen(page, 'handover-without-code-done');

  await getButton(page, t('handover.nextCode')).click();
  await getButton(page, t('handover.withoutCode.open')).click();
  await expect(
    getText(page, t('handover.withoutCode.noneReady')),
  ).toBeInViewport();
  await captureScreen(page, 'handover-ready-orders-empty');

  await failRequests(page, /queue$/);
  await counter.createOrder();
  await expect(page.getByRole('dialog')).toContainText(
    t('queue.alerts.queueStale'),
  );
  await captureScreen(page, 'handover-ready-orders-error');
});

test('voucher', async ({ counter, openApp, captureScreen, t }) => {
  const voucher = await counter.createVoucher();
  const page = await openApp({ token: counter.staffToken });
  await getButton(page, t('queue.enterCode')).click();
  await page.getByRole('radio', { name: t('handover.voucher.tab') }).click();
  await expect(getText(page, t('handover.voucher.prompt'))).toBeVisible();
  await captureScreen(page, 'handover-voucher');

  await typeCode(page, voucher.code);
  await expect(getText(page, t('handover.voucher.valid'))).toBeVisible();
  await captureScreen(page, 'handover-voucher-valid');

  await getButton(page, t('handover.voucher.markUsed')).click();
  await expect(getText(page, t('handover.voucher.used'))).toBeVisible();
  await captureScreen(page, 'handover-voucher-used');

  await getButton(page, t('handover.nextCode')).click();
  await typeCode(page, voucher.code);
  await expect(getText(page, t('handover.voucher.alreadyUsed'))).toBeVisible();
  await captureScreen(page, 'handover-voucher-already-used');
});
