import type { TokenStorage } from '../../src/services/types';

export interface AsyncStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export const tokenStorageKey = 'sessionToken';

export function createMemoryStorage(): AsyncStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
  };
}

export function createFakeTokenStorage(storage: AsyncStorage): TokenStorage {
  return {
    readToken: () => storage.getItem(tokenStorageKey),
    writeToken: token => storage.setItem(tokenStorageKey, token),
    clearToken: () => storage.removeItem(tokenStorageKey),
  };
}

/** Returns the storage entries that redux-persist would have written for `slices`. */
export function serializePersistedState(
  slices: Record<string, object>,
): [string, string][] {
  return Object.entries(slices).map(([name, state]) => {
    const fields = Object.entries({
      _persist: { version: 1, rehydrated: true },
      ...state,
    });
    const serializedFields = fields.map(([field, value]) => [
      field,
      JSON.stringify(value),
    ]);
    return [
      `persist:${name}`,
      JSON.stringify(Object.fromEntries(serializedFields)),
    ];
  });
}
