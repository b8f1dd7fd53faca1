export const requestPages = {
  emailHint: 'We send you one e-mail, when it is fixed.',
  forStaff: 'For staff:',
  staffOnly: 'This label is for the staff who inspect this area.',
  installApp: 'If that is you, install the Tallywalk app and scan it again.',
  notSent: 'Not sent yet',
  failures: {
    invalid: 'Correct what is marked below. If you chose a photo, choose it again.',
    rateLimited:
      'We have had too many requests. Try again in {{duration}}, or tell the building’s staff.',
    notAccepted: 'This label takes no requests. Please tell the building’s staff.',
    other: 'Something went wrong. Send it again. If you chose a photo, choose it again first.',
  },
  explanations: {
    received: 'Thank you. It has gone to the person who looks after this site.',
    being_fixed: 'Work on it has started.',
    fixed: 'The work is done. Thank you for telling us.',
    cancelled:
      'No work will be done for this request. If the problem is still there, tell the building’s staff.',
  },
  photo: 'After the work, photo {{photoNumber}}',
  sentText: 'What you told us',
  keepLink: 'Keep this link to follow it',
  footer:
    'Only people with this link can see this page. It works until {{dayCount}} days after the work ends.',
  messages: {
    unknownLabel: {
      title: 'This label is not in use',
      advice:
        'It may have been replaced. If something needs attention, please tell the building’s staff.',
    },
    unknownLink: {
      title: 'This link doesn’t open a request',
      advice: 'It may have expired. If you copied it, check that you have all of it.',
    },
    unavailable: {
      title: 'We can’t open this page just now',
      advice: 'Go back, and try again in a minute.',
    },
  },
} as const;
