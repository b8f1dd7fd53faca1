// Names shared by the page and by the scripts that drive it from Node.

export const DEFAULT_SWITCHES = {
  airplaneMode: false,
  slowLink: false,
  isInBackground: false,
  cameraPermission: true,
  notificationPermission: true,
  largeText: false,
};

export type Switches = typeof DEFAULT_SWITCHES;

export const SWITCHES_STORAGE_KEY = 'tallywalk-switches';
export const SYSTEM_STORAGE_KEY = 'tallywalk-system';

export const DEVICE_DATABASE = { name: 'tallywalk-device', storeName: 'entries' };

/** Query parameter that overrides the server address. An empty value makes Sign-in ask for it. */
export const SERVER_URL_PARAMETER = 'server';
