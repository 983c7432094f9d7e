import { act, renderHook } from '@testing-library/react-native';
import { useQueueFilter } from './useQueueFilter';

const initialProps = { today: '2027-03-09', isEveryOrderAnswered: false };

function renderWithFilter(filter) {
  const { result, rerender } = renderHook(
    ({ today, isEveryOrderAnswered }) =>
      useQueueFilter(today, isEveryOrderAnswered),
    { initialProps },
  );
  const [, selectFilter] = result.current;
  act(() => selectFilter(filter));
  return { rerender, getFilter: () => result.current[0] };
}

it('returns to today when the date changes', () => {
  const { rerender, getFilter } = renderWithFilter('tomorrow');

  rerender({ ...initialProps, today: '2027-03-10' });

  expect(getFilter()).toBe('today');
});

it('returns from new to today when the last order is answered', () => {
  const { rerender, getFilter } = renderWithFilter('new');

  rerender({ ...initialProps, isEveryOrderAnswered: true });

  expect(getFilter()).toBe('today');
});

it('keeps a day filter when the last order is answered', () => {
  const { rerender, getFilter } = renderWithFilter('tomorrow');

  rerender({ ...initialProps, isEveryOrderAnswered: true });

  expect(getFilter()).toBe('tomorrow');
});
