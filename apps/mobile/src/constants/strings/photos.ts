import type { LoadErrorCode } from '../../store/photosState';

export const PHOTO_STRINGS = {
  addPhoto: 'Add photo',
  addingPhoto: 'Adding your photo',
  permissionTitle: 'Camera',
  permissionDenied: 'Camera access is off; enable it in settings',
  openSettings: 'Open settings',
  notNow: 'Not now',
  cameraFailed: "The camera didn't open. Try again.",
  captureInterrupted: 'The camera was interrupted, and no photo was added. Try again.',
  remove: 'Remove',
  removePhoto: 'Remove photo',
  removeTitle: 'Remove this photo?',
  previous: 'Previous photo',
  next: 'Next photo',
  formatLimit: (photoCount: number) => `You can add up to ${photoCount} photos here.`,
  formatPosition: (index: number, photoCount: number) => `Photo ${index + 1} of ${photoCount}`,
  loadErrors: {
    offline: "This photo isn't on your phone yet. Open it when you have a signal.",
    unreachable: "This photo isn't on your phone yet, and the server isn't answering.",
    storage_full: 'This phone is full. Free up some space to see this photo.',
    unexpected: 'Something went wrong while opening this photo.',
    needs_sign_in: 'Sign in again to see this photo.',
    unavailable: 'This photo is no longer available.',
  } satisfies Record<LoadErrorCode, string>,
};
