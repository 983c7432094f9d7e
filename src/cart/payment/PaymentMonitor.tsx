import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  attemptDiscarded,
  attemptPaid,
  checkingChanged,
  selectPaymentAttempts,
  selectSubmittingOrderId,
  type PaymentAttempt,
} from '../../store/slices/paymentSlice';
import { isUnpaidOutcome, type PaymentOutcome } from './paymentOutcome';
import { usePaymentOutcome } from './usePaymentOutcome';

/** Follows every payment attempt to its outcome, whichever screen is open. */
export function PaymentMonitor(): ReactNode {
  const attempts = useAppSelector(selectPaymentAttempts);
  const submittingOrderId = useAppSelector(selectSubmittingOrderId);
  return attempts
    .filter(attempt => attempt.orderId !== submittingOrderId)
    .map(attempt => <AttemptMonitor key={attempt.orderId} attempt={attempt} />);
}

function AttemptMonitor({ attempt }: { attempt: PaymentAttempt }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { orderId, isChecking } = attempt;
  const latestOutcome = usePaymentOutcome(orderId, isChecking);

  const handleOutcome = useEffectEvent((outcome?: PaymentOutcome) => {
    const screenNames = navigation.getState().routes.map(({ name }) => name);
    const screenName = screenNames.at(-1);
    if (outcome === 'pending') {
      dispatch(checkingChanged({ orderId, isChecking: true }));
    } else if (outcome === 'paid') {
      if (screenName === 'Cart' || screenNames.includes('Payment')) {
        // Back from Order detail leads to Orders, not to the finished checkout.
        navigation.popTo('CustomerTabs', { screen: 'Orders' });
        navigation.navigate('OrderDetail', { orderId });
      } else {
        showToast(t('payment.confirmed'));
      }
      dispatch(attemptPaid(attempt));
    } else if (isUnpaidOutcome(outcome)) {
      const wasAbandoned = outcome === 'expired' && !isChecking;
      if (screenName !== 'Payment' && !wasAbandoned) {
        showToast(t(`payment.unpaid.${outcome}`), 'danger');
      }
      dispatch(attemptDiscarded(orderId));
    }
  });

  useEffect(() => handleOutcome(latestOutcome), [latestOutcome]);
  return null;
}
