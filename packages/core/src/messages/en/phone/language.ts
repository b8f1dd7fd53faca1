export const language = {
  label: 'Language',
  automatic: 'Same as this phone',
  automaticHint: 'Choose a language to get your e-mails in it too.',
  chosenHint: 'Your e-mails follow this choice once it has synced.',
} as const;
