import { act, screen, waitFor } from '@testing-library/react-native';
import { buildProfile } from '../../../dev/fakeApi/fixtures/account';
import { branch } from '../../../dev/fakeApi/fixtures/catalog';
import { fakeApi, renderApp, services } from '../../../dev/testing/renderApp';
import {
  pullToRefresh,
  renderShops,
} from '../../../dev/testing/shoppingActions';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../dev/testing/userActions';

const addFavoriteLabel = `Add ${branch.name} to favourites`;
const removeFavoriteLabel = `Remove ${branch.name} from favourites`;

async function renderWithFavorite() {
  fakeApi.setResponse('GET /favorites', { data: [branch] });
  await renderApp({ profile: buildProfile() });
}

it('opens Sign-in when a guest adds a favorite', async () => {
  await renderShops();

  await pressButton(addFavoriteLabel);

  expect(await screen.findByText('Sign in with Google')).toBeOnTheScreen();
});

it('changes a favorite before the server responds', async () => {
  fakeApi.setResponse('DELETE /favorites/:id', () => new Promise(() => {}));
  await renderWithFavorite();

  await pressButton(removeFavoriteLabel);

  expect(await screen.findByLabelText(addFavoriteLabel)).toBeOnTheScreen();
});

it('restores a favorite when the request fails', async () => {
  await renderWithFavorite();
  await screen.findByLabelText(removeFavoriteLabel);
  fakeApi.setReachable(false);

  await pressButton(removeFavoriteLabel);

  await screen.findByText(/can’t be reached/);
  expect(await screen.findByLabelText(removeFavoriteLabel)).toBeOnTheScreen();
});

it('refreshes the favorites on a pull', async () => {
  await renderWithFavorite();
  await screen.findByLabelText(removeFavoriteLabel);
  await pressControl('checkbox', 'Favourites');
  fakeApi.setResponse('GET /favorites', { data: [] });

  await pullToRefresh();

  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
});

it('shows an error when the favorites fail to load', async () => {
  fakeApi.setError('GET /favorites', 500, 'internal_error');
  await renderApp({ profile: buildProfile() });

  await pressControl('checkbox', 'Favourites');

  expect(await screen.findByText('That didn’t work')).toBeOnTheScreen();
});

it('clears the search when the town changes', async () => {
  fakeApi.setResponse('GET /branches', { data: [branch] });
  await renderShops();
  await fillField(/^Search/, 'Goldkruste');

  await pressButton(/change town$/);
  await pressButton('Kemnath');

  expect(await screen.findByText(branch.name)).toBeOnTheScreen();
});

it('requests the position only when distance order is chosen', async () => {
  await renderShops();
  await screen.findByText(branch.name);
  expect(services.location.getPosition).not.toHaveBeenCalled();

  await pressControl('checkbox', 'Nearest first');

  await waitFor(() =>
    expect(services.location.getPosition).toHaveBeenCalledTimes(1),
  );
});

it('ignores a position request that fails after the screen was left', async () => {
  let resolvePosition;
  services.location.getPosition.mockReturnValue(
    new Promise(resolve => (resolvePosition = resolve)),
  );
  await renderShops({ settings: { isDistanceOrderEnabled: true } });
  await pressButton(branch.name);
  await screen.findByText('Kaiserbrötchen');

  await act(async () => resolvePosition(null));

  expect(screen.queryByText(/can’t sort by distance/)).toBeNull();
});

it('offers no map in a build without one', async () => {
  services.BranchMap = null;

  await renderShops();

  await screen.findByText(branch.name);
  expect(screen.queryByRole('button', { name: 'Map' })).toBeNull();
});

it('opens the menu of a branch that is selected on the map', async () => {
  await renderShops();
  await pressButton('Map');
  await pressControl('radio', branch.name);

  await pressButton(branch.name);

  expect(await screen.findByText('Kaiserbrötchen')).toBeOnTheScreen();
});

it('lists the branches on a retry after a failure', async () => {
  fakeApi.setError('GET /branches', 500, 'internal_error');
  await renderShops();
  await screen.findByText('That didn’t work');
  fakeApi.setResponse('GET /branches', { data: [branch] });

  await pressButton('Try again');

  expect(await screen.findByText(branch.name)).toBeOnTheScreen();
});
