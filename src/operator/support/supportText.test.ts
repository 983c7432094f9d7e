import { orderSummary } from '../../../dev/fakeApi/fixtures/operator';
import { getDisplayStatus } from './supportText';

it('shows a cancelled order without a number as not paid', () => {
  expect(
    getDisplayStatus({
      ...orderSummary,
      status: 'cancelled',
      orderNumber: undefined,
    }),
  ).toBe('draft');
});

it('keeps the status of an order that was not collected', () => {
  expect(getDisplayStatus({ ...orderSummary, status: 'cancelled' })).toBe(
    'cancelled',
  );
});
