export const preferencesPage = {
  header: 'Your e-mails',
  title: 'Choose what you get',
  sites: 'Your choice applies at every site that has you on its list.',
  noSites: 'On no site’s list at present. Your choice applies if you are added to one.',
  scores: 'Inspection scores',
  unchanged: 'As now, different for each site',
  review: {
    legend: 'Monthly review',
    on: {
      label: 'Send me the monthly review',
      hint: 'A PDF on the third of each month.',
    },
    declined: {
      label: 'Allow the monthly review',
      hint: 'You turned it off. Allow it here, then ask {{organisationName}} to turn it on.',
    },
  },
  language: 'Language',
  save: 'Save',
  saved: 'Saved. Your choice applies from now on.',
  unsubscribe: {
    title: 'Stop all of these e-mails?',
    text: '{{organisationName}} will send you no scores, summaries or reviews, not even for a critical failure.',
    button: 'Unsubscribe',
  },
  unsubscribed: {
    title: 'You are unsubscribed',
    text: '{{organisationName}} will send you no more scores, summaries or reviews. Only you can undo this.',
  },
  errors: {
    notFound: {
      title: "This link doesn't work",
      advice:
        'If you copied it, check that you have all of it. Otherwise, use the link at the end of your latest e-mail.',
    },
    invalid: {
      title: 'Nothing was changed',
      advice: 'Open the link in your e-mail again, and choose on that page.',
    },
    unavailable: {
      title: "We can't do that just now",
      advice: 'Nothing was changed. Try again in a minute.',
    },
  },
} as const;
