export const organisation = {
  nameHint: 'Shown in the phone app, and on e-mails and PDFs',
  timeZone: {
    label: 'Time zone',
    hint: 'Decides which day an inspection counts for. Type your country, then choose a city that has the same time as you',
    noMatches: 'No zone has that name. This browser uses',
    useBrowserZone: 'Use this browser’s time zone, {{timeZone}}',
  },
  region: 'Region',
  regions: {
    'en-GB': {
      name: 'English (United Kingdom)',
      description:
        'Day first, 24-hour clock and A4 paper. E-mails are in English unless their reader has chosen a language.',
    },
    'en-US': {
      name: 'English (United States)',
      description:
        'Month first, 12-hour clock and Letter paper. E-mails are in English unless their reader has chosen a language.',
    },
    es: {
      name: 'Spanish',
      description:
        'Day first, 24-hour clock and A4 paper. E-mails are in Spanish unless their reader has chosen a language.',
    },
  },
} as const;
