import type { ReactNode } from 'react';
import { View } from 'react-native';
import type {
  NotificationTarget,
  PaymentWebViewProps,
  Services,
} from '../../src/services/types';
import { FakeBranchMap } from './FakeBranchMap';
import { createFakePushService, type FakePushService } from './fakePushService';
import {
  createFakeTokenStorage,
  createMemoryStorage,
  type AsyncStorage,
} from './fakeStorage';

const signInReturnUrl = 'de.frischweg.app://sign-in';

/** Services for Jest. A test changes a result with `jest.mocked(...)`. */
export interface FakeServices extends Services {
  push: FakePushService;
  persistentStorage: AsyncStorage;
  setConnected: (isConnected: boolean) => void;
  pressNotification: (target: NotificationTarget) => void;
}

/** A test drives it with `fireEvent(view, 'navigate', url)`, `'load'` and `'error'`. */
function FakePaymentWebView(props: PaymentWebViewProps): ReactNode {
  return <View testID="payment-web-view" {...props} />;
}

async function approveSignIn(url: string): Promise<string> {
  return `${signInReturnUrl}?code=one-time-code&state=${new URL(url).searchParams.get('state')}`;
}

export function createFakeServices(apiUrl: string): FakeServices {
  const connectivityHandlers = new Set<(isConnected: boolean) => void>();
  const pressHandlers = new Set<(target: NotificationTarget) => void>();
  let isConnected = true;
  return {
    config: { apiUrl, deviceLanguages: ['en'] },
    tokenStorage: createFakeTokenStorage(createMemoryStorage()),
    persistentStorage: createMemoryStorage(),
    connectivity: {
      onChange(handler) {
        connectivityHandlers.add(handler);
        handler(isConnected);
        return () => connectivityHandlers.delete(handler);
      },
    },
    signInBrowser: {
      returnUrl: signInReturnUrl,
      createPkcePair: async () => ({
        codeVerifier: 'verifier',
        codeChallenge: 'challenge',
      }),
      openSignInPage: jest.fn(approveSignIn),
    },
    push: createFakePushService(),
    notifications: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      openSettings: jest.fn(async () => {}),
      showNotification: jest.fn(async () => {}),
      scheduleNotification: jest.fn(async () => {}),
      cancelNotification: jest.fn(async () => {}),
      cancelAllNotifications: jest.fn(async () => {}),
      onPress(handler) {
        pressHandlers.add(handler);
        return () => pressHandlers.delete(handler);
      },
    },
    crashReports: {
      setEnabled: jest.fn(async () => {}),
      recordError: jest.fn(),
    },
    location: { getPosition: jest.fn().mockResolvedValue(null) },
    imagePicker: { pickImage: jest.fn().mockResolvedValue(null) },
    keepAwake: { setEnabled: jest.fn(async () => {}) },
    BranchMap: FakeBranchMap,
    PaymentWebView: FakePaymentWebView,
    setConnected(value) {
      isConnected = value;
      connectivityHandlers.forEach(handler => handler(value));
    },
    pressNotification: target =>
      pressHandlers.forEach(handler => handler(target)),
  };
}
