import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../types';
import { createWebSocketPushService } from '../webSocketPushService';
import { readAppConfig } from './appConfig';
import { BranchMap, isMapAvailable } from './BranchMap';
import { createConnectivityService } from './connectivityService';
import { createCrashReportService } from './crashReportService';
import { imagePickerService } from './imagePickerService';
import { keepAwakeService } from './keepAwakeService';
import { locationService } from './locationService';
import { createNotificationService } from './notificationService';
import { PaymentWebView } from './PaymentWebView';
import { signInBrowser } from './signInBrowser';
import { tokenStorage } from './tokenStorage';

export function createNativeServices(): Services {
  const config = readAppConfig();
  return {
    config,
    crashReports: createCrashReportService(),
    tokenStorage,
    persistentStorage: AsyncStorage,
    connectivity: createConnectivityService(),
    signInBrowser,
    push: createWebSocketPushService(config.apiUrl),
    notifications: createNotificationService(config.deviceLanguages),
    location: locationService,
    imagePicker: imagePickerService,
    keepAwake: keepAwakeService,
    BranchMap: isMapAvailable() ? BranchMap : null,
    PaymentWebView,
  };
}
