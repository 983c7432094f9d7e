import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { failRequests, holdRequests } from '../support/network';
import { getButton, getText, signIn } from '../support/userActions';

/** Restarts the app without its persisted state. The token stays, as it does in the iOS keychain. */
async function reinstallApp(page: Page) {
  await page.addInitScript(() =>
    Object.keys(sessionStorage)
      .filter(key => key.startsWith('persist:'))
      .forEach(key => sessionStorage.removeItem(key)),
  );
  await page.reload();
}

test('sign-in', async ({ openApp, captureScreen, t }) => {
  const page = await openApp();
  await expect(getButton(page, /Google/)).toBeVisible();
  await captureScreen(page, 'sign-in');

  await signIn(page, /fehlschlagen/i);
  await expect(getText(page, t('auth.failed'))).toBeVisible();
  await expect(getText(page, t('errors.sign_in_failed'))).toBeHidden();
  await captureScreen(page, 'sign-in-failed');
});

test('sign-in offline', async ({ context, openApp, captureScreen }) => {
  const page = await openApp();
  await expect(getButton(page, /Google/)).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
});

test('sign-in without the providers', async ({ openApp, captureScreen, t }) => {
  const page = await openApp();
  await failRequests(page, /^\/config$/);
  const releaseConfig = await holdRequests(page, /^\/config$/);
  await reinstallApp(page);
  await expect(getButton(page, t('auth.browse'))).toBeVisible();
  await captureScreen(page, 'sign-in-loading');

  releaseConfig();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen(page, 'sign-in-error');
});

test('session without a profile', async ({
  api,
  openApp,
  captureScreen,
  t,
}) => {
  const page = await openApp({ token: await api.createSession() });
  const profilePaths = /^\/(profile|auth\/session)$/;
  await failRequests(page, profilePaths);
  const releaseProfile = await holdRequests(page, profilePaths);
  await reinstallApp(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'session-loading');

  releaseProfile();
  await expect(getButton(page, t('common.retry'))).toBeEnabled();
  await captureScreen(page, 'session-error');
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

test('town picker loading and error', async ({ openApp, captureScreen, t }) => {
  const page = await openApp();
  await failRequests(page, /^\/towns$/);
  const releaseTowns = await holdRequests(page, /^\/towns$/);
  await getButton(page, t('auth.browse')).click();
  await expect(getText(page, t('shops.townPicker.title'))).toBeVisible();
  await captureScreen(page, 'town-picker-loading');

  releaseTowns();
  await expect(getButton(page, t('common.retry'))).toBeEnabled();
  await captureScreen(page, 'town-picker-error');
});
