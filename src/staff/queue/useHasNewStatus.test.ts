import { act, renderHook } from '@testing-library/react-native';
import {
  acceptedOrder,
  otherPaidOrder,
  paidOrder,
} from '../../../dev/fakeApi/fixtures/queue';
import { newStatusDurationMs, useHasNewStatus } from './useHasNewStatus';

function renderChange(initialOrder, nextOrder) {
  const { result, rerender } = renderHook(useHasNewStatus, {
    initialProps: initialOrder,
  });
  rerender(nextOrder);
  return result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('is true after a status change', () => {
  expect(renderChange(paidOrder, acceptedOrder).current).toBe(true);
});

it('is false again after newStatusDurationMs', () => {
  const result = renderChange(paidOrder, acceptedOrder);

  act(() => jest.advanceTimersByTime(newStatusDurationMs));

  expect(result.current).toBe(false);
});

it('is false when the card is recycled for another order', () => {
  expect(renderChange(acceptedOrder, otherPaidOrder).current).toBe(false);
});
