import { screen, waitFor } from '@testing-library/react-native';
import {
  buildProfile,
  sessionToken,
} from '../../../dev/fakeApi/fixtures/account';
import {
  fakeApi,
  renderApp,
  restartApp,
  services,
} from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';

it('keeps the session token in the token storage', async () => {
  await renderApp();

  await pressButton('Sign in with Google');

  await waitFor(async () =>
    expect(await services.tokenStorage.readToken()).toBe(sessionToken),
  );
});

it('keeps the session token out of the persistent storage', async () => {
  await renderApp({ profile: buildProfile() });
  await screen.findByLabelText('Profile');

  await restartApp();

  const persistedSession =
    await services.persistentStorage.getItem('persist:session');
  expect(persistedSession).toContain('Testkundin');
  expect(persistedSession).not.toContain(sessionToken);
});

it('shows a toast when the sign-in fails', async () => {
  fakeApi.setError('POST /auth/session', 401, 'sign_in_failed');
  await renderApp();

  await pressButton('Sign in with Google');

  expect(
    await screen.findByText('Sign-in failed. Please try again.'),
  ).toBeOnTheScreen();
});

it('signs in on a retry after a failure', async () => {
  services.signInBrowser.openSignInPage.mockResolvedValueOnce(
    'de.frischweg.app://sign-in?error=failed',
  );
  await renderApp();
  await pressButton('Sign in with Apple');

  await pressButton('Try again');

  expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
});

it('does not exchange a code that arrives with another state', async () => {
  services.signInBrowser.openSignInPage.mockResolvedValue(
    'de.frischweg.app://sign-in?code=abc&state=other',
  );
  await renderApp();

  await pressButton('Sign in with Google');

  await screen.findByText('You are not signed in yet.');
  expect(fakeApi.getRequests('POST /auth/session')).toEqual([]);
});

it('disables sign-in while offline', async () => {
  await renderApp();
  await screen.findByText('Sign in with Google');

  services.setConnected(false);

  await screen.findByText(/offline/);
  expect(
    screen.getByRole('button', { name: 'Sign in with Google' }),
  ).toBeDisabled();
});

it('takes a guest to the town picker', async () => {
  await renderApp();

  await pressButton('Look around first');

  expect(await screen.findByText('Düsseldorf')).toBeOnTheScreen();
});

it('returns to Sign-in when the server rejects the token', async () => {
  await services.tokenStorage.writeToken('revoked-token');
  fakeApi.setError('GET /profile', 401, 'unauthorized');
  fakeApi.setError('PUT /auth/session', 401, 'unauthorized');

  await renderApp();

  expect(
    await screen.findByRole('button', { name: 'Sign in with Google' }),
  ).toBeOnTheScreen();
});

it('explains an expired session to a customer who began as a guest', async () => {
  await renderApp({
    profile: buildProfile(),
    persistedState: { settings: { hasSkippedSignIn: true } },
  });
  fakeApi.setError('GET /point-entries', 401, 'unauthorized');

  await pressButton('Bonus');

  expect(await screen.findByText(/^Your session has ended/)).toBeOnTheScreen();
});
