import type { Store } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { useGetConfigQuery } from '../api';
import { useServices } from '../services/ServicesContext';
import type { RootState } from './createStore';
import { useAppDispatch, useAppSelector } from './hooks';
import {
  deviceConnectionChanged,
  selectIsOffline,
} from './slices/connectivitySlice';

const probeIntervalMs = 3_000;
export const minReconnectIntervalMs = 3_000;

/**
 * Calls `onChange(false)` at most once per `minReconnectIntervalMs`. A reconnect refetches every
 * query, so one query that keeps getting no response would otherwise cause a request loop.
 */
function subscribeToOfflineState(
  store: Store<RootState>,
  onChange: (isOffline: boolean) => void,
): () => void {
  let wasOffline = selectIsOffline(store.getState());
  let lastReconnectAtMs = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function reportReconnect(): void {
    lastReconnectAtMs = Date.now();
    onChange(false);
  }

  const unsubscribe = store.subscribe(() => {
    const isOffline = selectIsOffline(store.getState());
    if (isOffline === wasOffline) {
      return;
    }
    wasOffline = isOffline;
    clearTimeout(reconnectTimer);
    if (isOffline) {
      onChange(true);
    } else if (Date.now() - lastReconnectAtMs < minReconnectIntervalMs) {
      reconnectTimer = setTimeout(reportReconnect, minReconnectIntervalMs);
    } else {
      reportReconnect();
    }
  });

  return () => {
    clearTimeout(reconnectTimer);
    unsubscribe();
  };
}

/** Tracks whether the app is offline, and refetches when it returns online or to the foreground. */
export function useConnectivitySync(): void {
  const { connectivity } = useServices();
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const shouldProbeApi = useAppSelector(
    state =>
      state.connectivity.isDeviceConnected &&
      !state.connectivity.isApiReachable,
  );

  useGetConfigQuery(undefined, {
    skip: !shouldProbeApi,
    pollingInterval: probeIntervalMs,
    skipPollingIfUnfocused: true,
  });

  useEffect(
    () =>
      connectivity.onChange(isConnected =>
        dispatch(deviceConnectionChanged(isConnected)),
      ),
    [connectivity, dispatch],
  );

  useEffect(
    () =>
      setupListeners(
        dispatch,
        (_dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
          const unsubscribeFromStore = subscribeToOfflineState(
            store,
            isOffline => dispatch(isOffline ? onOffline() : onOnline()),
          );
          const appStateSubscription = AppState.addEventListener(
            'change',
            appState =>
              dispatch(appState === 'active' ? onFocus() : onFocusLost()),
          );
          return () => {
            unsubscribeFromStore();
            appStateSubscription.remove();
          };
        },
      ),
    [dispatch, store],
  );
}
