import type * as CrashlyticsModule from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';
import type { CrashReportService } from '../types';

const stackFramePattern = /^\s+at /;

/** Returns null in a build without Firebase, where importing the package throws. */
function loadCrashlyticsModule(): typeof CrashlyticsModule | null {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return null;
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@react-native-firebase/crashlytics') as typeof CrashlyticsModule;
}

/** Keeps only the name and stack frames of `error`, because its message can quote personal data. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type ${typeof error}`);
  }
  const stackFrames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => stackFramePattern.test(line));
  const redactedError = new Error(error.name);
  redactedError.stack = [error.name, ...stackFrames].join('\n');
  return redactedError;
}

export function createCrashReportService(): CrashReportService {
  const firebase = loadCrashlyticsModule();
  if (!firebase) {
    return {
      setEnabled: () => Promise.resolve(),
      recordError: () => undefined,
    };
  }

  // getCrashlytics replaces the global error handler. Its handler reports messages unchanged, and
  // keeps reporting after consent is withdrawn until the next launch.
  const defaultErrorHandler = ErrorUtils.getGlobalHandler();
  const crashlytics = firebase.getCrashlytics();
  const crashlyticsErrorHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    if (crashlytics.isCrashlyticsCollectionEnabled) {
      crashlyticsErrorHandler(redactError(error), isFatal);
    } else {
      defaultErrorHandler(error, isFatal);
    }
  });

  return {
    setEnabled: async isEnabled => {
      // Crashlytics stores crashes while it is disabled and would upload them after consent.
      if (!crashlytics.isCrashlyticsCollectionEnabled) {
        await firebase.deleteUnsentReports(crashlytics);
      }
      await firebase.setCrashlyticsCollectionEnabled(crashlytics, isEnabled);
    },
    recordError: error => {
      if (crashlytics.isCrashlyticsCollectionEnabled) {
        firebase.recordError(crashlytics, redactError(error));
      }
    },
  };
}
