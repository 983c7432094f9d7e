import * as Keychain from 'react-native-keychain';
import { tokenStorage } from './tokenStorage';

const mockEntries = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'ThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'NoAuth' },
  getGenericPassword: jest.fn(
    async ({ service }) => mockEntries.get(service) ?? false,
  ),
  setGenericPassword: jest.fn(async (username, password, { service }) => {
    mockEntries.set(service, { username, password });
    return { service };
  }),
  resetGenericPassword: async ({ service }) => mockEntries.delete(service),
}));

beforeEach(() => mockEntries.clear());

it('reads the token that was written', async () => {
  await tokenStorage.writeToken('token-1');

  expect(await tokenStorage.readToken()).toBe('token-1');
});

it('reads null after the token is cleared', async () => {
  await tokenStorage.writeToken('token-1');
  await tokenStorage.clearToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

it('reads null when the entry cannot be decrypted', async () => {
  jest
    .mocked(Keychain.getGenericPassword)
    .mockRejectedValueOnce(new Error('Decryption failed'));

  expect(await tokenStorage.readToken()).toBeNull();
});

it('binds the token to this device', async () => {
  await tokenStorage.writeToken('token-1');

  expect(Keychain.setGenericPassword).toHaveBeenLastCalledWith(
    'session',
    'token-1',
    expect.objectContaining({ accessible: 'ThisDeviceOnly' }),
  );
});

it('rejects when the keychain does not store the token', async () => {
  jest.mocked(Keychain.setGenericPassword).mockResolvedValueOnce(false);

  await expect(tokenStorage.writeToken('token-1')).rejects.toThrow(
    'Failed to write',
  );
});
