import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  api,
  getErrorCode,
  useCapturePaymentMutation,
  type PaymentApproval,
} from '../../api';
import { getErrorText } from '../../components/errorText';
import { showToast } from '../../components/Toast';
import { useStackNavigation } from '../../components/useStackNavigation';
import { i18n } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { checkingChanged } from '../../store/slices/paymentSlice';
import { isCaptureRejection, isUnpaidOutcome } from './paymentOutcome';
import { usePaymentOutcome } from './usePaymentOutcome';

type PaymentStep =
  | { name: 'approval' }
  | { name: 'checking' }
  | { name: 'failure'; message: string };

interface PaymentController {
  step: PaymentStep;
  isCapturing: boolean;
  /** Safe to repeat: the server captures a payment at most once. */
  capturePayment: () => Promise<void>;
  /** The web view's `onNavigate`. */
  handleNavigation: (url: string) => boolean;
}

function getRejectionText(error: unknown): string {
  // The texts of the `payment_` codes already say that nothing was charged.
  return getErrorCode(error)?.startsWith('payment_')
    ? getErrorText(error)
    : `${getErrorText(error)} ${i18n.t('payment.nothingCharged')}`;
}

/** Runs the Payment screen. `PaymentMonitor` leaves the screen once the order is paid. */
export function usePayment(
  orderId: string,
  approval: PaymentApproval,
): PaymentController {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const [sendCapture, capture] = useCapturePaymentMutation();
  const [hasReturned, setHasReturned] = useState(false);
  const hasLeftApprovalPageRef = useRef(false);
  const outcome = usePaymentOutcome(orderId, false);

  // The customer may have approved just before closing the screen, and the offer may have changed.
  useEffect(
    () => () => {
      dispatch(api.util.invalidateTags(['Order', 'Menu']));
    },
    [dispatch],
  );

  async function capturePayment(): Promise<void> {
    setHasReturned(true);
    dispatch(checkingChanged({ orderId, isChecking: true }));
    const { data: order, error } = await sendCapture({ id: approval.id });
    if (order) {
      await dispatch(
        api.util.upsertQueryData('getOrder', { id: orderId }, order),
      );
    } else if (isCaptureRejection(error)) {
      dispatch(checkingChanged({ orderId, isChecking: false }));
    }
  }

  function handleNavigation(url: string): boolean {
    const isReturnUrl = url.startsWith(approval.returnUrl);
    if (!isReturnUrl && !url.startsWith(approval.cancelUrl)) {
      return true;
    }
    if (!hasLeftApprovalPageRef.current) {
      hasLeftApprovalPageRef.current = true;
      if (isReturnUrl) {
        void capturePayment();
      } else {
        navigation.goBack();
        showToast(t('payment.cancelled'), 'info');
      }
    }
    return false;
  }

  function getStep(): PaymentStep {
    if (outcome === 'paid' || capture.isLoading) {
      return { name: 'checking' };
    }
    if (isCaptureRejection(capture.error)) {
      return { name: 'failure', message: getRejectionText(capture.error) };
    }
    if (isUnpaidOutcome(outcome)) {
      return { name: 'failure', message: t(`payment.unpaid.${outcome}`) };
    }
    return {
      name: hasReturned || outcome === 'pending' ? 'checking' : 'approval',
    };
  }

  return {
    step: getStep(),
    isCapturing: capture.isLoading,
    capturePayment,
    handleNavigation,
  };
}
