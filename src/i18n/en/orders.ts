import type { orders as de } from '../de/orders';

export const orders: typeof de = {
  headline: {
    draft: 'Not paid',
    paid: 'Order placed!',
    accepted: 'Being prepared',
    ready: 'Ready for you!',
    out_for_delivery: 'On its way!',
    collected: 'Enjoy!',
    delivered: 'Enjoy!',
    cancelled: 'Not collected',
    refunded: 'Refunded',
  },
};
