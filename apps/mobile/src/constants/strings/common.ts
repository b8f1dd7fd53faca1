export const COMMON_STRINGS = {
  appName: 'Tallywalk',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  discard: 'Discard',
  dismiss: 'Dismiss',
  keepEditing: 'Keep editing',
  loading: 'Loading',
  tryAgain: 'Try again',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  sessionExpired: 'Sign in again to sync',
  deactivated: 'Your account was deactivated. You will be signed out once your work is sent.',
  notDownloaded: 'Nothing here so far. This phone has more to download.',
  notSaved: 'Not saved',
  formatShowMore: (hiddenCount: number) => `Show ${hiddenCount} more`,
};

export const SAVE_ERROR_STRINGS = {
  storage_full: "That wasn't saved. Free up some space on this phone and try again.",
  unexpected: "That wasn't saved, because something went wrong in the app. Try again.",
};

/** Joins the non-empty `parts` into one secondary line: `North Clinic · Today 09:31`. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
