import { expect, test } from '../support/fixtures';
import { failRequests, holdRequests } from '../support/network';
import { createGuestOptions } from '../support/shopping';
import { getButton, getText, openTab, signIn } from '../support/userActions';

test('profile', async ({ openApp, captureScreen, t }) => {
  const page = await openApp();
  await signIn(page, /Testkundin/);
  await openTab(page, t('common.tabs.profile'));
  await expect(getText(page, 'kundin@example.test')).toBeVisible();
  await captureScreen(page, 'profile');

  const sheetButtons = {
    contact: t('profile.contact.edit'),
    language: t('profile.language.title'),
    privacy: t('profile.privacy.title'),
    legal: t('profile.legal.title'),
    invitation: t('profile.invitation.title'),
  };
  for (const [sheetName, name] of Object.entries(sheetButtons)) {
    await page.getByRole('button', { name }).click();
    await expect(getButton(page, t('common.close'))).toBeInViewport();
    await captureScreen(page, `profile-${sheetName}`);
    await getButton(page, t('common.close')).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  const dialogButtons = {
    'sign-out': t('auth.signOut'),
    deletion: t('profile.deletion.action'),
  };
  for (const [dialogName, name] of Object.entries(dialogButtons)) {
    await getButton(page, name).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen(page, `profile-${dialogName}`);
    await getButton(page, t('common.cancel')).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});

test('operator with a long name', async ({
  api,
  context,
  openApp,
  captureScreen,
  t,
}) => {
  const token = await api.createSession({
    role: 'operator',
    displayName: 'Maximiliane Freifrau von Hohenlohe-Schillingsfürst',
    email: 'maximiliane.hohenlohe-schillingsfuerst@example.test',
    pointBalance: 12_450,
  });
  const page = await openApp({ token, path: '/?notifications=denied' });
  await getButton(page, t('common.tabs.profile')).click();
  await expect(getText(page, t('profile.notifications.denied'))).toBeVisible();
  await captureScreen(page, 'profile-operator');

  await getButton(page, t('profile.view.customer')).click();
  await openTab(page, t('common.tabs.profile'));
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'profile-offline');
});

test('invalid input', async ({ api, openApp, captureScreen, t }) => {
  const page = await openApp({
    token: await api.createSession({
      role: 'customer',
      displayName: '',
      email: '',
    }),
  });
  await openTab(page, t('common.tabs.profile'));
  await captureScreen(page, 'profile-unnamed');

  await getButton(page, t('profile.contact.edit')).click();
  await expect(getButton(page, t('common.save'))).toBeInViewport();
  await captureScreen(page, 'profile-contact-empty');

  await getButton(page, t('common.save')).click();
  await expect(getText(page, t('common.validation.required'))).toHaveCount(2);
  await captureScreen(page, 'profile-contact-invalid');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('profile.invitation.title')).click();
  const submitButton = getButton(page, t('profile.invitation.submit'));
  await expect(submitButton).toBeInViewport({ ratio: 1 });
  await page
    .getByRole('textbox', { name: t('profile.invitation.code') })
    .fill('ABCD-EFGH-JKMN');
  await submitButton.click();
  await expect(getText(page, t('errors.invitation_invalid'))).toBeVisible();
  await captureScreen(page, 'profile-invitation-invalid');
});

test('guest', async ({ api, openApp, captureScreen, t }) => {
  const page = await openApp(await createGuestOptions(api));
  await openTab(page, t('common.tabs.profile'));
  await expect(getText(page, 'Düsseldorf')).toBeVisible();
  await captureScreen(page, 'profile-guest');

  await openTab(page, t('common.tabs.bonus'));
  await expect(getText(page, 'Becher Kaffee')).toBeVisible();
  await captureScreen(page, 'bonus-guest');
});

test('addresses loading and error', async ({
  api,
  openApp,
  captureScreen,
  t,
}) => {
  const page = await openApp({ token: await api.createSession() });
  await failRequests(page, /^\/addresses$/);
  const releaseAddresses = await holdRequests(page, /^\/addresses$/);
  await openTab(page, t('common.tabs.profile'));
  await getButton(page, t('addresses.title')).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'addresses-loading');

  releaseAddresses();
  await expect(getButton(page, t('common.retry'))).toBeEnabled();
  await captureScreen(page, 'addresses-error');
});

test('addresses', async ({ api, openApp, captureScreen, t }) => {
  const page = await openApp({ token: await api.createSession() });
  await openTab(page, t('common.tabs.profile'));
  await getButton(page, t('addresses.title')).click();
  await expect(getText(page, t('addresses.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'addresses-empty');

  await getButton(page, t('addresses.add')).click();
  await page
    .getByLabel(t('addresses.street'))
    .fill('Bürgermeister-Fleischhauer-Straße 128a');
  await page.getByLabel(t('addresses.postcode')).fill('4021');
  await getButton(page, t('common.back')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'addresses-discard');
  await getButton(page, t('common.discard.cancel')).click();

  await getButton(page, t('common.save')).click();
  await expect(getText(page, t('common.validation.postcode'))).toBeVisible();
  await captureScreen(page, 'addresses-form-invalid');

  await page.getByLabel(t('addresses.postcode')).fill('40213');
  await page.getByLabel(t('addresses.phone')).fill('0211 123456');
  await page
    .getByLabel(t('addresses.note'))
    .fill('2. Stock, bei Hoffmann klingeln');
  await getButton(page, t('common.save')).click();
  await expect(getButton(page, /Fleischhauer/)).toBeVisible();
  await expect(getText(page, t('common.saved'))).toBeHidden();
  await captureScreen(page, 'addresses');

  await getButton(page, /Fleischhauer/).click();
  await failRequests(page, /^\/addresses\//);
  await getButton(page, t('common.save')).click();
  await expect(getText(page, t('errors.internal_error'))).toBeVisible();
  await captureScreen(page, 'addresses-form-error');

  await getButton(page, t('addresses.delete')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'addresses-delete-dialog');
});
