export const language = {
  label: 'Language',
  automatic: 'Same as this phone',
} as const;
