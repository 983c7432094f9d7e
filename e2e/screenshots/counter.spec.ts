import { getOrderCard, test, typeCode } from '../support/counter';
import { expect } from '../support/fixtures';
import { failRequests, holdRequests } from '../support/network';
import { getButton, getText, openTab } from '../support/userActions';

const getRow = (page, name) => page.getByRole('button', { name });

async function closeSheet(page, t) {
  await getButton(page, t('common.close')).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('queue and its sheets', async ({ counter, openApp, captureScreen, t }) => {
  const order = await counter.findQueueOrder('paid');
  const page = await openApp({ token: counter.staffToken });
  await expect(getOrderCard(page, order)).toBeVisible();
  await captureScreen(page, 'queue');

  await getButton(
    page,
    t('queue.card.more', { number: order.orderNumber }),
  ).click();
  await expect(getRow(page, t('queue.action.refund_line'))).toBeInViewport();
  await captureScreen(page, 'queue-actions');

  await getRow(page, t('queue.action.refund_line')).click();
  await expect(getRow(page, t('queue.action.refund_line'))).toBeHidden();
  await expect(getButton(page, t('queue.missingItem.choose'))).toBeInViewport();
  await page.getByRole('radio', { name: /Dein Snack/ }).click();
  await expect(getRow(page, '€')).toBeInViewport();
  await captureScreen(page, 'queue-missing-item');
  await closeSheet(page, t);

  await failRequests(page, /reject$/, 'refund_failed');
  await getButton(page, t('queue.action.reject')).click();
  await page
    .getByRole('radio', { name: t('queue.reject.presets.soldOut') })
    .click();
  await getRow(page, '€').click();
  await expect(getText(page, t('errors.refund_failed'))).toBeVisible();
  await captureScreen(page, 'queue-reject-error');
  await closeSheet(page, t);

  await page.getByRole('radio', { name: t('queue.filter.later') }).click();
  await expect(getText(page, t('queue.empty.later'))).toBeVisible();
  await captureScreen(page, 'queue-empty');

  await counter.createOrder({ dueAt: '2027-03-11T07:00:00+01:00' });
  await page
    .getByRole('radio', { name: `${t('queue.filter.new')} · 2` })
    .click();
  await getText(page, 'Clara Vogel').scrollIntoViewIfNeeded();
  await captureScreen(page, 'queue-new');

  await counter.createOrder({ dueAt: '2027-03-09T12:00:00+01:00' });
  await page.setViewportSize({ width: 1024, height: 768 });
  await page
    .getByRole('radio', { name: `${t('queue.filter.today')} · 4` })
    .click();
  await expect
    .poll(async () => (await getOrderCard(page, order).boundingBox())?.x)
    .toBeGreaterThan(500);
  await captureScreen(page, 'queue-tablet');
});

test('queue states', async ({
  api,
  counter,
  openApp,
  captureScreen,
  context,
  t,
}) => {
  const token = await api.createSession({
    role: 'customer',
    displayName: 'Annegret Müller-Lüdenscheidt von Oberhausen',
  });
  const note =
    'Bitte dünn schneiden und einzeln verpacken, eins ist für die Nachbarin';
  const order = await counter.createOrder(
    { lines: [{ name: 'Dinkelvollkornbrot', qty: 12, note }] },
    token,
  );
  await counter.sendAsStaff(`POST /orders/${order.id}/line-refunds`, {
    id: crypto.randomUUID(),
    lineId: order.lines[0].id,
    qty: 2,
  });
  const readyOrder = await counter.findQueueOrder('ready');
  const evening = '2027-03-09T18:05:00+01:00';
  await counter.applyActions(order, 'accept');
  await api.send('PUT /dev/clock', { body: { now: evening } });
  await context.clock.setSystemTime(evening);

  const page = await openApp({
    token: counter.staffToken,
    path: '/?notifications=denied',
  });
  await getButton(
    page,
    t('queue.card.more', { number: readyOrder.orderNumber }),
  ).click();
  await getRow(page, t('queue.action.not_collected')).click();
  await expect(getButton(page, t('queue.notCollected.confirm'))).toBeVisible();
  await captureScreen(page, 'queue-not-collected');
  await getButton(page, t('queue.notCollected.confirm')).click();
  await expect(getOrderCard(page, readyOrder)).toBeHidden();

  const releaseQueue = await holdRequests(page, /queue$/);
  await page.reload();
  await expect(getButton(page, t('queue.enterCode'))).toBeVisible();
  await captureScreen(page, 'queue-loading');
  releaseQueue();
  await expect(getOrderCard(page, order)).toBeVisible();
  await expect(
    getText(page, t('queue.alerts.newOrder', { number: 2 })),
  ).toBeVisible();
  await captureScreen(page, 'queue-overdue-long-text');

  await page.goto(new URL('/', page.url()).href);
  await expect(getOrderCard(page, order)).toBeVisible();
  await context.setOffline(true);
  await expect(getText(page, t('queue.alerts.connectionLost'))).toBeVisible();
  await captureScreen(page, 'queue-offline');
  await context.setOffline(false);
  await expect(getText(page, t('queue.alerts.connectionLost'))).toBeHidden();

  await failRequests(page, /queue$/);
  await counter.applyActions(order, 'ready');
  await expect(getText(page, t('queue.alerts.queueStale'))).toBeVisible();
  await captureScreen(page, 'queue-stale');
  await page.reload();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen(page, 'queue-error');
});

test('queue opened by the operator', async ({
  api,
  openApp,
  captureScreen,
  t,
}) => {
  const page = await openApp({
    token: await api.createSession({ role: 'operator' }),
  });
  await openTab(page, t('common.tabs.branches'));
  await getText(page, 'Backstube Morgenrot').click();
  await getText(page, t('operator.branch.queueSummary')).click();
  await expect(getButton(page, t('queue.action.collect'))).toBeVisible();
  await captureScreen(page, 'queue-operator');

  await getButton(page, t('queue.action.collect')).click();
  await expect(getText(page, t('handover.pickup.prompt'))).toBeVisible();
  await captureScreen(page, 'handover-from-card');
});

test('search and production list', async ({
  counter,
  openApp,
  captureScreen,
  t,
}) => {
  const page = await openApp({ token: counter.staffToken });
  await getButton(page, t('queue.search.title')).click();
  await page.getByRole('searchbox').fill('niemand');
  await expect(getText(page, t('queue.search.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'queue-search-empty');
  await page.getByRole('searchbox').fill('miriam');
  await expect(getButton(page, t('queue.action.dispatch'))).toBeVisible();
  await captureScreen(page, 'queue-search');
  await getButton(page, t('common.back')).click();

  await getButton(page, t('queue.production.button.bakery')).click();
  await expect(getText(page, 'Buttercroissant')).toBeVisible();
  await captureScreen(page, 'queue-production');
  await page.route(/production/, route =>
    route.fulfill({
      json: { date: '2027-03-10', orderCount: 0, items: [], components: [] },
    }),
  );
  await page.getByRole('radio', { name: t('common.tomorrow') }).click();
  await expect(getText(page, t('queue.production.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'queue-production-empty');
});

test('handover', async ({ counter, openApp, captureScreen, t }) => {
  const order = await counter.createOrder();
  const voucher = await counter.createVoucher();
  const page = await openApp({ token: counter.staffToken });
  const captureWithText = async (name, text) => {
    await expect(getText(page, text)).toBeInViewport();
    await captureScreen(page, name);
  };

  await getButton(page, t('queue.enterCode')).click();
  await typeCode(page, 'ZZZ');
  await captureWithText('handover', t('handover.pickup.prompt'));
  await typeCode(page, 'ZZZ');
  await captureWithText('handover-wrong-code', t('errors.pickup_code_unknown'));

  await getButton(page, t('handover.enterAgain')).click();
  await typeCode(page, order.pickupCode);
  await captureWithText('handover-not-ready', t('handover.pickup.notReady'));
  await getButton(page, t('handover.pickup.completeSteps')).click();
  await captureWithText('handover-collected', t('handover.pickup.collected'));

  await getButton(page, t('handover.nextCode')).click();
  await getButton(page, t('handover.withoutCode.open')).click();
  await captureWithText(
    'handover-ready-orders',
    t('handover.withoutCode.chooseTitle'),
  );
  await getRow(page, 'Lena Hoffmann').click();
  await captureWithText('handover-without-code', t('common.cancel'));
  await getButton(page, t('handover.withoutCode.confirm')).click();
  await captureWithText(
    'handover-without-code-done',
    t('handover.pickup.collectedWithoutCode'),
  );

  await getButton(page, t('handover.nextCode')).click();
  await page.route(/handover$/, route => route.abort(), { times: 1 });
  await typeCode(page, order.pickupCode);
  await getButton(page, t('common.retry')).click();
  await captureWithText(
    'handover-unconfirmed',
    t('handover.pickup.unconfirmed'),
  );

  await page.getByRole('radio', { name: t('handover.voucher.tab') }).click();
  await typeCode(page, voucher.code);
  await captureWithText('handover-voucher', t('handover.voucher.valid'));
  await getButton(page, t('handover.voucher.markUsed')).click();
  await getButton(page, t('handover.nextCode')).click();
  await typeCode(page, voucher.code);
  await captureWithText(
    'handover-voucher-already-used',
    t('handover.voucher.alreadyUsed'),
  );
});

test('branch controls', async ({ counter, openApp, captureScreen, t }) => {
  await counter.sendAsStaff(`PATCH /branches/${counter.branch.id}`, {
    hoursOverrides: [
      {
        date: '2027-03-19',
        ranges: [
          ['06:00', '12:00'],
          ['20:00', '01:00'],
        ],
      },
      { date: '2027-03-22', ranges: [] },
    ],
  });
  const page = await openApp({ token: counter.staffToken });
  await getButton(page, t('branchControls.title')).click();
  await expect(getText(page, t('branchControls.pause.title'))).toBeVisible();
  await captureScreen(page, 'controls');

  await getButton(
    page,
    t('branchControls.pause.minutes', { count: 60 }),
  ).click();
  await expect(
    getButton(page, t('branchControls.affected.show')),
  ).toBeVisible();
  await captureScreen(page, 'controls-paused');
  await getButton(page, t('branchControls.affected.show')).click();
  await expect(
    getText(page, t('branchControls.affected.paused')),
  ).toBeVisible();
  await captureScreen(page, 'controls-affected-orders');
  await getButton(page, t('common.back')).click();

  await getRow(page, t('branchControls.hours.closed')).click();
  await expect(page.getByRole('checkbox', { checked: true })).toBeVisible();
  await captureScreen(page, 'controls-special-day');
  await getButton(page, t('common.back')).click();

  await getRow(page, t('branchControls.hours.weekly')).click();
  await expect(getText(page, t('common.weekday.mon'))).toBeVisible();
  await captureScreen(page, 'controls-hours');
  await getRow(page, t('common.weekday.mon')).click();
  await getButton(page, t('branchControls.hours.addRange')).click();
  await page.getByRole('textbox').nth(2).fill('17');
  await page.getByRole('textbox').nth(3).fill('130');
  await page.getByRole('checkbox').first().click();
  await getButton(page, t('branchControls.hours.apply')).click();
  await expect(
    getText(page, t('branchControls.hours.problem.overlap')),
  ).toBeVisible();
  await captureScreen(page, 'controls-hours-sheet');
  await closeSheet(page, t);
  await getButton(page, t('common.back')).click();

  await getRow(page, t('branchControls.limits.prepMinutes')).click();
  await page.getByRole('textbox').first().fill('0');
  await getButton(page, t('common.save')).click();
  await expect(getText(page, t('common.validation.summary'))).toBeVisible();
  await captureScreen(page, 'controls-limits');
});
