import {
  createSlice,
  isFulfilled,
  isRejectedWithValue,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api, isConnectionError } from '../../api';

const minuteMs = 60_000;

interface ConnectivityState {
  isDeviceConnected: boolean;
  /** Whether the latest request got a response. */
  isApiReachable: boolean;
  pushStatus: 'connecting' | 'connected' | 'disconnected';
  /** Rounded down to the minute, so that it is persisted at most once a minute. */
  lastResponseAtMs: number | null;
}

const initialState: ConnectivityState = {
  isDeviceConnected: true,
  isApiReachable: true,
  pushStatus: 'connecting',
  lastResponseAtMs: null,
};

function isApiResponse(
  action: UnknownAction,
): action is UnknownAction & { meta: { fulfilledTimeStamp: number } } {
  return isFulfilled(action) && action.type.startsWith(`${api.reducerPath}/`);
}

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    deviceConnectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isDeviceConnected = payload;
    },
    pushStatusChanged(
      state,
      { payload }: PayloadAction<ConnectivityState['pushStatus']>,
    ) {
      state.pushStatus = payload;
    },
  },
  extraReducers: builder => {
    builder
      .addMatcher(isApiResponse, (state, { meta }) => {
        state.isApiReachable = true;
        state.lastResponseAtMs =
          Math.floor(meta.fulfilledTimeStamp / minuteMs) * minuteMs;
      })
      .addMatcher(isRejectedWithValue(), (state, { payload }) => {
        state.isApiReachable = !isConnectionError(payload);
      });
  },
  selectors: {
    selectIsOffline: state => !state.isDeviceConnected || !state.isApiReachable,
    selectPushStatus: state => state.pushStatus,
    selectLastResponseAtMs: state => state.lastResponseAtMs,
  },
});

export const { deviceConnectionChanged, pushStatusChanged } =
  connectivitySlice.actions;
export const { selectIsOffline, selectPushStatus, selectLastResponseAtMs } =
  connectivitySlice.selectors;
