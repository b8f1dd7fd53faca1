export const diagnostics = {
  summary: 'The app’s version and recent errors, for your admin. No names, notes or photos.',
  share: 'Share diagnostics',
  shareFailed: 'Sharing didn’t start. Try again.',
} as const;
