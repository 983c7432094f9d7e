import type { addresses as de } from '../de/addresses';

export const addresses: typeof de = {
  title: 'Delivery addresses',
  add: 'Add address',
  emptyTitle: 'No address yet',
  emptyMessage: 'Some shops deliver to your door. Tell us where.',
  newTitle: 'New address',
  editTitle: 'Edit address',
  street: 'Street and number',
  postcode: 'Postcode',
  city: 'Town',
  phone: 'Phone',
  phoneHint: 'Only for questions about a delivery.',
  note: 'Note',
  notePlaceholder: 'e.g. 2nd floor, ring for Meyer',
  delete: 'Delete address',
  deleteTitle: 'Delete this address?',
  deleteMessage: 'Open orders will still be delivered there.',
  deleted: 'Address deleted',
};
