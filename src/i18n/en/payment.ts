import type { payment as de } from '../de/payment';

export const payment: typeof de = {
  title: 'Payment',
  subtitle: '{{total}} via PayPal',
  methodLabel: 'Payment method',
  method: {
    paypal: 'PayPal',
    card: 'Credit card',
  },
  openInBrowser: 'Open in browser',
  backToCart: 'Back to cart',
  cancelled: 'Payment cancelled. Your cart is still here.',
  confirmed: 'Your payment went through. You’ll find the details under Orders.',
  loading: {
    title: 'Opening PayPal',
    message: 'PayPal keeps your payment details encrypted.',
  },
  loadFailure: {
    title: 'PayPal didn’t load',
    message: 'Check your connection, or continue in your browser.',
  },
  browser: {
    title: 'Continue in your browser',
    message: 'Approve the payment there, then come back here.',
    check: 'I have paid',
    payInApp: 'Pay here instead',
    unapproved: 'PayPal has not confirmed the payment yet.',
  },
  checking: {
    title: 'Checking your payment',
    capturing: 'This usually takes just a moment.',
    delayed:
      'Your payment is not confirmed yet. Please don’t pay again: we’ll keep checking and let you know.',
    checkAgain: 'Check now',
  },
  failureTitle: 'Payment failed',
  nothingCharged: 'Nothing was charged.',
  unpaid: {
    failed: 'Your payment did not go through. Nothing was charged.',
    expired: 'The time to pay has run out. Nothing was charged.',
    unapplied:
      'Your order was not placed. If you were charged, you get the money back automatically.',
  },
};
