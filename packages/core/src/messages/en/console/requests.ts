export const requests = {
  listTitle: 'Sent by you',
  add: 'New request',
  area: 'Area (optional)',
  choosePhoto: 'Choose a photo',
  removePhoto: 'Remove the photo',
  sent: 'Request #{{number}} sent',
  notAccepted: 'Requests are turned off for this site.',
  rateLimited: 'You have reached the limit on requests. Try again later.',
  empty: {
    title: 'No requests yet',
    description: 'Tell us what needs attention, and follow it here until it is fixed.',
  },
} as const;
