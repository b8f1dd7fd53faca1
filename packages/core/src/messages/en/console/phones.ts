export const phones = {
  header: 'Phone',
  lastSync: 'Synced {{time}}',
  version: 'App {{version}}',
  silent: 'Not syncing',
  unsent_one: '{{count, number}} unsent',
  unsent_other: '{{count, number}} unsent',
} as const;
