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
          let wasOffline = selectIsOffline(store.getState());
          const unsubscribeFromStore = store.subscribe(() => {
            const isOffline = selectIsOffline(store.getState());
            if (isOffline !== wasOffline) {
              wasOffline = isOffline;
              dispatch(isOffline ? onOffline() : onOnline());
            }
          });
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
