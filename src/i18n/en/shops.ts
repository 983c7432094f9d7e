import type { shops as de } from '../de/shops';

export const shops: typeof de = {
  townPicker: {
    title: 'Where do you shop?',
    search: 'Search towns',
    branchCount_zero: 'No partner yet',
    branchCount_one: '{{count}} shop',
    branchCount_other: '{{count}} shops',
    emptyTitle: 'We’re not there yet',
    emptyMessage: 'So far, Frischweg is available in selected towns only.',
    showAll: 'Show all towns',
  },
};
