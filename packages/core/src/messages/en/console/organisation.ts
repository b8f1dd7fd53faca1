export const organisation = {
  nameHint: 'Shown in the phone app, and on e-mails and PDFs',
  timeZone: {
    label: 'Time zone',
    hint: 'Decides which day an inspection counts for. Type your country, then choose a city that has the same time as you',
    noMatches: 'No zone has that name. This browser uses',
    useBrowserZone: 'Use this browser’s time zone, {{timeZone}}',
  },
} as const;
