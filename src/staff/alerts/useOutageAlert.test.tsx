import { renderHook } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { i18n } from '../../i18n';
import { ServicesContext } from '../../services/ServicesContext';
import {
  outageAlertDelayMs,
  outageRepeatIntervalMs,
  useOutageAlert,
} from './useOutageAlert';

function startOutage() {
  const services = createFakeServices('');
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );
  const { rerender } = renderHook(
    isActive => useOutageAlert('connection', isActive),
    { initialProps: true, wrapper },
  );
  return { ...services.notifications, endOutage: () => rerender(false) };
}

beforeAll(() => i18n.changeLanguage('en'));
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('plays the staff sound after outageAlertDelayMs', () => {
  const { showNotification } = startOutage();

  jest.advanceTimersByTime(outageAlertDelayMs);

  expect(showNotification.mock.calls).toMatchObject([
    [{ channel: 'new_order', title: 'No connection' }],
  ]);
});

it('stays silent for a shorter outage', () => {
  const { showNotification, endOutage } = startOutage();
  jest.advanceTimersByTime(outageAlertDelayMs - 1);

  endOutage();
  jest.advanceTimersByTime(outageRepeatIntervalMs);

  expect(showNotification).not.toHaveBeenCalled();
});

it('repeats while the outage lasts', () => {
  const { showNotification } = startOutage();

  jest.advanceTimersByTime(outageRepeatIntervalMs);

  expect(showNotification).toHaveBeenCalledTimes(2);
});

it('cancels the notification when the outage ends', () => {
  const { cancelNotification, endOutage } = startOutage();
  jest.advanceTimersByTime(outageAlertDelayMs);

  endOutage();

  expect(cancelNotification).toHaveBeenCalledWith('outage-connection');
});
