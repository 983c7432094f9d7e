import {
  screen,
  waitFor,
  within,
  userEvent,
} from '@testing-library/react-native';
import {
  buildProfile,
  sessionToken,
} from '../../../dev/fakeApi/fixtures/account';
import { buildOrder } from '../../../dev/fakeApi/fixtures/orders';
import { fakeApi, renderApp, services } from '../../../dev/testing/renderApp';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../dev/testing/userActions';

async function openProfile() {
  await renderApp({ profile: buildProfile() });
  await pressButton('Profile');
}

async function signOut() {
  await pressButton('Sign out');
  await userEvent.press(
    within(await screen.findByLabelText('Sign out?')).getByRole('button', {
      name: 'Sign out',
    }),
  );
}

function getLastProfilePatch() {
  return fakeApi.getRequests('PATCH /profile').at(-1)?.body;
}

it('stores a newly chosen town in the profile', async () => {
  await openProfile();

  await pressButton(/^Town/);
  await pressButton(/Kemnath/);

  await waitFor(() =>
    expect(getLastProfilePatch()).toMatchObject({ townId: 'town-kemnath' }),
  );
});

it('switches the language', async () => {
  await openProfile();

  await pressButton(/Language/);
  await pressControl('radio', 'Deutsch');

  expect(await screen.findByText('Lieferadressen')).toBeOnTheScreen();
});

it('saves the name without surrounding spaces', async () => {
  await openProfile();
  await pressButton('Edit name and email');

  await fillField('Name', '  Lena ');
  await pressButton('Save');

  await waitFor(() =>
    expect(getLastProfilePatch()).toMatchObject({ displayName: 'Lena' }),
  );
});

it('keeps crash reports off until the person turns them on', async () => {
  await openProfile();
  await pressButton('Privacy');

  await pressControl('switch', 'Crash reports');

  expect(services.crashReports.setEnabled.mock.calls).toEqual([
    [false],
    [true],
  ]);
});

it('asks for a missing email before it requests the data export', async () => {
  fakeApi.setResponse('POST /profile/export');
  await renderApp({ profile: buildProfile({ email: undefined }) });
  await pressButton('Profile');
  await pressButton('Privacy');

  await pressButton(/Request your data/);
  await fillField('Email', 'lena@example.test');
  await pressButton('Save');

  expect(
    await screen.findByText('The copy is on its way by email.'),
  ).toBeOnTheScreen();
});

it('says when the phone blocks notifications', async () => {
  services.notifications.getPermission.mockResolvedValue('denied');

  await openProfile();

  expect(
    await screen.findByText(/phone blocks notifications/),
  ).toBeOnTheScreen();
});

it('explains a rejected invitation code', async () => {
  fakeApi.setError('POST /profile/invitation', 422, 'invitation_invalid');
  await openProfile();
  await pressButton('Invitation code');

  await fillField('Code', 'WRONG');
  await pressButton('Use code');

  expect(
    await screen.findByText(/wrong, expired or already used/),
  ).toBeOnTheScreen();
});

it('removes the token at sign-out even when the server is unreachable', async () => {
  await openProfile();
  fakeApi.setReachable(false);

  await signOut();

  await waitFor(async () =>
    expect(await services.tokenStorage.readToken()).toBeNull(),
  );
});

it('enables sign-in when the server returns after an offline sign-out', async () => {
  await openProfile();
  fakeApi.setReachable(false);
  await signOut();
  await screen.findByRole('button', { name: /Google/, disabled: true });

  fakeApi.setReachable(true);

  expect(
    await screen.findByRole('button', { name: /Google/, disabled: false }),
  ).toBeOnTheScreen();
});

it('removes cached pickup codes from the phone at sign-out', async () => {
  const order = buildOrder();
  const readAccountCache = () =>
    services.persistentStorage.getItem('persist:accountCache');
  fakeApi.setResponse('GET /orders', { data: [order] });
  await openProfile();
  await waitFor(async () =>
    expect(await readAccountCache()).toContain(order.pickupCode),
  );

  await signOut();

  await waitFor(async () =>
    expect(await readAccountCache()).not.toContain(order.pickupCode),
  );
});

it('keeps the session and its socket when the deletion is rejected', async () => {
  fakeApi.setError('DELETE /profile', 409, 'account_has_open_orders');
  await openProfile();

  await pressButton('Delete account');
  await pressButton('Delete');

  await screen.findByText(/is still open/);
  expect(services.push.getToken()).toBe(sessionToken);
});
