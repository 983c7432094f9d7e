import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { api, type Profile } from '../../api';

export type SessionEndReason = 'signed_out' | 'expired';

interface SessionState {
  /** Persisted in the keychain, never with the rest of the state. */
  token: string | null;
  profile: Profile | null;
}

const initialState: SessionState = { token: null, profile: null };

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
    },
    sessionEnded: (_state, _action: PayloadAction<SessionEndReason>) =>
      initialState,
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
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectToken, selectIsSignedIn, selectProfile } =
  sessionSlice.selectors;
