import {
  configureStore,
  type Reducer,
  type StateFromReducersMapObject,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import type { Storage } from 'redux-persist';
import { api } from '../api';
import { createApiClient } from '../api/apiClient';
import type { Services } from '../services/types';
import { createPersistedReducer } from './persistence';
import { createRequestFailureMiddleware } from './requestFailureMiddleware';
import {
  reduceAccountCache,
  reduceCatalogCache,
  reduceMenuCache,
} from './responseCache';
import { bonusSlice } from './slices/bonusSlice';
import { cartSlice } from './slices/cartSlice';
import { connectivitySlice } from './slices/connectivitySlice';
import { paymentSlice } from './slices/paymentSlice';
import { selectToken, sessionSlice } from './slices/sessionSlice';
import { settingsSlice } from './slices/settingsSlice';

const reducers = {
  api: api.reducer,
  session: sessionSlice.reducer,
  settings: settingsSlice.reducer,
  connectivity: connectivitySlice.reducer,
  cart: cartSlice.reducer,
  payment: paymentSlice.reducer,
  bonus: bonusSlice.reducer,
  menuCache: reduceMenuCache,
  catalogCache: reduceCatalogCache,
  accountCache: reduceAccountCache,
};

interface ThunkExtra {
  services: Services;
  apiClient: AxiosInstance;
}

export type RootState = StateFromReducersMapObject<typeof reducers>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
type AppStore = Store<RootState> & { dispatch: AppDispatch };

function createRootReducer(storage: Storage): {
  [Key in keyof RootState]: Reducer<RootState[Key]>;
} {
  return {
    api: reducers.api,
    session: createPersistedReducer(storage, 'session', reducers.session, [
      'profile',
    ]),
    settings: createPersistedReducer(storage, 'settings', reducers.settings),
    connectivity: createPersistedReducer(
      storage,
      'connectivity',
      reducers.connectivity,
      ['lastResponseAtMs'],
    ),
    cart: createPersistedReducer(storage, 'cart', reducers.cart),
    payment: createPersistedReducer(storage, 'payment', reducers.payment, [
      'paymentMethod',
      'attempts',
    ]),
    bonus: createPersistedReducer(storage, 'bonus', reducers.bonus),
    menuCache: createPersistedReducer(storage, 'menuCache', reducers.menuCache),
    catalogCache: createPersistedReducer(
      storage,
      'catalogCache',
      reducers.catalogCache,
    ),
    accountCache: createPersistedReducer(
      storage,
      'accountCache',
      reducers.accountCache,
    ),
  };
}

export function createStore(services: Services): AppStore {
  const apiClient = createApiClient(services.config.apiUrl, () =>
    selectToken(store.getState()),
  );
  const store: AppStore = configureStore({
    reducer: createRootReducer(services.persistentStorage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, apiClient } satisfies ThunkExtra },
        // Both checks would walk every cached menu on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, createRequestFailureMiddleware(services)),
  });
  return store;
}
