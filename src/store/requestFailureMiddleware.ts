import {
  createListenerMiddleware,
  isRejected,
  type Middleware,
} from '@reduxjs/toolkit';
import { getErrorCode } from '../api';
import type { Services } from '../services/types';
import type { AppDispatch, RootState } from './createStore';
import { endSession } from './sessionThunks';

const isRejectedAction = isRejected();

/** Ends a session that the server rejects, and reports exceptions thrown during a request. */
export function createRequestFailureMiddleware({
  crashReports,
}: Services): Middleware {
  const listener = createListenerMiddleware<RootState, AppDispatch>();
  listener.startListening({
    matcher: isRejectedAction,
    effect: async ({ payload, error, meta }, { dispatch }) => {
      if (getErrorCode(payload) === 'unauthorized') {
        await dispatch(endSession('expired'));
      } else if (!meta.rejectedWithValue && !meta.aborted && !meta.condition) {
        crashReports.recordError(Object.assign(new Error(), error));
      }
    },
  });
  return listener.middleware as Middleware;
}
