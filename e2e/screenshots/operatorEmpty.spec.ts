import { expect } from '../support/fixtures';
import { getButtonByPrefix, getRadio } from '../support/forms';
import {
  createEmptyBranch,
  selectOperatorTool,
  test,
} from '../support/operator';
import { getButton, getText, openTab } from '../support/userActions';

/** Restarts the app with only those entries of the list at `path` that pass `predicate`. */
async function filterList(page, path, predicate) {
  await page.route(`**${path}`, async route => {
    const { data } = await (await route.fetch()).json();
    await route.fulfill({ json: { data: data.filter(predicate) } });
  });
  await page.reload();
}

test('no towns', async ({ openApp, operatorToken, captureScreen, t }) => {
  const page = await openApp({ token: operatorToken });
  await filterList(page, '/operator/towns', () => false);

  await openTab(page, t('common.tabs.towns'));

  await expect(getText(page, t('operator.town.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'operator-towns-empty');
});

test('no menu to copy', async ({
  openApp,
  api,
  operatorToken,
  captureScreen,
  t,
}) => {
  const branch = await createEmptyBranch(api, operatorToken);
  const page = await openApp({ token: operatorToken });
  await filterList(page, '/operator/branches', ({ id }) => id === branch.id);

  await getButtonByPrefix(page, branch.name).click();
  await getButtonByPrefix(page, t('operator.copyMenu.title')).click();

  await expect(getText(page, t('operator.copyMenu.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'operator-copy-menu-empty');
});

test('form of a deleted record', async ({
  openApp,
  operatorToken,
  captureScreen,
  t,
}) => {
  const page = await openApp({ token: operatorToken });
  await filterList(page, '/shops', () => false);

  await getButtonByPrefix(page, 'Hofbäckerei Sonnenkorn').click();
  await getButtonByPrefix(page, t('operator.shop.label')).click();

  await expect(getText(page, t('errors.not_found'))).toBeVisible();
  await captureScreen(page, 'operator-shop-form-not-found');
});

test.describe('without data', () => {
  test.use({ hasDemoData: false });

  test('empty lists', async ({ openApp, operatorToken, captureScreen, t }) => {
    const page = await openApp({ token: operatorToken });
    await expect(getButton(page, t('operator.shop.newTitle'))).toBeVisible();
    await captureScreen(page, 'operator-branches-empty');

    await getRadio(page, t('operator.shop.title')).click();
    await expect(getText(page, t('operator.shop.emptyTitle'))).toBeVisible();
    await captureScreen(page, 'operator-shops-empty');

    await openTab(page, t('common.tabs.rewards'));
    await expect(getText(page, t('operator.reward.emptyTitle'))).toBeVisible();
    await captureScreen(page, 'operator-rewards-empty');

    await openTab(page, t('common.tabs.recommendations'));
    await expect(
      getText(page, t('operator.recommendation.emptyTitle')),
    ).toBeVisible();
    await captureScreen(page, 'operator-recommendations-empty');

    await getRadio(page, t('operator.recommendation.statuses.closed')).click();
    await expect(getButton(page, t('common.showAll'))).toBeVisible();
    await captureScreen(page, 'operator-recommendations-status-empty');

    await selectOperatorTool(page, t, t('support.title'));
    await expect(getText(page, t('support.noOrdersTitle'))).toBeVisible();
    await captureScreen(page, 'support-orders-empty');
  });
});
