export const requests = {
  title: 'Request #{{number}}',
  send: 'Send request',
  sentAt: 'Sent {{time}}',
  afterPhotos: 'After the work',
  fields: {
    description: 'What needs attention?',
    photo: 'Photo (optional)',
    name: 'Your name (optional)',
    email: 'Your e-mail (optional)',
  },
  statuses: {
    received: 'Received',
    cancelled: 'Cancelled',
  },
  unnamedRequester: 'Someone in the building',
  requestedBy: 'Requested by {{name}}',
  requestedUnnamed: 'Requested from the door label',
  descriptionRequired: 'Say what needs attention',
  photoTooLarge: 'This photo is too large. Choose a smaller one, or send none.',
  photoUnreadable: 'We can’t read this file. Choose a JPEG, PNG or WebP photo, or send none.',
  assigneeRequired: 'Choose who gets this site’s requests',
} as const;
