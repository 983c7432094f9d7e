import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PaymentMethod } from '../../api';
import { sessionEnded } from './sessionSlice';

/** An order that this phone sent, kept until the server says that it is paid or can no longer be. */
export interface PaymentAttempt {
  orderId: string;
  /** The cart units that the order holds. */
  quantitiesByLineKey: Record<string, number>;
  /** The customer approved the payment, and its result is unknown. */
  isChecking: boolean;
}

interface PaymentState {
  paymentMethod: PaymentMethod;
  attempts: PaymentAttempt[];
  /** The order whose requests are in progress, so the server may not know it yet. Not persisted. */
  submittingOrderId: string | null;
}

const initialState: PaymentState = {
  paymentMethod: 'paypal',
  attempts: [],
  submittingOrderId: null,
};

function removeAttempt(state: PaymentState, orderId: string): void {
  state.attempts = state.attempts.filter(
    attempt => attempt.orderId !== orderId,
  );
}

export const paymentSlice = createSlice({
  name: 'payment',
  initialState,
  reducers: {
    paymentMethodChanged(state, { payload }: PayloadAction<PaymentMethod>) {
      state.paymentMethod = payload;
    },
    submissionStarted(
      state,
      { payload }: PayloadAction<Omit<PaymentAttempt, 'isChecking'>>,
    ) {
      state.attempts.push({ ...payload, isChecking: false });
      state.submittingOrderId = payload.orderId;
    },
    submissionEnded(state) {
      state.submittingOrderId = null;
    },
    checkingChanged(
      state,
      {
        payload,
      }: PayloadAction<Pick<PaymentAttempt, 'orderId' | 'isChecking'>>,
    ) {
      const attempt = state.attempts.find(
        ({ orderId }) => orderId === payload.orderId,
      );
      if (attempt) {
        attempt.isChecking = payload.isChecking;
      }
    },
    /** Also removes the order's units from the cart. */
    attemptPaid(state, { payload }: PayloadAction<PaymentAttempt>) {
      removeAttempt(state, payload.orderId);
    },
    attemptDiscarded(state, { payload: orderId }: PayloadAction<string>) {
      removeAttempt(state, orderId);
    },
  },
  extraReducers: builder => {
    // An expired session keeps its cart, so it must also keep the attempts that may have paid for it.
    builder.addCase(sessionEnded, (state, { payload: reason }) =>
      reason === 'signed_out' ? initialState : state,
    );
  },
  selectors: {
    selectPaymentMethod: state => state.paymentMethod,
    selectPaymentAttempts: state => state.attempts,
    selectSubmittingOrderId: state => state.submittingOrderId,
    selectIsSubmittingOrder: state => state.submittingOrderId !== null,
    selectIsCheckingPayment: state =>
      state.attempts.some(attempt => attempt.isChecking),
  },
});

export const {
  paymentMethodChanged,
  submissionStarted,
  submissionEnded,
  checkingChanged,
  attemptPaid,
  attemptDiscarded,
} = paymentSlice.actions;
export const {
  selectPaymentMethod,
  selectPaymentAttempts,
  selectSubmittingOrderId,
  selectIsSubmittingOrder,
  selectIsCheckingPayment,
} = paymentSlice.selectors;
