import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { getErrorCode, isConnectionError } from '../api';
import { showErrorToast } from '../components/Toast';
import { useDisclosure } from '../components/useDisclosure';
import { useStackNavigation } from '../components/useStackNavigation';
import { ContactSheet } from '../profile/components/ContactSheet';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  selectIsCheckingPayment,
  selectIsSubmittingOrder,
} from '../store/slices/paymentSlice';
import { selectProfile } from '../store/slices/sessionSlice';
import { submitOrder } from './payment/submitOrder';
import type { CartQuote } from './useCartQuote';

/** After a longer sign-in Pay needs a new tap, because the time of an ASAP pickup has moved. */
const resumeTimeoutMs = 5 * 60_000;

interface GuestCheckout {
  totalCents: number;
  expiresAtMs: number;
}

interface CheckoutController {
  /** `totalCents` is the total on screen at the tap. The server refuses any other. */
  startCheckout: (totalCents: number) => void;
  isSubmitting: boolean;
  contactSheet: ReactElement;
}

/** Leads from Pay to the Payment screen, by way of sign-in or the contact sheet where needed. */
export function useCheckout({
  request,
  refreshQuote,
}: CartQuote): CheckoutController {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const profile = useAppSelector(selectProfile);
  const isSubmitting = useAppSelector(selectIsSubmittingOrder);
  const isCheckingPayment = useAppSelector(selectIsCheckingPayment);
  const contactPrompt = useDisclosure<() => void>();
  const guestCheckoutRef = useRef<GuestCheckout>(undefined);

  async function openPayment(totalCents: number): Promise<void> {
    try {
      const submission = await dispatch(
        submitOrder({ ...request, expectedTotalCents: totalCents }),
      );
      if (submission && navigation.isFocused()) {
        navigation.navigate('Payment', { ...submission, totalCents });
      }
    } catch (error) {
      if (getErrorCode(error) === 'profile_incomplete') {
        contactPrompt.open(() => openPayment(totalCents));
        return;
      }
      showErrorToast(error);
      if (!isConnectionError(error)) {
        refreshQuote();
      }
    }
  }

  function startCheckout(totalCents: number): void {
    if (!profile) {
      guestCheckoutRef.current = {
        totalCents,
        expiresAtMs: Date.now() + resumeTimeoutMs,
      };
      navigation.navigate('SignIn');
    } else if (!profile.displayName || !profile.email) {
      contactPrompt.open(() => openPayment(totalCents));
    } else {
      void openPayment(totalCents);
    }
  }

  // Sign-in covers the cart, so `request` still has the lines and the due time of the tap.
  const resumeAfterSignIn = useEffectEvent(() => {
    const checkout = guestCheckoutRef.current;
    guestCheckoutRef.current = undefined;
    const canOrder = profile && !isCheckingPayment;
    if (canOrder && checkout && Date.now() < checkout.expiresAtMs) {
      startCheckout(checkout.totalCents);
    }
  });
  useEffect(
    () => navigation.addListener('focus', () => resumeAfterSignIn()),
    [navigation],
  );

  const contactSheet = (
    <ContactSheet
      isOpen={contactPrompt.isOpen}
      onClose={contactPrompt.close}
      onSaved={() => contactPrompt.value?.()}
    />
  );

  return { startCheckout, isSubmitting, contactSheet };
}
