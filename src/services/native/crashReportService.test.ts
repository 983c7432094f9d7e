import * as firebase from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';
import { createCrashReportService } from './crashReportService';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  deleteUnsentReports: jest.fn(),
  recordError: jest.fn(),
  setCrashlyticsCollectionEnabled: async (crashlytics, isEnabled) => {
    crashlytics.isCrashlyticsCollectionEnabled = isEnabled;
  },
}));

const stackFrame = '    at saveAddress (address at index.android.bundle:1:420)';
const defaultErrorHandler = jest.fn();
const crashlyticsErrorHandler = jest.fn();
let globalErrorHandler;

function createService({ isLinked = true, isEnabledAtLaunch = false } = {}) {
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockReturnValueOnce(isLinked ? {} : null);
  jest.mocked(firebase.getCrashlytics).mockImplementation(() => {
    globalErrorHandler = crashlyticsErrorHandler;
    return { isCrashlyticsCollectionEnabled: isEnabledAtLaunch };
  });
  return createCrashReportService();
}

function createErrorWithPersonalData() {
  const error = new TypeError('anna@example.com\n    at Marktplatz 1');
  error.stack = `TypeError: ${error.message}\n${stackFrame}`;
  return error;
}

beforeEach(() => {
  jest.clearAllMocks();
  globalErrorHandler = defaultErrorHandler;
  globalThis.ErrorUtils = {
    getGlobalHandler: () => globalErrorHandler,
    setGlobalHandler: handler => {
      globalErrorHandler = handler;
    },
  };
});

it('does not use Firebase in a build without it', async () => {
  const service = createService({ isLinked: false });

  await service.setEnabled(true);
  service.recordError(new Error('failure'));

  expect(firebase.getCrashlytics).not.toHaveBeenCalled();
  expect(firebase.recordError).not.toHaveBeenCalled();
});

it('records nothing before consent', () => {
  createService().recordError(new Error('failure'));

  expect(firebase.recordError).not.toHaveBeenCalled();
});

it('records only the name and stack frames after consent', async () => {
  const service = createService();

  await service.setEnabled(true);
  service.recordError(createErrorWithPersonalData());

  const [, actual] = jest.mocked(firebase.recordError).mock.lastCall;
  expect(actual.message).toBe('TypeError');
  expect(actual.stack).toBe(`TypeError\n${stackFrame}`);
});

it('deletes the reports that were stored before consent', async () => {
  await createService().setEnabled(true);

  expect(firebase.deleteUnsentReports).toHaveBeenCalled();
});

it('keeps the reports that were queued after consent', async () => {
  await createService({ isEnabledAtLaunch: true }).setEnabled(true);

  expect(firebase.deleteUnsentReports).not.toHaveBeenCalled();
});

it.each([
  { thrown: createErrorWithPersonalData(), expected: 'TypeError' },
  { thrown: 'anna@example.com', expected: 'Thrown value of type string' },
])('redacts an uncaught error to "$expected"', ({ thrown, expected }) => {
  createService({ isEnabledAtLaunch: true });

  globalErrorHandler(thrown, true);

  expect(crashlyticsErrorHandler).toHaveBeenCalledWith(
    new Error(expected),
    true,
  );
});

it('passes uncaught errors to the default handler after consent is withdrawn', async () => {
  const error = new Error('failure');
  await createService({ isEnabledAtLaunch: true }).setEnabled(false);

  globalErrorHandler(error, true);

  expect(defaultErrorHandler).toHaveBeenCalledWith(error, true);
  expect(crashlyticsErrorHandler).not.toHaveBeenCalled();
});
