export const appLinks = {
  title: 'Continue in the phone app',
  workOrderHint: 'Not on your phone? You’ll find this one in the app, under Work orders.',
  installHint: 'If nothing opens, ask your admin for the Tallywalk app.',
} as const;
