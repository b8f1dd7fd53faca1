export const status = {
  loading: 'Loading',
  sessionExpired: 'Sign in again to sync',
  deactivated: 'Your account was deactivated. You will be signed out once your work is sent.',
  notDownloaded: 'Nothing here so far. This phone has more to download.',
  notSaved: 'Not saved',
} as const;
