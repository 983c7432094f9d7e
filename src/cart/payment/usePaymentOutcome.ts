import { getErrorCode, useGetOrderQuery } from '../../api';
import { useAppSelector } from '../../store/hooks';
import { selectIsSignedIn } from '../../store/slices/sessionSlice';
import { getPaymentOutcome, type PaymentOutcome } from './paymentOutcome';

const checkingIntervalMs = 3_000;
const idleIntervalMs = 30_000;

/** Reads the order on mount, on reconnect, on foreground, after an order event and periodically. */
export function usePaymentOutcome(
  orderId: string,
  isChecking: boolean,
): PaymentOutcome | undefined {
  const { currentData: order, error } = useGetOrderQuery(
    { id: orderId },
    {
      skip: !useAppSelector(selectIsSignedIn),
      pollingInterval: isChecking ? checkingIntervalMs : idleIntervalMs,
      skipPollingIfUnfocused: true,
    },
  );
  if (getErrorCode(error) === 'not_found') {
    return 'expired';
  }
  return order && getPaymentOutcome(order);
}
