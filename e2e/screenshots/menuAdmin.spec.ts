import type { Menu } from '../../src/api/generated';
import { expect } from '../support/fixtures';
import { fillFields, getRadio, getButtonByPrefix } from '../support/forms';
import { failRequests, holdRequests } from '../support/network';
import { createEmptyBranch, test } from '../support/operator';
import { getButton, getText, openTab } from '../support/userActions';

const menuPath = /\/menu$/;

test('menu admin lists', async ({
  openApp,
  counter,
  captureScreen,
  t,
  context,
}) => {
  await counter.createOrder({ lines: [{ name: 'Kaiserbrötchen', qty: 4 }] });
  const page = await openApp({ token: counter.staffToken });
  await openTab(page, t('common.tabs.menu'));
  await page.getByRole('switch', { name: 'Kaiserbrötchen' }).click();
  await expect(
    getButton(page, t('branchControls.affected.show')),
  ).toBeVisible();
  await captureScreen(page, 'menu-admin-sold-out');

  await getButton(page, t('common.close')).click();
  await captureScreen(page, 'menu-admin-items');

  await getRadio(page, t('menuAdmin.components')).click();
  await expect(getText(page, 'Dein Snack')).toBeVisible();
  await captureScreen(page, 'menu-admin-components');

  await getButton(page, t('menuAdmin.actions')).click();
  await expect(
    getButtonByPrefix(page, t('menuAdmin.sort.categories')),
  ).toBeInViewport();
  await captureScreen(page, 'menu-admin-actions');

  await getButtonByPrefix(page, t('menuAdmin.sort.categories')).click();
  await expect(getText(page, t('menuAdmin.sort.hint'))).toBeVisible();
  await captureScreen(page, 'menu-admin-sort');

  await getButtonByPrefix(page, '3').click();
  await expect(getRadio(page, t('menuAdmin.sort.toTop'))).toBeInViewport();
  await captureScreen(page, 'menu-admin-sort-position');
  await getRadio(page, t('menuAdmin.sort.toTop')).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await getButton(page, t('common.back')).click();
  await page.getByRole('searchbox').fill('Gouda');
  await expect(page.getByRole('switch')).toHaveCount(1);
  await captureScreen(page, 'menu-admin-search');

  await page.getByRole('searchbox').fill('Kaviar');
  await expect(getText(page, t('forms.noResultsTitle'))).toBeVisible();
  await captureScreen(page, 'menu-admin-no-results');

  await page.getByRole('searchbox').clear();
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toContainText(t('common.offline'));
  await captureScreen(page, 'menu-admin-offline');
});

test('snack without an available roll', async ({
  openApp,
  api,
  counter,
  captureScreen,
  t,
}) => {
  const menu = await api.send<Menu>(`GET /branches/${counter.branch.id}/menu`);
  const { name, components } = menu.componentGroups[0]!;
  for (const { id } of components) {
    await api.send(`PATCH /components/${id}`, {
      token: counter.staffToken,
      body: { available: false },
    });
  }
  const page = await openApp({ token: counter.staffToken });
  await openTab(page, t('common.tabs.menu'));
  await getRadio(page, t('menuAdmin.components')).click();
  await expect(
    getText(page, t('menuAdmin.snack.soldOutGroup', { name })),
  ).toBeVisible();
  await captureScreen(page, 'menu-admin-snack-sold-out');
});

test('menu admin loading and error', async ({
  openApp,
  counter,
  captureScreen,
  t,
}) => {
  const page = await openApp({ token: counter.staffToken });
  await failRequests(page, menuPath);
  const releaseRequests = await holdRequests(page, menuPath);
  await openTab(page, t('common.tabs.menu'));
  await captureScreen(page, 'menu-admin-loading');

  releaseRequests();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen(page, 'menu-admin-error');
});

test('item form', async ({ openApp, counter, captureScreen, t }) => {
  const page = await openApp({ token: counter.staffToken });
  await openTab(page, t('common.tabs.menu'));
  await getButtonByPrefix(page, 'Kaiserbrötchen').click();
  await captureScreen(page, 'menu-admin-item-form');

  await getButton(page, t('forms.image.chooseIllustration')).click();
  await expect(getButton(page, t('forms.image.remove'))).toBeInViewport();
  await captureScreen(page, 'menu-admin-item-illustrations');
  await getButton(page, t('common.close')).click();

  await getButtonByPrefix(page, t('food.allergens')).click();
  await expect(getButton(page, t('common.done'))).toBeInViewport();
  await captureScreen(page, 'menu-admin-item-allergens');
  await getButton(page, t('common.done')).click();

  await page
    .getByRole('checkbox', { name: t('menuAdmin.food.additivesNone') })
    .click();
  await getButton(page, t('menuAdmin.item.delete')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'menu-admin-item-details');

  await getButton(page, t('menuAdmin.item.delete')).click();
  await captureScreen(page, 'menu-admin-item-delete');
  await getButton(page, t('common.cancel')).click();
  // The closed dialog returns the focus, which scrolls the form.
  await expect(getButton(page, t('menuAdmin.item.delete'))).toBeFocused();

  await getButton(page, t('common.save')).click();
  await expect(
    getText(page, t('menuAdmin.food.additivesRequired')),
  ).toBeInViewport();
  await captureScreen(page, 'menu-admin-item-invalid');
});

test('empty menu and snack setup', async ({
  openApp,
  api,
  operatorToken,
  captureScreen,
  t,
}) => {
  const { id: branchId } = await createEmptyBranch(api, operatorToken);
  const page = await openApp({
    token: await api.createSession({ role: 'staff', branchId }),
  });
  await openTab(page, t('common.tabs.menu'));
  await expect(getText(page, t('menuAdmin.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'menu-admin-empty');

  await getButton(page, t('menuAdmin.category.newTitle')).click();
  await fillFields(page, {
    [t('forms.name')]: 'Frühstücksspezialitäten aus dem Holzbackofen',
  });
  await captureScreen(page, 'menu-admin-category-form');
  await getButton(page, t('common.save')).click();
  await expect(
    getButtonByPrefix(page, t('menuAdmin.item.addFirst')),
  ).toBeVisible();
  await captureScreen(page, 'menu-admin-category-empty');

  await getRadio(page, t('menuAdmin.components')).click();
  await expect(getText(page, t('common.saved'))).toBeHidden();
  await captureScreen(page, 'menu-admin-snack-setup');

  await getText(page, t('menuAdmin.snack.groupStep')).click();
  await getRadio(page, t('menuAdmin.group.templates.filling')).click();
  await captureScreen(page, 'menu-admin-group-form');
  await getButton(page, t('common.save')).click();

  await getButtonByPrefix(page, t('menuAdmin.component.addFirst')).click();
  await expect(getText(page, t('common.saved'))).toBeHidden();
  await captureScreen(page, 'menu-admin-component-form');
  await getRadio(page, 'Gouda').click();
  await captureScreen(page, 'menu-admin-component-layers');

  await getButton(page, t('common.back')).click();
  await expect(getText(page, t('common.discard.title'))).toBeVisible();
  await captureScreen(page, 'menu-admin-component-discard');
});
