import { FLUSH } from 'redux-persist';
import { v4 as createUuid } from 'uuid';
import {
  api,
  getErrorCode,
  isConnectionError,
  type NewOrder,
  type PaymentApproval,
} from '../../api';
import type { AppThunk } from '../../store/createStore';
import { selectCartLines } from '../../store/slices/cartSlice';
import {
  attemptDiscarded,
  selectIsSubmittingOrder,
  selectPaymentAttempts,
  selectPaymentMethod,
  submissionEnded,
  submissionStarted,
} from '../../store/slices/paymentSlice';
import { getPaymentOutcome } from './paymentOutcome';

interface Submission {
  orderId: string;
  approval: PaymentApproval;
}

const { createOrder, createPayment, getOrder } = api.endpoints;

/** Resolves once every persisted reducer has written its state to storage. */
function flushPersistedState(): AppThunk<Promise<unknown>> {
  return dispatch => {
    const writes: unknown[] = [];
    dispatch({ type: FLUSH, result: (write: unknown) => writes.push(write) });
    return Promise.all(writes);
  };
}

function fetchIsOrderPaid(id: string): AppThunk<Promise<boolean>> {
  return async dispatch => {
    // RTK Query would reuse a running request, whose response may predate the payment.
    await dispatch(api.util.getRunningQueryThunk('getOrder', { id }));
    const request = dispatch(getOrder.initiate({ id }, { forceRefetch: true }));
    const { data: order, error } = await request;
    request.unsubscribe();
    if (getErrorCode(error) === 'not_found') {
      return false;
    }
    if (error || !order) {
      throw error ?? new Error(`The request for order ${id} was aborted`);
    }
    return getPaymentOutcome(order) === 'paid';
  };
}

/**
 * Creates the cart's draft and its payment. Resolves to undefined when there is nothing to approve:
 * a submission is already running, or an earlier attempt turned out to be paid.
 */
export function submitOrder(
  request: Omit<NewOrder, 'id'>,
): AppThunk<Promise<Submission | undefined>> {
  return async (dispatch, getState) => {
    const state = getState();
    if (selectIsSubmittingOrder(state)) {
      return undefined;
    }
    const orderId = createUuid();
    const quantitiesByLineKey = Object.fromEntries(
      selectCartLines(state).map(({ key, qty }) => [key, qty]),
    );
    dispatch(submissionStarted({ orderId, quantitiesByLineKey }));
    try {
      await dispatch(flushPersistedState());
      await dispatch(
        createOrder.initiate({ newOrder: { ...request, id: orderId } }),
      ).unwrap();
      // The new draft has cancelled any earlier one, so from here on their outcomes are final.
      for (const earlierAttempt of selectPaymentAttempts(state)) {
        if (await dispatch(fetchIsOrderPaid(earlierAttempt.orderId))) {
          dispatch(attemptDiscarded(orderId));
          return undefined;
        }
      }
      const newPayment = { orderId, paymentMethod: selectPaymentMethod(state) };
      const approval = await dispatch(
        createPayment.initiate({ newPayment }),
      ).unwrap();
      return { orderId, approval };
    } catch (error) {
      if (!isConnectionError(error)) {
        dispatch(attemptDiscarded(orderId));
      }
      throw error;
    } finally {
      dispatch(submissionEnded());
    }
  };
}
