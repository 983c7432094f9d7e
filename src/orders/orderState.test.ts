import { buildOrder } from '../../dev/fakeApi/fixtures/orders';
import {
  getDisplayStatus,
  getUsablePickupCode,
  listTimelineSteps,
} from './orderState';

function buildOrderWithEvents(statuses) {
  return buildOrder({
    status: statuses.at(-1),
    events: statuses.map((status, index) => ({
      status,
      actor: 'staff',
      createdAt: `2027-07-06T05:0${index}:00Z`,
    })),
  });
}

function listStepStatuses(order) {
  return listTimelineSteps(order).map(({ status }) => status);
}

it('lists the steps of a delivery', () => {
  expect(listStepStatuses(buildOrder({ mode: 'delivery' }))).toEqual([
    'paid',
    'accepted',
    'out_for_delivery',
    'delivered',
  ]);
});

it('omits the steps that a refunded order never reached', () => {
  expect(listStepStatuses(buildOrderWithEvents(['paid', 'refunded']))).toEqual([
    'paid',
    'refunded',
  ]);
});

it('ends with a pending step while a full refund is pending', () => {
  const steps = listTimelineSteps(buildOrder({ isFullRefundPending: true }));

  expect(steps.slice(1)).toEqual([
    { status: 'refunded', reachedAt: undefined },
  ]);
});

it('keeps the time of a step when a line refund repeats its status', () => {
  const steps = listTimelineSteps(
    buildOrderWithEvents(['paid', 'accepted', 'accepted']),
  );

  expect(steps[1].reachedAt).toBe('2027-07-06T05:01:00Z');
});

it.each([
  { mode: 'delivery' },
  { status: 'collected' },
  { status: 'refunded' },
  { isFullRefundPending: true },
])('has no usable pickup code for %j', overrides => {
  expect(getUsablePickupCode(buildOrder(overrides))).toBeUndefined();
});

it.each([
  ['scheduled', '2027-07-05T23:59:00+02:00'],
  ['accepted', '2027-07-06T00:00:00+02:00'],
])('displays an accepted order for 6 July as %s at %s', (expected, now) => {
  const order = buildOrder({
    status: 'accepted',
    dueAt: '2027-07-06T07:00:00+02:00',
  });

  expect(getDisplayStatus(order, Date.parse(now))).toBe(expected);
});
