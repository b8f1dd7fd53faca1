export const device = {
  heading: 'This phone',
  backgroundSync: 'When you leave the app',
  backgroundSyncOn: {
    android: 'It syncs every 15 minutes at best, and less often while the phone saves battery.',
    ios: 'It syncs only when your iPhone allows, which can take hours. To be sure, open the app.',
  },
} as const;
