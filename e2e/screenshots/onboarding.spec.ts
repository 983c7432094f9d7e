import { expect, test } from '../support/fixtures';
import { getButton, getText } from '../support/userActions';

test('sign-in', async ({ openApp, captureScreen }) => {
  const page = await openApp();
  await expect(getButton(page, /Google/)).toBeVisible();
  await captureScreen(page, 'sign-in');
});

test('expired session', async ({ openApp, captureScreen, t }) => {
  const page = await openApp({ token: 'revoked-token' });
  await expect(getText(page, t('errors.unauthorized'))).toBeVisible();
  await captureScreen(page, 'sign-in-expired');
});

test('town picker', async ({ openApp, captureScreen, t }) => {
  const page = await openApp();
  await getButton(page, t('auth.browse')).click();
  await expect(getText(page, 'Düsseldorf')).toBeVisible();
  await captureScreen(page, 'town-picker');

  await page.getByRole('searchbox').fill('Hamburg');
  await expect(getText(page, t('shops.townPicker.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'town-picker-empty');
});
