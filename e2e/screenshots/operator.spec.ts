import { expect } from '../support/fixtures';
import {
  fillFields,
  getButtonByPrefix,
  getRadio,
  selectOption,
  uploadFile,
} from '../support/forms';
import { createEmptyBranch, test } from '../support/operator';
import { getButton, getText, openTab } from '../support/userActions';

const longBranchName =
  'Bäckerei und Konditorei Morgenrot am Friedrich-Ebert-Platz';

test('towns', async ({ openApp, operatorToken, captureScreen, t, context }) => {
  const page = await openApp({ token: operatorToken });
  await openTab(page, t('common.tabs.towns'));
  await expect(getButtonByPrefix(page, 'Düsseldorf')).toBeVisible();
  await captureScreen(page, 'operator-towns');

  await getButtonByPrefix(page, 'Düsseldorf').click();
  await context.setOffline(true);
  await getButton(page, t('common.save')).click();
  await expect(getText(page, t('common.failure.unreachable'))).toBeVisible();
  await captureScreen(page, 'operator-town-form-offline');

  await getButtonByPrefix(page, t('operator.town.federalState')).click();
  await expect(getRadio(page, 'Berlin')).toBeInViewport();
  await captureScreen(page, 'operator-town-states');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('common.back')).click();
  await expect(getButtonByPrefix(page, 'Düsseldorf')).toBeVisible();
  await captureScreen(page, 'operator-towns-offline');
});

test('shops', async ({ openApp, operatorToken, captureScreen, t }) => {
  const page = await openApp({ token: operatorToken });
  await getRadio(page, t('operator.shop.title')).click();
  await expect(getText(page, t('operator.shop.types.bakery'))).toBeVisible();
  await captureScreen(page, 'operator-shops');

  await getButtonByPrefix(page, 'Backstube Morgenrot').click();
  await captureScreen(page, 'operator-shop-form');

  await getButton(page, t('operator.shop.delete')).click();
  await captureScreen(page, 'operator-shop-delete');

  await getButton(page, t('common.delete')).click();
  await expect(getText(page, t('operator.inactive'))).toBeVisible();
  await captureScreen(page, 'operator-shops-deactivated');
});

test('branches', async ({ openApp, operatorToken, captureScreen, t }) => {
  const page = await openApp({ token: operatorToken });
  await expect(getText(page, 'Bayreuth')).toBeVisible();
  await captureScreen(page, 'operator-branches');

  await page.getByRole('searchbox').fill('Bamberg');
  await expect(getButton(page, t('common.showAll'))).toBeVisible();
  await captureScreen(page, 'operator-branches-no-results');

  await page.getByRole('searchbox').fill('Backstube');
  await getButtonByPrefix(page, 'Backstube Morgenrot').click();
  await expect(getText(page, t('operator.setup.complete'))).toBeVisible();
  await captureScreen(page, 'operator-branch');

  await getButton(page, t('common.edit')).click();
  await expect(getButton(page, /: Backstube Morgenrot$/)).toBeVisible();
  await captureScreen(page, 'operator-branch-form');

  await getButton(page, /: Backstube Morgenrot$/).click();
  await expect(getButton(page, t('operator.shop.newTitle'))).toBeInViewport();
  await captureScreen(page, 'operator-branch-form-shops');
  await getButton(page, t('common.close')).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await getButton(page, t('forms.image.chooseIllustration')).click();
  await expect(getButton(page, t('forms.image.remove'))).toBeInViewport();
  await captureScreen(page, 'operator-branch-form-covers');
  await getButton(page, t('common.close')).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await getButton(page, t('operator.branch.delete')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'operator-branch-form-delivery');

  await fillFields(page, { [t('operator.branch.coordinates')]: '6,77 51,22' });
  await getButton(page, t('common.save')).click();
  await expect(
    getText(page, t('operator.branch.coordinatesOutsideGermany')),
  ).toBeVisible();
  await captureScreen(page, 'operator-branch-form-invalid');
});

test('new branch', async ({ openApp, operatorToken, captureScreen, t }) => {
  const page = await openApp({ token: operatorToken });
  await getButton(page, t('operator.branch.newTitle')).click();
  await selectOption(page, t('operator.shop.label'), 'Backstube Morgenrot');
  await getButton(page, t('operator.branch.copyHours')).click();
  const sourceButton = getButton(
    page.getByRole('dialog'),
    /Backstube Morgenrot/,
  );
  await expect(sourceButton).toBeInViewport();
  await captureScreen(page, 'operator-branch-form-copy-hours');

  await sourceButton.click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(
    getButtonByPrefix(page, `${t('common.weekday.mon')}: 06:00`),
  ).toBeVisible();
  await captureScreen(page, 'operator-branch-form-hours');
});

