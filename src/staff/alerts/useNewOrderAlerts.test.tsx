import { renderHook } from '@testing-library/react-native';
import { otherPaidOrder, paidOrder } from '../../../dev/fakeApi/fixtures/queue';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { i18n } from '../../i18n';
import { ServicesContext } from '../../services/ServicesContext';
import {
  alertRepeatIntervalMs,
  maxSimultaneousAlerts,
  useNewOrderAlerts,
} from './useNewOrderAlerts';

function renderAlerts(orders) {
  const services = createFakeServices('');
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );
  const hook = renderHook(useNewOrderAlerts, { initialProps: orders, wrapper });
  const getTitles = () =>
    services.notifications.showNotification.mock.calls.map(
      ([{ title }]) => title,
    );
  return { ...hook, ...services.notifications, getTitles };
}

beforeAll(() => i18n.changeLanguage('en'));
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('notifies once for each new order', () => {
  const { rerender, getTitles } = renderAlerts([paidOrder]);

  rerender([{ ...paidOrder }, otherPaidOrder]);

  expect(getTitles()).toEqual(['New order No. 14', 'New order No. 15']);
});

it('states the due time in Berlin time', () => {
  const { showNotification } = renderAlerts([
    { ...paidOrder, dueAt: '2027-07-06T05:30:00Z' },
  ]);

  expect(showNotification.mock.lastCall[0].body).toContain('07:30');
});

it('repeats one alert per interval for all unanswered orders', () => {
  const { getTitles } = renderAlerts([paidOrder, otherPaidOrder]);

  jest.advanceTimersByTime(2 * alertRepeatIntervalMs);

  expect(getTitles().slice(2)).toEqual([
    '2 orders are waiting for you',
    '2 orders are waiting for you',
  ]);
});

it('stops repeating when every order is answered', () => {
  const { rerender, showNotification } = renderAlerts([paidOrder]);

  rerender([]);
  jest.advanceTimersByTime(alertRepeatIntervalMs);

  expect(showNotification).toHaveBeenCalledTimes(1);
});

it('cancels only the notification of the answered order', () => {
  const { rerender, cancelNotification } = renderAlerts([
    paidOrder,
    otherPaidOrder,
  ]);

  rerender([otherPaidOrder]);

  expect(cancelNotification.mock.calls).toEqual([['new-order-order-1']]);
});

it('stops repeating when it unmounts', () => {
  const { unmount, showNotification } = renderAlerts([paidOrder]);

  unmount();
  jest.advanceTimersByTime(alertRepeatIntervalMs);

  expect(showNotification).toHaveBeenCalledTimes(1);
});

it('limits the notifications for a backlog', () => {
  const orders = Array.from({ length: 200 }, (_, index) => ({
    ...paidOrder,
    id: `order-${index}`,
  }));

  const { showNotification } = renderAlerts(orders);

  expect(showNotification).toHaveBeenCalledTimes(maxSimultaneousAlerts);
});
