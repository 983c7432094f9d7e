import type { support as de } from '../de/support';

export const support: typeof de = {
  title: 'Support',
  summary: 'Find and refund orders',
  search: 'No., name, email, PayPal ID',
  incidents: 'Incidents',
  incidentCount_one: '{{count}} open incident',
  incidentCount_other: '{{count}} open incidents',
  incidentLowerBound: 'Over {{count}} open incidents',
  incidentKinds: {
    order_open: 'Order still open',
    payment_pending: 'Payment stuck',
    refund_pending: 'Refund stuck',
    refund_failed: 'Refund failed',
  },
  incidentHints: {
    order_open:
      'This order has been open for over a day. Ask the branch, then finish or refund it.',
    payment_pending:
      'PayPal has not confirmed the payment. We keep checking. If it stays this way, look it up in your PayPal account.',
    refund_pending:
      'PayPal has not confirmed the refund. We keep checking. If it stays this way, look it up in your PayPal account.',
    refund_failed:
      'PayPal declined the refund. Resolve the cause in your PayPal account, then refund again.',
    line_refund_failed:
      'PayPal declined the refund of a missing item. Refund only that item: in the branch’s queue or, after the handover, in your PayPal account.',
  },
  openQueue: 'Open the queue',
  since: 'since {{time}}',
  noOrdersTitle: 'No orders yet',
  noOrdersMessage: 'The orders of all branches appear here.',
  noIncidentsTitle: 'All clear',
  noIncidentsMessage: 'No order, payment or refund is stuck.',
  showOrders: 'View the orders',
  orderTitle: 'Order',
  callBranch: 'Call the branch',
  writeMail: 'Write an email',
  lines: 'Items',
  fee: 'Service fee',
  total: 'Total',
  history: 'History',
  orderCreated: 'Order created',
  actors: {
    customer: 'Customer',
    staff: 'Staff',
    operator: 'Operator',
    system: 'Automatic',
  },
  causes: {
    expired: 'Not paid in time',
    replaced: 'Replaced by a newer order',
    without_code: 'Handed over without the code',
    not_collected: 'Not handed over',
    line_refunded: 'Missing item refunded',
    customer_cancelled: 'Cancelled and refunded',
    rejected: 'Rejected and refunded',
    not_accepted: 'Refunded because nobody accepted it',
    operator_refund: 'Refunded by support',
    late_capture: 'Late payment refunded',
    amount_mismatch: 'Payment of a wrong amount refunded',
    provider_refund: 'Refunded at PayPal',
  },
  transactions: 'Payments',
  paymentMethods: {
    paypal: 'PayPal payment',
    card: 'Card payment',
  },
  transactionStatuses: {
    created: 'Started',
    pending: 'Pending',
    completed: 'Completed',
    failed: 'Failed',
  },
  reference: 'PayPal ID: {{reference}}',
  orderId: 'Order ID: {{id}}',
  refund: {
    label: 'Refund',
    title: 'Refund order',
    message:
      'The whole remaining amount goes back, service fee included. Awarded points are reversed. This cannot be undone.',
    reason: 'Reason',
    reasonHint: 'The customer sees this reason.',
    confirm: 'Refund {{amount}}',
    done: '{{amount}} refunded',
    pending: 'The refund was requested. PayPal has not confirmed it yet.',
  },
};
