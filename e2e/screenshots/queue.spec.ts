import { getOrderCard, test } from '../support/counter';
import { expect } from '../support/fixtures';
import { failRequests, holdRequests } from '../support/network';
import { getButton, getText, openTab } from '../support/userActions';

test('filters and tablet', async ({ counter, openApp, captureScreen, t }) => {
  const order = await counter.findQueueOrder('paid');
  const page = await openApp({ token: counter.staffToken });
  const selectFilter = (filter, count) =>
    page
      .getByRole('radio', { name: `${t(`queue.filter.${filter}`)} · ${count}` })
      .click();
  await expect(getOrderCard(page, order)).toBeVisible();
  await captureScreen(page, 'queue');

  await selectFilter('later', 0);
  await expect(getText(page, t('queue.empty.later'))).toBeVisible();
  await captureScreen(page, 'queue-empty');

  await counter.createOrder({ dueAt: '2027-03-11T07:00:00+01:00' });
  await selectFilter('new', 2);
  await getText(page, 'Clara Vogel').scrollIntoViewIfNeeded();
  await captureScreen(page, 'queue-new');

  await counter.createOrder({ dueAt: '2027-03-09T12:00:00+01:00' });
  await page.setViewportSize({ width: 1024, height: 768 });
  await selectFilter('today', 4);
  await expect(getButton(page, t('queue.action.collect'))).toBeVisible();
  await captureScreen(page, 'queue-tablet');
});

test('the last filter is on screen beside the filter for new orders', async ({
  counter,
  openApp,
  t,
}) => {
  const page = await openApp({ token: counter.staffToken });
  const getFilter = filter =>
    page.getByRole('radio', { name: t(`queue.filter.${filter}`) });

  await expect(getFilter('new')).toBeVisible();
  await expect(getFilter('later')).toBeInViewport({ ratio: 1 });
});

test('overdue orders with long text', async ({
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
  await counter.applyActions(order, 'accept');
  const evening = '2027-03-09T18:05:00+01:00';
  await api.send('PUT /dev/clock', { body: { now: evening } });
  await context.clock.setSystemTime(evening);

  const page = await openApp({ token: counter.staffToken });
  await getOrderCard(page, order).scrollIntoViewIfNeeded();
  await captureScreen(page, 'queue-overdue-long-text');

  const notCollectedButton = getButton(page, t('queue.action.not_collected'));
  await notCollectedButton.scrollIntoViewIfNeeded();
  await captureScreen(page, 'queue-closing-time');
  await notCollectedButton.click();
  await expect(getButton(page, t('common.cancel'))).toBeVisible();
  await captureScreen(page, 'queue-not-collected');
});

test('loading, warnings and error', async ({
  counter,
  openApp,
  captureScreen,
  context,
  t,
}) => {
  const page = await openApp({
    token: counter.staffToken,
    path: '/?notifications=denied',
  });
  await expect(
    getText(page, t('queue.alerts.newOrder', { number: 2 })),
  ).toBeVisible();
  await captureScreen(page, 'queue-notifications-denied');

  const releaseQueue = await holdRequests(page, /queue$/);
  await page.goto(new URL('/', page.url()).href);
  await expect(getButton(page, t('queue.enterCode'))).toBeVisible();
  await captureScreen(page, 'queue-loading');
  releaseQueue();
  await expect(getButton(page, t('queue.action.collect'))).toBeVisible();
  await page.evaluate(() => document.fonts.ready);

  await context.setOffline(true);
  await expect(getText(page, t('queue.alerts.connectionLost'))).toBeVisible();
  await captureScreen(page, 'queue-offline');
  await context.setOffline(false);
  await expect(getText(page, t('queue.alerts.connectionLost'))).toBeHidden();

  await failRequests(page, /queue$/);
  await counter.createOrder();
  await expect(getText(page, t('queue.alerts.queueStale'))).toBeVisible();
  await captureScreen(page, 'queue-stale');
  await page.reload();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen(page, 'queue-error');
});

test('opened by the operator', async ({ api, openApp, captureScreen, t }) => {
  const page = await openApp({
    token: await api.createSession({ role: 'operator' }),
  });
  await openTab(page, t('common.tabs.branches'));
  await getText(page, 'Backstube Morgenrot').click();
  await getText(page, t('operator.branch.queueSummary')).click();
  await expect(getButton(page, t('queue.action.collect'))).toBeVisible();
  await captureScreen(page, 'queue-operator');
});

test('search', async ({ counter, openApp, captureScreen, t }) => {
  const page = await openApp({ token: counter.staffToken });
  await getButton(page, t('queue.search.title')).click();
  await page.getByRole('searchbox').fill('niemand');
  await expect(getText(page, t('queue.search.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'queue-search-empty');

  await page.getByRole('searchbox').fill('miriam');
  await expect(getButton(page, t('queue.action.dispatch'))).toBeVisible();
  await captureScreen(page, 'queue-search');

  await failRequests(page, /orders$/);
  await page.getByRole('searchbox').fill('14');
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen(page, 'queue-search-error');
});

test('production list', async ({ counter, openApp, captureScreen, t }) => {
  const page = await openApp({ token: counter.staffToken });
  const restoreRequests = await failRequests(page, /production$/);
  const releaseRequests = await holdRequests(page, /production$/);
  await getButton(page, t('queue.production.button.bakery')).click();
  await expect(getButton(page, t('common.back'))).toBeVisible();
  await captureScreen(page, 'queue-production-loading');
  releaseRequests();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen(page, 'queue-production-error');

  await restoreRequests();
  await getButton(page, t('common.retry')).click();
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
