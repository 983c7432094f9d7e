import { renderApp } from './renderApp';
import { buildStaffProfile } from './renderCounter';
import { pressButton } from './userActions';

export async function openMenuAdmin(): Promise<void> {
  await renderApp({ profile: buildStaffProfile() });
  await pressButton('Menu');
}
