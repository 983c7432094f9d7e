import { buildProfile } from '../fakeApi/fixtures/account';
import { branch } from '../fakeApi/fixtures/catalog';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

export async function openMenuAdmin(): Promise<void> {
  await renderApp({
    profile: buildProfile({ role: 'staff', branchId: branch.id }),
  });
  await pressButton('Menu');
}
