import { updateItem } from '../support/checkout';
import { expect, test } from '../support/fixtures';
import { failRequests, holdRequests } from '../support/network';
import { createGuestOptions, getCheckbox, getRow } from '../support/shopping';
import { getButton, getText } from '../support/userActions';

test.use({ now: '2027-03-09T06:42:00+01:00' });

test('menu', async ({ api, context, openApp, captureScreen, t }) => {
  const page = await openApp(await createGuestOptions(api));
  await getRow(page, 'Backstube Morgenrot').click();
  await getButton(page, t('menu.addItem', { name: 'Kaiserbrötchen' })).click();
  await captureScreen(page, 'menu');

  await page.getByRole('radio', { name: 'Brot', exact: true }).click();
  await expect(getRow(page, 'Roggenmischbrot')).toBeInViewport();
  await captureScreen(page, 'menu-collapsed');

  await getRow(page, 'Roggenmischbrot').click();
  await expect(getButton(page, t('common.close'))).toBeInViewport();
  await captureScreen(page, 'menu-item');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('menu.filter.open', { count: 0 })).click();
  await expect(getButton(page, t('common.close'))).toBeInViewport();
  await page.getByRole('radio', { name: t('menu.filter.diet.vegan') }).click();
  await getCheckbox(page, t('food.allergen.rye')).click();
  await captureScreen(page, 'menu-filter');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('menu.search')).click();
  await page.getByRole('searchbox').fill('broetchen');
  await expect(getRow(page, 'Laugenbrezel')).toBeHidden();
  await captureScreen(page, 'menu-search');
  await getRow(page, 'Mohnbrötchen').click();
  await expect(getButton(page, t('common.close'))).toBeInViewport();
  await captureScreen(page, 'menu-item-unavailable');
  await getButton(page, t('common.close')).click();
  await getRow(page, 'Körnerbrötchen').click();
  await expect(getButton(page, t('common.close'))).toBeInViewport();
  await captureScreen(page, 'menu-item-sold-out');
  await getButton(page, t('common.close')).click();
  await page.getByRole('searchbox').fill('Schinken');
  await expect(getText(page, t('menu.noFilterMatch.title'))).toBeVisible();
  await captureScreen(page, 'menu-search-filtered');
  await page.getByRole('searchbox').fill('Pizza');
  await expect(getText(page, t('menu.noSearchMatch.title'))).toBeVisible();
  await captureScreen(page, 'menu-search-empty');

  await getButton(page, t('common.back')).click();
  await page.getByRole('radio', { name: 'Brötchen' }).click();
  await expect(getRow(page, 'Kaiserbrötchen')).toBeInViewport();
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toContainText(t('common.offline'));
  await captureScreen(page, 'menu-offline');
});

test('menu of a closed branch', async ({ api, openApp, captureScreen, t }) => {
  const page = await openApp(await createGuestOptions(api));
  const restoreRequests = await failRequests(page, /\/menu$/);
  const releaseRequests = await holdRequests(page, /\/menu$/);
  await page.getByRole('radio', { name: t('shops.category.butcher') }).click();
  await getRow(page, 'Metzgerei Eichenhof').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'menu-loading');

  releaseRequests();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen(page, 'menu-error');

  await restoreRequests();
  await getButton(page, t('common.retry')).click();
  await expect(getRow(page, 'Leberkäsebrötchen')).toBeVisible();
  await captureScreen(page, 'menu-closed');

  await getButton(page, t('menu.branch.open')).click();
  await expect(getButton(page, t('common.close'))).toBeInViewport();
  await captureScreen(page, 'menu-branch');
});

test('deactivated branch', async ({ api, openApp, captureScreen, t }) => {
  const branch = await api.findBranch();
  const page = await openApp(await createGuestOptions(api));
  await expect(getRow(page, branch.name)).toBeVisible();
  await api.send(`PATCH /branches/${branch.id}`, {
    token: await api.createSession({ role: 'operator' }),
    body: { active: false },
  });
  await getRow(page, branch.name).click();
  await expect(getText(page, t('errors.branch_inactive'))).toBeVisible();
  await captureScreen(page, 'menu-deactivated');
});

