import { api, type Session } from '../api';
import type { AppDispatch, AppThunk } from './createStore';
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

/** Removes the session and the person's data from the phone. */
export function endSession(reason: SessionEndReason): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (reason === 'expired' && !selectIsSignedIn(getState())) {
      return;
    }
    dispatch(sessionEnded(reason));
    dispatch(api.util.resetApiState());
    dispatch(pushStatusChanged('connecting'));
    await services.tokenStorage.clearToken();
    await services.notifications.cancelAllNotifications();
  };
}

function endSessionAfterRequest(
  sendRequest: (dispatch: AppDispatch) => Promise<unknown>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    // Otherwise the server would close the socket first, which reads as an expired session.
    services.push.register(null);
    try {
      await sendRequest(dispatch);
      await dispatch(endSession('signed_out'));
    } finally {
      services.push.register(selectToken(getState()));
    }
  };
}

/** Signs out on the phone even when the server cannot be reached. */
export function signOut(): AppThunk<Promise<void>> {
  return endSessionAfterRequest(dispatch =>
    dispatch(api.endpoints.deleteSession.initiate()),
  );
}

/** Rejects with the request's error when the deletion fails. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return endSessionAfterRequest(dispatch =>
    dispatch(api.endpoints.deleteProfile.initiate()).unwrap(),
  );
}
