import type { Services } from '../../src/services/types';
import { createWebSocketPushService } from '../../src/services/webSocketPushService';
import { createFakeTokenStorage } from '../fakes/fakeStorage';
import { FakeBranchMap } from '../fakes/FakeBranchMap';
import {
  browserConnectivity,
  browserImagePicker,
  browserLocation,
  browserStorage,
} from './browserDeviceServices';
import { createBrowserNotifications } from './browserNotifications';
import { PaymentFrame } from './PaymentFrame';
import { popupSignInBrowser } from './popupSignInBrowser';

export function createBrowserServices(apiUrl: string): Services {
  return {
    config: {
      apiUrl,
      deviceLanguages: navigator.languages.map(tag => tag.slice(0, 2)),
    },
    tokenStorage: createFakeTokenStorage(browserStorage),
    persistentStorage: browserStorage,
    connectivity: browserConnectivity,
    signInBrowser: popupSignInBrowser,
    push: createWebSocketPushService(apiUrl),
    notifications: createBrowserNotifications(),
    crashReports: { setEnabled: async () => {}, recordError: console.error },
    location: browserLocation,
    imagePicker: browserImagePicker,
    keepAwake: { setEnabled: async () => {} },
    BranchMap: FakeBranchMap,
    PaymentWebView: PaymentFrame,
  };
}
