import type { cart as de } from '../de/cart';

export const cart: typeof de = {
  addRefused: {
    offline: 'You can’t change your cart while offline.',
    lineCount: 'Your cart is full: it holds at most 30 lines.',
    quantity: 'A line holds at most 99 units.',
  },
  otherBranch: {
    title: 'Start a new cart?',
    message:
      'Your cart already has items from {{previousName}}. Ordering from {{nextName}} empties it.',
    confirm: 'Start new cart',
    cancel: 'Keep my cart',
  },
};
