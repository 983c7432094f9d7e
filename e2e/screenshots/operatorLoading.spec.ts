import { expect } from '../support/fixtures';
import { getButtonByPrefix, getRadio } from '../support/forms';
import { failRequests, holdRequests } from '../support/network';
import { selectOperatorTool, test } from '../support/operator';
import { getButton, openTab } from '../support/userActions';

async function openBranch(page) {
  await page.getByRole('searchbox').fill('Backstube');
  await getButtonByPrefix(page, 'Backstube Morgenrot').click();
}

const screens = [
  {
    name: 'operator-towns',
    pathPattern: /^\/operator\/towns$/,
    openScreen: (page, t) => openTab(page, t('common.tabs.towns')),
  },
  {
    name: 'operator-branches',
    pathPattern: /^\/operator\/branches$/,
    openScreen: (page, t) => openTab(page, t('common.tabs.branches')),
  },
  {
    name: 'operator-branch',
    pathPattern: /^\/branches\/[^/]+$/,
    openScreen: openBranch,
  },
  {
    name: 'operator-shop-form',
    pathPattern: /^\/shops$/,
    openScreen: async (page, t) => {
      await openBranch(page);
      await getButtonByPrefix(page, t('operator.shop.label')).click();
    },
  },
  {
    name: 'operator-shops',
    pathPattern: /^\/shops$/,
    openScreen: (page, t) => getRadio(page, t('operator.shop.title')).click(),
  },
  {
    name: 'operator-rewards',
    pathPattern: /^\/operator\/rewards$/,
    openScreen: (page, t) => openTab(page, t('common.tabs.rewards')),
  },
  {
    name: 'operator-recommendations',
    pathPattern: /^\/recommendations$/,
    openScreen: (page, t) => openTab(page, t('common.tabs.recommendations')),
  },
  {
    name: 'operator-team',
    pathPattern: /^\/members$/,
    openScreen: (page, t) =>
      selectOperatorTool(page, t, t('operator.team.operator.title')),
  },
  {
    name: 'support-orders',
    pathPattern: /^\/operator\/orders$/,
    openScreen: (page, t) => selectOperatorTool(page, t, t('support.title')),
  },
  {
    name: 'support-incidents',
    pathPattern: /^\/operator\/incidents$/,
    openScreen: async (page, t) => {
      await selectOperatorTool(page, t, t('support.title'));
      await getRadio(page, t('support.incidents')).click();
    },
  },
  {
    name: 'support-order',
    pathPattern: /^\/operator\/orders\/[^/]+$/,
    openScreen: async (page, t) => {
      await selectOperatorTool(page, t, t('support.title'));
      await getButton(page, /Morgenrot ·/)
        .first()
        .click();
    },
  },
  {
    name: 'settlement',
    pathPattern: /^\/settlement$/,
    openScreen: (page, t) => selectOperatorTool(page, t, t('settlement.title')),
  },
];

for (const { name, pathPattern, openScreen } of screens) {
  test(`${name}: loading and error`, async ({
    openApp,
    operatorToken,
    captureScreen,
    t,
  }) => {
    const page = await openApp({ token: operatorToken });
    await failRequests(page, pathPattern);
    const releaseRequests = await holdRequests(page, pathPattern);
    // The first screen has already requested its lists.
    await page.reload();
    await openScreen(page, t);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, `${name}-loading`);

    releaseRequests();
    await expect(getButton(page, t('common.retry'))).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });
}

test('operator-branch-form: options error', async ({
  openApp,
  operatorToken,
  captureScreen,
  t,
}) => {
  const page = await openApp({ token: operatorToken });
  await failRequests(page, /^\/operator\/towns$/);

  await getButton(page, t('operator.branch.newTitle')).click();

  await getButton(page, t('common.retry')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'operator-branch-form-options-error');
});
