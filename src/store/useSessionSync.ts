import { useEffect } from 'react';
import {
  api,
  getInvalidatedTags,
  useGetProfileQuery,
  type ServerEvent,
} from '../api';
import { useServices } from '../services/ServicesContext';
import type { PushMessage } from '../services/types';
import type { AppThunk } from './createStore';
import { useAppDispatch, useAppSelector } from './hooks';
import { endSession, renewSession } from './sessionThunks';
import { pushStatusChanged } from './slices/connectivitySlice';
import { selectIsPushEnabled, selectToken } from './slices/sessionSlice';

const renewalIntervalMs = 12 * 60 * 60 * 1000;

function handlePushMessage(message: PushMessage): AppThunk {
  return dispatch => {
    switch (message.kind) {
      case 'event':
        dispatch(
          api.util.invalidateTags(
            getInvalidatedTags(message.payload as ServerEvent),
          ),
        );
        break;
      case 'connected':
        dispatch(pushStatusChanged('connected'));
        // Events sent while the socket was closed are lost.
        dispatch(
          api.util.invalidateTags([
            'Order',
            'Queue',
            'Profile',
            'Bonus',
            'Menu',
            'Branch',
          ]),
        );
        break;
      case 'disconnected':
        dispatch(pushStatusChanged('disconnected'));
        break;
      case 'unauthorized':
        void dispatch(endSession('expired'));
        break;
    }
  };
}

/** While signed in, keeps the token, the profile and the live updates current. */
export function useSessionSync(): void {
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);
  const isPushEnabled = useAppSelector(selectIsPushEnabled);
  const isSignedIn = token !== null;

  useGetProfileQuery(undefined, { skip: !isSignedIn });

  useEffect(
    () => push.onMessage(message => dispatch(handlePushMessage(message))),
    [push, dispatch],
  );

  useEffect(() => push.setEnabled(isPushEnabled), [push, isPushEnabled]);

  useEffect(() => {
    push.register(token);
    return () => push.register(null);
  }, [push, token]);

  useEffect(() => {
    if (!isSignedIn) {
      return;
    }
    void dispatch(renewSession());
    const interval = setInterval(
      () => void dispatch(renewSession()),
      renewalIntervalMs,
    );
    return () => clearInterval(interval);
  }, [isSignedIn, dispatch]);
}
