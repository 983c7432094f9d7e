import { expect, test } from '../support/fixtures';
import { getButton, getText, openTab, signIn } from '../support/userActions';

test('redeeming 40 of 50 points shows a voucher and leaves too few for a second', async ({
  api,
  openApp,
}) => {
  const token = await api.createSession({ role: 'customer', pointBalance: 50 });
  const page = await openApp({ token });
  await openTab(page, 'Bonus');

  await getButton(page, 'Redeem Becher Kaffee').click();
  await getButton(page, 'Redeem for 40 points').click();
  await getButton(page, 'Done').click();

  const {
    data: [voucher],
  } = await api.send('GET /redemptions', { token });
  await expect(getText(page, '10')).toBeVisible();
  await expect(getText(page, voucher.code)).toBeVisible();
  await expect(getButton(page, 'Redeem Becher Kaffee')).toBeHidden();
  await expect(
    api.send('POST /redemptions', {
      token,
      body: { id: crypto.randomUUID(), rewardId: voucher.rewardId },
    }),
  ).rejects.toThrow('insufficient_points');
});

test('a failed sign-in shows a toast and a retry', async ({ openApp }) => {
  const page = await openApp();

  await signIn(page, /fehlschlagen/i);

  await expect(
    getText(page, 'Sign-in failed. Please try again.'),
  ).toBeVisible();
  await expect(getButton(page, 'Try again')).toBeVisible();
});

test('an invitation code opens the staff tabs', async ({ api, openApp }) => {
  const branch = await api.findBranch();
  const invitation = await api.send('POST /invitations', {
    token: await api.createSession({ role: 'operator' }),
    body: { role: 'staff', branchId: branch.id },
  });
  const page = await openApp({ token: await api.createSession() });
  await openTab(page, 'Profile');

  await getButton(page, 'Invitation code').click();
  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(` ${invitation.code.toLowerCase()} `);
  await getButton(page, 'Use code').click();

  await expect(page.getByRole('tab', { name: 'Queue' })).toBeVisible();
});

test('deleting the account ends the session', async ({ api, openApp }) => {
  const token = await api.createSession();
  const page = await openApp({ token });
  await openTab(page, 'Profile');

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'Your account has been deleted.')).toBeVisible();
  await expect(getButton(page, 'Sign in with Google')).toBeVisible();
  await expect(api.send('GET /profile', { token })).rejects.toThrow(
    'unauthorized',
  );
});
