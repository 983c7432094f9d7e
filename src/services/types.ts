import type { ComponentType } from 'react';
import type { Storage } from 'redux-persist';

/** Everything that needs a phone. The entry point creates it and passes it to `<App>`. */
export interface Services {
  config: AppConfig;
  tokenStorage: TokenStorage;
  persistentStorage: Storage;
  connectivity: ConnectivityService;
  signInBrowser: SignInBrowser;
  push: PushService;
  notifications: NotificationService;
  crashReports: CrashReportService;
  location: LocationService;
  imagePicker: ImagePickerService;
  keepAwake: KeepAwakeService;
  /** Null when the build cannot show a map. */
  BranchMap: ComponentType<BranchMapProps> | null;
  PaymentWebView: ComponentType<PaymentWebViewProps>;
}

type Unsubscribe = () => void;

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface AppConfig {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  /** ISO 639-1 codes in the phone's order of preference. */
  deviceLanguages: string[];
}

export interface TokenStorage {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  clearToken: () => Promise<void>;
}

export interface ConnectivityService {
  /** Calls `handler` with the current state, then on every change. */
  onChange: (handler: (isConnected: boolean) => void) => Unsubscribe;
}

export interface PkcePair {
  codeVerifier: string;
  /** The unpadded base64url SHA-256 digest of `codeVerifier`. */
  codeChallenge: string;
}

export interface SignInBrowser {
  returnUrl: string;
  createPkcePair: () => Promise<PkcePair>;
  /** Resolves to `returnUrl` with its query string, or to null when the browser was dismissed. */
  openSignInPage: (url: string) => Promise<string | null>;
}

export type PushMessage =
  | { kind: 'connected' }
  | { kind: 'disconnected' }
  | { kind: 'unauthorized' }
  /** `payload` is a `ServerEvent` other than `ready` and `heartbeat`. */
  | { kind: 'event'; payload: unknown };

export interface PushService {
  /** Connects as the session of `token` and keeps reconnecting. Null disconnects. */
  register: (token: string | null) => void;
  /** `shouldNotify` is the value last passed to `setEnabled`. */
  onMessage: (
    handler: (message: PushMessage, shouldNotify: boolean) => void,
  ) => Unsubscribe;
  setEnabled: (isEnabled: boolean) => void;
}

export interface NotificationTarget {
  /** `new_order` plays the staff sound. */
  channel: 'order_status' | 'new_order';
  /** Undefined for an outage alert. */
  orderId?: string;
}

export interface LocalNotification extends NotificationTarget {
  /** A notification with the same `id` is replaced, and sounds again. */
  id: string;
  title: string;
  body: string;
}

export interface NotificationService {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  scheduleNotification: (
    notification: LocalNotification,
    timestampMs: number,
  ) => Promise<void>;
  /** Removes a shown or scheduled notification. */
  cancelNotification: (id: string) => Promise<void>;
  cancelAllNotifications: () => Promise<void>;
  /** Also reports the notification that launched the app. */
  onPress: (handler: (target: NotificationTarget) => void) => Unsubscribe;
}

export interface CrashReportService {
  setEnabled: (isEnabled: boolean) => Promise<void>;
  /** Does nothing while reports are disabled. */
  recordError: (error: Error) => void;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationService {
  /** Asks for permission if needed. Resolves to null when it is denied or no position is found. */
  getPosition: () => Promise<Coordinates | null>;
}

/** A value that `FormData.append` sends as a file. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

export interface PickedImage {
  file: UploadFile;
  byteCount?: number;
}

export interface ImagePickerService {
  /** Resolves to null when the picker was dismissed. */
  pickImage: () => Promise<PickedImage | null>;
}

export interface KeepAwakeService {
  setEnabled: (isEnabled: boolean) => Promise<void>;
}

export interface MapMarker extends Coordinates {
  id: string;
  title: string;
}

export interface BranchMapProps {
  markers: MapMarker[];
  selectedId: string | null;
  onSelect: (id: string) => void;
}

export interface PaymentWebViewProps {
  url: string;
  /** Called before each navigation, possibly twice for one URL. Returning false blocks it. */
  onNavigate: (url: string) => boolean;
  onLoad: () => void;
  onError: () => void;
}
