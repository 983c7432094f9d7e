import { act, cleanupAsync, render } from '@testing-library/react-native';
import type { Profile, ProfilePatch } from '../../src/api';
import { App } from '../../src/App';
import type { RootState } from '../../src/store/createStore';
import { buildSession, sessionToken } from '../fakeApi/fixtures/account';
import { startFakeApi, type FakeApi } from '../fakeApi/server';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import { serializePersistedState } from '../fakes/fakeStorage';

// Importing this module gives each test of the file its own API and services.
export let fakeApi: FakeApi;
export let services: FakeServices;

beforeEach(async () => {
  fakeApi = await startFakeApi();
  services = createFakeServices(fakeApi.url);
});

afterEach(async () => {
  await cleanupAsync();
  await fakeApi.close();
});

interface RenderOptions {
  /** Starts the app signed in with this profile. */
  profile?: Profile;
  persistedState?: { [Key in keyof RootState]?: Partial<RootState[Key]> };
}

async function storeSession(initialProfile: Profile): Promise<void> {
  let profile = initialProfile;
  fakeApi.setResponse('GET /profile', () => profile);
  fakeApi.setResponse('PUT /auth/session', () => buildSession(profile));
  fakeApi.setResponse('PATCH /profile', ({ body }) => {
    profile = { ...profile, ...(body as ProfilePatch) };
    return profile;
  });
  await services.tokenStorage.writeToken(sessionToken);
}

/** Renders the whole app, with the real store and navigation. */
export async function renderApp({
  profile,
  persistedState = {},
}: RenderOptions = {}): Promise<void> {
  if (profile) {
    await storeSession(profile);
  }
  for (const [key, value] of serializePersistedState(persistedState)) {
    await services.persistentStorage.setItem(key, value);
  }
  render(<App services={services} />);
  await act(async () => {});
}

/** Starts the app again with what it has persisted. */
export async function restartApp(): Promise<void> {
  await cleanupAsync();
  await renderApp();
}
