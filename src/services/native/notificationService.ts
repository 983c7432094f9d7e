import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import type {
  LocalNotification,
  NotificationService,
  NotificationTarget,
  PermissionStatus,
} from '../types';

type ChannelLanguage = 'de' | 'en';
type PressHandler = (target: NotificationTarget) => void;

interface Channel {
  id: string;
  names: Record<ChannelLanguage, string>;
  androidSound: string;
  iosSound: string;
}

// Android fixes a channel's sound and importance at creation. To change them, increment its `id`.
const channels: Record<NotificationTarget['channel'], Channel> = {
  order_status: {
    id: 'order_status_v1',
    names: { de: 'Deine Bestellungen', en: 'Your orders' },
    androidSound: 'default',
    iosSound: 'default',
  },
  new_order: {
    id: 'new_order_v1',
    names: { de: 'Neue Bestellungen der Filiale', en: 'New branch orders' },
    androidSound: 'new_order',
    iosSound: 'new_order.wav',
  },
};

const android13ApiLevel = 33;
const permissionRequestedKey = 'notificationPermissionRequested';

/** From Android 13, Notifee reports DENIED both before the first request and after a refusal. */
async function isAndroidPermissionUnrequested(): Promise<boolean> {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= android13ApiLevel &&
    (await AsyncStorage.getItem(permissionRequestedKey)) === null
  );
}

async function getPermission(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    return (await isAndroidPermissionUnrequested()) ? 'undetermined' : 'denied';
  }
  // Staff miss orders when this channel is blocked, even though the app has the permission.
  const isBlocked = await notifee.isChannelBlocked(channels.new_order.id);
  return isBlocked ? 'denied' : 'granted';
}

async function requestPermission(): Promise<PermissionStatus> {
  await notifee.requestPermission();
  await AsyncStorage.setItem(permissionRequestedKey, 'true');
  return getPermission();
}

function openSettings(): Promise<void> {
  return Platform.OS === 'android'
    ? notifee.openNotificationSettings()
    : Linking.openSettings();
}

/** Runs before each notification, so that customers never see the staff channel in Settings. */
async function createChannel(
  channel: Channel,
  language: ChannelLanguage,
): Promise<void> {
  await notifee.createChannel({
    id: channel.id,
    name: channel.names[language],
    sound: channel.androidSound,
    importance: AndroidImportance.HIGH,
  });
}

/** Notifee parses titles and bodies as HTML on Android. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('\n', '<br>');
}

function buildNotification(notification: LocalNotification): Notification {
  const channel = channels[notification.channel];
  const body = escapeText(notification.body);
  return {
    id: notification.id,
    title: escapeText(notification.title),
    body,
    data: {
      channel: notification.channel,
      // Notifee rejects an undefined value in `data`.
      ...(notification.orderId ? { orderId: notification.orderId } : {}),
    },
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      // Notifee rejects a style with empty text.
      ...(body ? { style: { type: AndroidStyle.BIGTEXT, text: body } } : {}),
      // Android 7 has no channels and reads these two from the notification.
      importance: AndroidImportance.HIGH,
      sound: channel.androidSound,
    },
    ios: {
      sound: channel.iosSound,
      foregroundPresentationOptions: { banner: true, list: true, sound: true },
    },
  };
}

function parseTarget(notification?: Notification): NotificationTarget | null {
  const { channel, orderId } = notification?.data ?? {};
  if (channel !== 'order_status' && channel !== 'new_order') {
    return null;
  }
  return typeof orderId === 'string' ? { channel, orderId } : { channel };
}

/** Subscribes to Notifee immediately, and buffers a press until the app adds its first handler. */
function listenForPresses(): NotificationService['onPress'] {
  const handlers = new Set<PressHandler>();
  let pendingTarget: NotificationTarget | null = null;

  function dispatchTarget(target: NotificationTarget | null): void {
    if (target) {
      pendingTarget = handlers.size === 0 ? target : null;
      handlers.forEach(handler => handler(target));
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      dispatchTarget(parseTarget(detail.notification));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => {
    handleEvent(event);
    return Promise.resolve();
  });
  // iOS delivers the press that launched the app as an event.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then(initial => dispatchTarget(parseTarget(initial?.notification)));
  }

  return handler => {
    handlers.add(handler);
    dispatchTarget(pendingTarget);
    return () => {
      handlers.delete(handler);
    };
  };
}

/** Must run while the bundle loads: Android delivers background events without rendering the app. */
export function createNotificationService(
  deviceLanguages: string[],
): NotificationService {
  // Channel names appear in the system's Settings, so they follow the phone's language.
  const language =
    deviceLanguages.find(code => code === 'de' || code === 'en') ?? 'de';

  return {
    getPermission,
    requestPermission,
    openSettings,
    showNotification: async notification => {
      await createChannel(channels[notification.channel], language);
      await notifee.displayNotification(buildNotification(notification));
    },
    scheduleNotification: async (notification, timestampMs) => {
      await createChannel(channels[notification.channel], language);
      // Notifee throws for a `timestampMs` in the past.
      if (timestampMs <= Date.now()) {
        return;
      }
      await notifee.createTriggerNotification(buildNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: timestampMs,
        // An inexact alarm fires in Doze mode without the SCHEDULE_EXACT_ALARM permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
    cancelNotification: id => notifee.cancelNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    onPress: listenForPresses(),
  };
}
