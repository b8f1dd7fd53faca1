export const language = {
  label: 'Language',
  automatic: 'Same as this browser',
  downloadFailed: 'Your language couldn’t be downloaded.',
} as const;
