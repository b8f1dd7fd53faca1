export const doorLabels = {
  title: 'Door labels {{siteName}}',
  prompt: 'Scan to report a problem',
} as const;
