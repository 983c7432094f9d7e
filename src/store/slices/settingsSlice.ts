import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Allergen, Diet, Language } from '../../api';
import { sessionEnded, sessionStarted } from './sessionSlice';

export interface Settings {
  hasSkippedSignIn: boolean;
  townId: string | null;
  /** Null follows the phone's language. */
  language: Language | null;
  /** Shows the customer tabs to a staff member or operator. */
  isCustomerView: boolean;
  isCrashReportingEnabled: boolean;
  isDistanceOrderEnabled: boolean;
  dietFilter: Diet;
  allergenFilter: Allergen[];
}

const initialState: Settings = {
  hasSkippedSignIn: false,
  townId: null,
  language: null,
  isCustomerView: false,
  isCrashReportingEnabled: false,
  isDistanceOrderEnabled: false,
  dietFilter: 'none',
  allergenFilter: [],
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (
      state,
      { payload }: PayloadAction<Partial<Settings>>,
    ) => ({ ...state, ...payload }),
  },
  extraReducers: builder => {
    // An expiry must lead back to Sign-in, because account screens cannot load for a guest.
    builder.addCase(sessionStarted, state => {
      state.hasSkippedSignIn = false;
    });
    builder.addCase(sessionEnded, (state, { payload: reason }) =>
      reason === 'signed_out'
        ? { ...initialState, language: state.language }
        : state,
    );
  },
  selectors: {
    selectSettings: state => state,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