test('special opening hours', async ({ api, openApp, captureScreen, t }) => {
  const branch = await api.findBranch();
  await api.send(`PATCH /branches/${branch.id}`, {
    token: await api.createSession({ role: 'operator' }),
    body: {
      hoursOverrides: [
        { date: '2027-03-09', ranges: [['06:00', '12:00']] },
        { date: '2027-03-19', ranges: [] },
      ],
    },
  });
  const page = await openApp(await createGuestOptions(api));
  await getRow(page, branch.name).click();
  await getButton(page, t('menu.branch.open')).click();
  await expect(getButton(page, t('common.close'))).toBeInViewport();
  await getText(page, t('menu.branch.seller')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'menu-branch-special-hours');
});

test('menu with long text', async ({
  api,
  context,
  openApp,
  captureScreen,
  t,
}) => {
  const token = await api.createSession({ role: 'operator' });
  const branch = await api.findBranch();
  const item = await api.findItem(branch.id, 'Kaiserbrötchen');
  const branchName = 'Altstadtbäckerei und Konditorei Morgenrot am Marktplatz';
  const itemName = 'Sonnenblumenkernvollkornbrötchen im Frühstückskorb';
  await api.send(`PATCH /branches/${branch.id}`, {
    token,
    body: { name: branchName, pausedUntil: '2027-03-09T07:30:00+01:00' },
  });
  await api.send(`PATCH /items/${item.id}`, {
    token,
    body: {
      name: itemName,
      priceCents: 12_450,
      leadTimeHours: 24,
      countryOfOrigin: 'Deutschland',
    },
  });
  const settings = {
    hasSkippedSignIn: true,
    townId: branch.townId,
    allergenFilter: ['sesame'],
  };
  const page = await openApp({ persistedState: { settings } });
  await getRow(page, branchName).click();
  await getButton(page, t('menu.addItem', { name: itemName })).click();
  await captureScreen(page, 'menu-long');

  await getRow(page, itemName).click();
  await expect(getButton(page, t('common.close'))).toBeInViewport();
  await captureScreen(page, 'menu-item-long');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('common.back')).click();
  await captureScreen(page, 'shops-long');

  await getRow(page, branchName).click();
  await getRow(page, t('menu.snackBanner.title')).click();
  await getCheckbox(page, 'Körnerbrötchen').click();
  await captureScreen(page, 'configurator-filtered');
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toContainText(t('common.offline'));
  await captureScreen(page, 'configurator-offline');
});

test('menu without items', async ({ api, openApp, captureScreen, t }) => {
  const page = await openApp(await createGuestOptions(api));
  await page.route('**/menu', route =>
    route.fulfill({ json: { categories: [], componentGroups: [] } }),
  );
  await getRow(page, 'Backstube Morgenrot').click();
  await expect(getText(page, t('menu.noItems.title'))).toBeVisible();
  await captureScreen(page, 'menu-empty');
});

test('configurator', async ({ api, openApp, captureScreen, t }) => {
  const page = await openApp({ token: await api.createSession() });
  await getRow(page, 'Backstube Morgenrot').click();
  await getRow(page, t('menu.snackBanner.title')).click();
  await expect(getButton(page, t('configurator.next'))).toBeInViewport();
  await captureScreen(page, 'configurator-start');

  await getCheckbox(page, 'Körnerbrötchen').click();
  await getButton(page, t('configurator.next')).click();
  await getCheckbox(page, 'Butter').click();
  await page.getByRole('tab', { name: 'Extras' }).click();
  await getCheckbox(page, 'Salat').click();
  await captureScreen(page, 'configurator-incomplete');

  await getButton(page, t('configurator.choose')).click();
  await getCheckbox(page, 'Kochschinken').click();
  await getCheckbox(page, 'Gouda').click();
  await captureScreen(page, 'configurator');

  await getRow(page, t('configurator.price')).click();
  await expect(getText(page, t('configurator.basePrice'))).toBeInViewport();
  await captureScreen(page, 'configurator-summary');

  await getRow(page, t('configurator.price')).click();
  await getCheckbox(page, 'Salami').click();
  // Hovering waits until the toast has stopped moving.
  await page.getByRole('alert').hover();
  await captureScreen(page, 'configurator-maximum');

  await expect(page.getByRole('alert')).toHaveCount(0);
  await updateItem(api, 'Dein Snack', { available: false });
  await expect(getText(page, t('configurator.unavailableTitle'))).toBeVisible();
  await captureScreen(page, 'configurator-unavailable');
});
