import type { configurator as de } from '../de/configurator';

export const configurator: typeof de = {
  title: 'Your snack',
  rule: {
    exactly: '{{group}}: choose {{maximum}}',
    range: '{{group}}: choose {{minimum}} to {{maximum}}',
    optional: '{{group}}: choose up to {{maximum}}',
  },
  selectionCount: '{{count}} of {{maximum}}',
  errors: {
    maximum: '{{group}}: you can choose at most {{maximum}}. Remove one first.',
    unavailable: '{{name}} is currently unavailable.',
  },
  dietMismatch: 'Not {{diet}}',
  included: 'included',
  missing: 'Still missing: {{group}}',
  choose: 'Choose',
  soldOut: 'Sold out today: {{names}}. You can order for another day.',
  price: 'Your price',
  showSummary: 'Your price: {{price}}, details',
  basePrice: 'Base price',
  next: 'Next',
  add: 'Add',
  unavailableTitle: 'No snacks right now',
  unavailableMessage: 'You can’t build a snack at this shop at the moment.',
};
