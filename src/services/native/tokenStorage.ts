import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../types';

const keychainService = 'de.frischweg.app.session';
const keychainAccount = 'session';

async function readToken(): Promise<string | null> {
  try {
    const credentials = await getGenericPassword({ service: keychainService });
    return credentials ? credentials.password : null;
  } catch {
    // Android's keystore can lose the key of an entry. A new sign-in replaces that entry.
    return null;
  }
}

async function writeToken(token: string): Promise<void> {
  const result = await setGenericPassword(keychainAccount, token, {
    service: keychainService,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`Failed to write keychain service ${keychainService}.`);
  }
}

async function clearToken(): Promise<void> {
  await resetGenericPassword({ service: keychainService });
}

export const tokenStorage: TokenStorage = { readToken, writeToken, clearToken };
