/** The request header in which the phone app sends its release, such as `2.0.0`. */
export const APP_VERSION_HEADER = 'tallywalk-app-version';

/** Raise it when an older app would misread the sync replies, not merely skip a record of them. */
export const MIN_APP_VERSION = '2.0.0';

export function isSupportedAppVersion(version: string): boolean {
  return version.localeCompare(MIN_APP_VERSION, 'en', { numeric: true }) >= 0;
}
