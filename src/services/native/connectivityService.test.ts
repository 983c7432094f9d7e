import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createConnectivityService } from './connectivityService';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it.each([
  { isConnected: true, expected: true },
  { isConnected: false, expected: false },
  { isConnected: null, expected: true },
])(
  'reports $expected when isConnected is $isConnected',
  ({ isConnected, expected }) => {
    const handler = jest.fn();
    createConnectivityService().onChange(handler);

    const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
    listener({ isConnected });

    expect(handler).toHaveBeenCalledWith(expected);
  },
);

it('assumes a connection when the app returns to the foreground', () => {
  const handler = jest.fn();
  createConnectivityService().onChange(handler);

  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  listener('active');

  expect(handler).toHaveBeenCalledWith(true);
});

it('disables the reachability check', () => {
  createConnectivityService();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
