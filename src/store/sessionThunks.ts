import { api, type Session } from '../api';
import type { AppThunk } from './createStore';
import { pushStatusChanged } from './slices/connectivitySlice';
import {
  selectIsSignedIn,
  selectToken,
  sessionEnded,
  sessionStarted,
  type SessionEndReason,
} from './slices/sessionSlice';

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const token = await services.tokenStorage.readToken();
    dispatch(token ? sessionStarted({ token }) : sessionEnded('expired'));
  };
}

export function startSession({
  token,
  profile,
}: Session): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(sessionStarted({ token, profile }));
    await services.tokenStorage.writeToken(token);
  };
}

export function renewSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    const { data: session } = await dispatch(
      api.endpoints.renewSession.initiate(),
    );
    if (session && selectToken(getState()) === token) {
      await dispatch(startSession(session));
    }
  };
}

/** Also aborts running queries, whose responses would be written to the persisted caches. */
export function clearApiState(): AppThunk {
  return dispatch => {
    dispatch(api.util.getRunningQueriesThunk()).forEach(query => query.abort());
    dispatch(api.util.resetApiState());
  };
}

/** Removes the session and the person's data from the phone. */
export function endSession(reason: SessionEndReason): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (reason === 'expired' && !selectIsSignedIn(getState())) {
      return;
    }
    dispatch(sessionEnded(reason));
    dispatch(clearApiState());
    dispatch(pushStatusChanged('connecting'));
    await services.tokenStorage.clearToken();
    await services.notifications.cancelAllNotifications();
  };
}

/** Signs out on the phone even when the server cannot be reached. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    // Otherwise the server would close the socket first, which reads as an expired session.
    services.push.register(null);
    await dispatch(api.endpoints.deleteSession.initiate());
    await dispatch(endSession('signed_out'));
  };
}

/** Rejects with the request's error when the server refuses the deletion. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(api.endpoints.deleteProfile.initiate()).unwrap();
    await dispatch(endSession('signed_out'));
  };
}
