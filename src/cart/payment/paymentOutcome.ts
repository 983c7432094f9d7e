import { isApiError, type ErrorCode, type Order } from '../../api';

/** The order was not paid and never will be. */
type UnpaidOutcome =
  /** The payment failed, and no money moved. */
  | 'failed'
  /** The draft ended before an approval, or has no payment to approve. */
  | 'expired'
  /** The draft ended although money moved or may still move. The server refunds it. */
  | 'unapplied';

export type PaymentOutcome = 'paid' | 'pending' | 'unapproved' | UnpaidOutcome;

export function getPaymentOutcome({
  orderNumber,
  status,
  paymentStatus,
}: Order): PaymentOutcome {
  // Only a completed capture assigns `orderNumber`. The status `cancelled` occurs with and without one.
  if (orderNumber !== undefined) {
    return 'paid';
  }
  const isDraft = status === 'draft';
  switch (paymentStatus) {
    case 'created':
      return isDraft ? 'unapproved' : 'expired';
    case 'pending':
    case 'completed':
      return isDraft ? 'pending' : 'unapplied';
    case 'failed':
      return 'failed';
    case undefined:
      return 'expired';
  }
}

export function isUnpaidOutcome(
  outcome: PaymentOutcome | undefined,
): outcome is UnpaidOutcome {
  return (
    outcome === 'failed' || outcome === 'expired' || outcome === 'unapplied'
  );
}

const minServerErrorStatus = 500;

/** After these codes the payment is still approved, so the server can capture it later. */
const undecidedCodes: ErrorCode[] = [
  'payment_pending',
  'payment_provider_unavailable',
  'rate_limited',
  'unauthorized',
];

/** Reports whether `error` proves that a capture request moved no money. */
export function isCaptureRejection(error: unknown): boolean {
  return (
    isApiError(error) &&
    error.kind === 'response' &&
    error.status < minServerErrorStatus &&
    !undecidedCodes.includes(error.body.code)
  );
}