test('branch setup', async ({
  openApp,
  api,
  operatorToken,
  captureScreen,
  t,
}) => {
  await createEmptyBranch(api, operatorToken, longBranchName);
  const page = await openApp({ token: operatorToken });
  await page.getByRole('searchbox').fill('Ebert');
  await getButtonByPrefix(page, longBranchName).click();
  await expect(getText(page, t('operator.setup.title'))).toBeVisible();
  await captureScreen(page, 'operator-branch-setup');

  await getText(page, t('operator.setup.staff.title')).click();
  await expect(getText(page, t('operator.team.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'operator-team-empty');

  await getButton(page, t('operator.team.staff.invite')).click();
  await expect(getButton(page, t('operator.team.share'))).toBeInViewport();
  await captureScreen(page, 'operator-team-code');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('operator.team.revokeInvitation')).click();
  await captureScreen(page, 'operator-team-revoke');
  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('common.back')).click();

  await getButtonByPrefix(page, t('operator.copyMenu.title')).click();
  await expect(getText(page, 'Bayreuth')).toBeVisible();
  await captureScreen(page, 'operator-copy-menu');

  await getButtonByPrefix(page, 'Hofbäckerei Sonnenkorn').click();
  await captureScreen(page, 'operator-copy-menu-dialog');

  await getButton(page, t('operator.copyMenu.confirm')).click();
  await getText(page, t('common.tabs.menu')).click();
  await expect(page.getByRole('switch').first()).toBeVisible();
  await expect(getText(page, t('operator.copyMenu.done'))).toBeHidden();
  await captureScreen(page, 'operator-menu-admin');
});

test('operators', async ({
  openOperatorTool,
  api,
  operatorToken,
  captureScreen,
  t,
}) => {
  await api.send('POST /invitations', {
    token: operatorToken,
    body: { role: 'operator' },
  });
  const page = await openOperatorTool(t('operator.team.operator.title'));
  await expect(getText(page, t('operator.team.openInvitation'))).toBeVisible();
  await captureScreen(page, 'operator-team');

  await getButton(page, t('common.remove', { name: 'Olga Brandt' })).click();
  await captureScreen(page, 'operator-team-remove');
});

test('rewards', async ({ openApp, operatorToken, captureScreen, t }) => {
  const page = await openApp({ token: operatorToken });
  await openTab(page, t('common.tabs.rewards'));
  await expect(getButtonByPrefix(page, 'Becher Kaffee')).toBeVisible();
  await captureScreen(page, 'operator-rewards');

  await getButtonByPrefix(page, 'Becher Kaffee').click();
  await captureScreen(page, 'operator-reward-form');

  await uploadFile(
    page,
    t('forms.image.uploadPhoto'),
    Buffer.from('Preisliste'),
  );
  await expect(getText(page, t('errors.image_invalid'))).toBeVisible();
  await captureScreen(page, 'operator-reward-form-photo-invalid');

  await fillFields(page, { [t('operator.reward.stock')]: '0' });
  await page.getByRole('switch').click();
  await getButton(page, t('common.save')).click();
  await expect(getText(page, t('operator.inactive'))).toBeVisible();
  await captureScreen(page, 'operator-rewards-unavailable');
});

test('recommendations', async ({
  openApp,
  api,
  operatorToken,
  captureScreen,
  t,
}) => {
  await api.send('POST /recommendations', {
    token: await api.createSession(),
    body: {
      shopName: 'Landbäckerei Huber',
      townName: 'Kemnath',
      note: 'Samstags steht die Schlange bis auf den Stadtplatz, und die Brezen sind um neun schon weg.',
    },
  });
  const page = await openApp({ token: operatorToken });
  await openTab(page, t('common.tabs.recommendations'));
  await expect(getButtonByPrefix(page, 'Landbäckerei Huber')).toBeVisible();
  await captureScreen(page, 'operator-recommendations');

  await getButtonByPrefix(page, 'Landbäckerei Huber').click();
  await captureScreen(page, 'operator-recommendation-form');
});
