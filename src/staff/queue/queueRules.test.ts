import {
  buildOrderLine,
  buildStaffOrder,
} from '../../../dev/fakeApi/fixtures/orders';
import { getMaxRefundQty, groupOrders, isUnanswered } from './queueRules';

// The clocks change on 28 March 2027, so that date has 23 hours.
const today = '2027-03-27';

it.each([
  ['2027-03-25T08:00:00+01:00', 'today'],
  ['2027-03-27T23:59:00+01:00', 'today'],
  ['2027-03-28T00:00:00+01:00', 'tomorrow'],
  ['2027-03-28T23:59:00+02:00', 'tomorrow'],
  ['2027-03-29T00:00:00+02:00', 'later'],
])('groups an order due at %s under %s', (dueAt, expectedGroup) => {
  const order = buildStaffOrder({ dueAt, allowedActions: ['ready'] });

  expect(groupOrders([order], today)).toEqual({
    new: [],
    today: [],
    tomorrow: [],
    later: [],
    [expectedGroup]: [order],
  });
});

it('lists an unanswered order of a later day as new', () => {
  const order = buildStaffOrder({ dueAt: '2027-04-02T08:00:00+02:00' });

  expect(groupOrders([order], today).new).toEqual([order]);
});

it('treats a paid order with a pending refund as answered', () => {
  const order = buildStaffOrder({ isRefundPending: true, allowedActions: [] });

  expect(isUnanswered(order)).toBe(false);
});

it('limits a refund to the units left in the line', () => {
  const line = buildOrderLine({ qty: 3, refundedQty: 1 });
  const order = buildStaffOrder({ lines: [line, buildOrderLine()] });

  expect(getMaxRefundQty(order, line)).toBe(2);
});

it('keeps one unit of an order out of a line refund', () => {
  const line = buildOrderLine({ qty: 3 });

  expect(getMaxRefundQty(buildStaffOrder({ lines: [line] }), line)).toBe(2);
});
