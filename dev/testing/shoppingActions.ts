import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import type { CartLine } from '../../src/store/slices/cartSlice';
import { branch } from '../fakeApi/fixtures/catalog';
import { renderApp, services } from './renderApp';
import { pressButton } from './userActions';

type PersistedState = NonNullable<
  Parameters<typeof renderApp>[0]
>['persistedState'];

/** Starts the app on Shops, as a guest who has chosen the town of the fixture branch. */
export async function renderShops(
  persistedState?: PersistedState,
): Promise<void> {
  const settings = {
    hasSkippedSignIn: true,
    townId: branch.townId,
    ...persistedState?.settings,
  };
  await renderApp({ persistedState: { ...persistedState, settings } });
}

export async function openMenu(persistedState?: PersistedState): Promise<void> {
  await renderShops(persistedState);
  await pressButton(branch.name);
}

/** Pulls the list of the topmost screen. */
export async function pullToRefresh(): Promise<void> {
  const control = screen.UNSAFE_queryAllByType(RefreshControl).at(-1);
  if (!control) {
    throw new Error('No RefreshControl is rendered');
  }
  await fireEventAsync(control, 'refresh');
}

/** Fails unless the persisted cart comes to match `expectedLines`. */
export async function expectCartLines(
  expectedLines: Partial<CartLine>[],
): Promise<void> {
  await waitFor(async () => {
    const cart = await services.persistentStorage.getItem('persist:cart');
    const { lines } = JSON.parse(cart ?? '{}') as { lines: string };
    expect(JSON.parse(lines)).toMatchObject(expectedLines);
  });
}
