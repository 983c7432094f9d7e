import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { createNotificationService } from './notificationService';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

const target = { channel: 'new_order', orderId: 'order-1' };
const notification = {
  ...target,
  id: 'alert-1',
  title: 'Neue Bestellung',
  body: 'Nr. 12',
};
const pressEvent = {
  type: EventType.PRESS,
  detail: { notification: { data: target } },
};

function createService({
  platform = 'ios',
  apiLevel = 33,
  status = 'AUTHORIZED',
  deviceLanguages = ['de'],
} = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValue({ authorizationStatus: AuthorizationStatus[status] });
  return createNotificationService(deviceLanguages);
}

function getLastArgument(mockFunction) {
  return mockFunction.mock.lastCall.at(-1);
}

function emitForegroundEvent(event) {
  getLastArgument(notifee.onForegroundEvent)(event);
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
  await AsyncStorage.clear();
});

describe('permission', () => {
  it.each([
    { status: 'NOT_DETERMINED', expected: 'undetermined' },
    { status: 'DENIED', expected: 'denied' },
    { status: 'AUTHORIZED', expected: 'granted' },
  ])('is $expected for $status on iOS', async ({ status, expected }) => {
    expect(await createService({ status }).getPermission()).toBe(expected);
  });

  it('is undetermined on Android 13 before the first request', async () => {
    const service = createService({ platform: 'android', status: 'DENIED' });

    expect(await service.getPermission()).toBe('undetermined');
  });

  it('stays denied on Android 13 after a refusal and a restart', async () => {
    const options = { platform: 'android', status: 'DENIED' };
    await createService(options).requestPermission();

    expect(await createService(options).getPermission()).toBe('denied');
  });

  it('is denied without a request on Android 12', async () => {
    const service = createService({
      platform: 'android',
      apiLevel: 32,
      status: 'DENIED',
    });

    expect(await service.getPermission()).toBe('denied');
  });

  it('is denied when the staff channel is blocked', async () => {
    jest.mocked(notifee.isChannelBlocked).mockResolvedValueOnce(true);

    expect(await createService({ platform: 'android' }).getPermission()).toBe(
      'denied',
    );
  });

  it.each([
    { platform: 'ios', expectedCall: Linking.openSettings },
    { platform: 'android', expectedCall: notifee.openNotificationSettings },
  ])('opens the settings of $platform', async ({ platform, expectedCall }) => {
    await createService({ platform }).openSettings();

    expect(expectedCall).toHaveBeenCalled();
  });
});

describe('showNotification', () => {
  it('posts a new order on a channel with the order sound', async () => {
    await createService({ platform: 'android' }).showNotification(notification);

    const { channelId } = getLastArgument(notifee.displayNotification).android;
    expect(getLastArgument(notifee.createChannel)).toMatchObject({
      id: channelId,
      sound: 'new_order',
    });
  });

  it('plays the order sound in the foreground on iOS', async () => {
    await createService().showNotification(notification);

    expect(getLastArgument(notifee.displayNotification).ios).toMatchObject({
      sound: 'new_order.wav',
      foregroundPresentationOptions: { sound: true },
    });
  });

  it('omits an undefined orderId from the data', async () => {
    await createService().showNotification({
      ...notification,
      orderId: undefined,
    });

    expect(getLastArgument(notifee.displayNotification).data).toStrictEqual({
      channel: 'new_order',
    });
  });

  it.each([
    { deviceLanguages: ['tr', 'en', 'de'], expected: 'Your orders' },
    { deviceLanguages: ['tr'], expected: 'Deine Bestellungen' },
  ])(
    'names the channel "$expected" for $deviceLanguages',
    async ({ deviceLanguages, expected }) => {
      const service = createService({ deviceLanguages });

      await service.showNotification({
        ...notification,
        channel: 'order_status',
      });

      expect(getLastArgument(notifee.createChannel).name).toBe(expected);
    },
  );

  it.each([
    { platform: 'android', expected: 'Korn &amp; &lt;b>Kruste' },
    { platform: 'ios', expected: 'Korn & <b>Kruste' },
  ])('shows markup as text on $platform', async ({ platform, expected }) => {
    await createService({ platform }).showNotification({
      ...notification,
      body: 'Korn & <b>Kruste',
    });

    expect(getLastArgument(notifee.displayNotification).body).toBe(expected);
  });
});

describe('scheduleNotification', () => {
  it('uses an inexact alarm', async () => {
    const timestamp = Date.now() + 3_600_000;

    await createService().scheduleNotification(notification, timestamp);

    expect(getLastArgument(notifee.createTriggerNotification)).toMatchObject({
      timestamp,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('ignores a timestamp in the past', async () => {
    await createService().scheduleNotification(notification, Date.now() - 1);

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });
});

describe('onPress', () => {
  const handler = jest.fn();

  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports a press from %s',
    async method => {
      createService().onPress(handler);

      await getLastArgument(notifee[method])(pressEvent);

      expect(handler).toHaveBeenCalledWith(target);
    },
  );

  it('reports the notification that launched the app on Android', async () => {
    jest
      .mocked(notifee.getInitialNotification)
      .mockResolvedValue(pressEvent.detail);

    createService({ platform: 'android' }).onPress(handler);

    await waitFor(() => expect(handler).toHaveBeenCalledWith(target));
  });

  it('delivers a buffered press once', () => {
    const service = createService();
    emitForegroundEvent(pressEvent);

    const unsubscribe = service.onPress(handler);
    unsubscribe();
    service.onPress(handler);

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('ignores a dismissal', () => {
    createService().onPress(handler);

    emitForegroundEvent({ ...pressEvent, type: EventType.DISMISSED });

    expect(handler).not.toHaveBeenCalled();
  });

  it('reports a press on a notification without an orderId', () => {
    const data = { channel: 'new_order' };
    createService().onPress(handler);

    emitForegroundEvent({ ...pressEvent, detail: { notification: { data } } });

    expect(handler).toHaveBeenCalledWith(data);
  });

  it('ignores a notification without a channel', () => {
    createService().onPress(handler);

    emitForegroundEvent({ ...pressEvent, detail: { notification: {} } });

    expect(handler).not.toHaveBeenCalled();
  });

  it('stops reporting after unsubscribe', () => {
    const unsubscribe = createService().onPress(handler);

    unsubscribe();
    emitForegroundEvent(pressEvent);

    expect(handler).not.toHaveBeenCalled();
  });
});
