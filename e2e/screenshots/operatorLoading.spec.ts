import { expect } from '../support/fixtures';
import { getRadio } from '../support/forms';
import { failRequests, holdRequests } from '../support/network';
import { selectOperatorTool, test } from '../support/operator';
import { getButton, openTab } from '../support/userActions';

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
    await captureScreen(page, `${name}-loading`);

    releaseRequests();
    await expect(getButton(page, t('common.retry'))).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });
}
