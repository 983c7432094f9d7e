import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { api, type Profile } from '../../api';

export type SessionEndReason = 'signed_out' | 'expired';

interface SessionState {
  /** Persisted in the keychain, never with the rest of the state. */
  token: string | null;
  profile: Profile | null;
  /** The server rejected the last token. Not persisted. */
  hasExpired: boolean;
}

const initialState: SessionState = {
  token: null,
  profile: null,
  hasExpired: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(
      state,
      { payload }: PayloadAction<{ token: string; profile?: Profile }>,
    ) {
      state.token = payload.token;
      state.profile = payload.profile ?? state.profile;
      state.hasExpired = false;
    },
    sessionEnded: (
      state,
      { payload: reason }: PayloadAction<SessionEndReason>,
    ) => ({
      ...initialState,
      hasExpired: reason === 'expired' && state.token !== null,
    }),
  },
  extraReducers: builder => {
    builder.addMatcher(
      isAnyOf(
        api.endpoints.getProfile.matchFulfilled,
        api.endpoints.updateProfile.matchFulfilled,
        api.endpoints.acceptInvitation.matchFulfilled,
      ),
      (state, { payload }) => {
        // A response can arrive after sign-out.
        if (state.token) {
          state.profile = payload;
        }
      },
    );
  },
  selectors: {
    selectToken: state => state.token,
    selectIsSignedIn: state => state.token !== null,
    selectProfile: state => state.profile,
    selectIsPushEnabled: state => state.profile?.pushEnabled ?? false,
    selectHasSessionExpired: state => state.hasExpired,
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const {
  selectToken,
  selectIsSignedIn,
  selectProfile,
  selectIsPushEnabled,
  selectHasSessionExpired,
} = sessionSlice.selectors;
