import type { bonus as de } from '../de/bonus';

export const bonus: typeof de = {
  balance: 'Your bonus points',
  rule: '1 point for every euro, at any partner shop.',
  nextReward_one: '{{count}} more point for “{{name}}”',
  nextReward_other: '{{count}} more points for “{{name}}”',
  signIn: 'Sign in to collect points',
  voucherHint: 'Show it to staff',
  voucherUsed: 'Voucher used. Enjoy!',
  rewards: 'Rewards',
  emptyTitle: 'Rewards are coming',
  emptyMessage: 'Start collecting now, your points are kept.',
  missingPoints_one: '{{count}} more point',
  missingPoints_other: '{{count}} more points',
  stock: '{{count}} in stock',
  outOfStock: 'Out of stock',
  redeem: 'Redeem',
  redeemReward: 'Redeem {{name}}',
  confirmMessage:
    'You get a voucher for any partner shop. You will have {{points}} left.',
  confirm: 'Redeem for {{points}}',
  redeemedTitle: 'Your voucher',
  redeemedMessage: 'Show this code at the app counter of any partner shop.',
  ledger: 'History',
  emptyLedger: 'You get your first points with your first pickup.',
  entry: {
    order: '{{label}}',
    redeem: '{{label}} redeemed',
    reversal: 'Refund: {{label}}',
  },
};
