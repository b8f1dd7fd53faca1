import type { Camera } from './camera';
import type { HttpTransport } from './network';
import type { Notifications } from './notifications';
import type { DocumentFiles, KeyValueStorage, SecretStorage } from './storage';
import type { BackgroundTask, Clock, ErrorLog, Haptics, Links, SystemFlag } from './system';

/** Everything that the app needs from the device. The entry point creates it. */
export interface PlatformAdapters {
  /** The installed release, such as `2.0.0`. */
  appVersion: string;
  /** The operating system and its version, for diagnostics. */
  systemName: string;
  keyValueStorage: KeyValueStorage;
  secretStorage: SecretStorage;
  documentFiles: DocumentFiles;
  httpTransport: HttpTransport;
  /** A hint only: the system can report `false` while the server is reachable. */
  isConnected: SystemFlag;
  isForeground: SystemFlag;
  camera: Camera;
  haptics: Haptics;
  clock: Clock;
  errorLog: ErrorLog;
  backgroundTask: BackgroundTask;
  notifications: Notifications;
  links: Links;
  /** Opens the system's share sheet. */
  shareText(text: string): Promise<void>;
  /** The BCP 47 tags of the device's languages, most preferred first. */
  getLanguageTags(): readonly string[];
  getRandomBytes(byteCount: number): Uint8Array;
}

export interface BuildSettings {
  /** `null` makes Sign-in ask for the server address. */
  serverUrl: string | null;
  /** `false` in a release build, which accepts `https:` only. */
  allowsCleartext: boolean;
}
