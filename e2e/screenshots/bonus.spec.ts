import { expect, test } from '../support/fixtures';
import { failRequests, holdRequests } from '../support/network';
import { getButton, getText, openTab } from '../support/userActions';

test('redemption', async ({ api, context, openApp, captureScreen, t }) => {
  const page = await openApp({
    token: await api.createSession({ role: 'customer', pointBalance: 70 }),
  });
  await openTab(page, t('common.tabs.bonus'));
  await getButton(
    page,
    t('bonus.redeemReward', { name: 'Laugenbrezel' }),
  ).click();
  const confirmButton = getButton(
    page,
    t('bonus.confirm', { points: t('common.pointCount', { count: 20 }) }),
  );
  await expect(confirmButton).toBeInViewport();
  await captureScreen(page, 'bonus-confirm');

  await confirmButton.click();
  await expect(getButton(page, t('common.done'))).toBeInViewport();
  await captureScreen(page, 'bonus-voucher');

  await getButton(page, t('common.done')).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'bonus');

  await context.setOffline(true);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'bonus-offline');

  await page.mouse.move(100, 300);
  await page.mouse.wheel(0, 2000);
  await expect(
    getText(page, t('bonus.entry.redeem', { label: 'Laugenbrezel' })),
  ).toBeInViewport();
  await captureScreen(page, 'bonus-ledger');
});

test('loading and error', async ({ api, openApp, captureScreen, t }) => {
  const page = await openApp({ token: await api.createSession() });
  const bonusPaths = /^\/(rewards|point-entries)/;
  await failRequests(page, bonusPaths);
  const releaseRequests = await holdRequests(page, bonusPaths);
  await openTab(page, t('common.tabs.bonus'));
  await expect(getText(page, t('bonus.rewards'))).toBeVisible();
  await captureScreen(page, 'bonus-loading');

  releaseRequests();
  await expect(getText(page, t('common.failure.responseTitle'))).toBeVisible();
  await captureScreen(page, 'bonus-error');
});

test('limited rewards and an empty ledger', async ({
  api,
  openApp,
  captureScreen,
  t,
}) => {
  const token = await api.createSession({ role: 'operator' });
  for (const reward of [
    { name: 'Schwarzwälder Kirschtorte mit Sahne, ein Stück', stock: 3 },
    { name: 'Baumwolltasche', stock: 0 },
  ]) {
    await api.send('POST /rewards', {
      token,
      body: { ...reward, pointCost: 15, valueCents: 300 },
    });
  }
  const page = await openApp({ token: await api.createSession() });
  await openTab(page, t('common.tabs.bonus'));
  await expect(getButton(page, t('bonus.outOfStock'))).toBeVisible();
  await captureScreen(page, 'bonus-limited-rewards');

  await getText(page, t('bonus.emptyLedger')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'bonus-ledger-empty');
});

test.describe('without rewards', () => {
  test.use({ hasDemoData: false });

  test('empty', async ({ api, openApp, captureScreen, t }) => {
    const page = await openApp({ token: await api.createSession() });
    await openTab(page, t('common.tabs.bonus'));
    await expect(getText(page, t('bonus.emptyTitle'))).toBeVisible();
    await captureScreen(page, 'bonus-empty');
  });
});

test('failed voucher request', async ({ api, openApp, captureScreen, t }) => {
  const page = await openApp({ token: await api.createSession() });
  await failRequests(page, /^\/redemptions$/);

  await openTab(page, t('common.tabs.bonus'));

  await expect(getText(page, t('bonus.vouchersUnavailable'))).toBeVisible();
  await captureScreen(page, 'bonus-vouchers-error');
});
