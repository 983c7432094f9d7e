import type { Page } from '@playwright/test';
import type { RecommendationList } from '../../src/api/generated';
import { expect, test } from '../support/fixtures';
import { createGuestOptions, getCheckbox, getRow } from '../support/shopping';
import { getButton, getText } from '../support/userActions';

const bakery = 'Backstube Morgenrot';
const confectionery = 'Konditorei Zuckerwerk';
const butcher = 'Metzgerei Eichenhof';
const nightBakery = 'Nachtbäcker am Hauptbahnhof';
/** In the default order. At 06:42 only the first two are open. */
const branchNames = [bakery, nightBakery, confectionery, butcher];

// Tall enough for the virtualized list to mount every branch.
test.use({
  viewport: { width: 390, height: 1400 },
  now: '2027-03-09T06:42:00+01:00',
});

/** Compares by position, because a recycled row keeps its index in the document. */
async function expectBranches(page: Page, expectedNames: string[]) {
  const names = getText(page, new RegExp(`^(${branchNames.join('|')})$`));
  await expect
    .poll(() =>
      names.evaluateAll(elements =>
        elements
          .sort(
            (first, second) =>
              first.getBoundingClientRect().y -
              second.getBoundingClientRect().y,
          )
          .map(element => element.textContent),
      ),
    )
    .toEqual(expectedNames);
}

test('a recommendation from an empty town reaches the operator as new', async ({
  api,
  openApp,
}) => {
  const { token } = await api.send<{ token: string }>('POST /dev/sessions', {
    body: { role: 'customer' },
  });
  const page = await openApp({ token });
  await page.getByRole('searchbox').fill('Kemnath');
  await getRow(page, 'Kemnath').click();
  await expect(getText(page, 'No partner here yet')).toBeVisible();

  await getButton(page, 'Recommend a shop').click();
  await page.getByLabel('Shop name').fill('Bäckerei Goldkruste');
  await getButton(page, 'Send recommendation').click();

  await expect(getText(page, 'No partner here yet')).toBeVisible();
  const recommendations = await api.send<RecommendationList>(
    'GET /recommendations',
    { token: await api.createSession({ role: 'operator' }) },
  );
  expect(recommendations.data).toContainEqual(
    expect.objectContaining({
      shopName: 'Bäckerei Goldkruste',
      townName: 'Kemnath',
      status: 'new',
    }),
  );
});

test('the search ignores case and umlaut spelling', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await createGuestOptions(api));

  for (const search of ['backerei', 'Baeckerei', 'BÄCKEREI']) {
    await expectBranches(page, branchNames);
    await page.getByRole('searchbox').fill(search);
    await expectBranches(page, [bakery, nightBakery, confectionery]);
    await getButton(page, 'Clear search').click();
  }
});

test('filters narrow the branches', async ({ api, openApp }) => {
  const page = await openApp(await createGuestOptions(api));

  await page.getByRole('radio', { name: 'Butcher' }).click();
  await expectBranches(page, [butcher]);

  await getCheckbox(page, 'Open now').click();
  await expectBranches(page, []);

  await page.getByRole('radio', { name: 'Snacks' }).click();
  await expectBranches(page, [bakery, nightBakery]);

  await getCheckbox(page, 'Delivery').click();
  await expectBranches(page, [bakery]);
});

test('a favorite is listed in another town', async ({ api, openApp }) => {
  const page = await openApp({ token: await api.createSession() });
  await getButton(page, `Add ${butcher} to favourites`).click();
  await getRow(page, 'Düsseldorf').click();
  await getRow(page, 'Wuppertal').click();
  await expect(getRow(page, 'Morgenrot Elberfeld')).toBeVisible();

  await page.reload();
  await getCheckbox(page, 'Favourites').click();

  await expect(getRow(page, butcher)).toContainText(
    'Lindenplatz 4, Düsseldorf',
  );
});

test('distance order lists the nearest branch first', async ({
  api,
  context,
  openApp,
}) => {
  const { lat, lng } = await api.findBranch(butcher);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: lat, longitude: lng });
  const page = await openApp(await createGuestOptions(api));

  await getCheckbox(page, 'Nearest first').click();

  await expectBranches(page, [butcher, bakery, nightBakery, confectionery]);
});

test('a denied location permission keeps the default order', async ({
  api,
  context,
  openApp,
  t,
}) => {
  await context.grantPermissions([]);
  const page = await openApp(await createGuestOptions(api));

  await getCheckbox(page, 'Nearest first').click();

  await expect(getText(page, t('shops.noLocation'))).toBeVisible();
  await expect(getCheckbox(page, 'Nearest first')).not.toBeChecked();
  await expectBranches(page, branchNames);
});
