import { buildStaffOrder } from '../../../dev/fakeApi/fixtures/orders';
import { findNextStep, needsConfirmation } from './orderActions';

it('takes the next step from allowedActions', () => {
  const order = buildStaffOrder({ allowedActions: ['reject', 'dispatch'] });

  expect(findNextStep(order)).toBe('dispatch');
});

it.each([
  ['ready', '2027-03-08T17:00:00+01:00', false],
  ['ready', '2027-03-09T17:00:00+01:00', false],
  ['ready', '2027-03-10T06:00:00+01:00', true],
  ['dispatch', '2027-03-09T17:00:00+01:00', false],
  ['dispatch', '2027-03-10T06:00:00+01:00', true],
  ['deliver', '2027-03-09T10:00:00+01:00', true],
])(
  'on 9 March, %s for an order due at %s needs a confirmation: %s',
  (action, dueAt, expected) => {
    const order = buildStaffOrder({ dueAt });
    const nowMs = Date.parse('2027-03-09T10:00:00+01:00');

    expect(needsConfirmation({ order, action }, nowMs)).toBe(expected);
  },
);
