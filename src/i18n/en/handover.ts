import type { handover as de } from '../de/handover';

export const handover: typeof de = {
  title: 'Handover',
  nextCode: 'Next code',
  enterAgain: 'Enter again',
  pickup: {
    tab: 'Pickup code',
    label: 'Enter the pickup code',
    prompt: 'Ask for the pickup code',
    hint: 'After the sixth character you see which bag it belongs to.',
    collected: 'Correct code · marked as collected',
    delivered: 'Correct code · marked as delivered',
    collectedWithoutCode: 'Marked as collected without a code',
    notReady: 'Correct code · not ready yet',
    otherOrder: 'Careful: this code does not belong to No. {{number}}.',
    otherDay: 'Ordered for {{time}}',
    alreadyPaid: 'Already paid',
    completeSteps: 'Hand over now',
    unknownCodeHint:
      'No typo? The order may already be marked as collected, even after a connection error.',
    search: 'Search',
  },
  withoutCode: {
    open: 'Hand over without a code',
    chooseTitle: 'Which order?',
    noneReady: 'No order is ready right now. Tap “Ready” in the queue first.',
    onlyReady: 'Only orders that are ready are listed.',
  },
  voucher: {
    tab: 'Voucher',
    label: 'Enter the voucher code',
    prompt: 'Ask for the voucher code',
    hint: 'You see the reward first, and then mark it as used.',
    valid: 'Valid · not used yet',
    validHint: 'Mark it as used and hand out the reward.',
    markUsed: 'Mark as used',
    used: 'Voucher marked as used',
    usedHint: 'Hand out the reward now.',
    alreadyUsed: 'Already used',
  },
};
