import { expect, test } from '../support/fixtures';
import { failRequests, holdRequests } from '../support/network';
import { createGuestOptions, getCheckbox, getRow } from '../support/shopping';
import { getButton, getText } from '../support/userActions';

test.use({
  now: '2027-03-09T06:42:00+01:00',
  permissions: ['geolocation'],
  geolocation: { latitude: 51.228, longitude: 6.776 },
});

test('shops', async ({ api, context, openApp, captureScreen, t }) => {
  const token = await api.createSession();
  const branch = await api.findBranch();
  const item = await api.findItem(branch.id, 'Laugenbrezel');
  await api.createPaidOrder(token, {
    branchId: branch.id,
    mode: 'pickup',
    lines: [{ itemId: item.id, qty: 2 }],
  });
  const page = await openApp({ token });
  const card = getRow(page, branch.name).filter({ hasText: branch.street });
  await expect(card).toBeVisible();
  await captureScreen(page, 'shops');

  await getCheckbox(page, t('shops.filter.favorites')).click();
  await expect(getText(page, t('shops.noFavorites.title'))).toBeVisible();
  await expect(getButton(page, t('shops.filter.reset'))).toBeInViewport({
    ratio: 1,
  });
  await captureScreen(page, 'shops-no-favorites');

  await getButton(page, t('shops.filter.reset')).click();
  await getButton(page, t('shops.addFavorite', { name: branch.name })).click();
  await getCheckbox(page, t('shops.filter.distance')).click();
  await expect(card).toContainText(/\d\sm /);
  await captureScreen(page, 'shops-distance');

  await getRow(page, t('shops.recommend.title')).hover();
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'shops-end');

  await page.getByRole('searchbox').fill('Bäckerei Goldkruste');
  await expect(getText(page, t('shops.noSearchMatch.title'))).toBeVisible();
  await captureScreen(page, 'shops-no-match');

  await getButton(page, t('common.clearSearch')).click();
  await getButton(page, t('shops.map.title')).click();
  await expect(getText(page, t('shops.map.hint'))).toBeVisible();
  await captureScreen(page, 'shops-map');
  await page.getByRole('radio', { name: branch.name }).click();
  await captureScreen(page, 'shops-map-selected');

  await getButton(page, t('common.back')).click();
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toContainText(t('common.offline'));
  await captureScreen(page, 'shops-offline');
});

test('shops without a match', async ({ api, openApp, captureScreen, t }) => {
  const page = await openApp(await createGuestOptions(api));
  await page.getByRole('radio', { name: t('shops.category.butcher') }).click();
  await getCheckbox(page, t('shops.filter.open')).click();
  await expect(getText(page, t('shops.noFilterMatch.title'))).toBeVisible();
  await captureScreen(page, 'shops-no-filter-match');
});

test('shops without branches', async ({ api, openApp, captureScreen, t }) => {
  const page = await openApp(await createGuestOptions(api, 'Kemnath'));
  await expect(getText(page, t('shops.emptyTown.title'))).toBeVisible();
  await captureScreen(page, 'shops-empty');

  await getButton(page, t('shops.recommend.title')).click();
  await captureScreen(page, 'shops-recommend');
  await getButton(page, t('shops.recommend.signIn')).click();
  await expect(getText(page, t('common.validation.required'))).toBeVisible();
  await captureScreen(page, 'shops-recommend-invalid');
  await expect(getText(page, t('common.validation.summary'))).toHaveCount(0);
  await getButton(page, t('common.back')).click();

  await failRequests(page, /\/branches$/);
  const releaseRequests = await holdRequests(page, /\/branches$/);
  await getRow(page, 'Kemnath').click();
  await getRow(page, 'Düsseldorf').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'shops-loading');

  releaseRequests();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen(page, 'shops-error');
});
