export const orders = {
  headline: {
    draft: 'Nicht bezahlt',
    paid: 'Bestellt!',
    accepted: 'Wird zubereitet',
    ready: 'Abholbereit!',
    out_for_delivery: 'Unterwegs!',
    collected: 'Guten Appetit!',
    delivered: 'Guten Appetit!',
    cancelled: 'Nicht abgeholt',
    refunded: 'Erstattet',
  },
};
