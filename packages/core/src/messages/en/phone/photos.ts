import { saveErrors } from './saveErrors';

export const photos = {
  addPhoto: 'Add photo',
  addingPhoto: 'Adding your photo',
  permissionTitle: 'Camera',
  permissionDenied: 'Camera access is off; enable it in settings',
  openSettings: 'Open settings',
  notNow: 'Not now',
  captureInterrupted: 'The camera was interrupted, and no photo was added. Try again.',
  remove: 'Remove',
  removePhoto: 'Remove photo',
  removeTitle: 'Remove this photo?',
  previous: 'Previous photo',
  next: 'Next photo',
  before_one: 'Before: {{count}} photo',
  before_other: 'Before: {{count}} photos',
  after_one: 'After: {{count}} photo',
  after_other: 'After: {{count}} photos',
  position: 'Photo {{photoNumber}} of {{photoCount}}',
  photoCount_one: '{{count}} photo',
  photoCount_other: '{{count}} photos',
  captureErrors: {
    camera_failed: "The camera didn't open. Try again.",
    photo_limit: 'You can add up to {{maxCount}} photos here.',
    order_not_updated:
      "The photo is saved with this item, but couldn't be added to its work order.",
    ...saveErrors,
  },
  loadErrors: {
    offline: "This photo isn't on your phone yet. Open it when you have a signal.",
    unreachable: "This photo isn't on your phone yet, and the server isn't answering.",
    storage_full: 'This phone is full. Free up some space to see this photo.',
    unexpected: 'Something went wrong while opening this photo.',
    needs_sign_in: 'Sign in again to see this photo.',
    unavailable: 'This photo is no longer available.',
  },
} as const;
