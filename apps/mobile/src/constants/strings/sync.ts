import { type ErrorCode, HISTORY_FULL_MESSAGE } from '@tallywalk/core';
import type { SyncFailure } from '../../store/syncState';

export const SYNC_STRINGS = {
  title: 'Sync and settings',
  syncNow: 'Sync now',
  neverSynced: 'Not synced yet',
  tabs: 'Sync lists',
  pendingTab: 'Pending',
  historyTab: 'History',
  nothingPending: 'Nothing of yours is waiting to be sent.',
  noHistory: 'What you send will be listed here.',
  entity: { inspection: 'Inspection', workOrder: 'Work order' },
  retry: 'Retry',
  send: 'Send',
  omitPhotoMessage: "The photo that the server refused will be left out. You can't undo this.",
  onlyPhotos: 'This change has nothing else to send.',
  showDetails: 'Details',
  hideDetails: 'Hide details',
  keptOnPhone: 'It is safe on your phone.',
  account: 'Account',
  signOut: 'Sign out',
  staySignedIn: 'Stay signed in',
  signOutTitle: 'Sign out?',
  signOutMessage: "You'll need a connection to sign in again.",
  signOutFailed: "This phone couldn't sign you out. Try again.",
  formatPendingCount: (count: number) => `${count} pending`,
  formatLastSync: (time: string) => `Last sync ${time}`,
  formatLastError: (time: string) => `Last error, ${time}`,
  formatNextTry: (time: string) => `Next try at ${time}`,
  formatAttemptCount: (count: number) => `Tried ${count} times.`,
  formatPhotoProgress: (photoNumber: number, photoCount: number) =>
    `Sending photo ${photoNumber} of ${photoCount}`,
  formatMissingPhotos: (count: number) => `${count} photos are no longer on this phone.`,
  formatSendWithoutPhotos: (count: number) =>
    count > 1 ? 'Send without these photos' : 'Send without this photo',
  formatOmitPhotoTitle: (name: string) => `Send “${name}” without this photo?`,
};

export const FAILURE_STRINGS: Record<SyncFailure['kind'], string> = {
  network: "The server couldn't be reached.",
  timeout: "The server didn't answer in time.",
  invalid_reply:
    "The server's answer didn't get through. If you're on Wi-Fi, it may need you to sign in.",
  server_error: 'The server is having trouble.',
  refused: "The server didn't accept this. Show your admin the details.",
  unauthenticated: 'Your sign-in has expired.',
  photo_file_missing: 'A photo is no longer on this phone.',
  storage: 'This phone is full. Free up some space.',
  unexpected:
    'Something went wrong in the app. If it keeps happening, show your admin the details.',
};

export const REFUSAL_STRINGS: Partial<Record<string, string>> = {
  forbidden: "Your role doesn't allow this any more. Ask your admin, then retry.",
  user_inactive: 'Your account is deactivated. Ask your admin.',
  conflict: 'The server already has a different version of this.',
  unknown_reference:
    "The server doesn't know its site, area, template or assignee. Ask your admin.",
  invalid_transition:
    'The server is missing an earlier status change. This one is sent again when that arrives.',
  history_full: HISTORY_FULL_MESSAGE,
  payload_too_large: "It's too large for the server. Ask your admin, then retry.",
  unsupported_media_type: "The server couldn't read one of its photos.",
} satisfies Partial<Record<ErrorCode, string>>;
