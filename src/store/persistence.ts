import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type Storage } from 'redux-persist';

/** Raise this, and pass `migrate`, when a release changes the shape of persisted state. */
const persistedStateVersion = 1;

/** Gives a reducer its own storage key, so that a change rewrites only that reducer's state. */
export function createPersistedReducer<State extends object>(
  storage: Storage,
  key: string,
  reducer: Reducer<State>,
  persistedFields?: (keyof State & string)[],
): Reducer<State> {
  const config = {
    storage,
    key,
    version: persistedStateVersion,
    whitelist: persistedFields,
    // With a timeout, a slow read would be replaced by the initial state and then overwritten.
    timeout: 0,
  };
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}
