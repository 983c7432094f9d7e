import type { orders as de } from '../de/orders';

export const orders: typeof de = {
  list: {
    open: 'Active',
    past: 'Past',
    pickupCode: 'Pickup code {{code}}',
    track: 'Track delivery',
    details: 'Details',
    incomplete: 'Some orders could not be loaded.',
    emptyTitle: 'No orders yet',
    emptyMessage: 'Order ahead and walk past the queue.',
    emptyAction: 'Find a shop',
    guestTitle: 'Your orders in one place',
    guestMessage: 'Sign in to see your orders and pickup codes.',
  },
  headline: {
    draft: 'Not paid',
    paid: 'Order placed!',
    scheduled: 'Confirmed!',
    accepted: 'Being prepared',
    ready: 'Ready for you!',
    out_for_delivery: 'On its way!',
    collected: 'Enjoy!',
    delivered: 'Enjoy!',
    cancelled: 'Not collected',
    undelivered: 'Not delivered',
    refunding: 'Refund started',
    refunded: 'Refunded',
  },
  subline: {
    draft: 'The payment is not confirmed yet.',
    paid: '{{mode}} {{time}}',
    scheduled: '{{mode}} {{time}}',
    accepted: '{{mode}} {{time}}',
    ready: 'Go straight to the app counter.',
    out_for_delivery: 'Your order is coming to you.',
    collected: 'You have collected your order.',
    delivered: 'Your order has been delivered.',
    cancelled: 'Your order stayed at the shop.',
    undelivered: 'The shop could not reach you.',
    refunding: 'We are waiting for PayPal.',
    refunded: '{{amount}} is going back to you.',
  },
  detail: {
    title: 'Order',
    numberedTitle: 'Order No. {{number}}',
    pickupCode: 'Your pickup code',
    stepPending: 'not yet',
    call: 'Call {{name}}',
    paidWith: {
      paypal: 'Paid with PayPal',
      card: 'Paid by card',
    },
    refunded: 'Refund',
    refundedUnits_one: '{{count}} item missing and refunded',
    refundedUnits_other: '{{count}} items missing and refunded',
    pointsExpected: {
      pickup: 'Bonus points on pickup',
      delivery: 'Bonus points on delivery',
    },
    pointsAwarded: 'Bonus points earned',
  },
  notice: {
    acceptanceLate:
      'The shop has not accepted your order yet. Give them a call, or cancel for free.',
    callShop: 'Call shop',
    refundPending:
      'Your refund is in progress. We’ll email you as soon as PayPal confirms it.',
    missingUnits:
      'Sorry, something was missing. {{amount}} is going back to you.',
    partialRefund: '{{amount}} has been refunded to you.',
    reason: 'Reason: “{{reason}}”',
  },
  cause: {
    customer_cancelled:
      'You cancelled this order. The money can take a few days to arrive.',
    rejected: 'Sorry, the shop had to reject your order.',
    not_accepted:
      'The shop did not accept your order in time, so we refunded it.',
    operator_refund: 'Frischweg refunded this order.',
    provider_refund: 'The payment was returned through PayPal.',
    not_collected:
      'Your order was made fresh and could not be handed over by closing time, so there is no refund and no points.',
  },
  cancel: {
    label: 'Cancel order',
    title: 'Cancel this order?',
    message: 'You’ll get {{amount}} back, including the service fee.',
    confirm: 'Yes, cancel it',
    keep: 'Keep my order',
  },
  reorder: {
    label: 'Order this again',
    shortLabel: 'Reorder',
    missing: 'Not available now, so not in your cart: {{names}}',
  },
  notification: {
    title: 'Order No. {{number}}: {{status}}',
    body: {
      paid: 'The shop has your order for {{time}}.',
      accepted: 'The shop is preparing it for {{time}}.',
      ready: 'Go straight to the app counter and show your pickup code.',
      out_for_delivery: 'It is on its way, due {{time}}.',
      collected: 'Enjoy, and see you soon!',
      delivered: 'Enjoy, and see you soon!',
      cancelled: 'The shop has now closed. Tap for details.',
      refunded: 'Your money is going back to you. Tap for details.',
    },
  },
  reminder: {
    title: {
      pickup: 'Time to collect your order',
      delivery: 'Your delivery is due',
    },
    body: 'Order No. {{number}} from {{name}}, due at {{time}}.',
  },
};
