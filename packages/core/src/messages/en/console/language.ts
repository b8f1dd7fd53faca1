export const language = {
  label: 'Language',
  automatic: 'Same as this browser',
} as const;
