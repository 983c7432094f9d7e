import type { Profile } from '../../src/api';
import { buildProfile } from '../fakeApi/fixtures/account';
import { shop, towns } from '../fakeApi/fixtures/catalog';
import { buildBranchOverview } from '../fakeApi/fixtures/operator';
import { fakeApi, renderApp } from './renderApp';

// Importing this module gives each test of the file the responses of the operator's first screen.
beforeEach(() => {
  fakeApi.setResponse('GET /operator/branches', {
    data: [buildBranchOverview()],
  });
  fakeApi.setResponse('GET /operator/incidents', { data: [] });
  fakeApi.setResponse('GET /operator/towns', { data: towns });
  fakeApi.setResponse('GET /shops', { data: [shop] });
});

export async function renderOperatorApp(
  profile: Partial<Profile> = {},
): Promise<void> {
  await renderApp({ profile: buildProfile({ role: 'operator', ...profile }) });
}
