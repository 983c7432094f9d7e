import { test } from '../support/counter';
import { expect } from '../support/fixtures';
import { failRequests } from '../support/network';
import { getButton, getText } from '../support/userActions';

test('missing item', async ({ counter, openApp, captureScreen, t }) => {
  const { orderNumber } = await counter.findQueueOrder('paid');
  const page = await openApp({ token: counter.staffToken });
  const missingItemRow = page.getByRole('button', {
    name: t('queue.action.refund_line'),
  });
  await getButton(page, t('queue.card.more', { number: orderNumber })).click();
  await expect(missingItemRow).toBeInViewport();
  await captureScreen(page, 'queue-actions');

  await missingItemRow.click();
  await expect(missingItemRow).toBeHidden();
  await getButton(page, t('queue.missingItem.refund')).click();
  await expect(
    getText(page, t('queue.missingItem.itemRequired')),
  ).toBeVisible();
  await captureScreen(page, 'queue-missing-item-invalid');

  await page.getByRole('radio', { name: /Dein Snack/ }).click();
  await expect(getButton(page, /€/)).toBeInViewport();
  await captureScreen(page, 'queue-missing-item');
});

test('rejection', async ({ counter, openApp, captureScreen, t }) => {
  const page = await openApp({ token: counter.staffToken });
  await getButton(page, t('queue.action.reject')).click();
  await expect(getButton(page, /€/)).toBeInViewport();
  await captureScreen(page, 'queue-reject');

  await failRequests(page, /reject$/, 'refund_failed');
  await page
    .getByRole('radio', { name: t('queue.reject.presets.soldOut') })
    .click();
  await getButton(page, /€/).click();
  await expect(getText(page, t('errors.refund_failed'))).toBeVisible();
  await captureScreen(page, 'queue-reject-error');
});

test('steps that need a confirmation', async ({
  counter,
  openApp,
  captureScreen,
  t,
}) => {
  const order = await counter.createDelivery('2027-03-11T09:00:00+01:00');
  await counter.applyActions(order, 'accept');
  const page = await openApp({ token: counter.staffToken });
  await page.getByRole('radio', { name: t('queue.filter.later') }).click();
  await getButton(page, t('queue.action.dispatch')).click();
  await expect(getButton(page, t('common.cancel'))).toBeVisible();
  await captureScreen(page, 'queue-confirm-early');

  await getButton(page, t('queue.confirmation.dispatch.confirm')).click();
  await getButton(page, t('queue.action.deliver')).click();
  await expect(
    getButton(page, t('queue.confirmation.deliver.confirm')),
  ).toBeVisible();
  await captureScreen(page, 'queue-confirm-delivered');
});
