import { expect } from '../support/fixtures';
import { fillFields, getRadio, getButtonByPrefix } from '../support/forms';
import { createEmptyBranch, test } from '../support/operator';
import { getButton, getText } from '../support/userActions';

test('support', async ({
  openOperatorTool,
  api,
  counter,
  captureScreen,
  t,
}) => {
  const order = await counter.createOrder();
  await counter.applyActions(order, 'accept', 'ready', 'collect');
  const page = await openOperatorTool(t('support.title'));
  await expect(getButton(page, /Morgenrot/).first()).toBeVisible();
  await captureScreen(page, 'support-orders');

  await getRadio(page, t('support.incidents')).click();
  await expect(getText(page, t('support.noIncidentsTitle'))).toBeVisible();
  await captureScreen(page, 'support-incidents-empty');

  await page.getByRole('searchbox').fill('Clara Vogel');
  await getButton(page, /Clara Vogel/).click();
  await expect(getText(page, t('support.history'))).toBeVisible();
  await captureScreen(page, 'support-order');

  await api.send('POST /dev/paypal/faults', { body: { refund: 'declined' } });
  await getButton(page, t('support.refund.title')).click();
  await expect(getButton(page.getByRole('dialog'), /7[.,]79/)).toBeInViewport();
  await captureScreen(page, 'support-refund');

  await fillFields(page, { [t('support.refund.reason')]: 'Falsche Tüte' });
  await getButton(page.getByRole('dialog'), /7[.,]79/).click();
  await expect(getText(page, t('errors.refund_failed'))).toBeInViewport();
  await captureScreen(page, 'support-refund-failed');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('common.discard.confirm')).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(
    getText(page, t('support.incidentHints.refund_failed')),
  ).toBeVisible();
  await captureScreen(page, 'support-order-incident');

  await getText(
    page,
    t('support.transactionStatuses.failed'),
  ).scrollIntoViewIfNeeded();
  await captureScreen(page, 'support-order-payments');

  await getButton(page, t('common.back')).click();
  await getRadio(page, t('support.incidents')).click();
  await expect(
    getText(page, t('support.incidentKinds.refund_failed')),
  ).toBeVisible();
  await captureScreen(page, 'support-incidents');

  await getButton(page, t('common.back')).click();
  await getButtonByPrefix(page, t('operator.tools')).click();
  await expect(getButtonByPrefix(page, t('settlement.title'))).toBeInViewport();
  await captureScreen(page, 'operator-tools');
});

test('failed refund of a missing item', async ({
  openOperatorTool,
  api,
  counter,
  captureScreen,
  t,
}) => {
  const order = await counter.createOrder();
  await api.send('POST /dev/paypal/faults', { body: { refund: 'declined' } });
  await expect(
    counter.sendAsStaff(`POST /orders/${order.id}/line-refunds`, {
      id: crypto.randomUUID(),
      lineId: order.lines[0].id,
      qty: 1,
    }),
  ).rejects.toThrow('refund_failed');
  const page = await openOperatorTool(t('support.title'));

  await getButton(page, /Clara Vogel/).click();

  await expect(
    getText(page, t('support.incidentHints.line_refund_failed')),
  ).toBeVisible();
  await captureScreen(page, 'support-order-line-refund-failed');
});

test('overdue delivery', async ({
  openOperatorTool,
  api,
  counter,
  context,
  captureScreen,
  t,
}) => {
  const order = await counter.createDelivery('2027-03-09T12:00:00+01:00');
  await counter.applyActions(order, 'accept');
  const nextDay = '2027-03-10T13:00:00+01:00';
  await api.send('PUT /dev/clock', { body: { now: nextDay } });
  await context.clock.setSystemTime(nextDay);
  const page = await openOperatorTool(t('support.title'));
  await getRadio(page, t('support.incidents')).click();
  await getButton(page, /Clara Vogel/).click();
  await expect(getButton(page, t('support.openQueue'))).toBeVisible();
  await captureScreen(page, 'support-order-overdue');

  await getButton(page, t('support.refund.title')).click();
  await fillFields(page, { [t('support.refund.reason')]: 'Nicht geliefert' });
  await api.send('POST /dev/paypal/faults', { body: { refund: 'pending' } });
  await getButton(page.getByRole('dialog'), /7[.,]79/).click();
  await expect(getText(page, t('errors.refund_pending'))).toBeVisible();
  await expect(getText(page, t('support.refund.pending'))).toBeHidden();
  await captureScreen(page, 'support-order-refund-pending');
});

test('settlement', async ({
  openOperatorTool,
  api,
  counter,
  operatorToken,
  captureScreen,
  t,
  now,
}) => {
  const quantitiesFromMonday = [38, 44, 41, 52, 66, 84];
  for (const weekIndex of [0, 1, 2, 3]) {
    for (const [weekdayIndex, qty] of quantitiesFromMonday.entries()) {
      const dayOfMonth = 1 + weekIndex * 7 + weekdayIndex;
      await api.send('PUT /dev/clock', {
        body: { now: new Date(Date.UTC(2027, 1, dayOfMonth, 9)) },
      });
      await counter.createOrder(
        { lines: [{ name: 'Buttercroissant', qty: qty + weekIndex * 4 }] },
        await api.createSession(),
      );
    }
  }
  const secondBranch = await createEmptyBranch(api, operatorToken);
  await api.send(`POST /branches/${secondBranch.id}/menu/copy`, {
    token: operatorToken,
    body: { sourceBranchId: counter.branch.id },
  });
  await counter.createOrder({ branchName: secondBranch.name });
  await api.send('PUT /dev/clock', { body: { now } });
  const page = await openOperatorTool(t('settlement.title'));
  await getButton(page, t('settlement.previousMonth')).click();
  await expect(getText(page, t('settlement.chart.title'))).toBeVisible();
  await captureScreen(page, 'settlement');

  await getButtonByPrefix(page, 'Backstube Morgenrot').click();
  await expect(getButton(page, t('common.close'))).toBeInViewport();
  await captureScreen(page, 'settlement-shop');
  await getButton(page, t('common.close')).click();

  await getText(
    page,
    t('settlement.includedServiceFees'),
  ).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settlement-totals');

  await getButton(page, t('settlement.previousMonth')).click({ clickCount: 3 });
  await expect(getText(page, t('settlement.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'settlement-empty');
});
