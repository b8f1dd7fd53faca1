export const notifications = {
  channelName: 'Work orders and unsent work',
  assigned: 'Assigned to you: {{title}}',
  dueSoon: 'Due soon: {{title}}',
  overdue: 'Overdue: {{title}}',
  unsent: {
    title: 'Your work has not been sent',
    oneRecord: '{{name}} is still on this phone. Open Tallywalk where there is a signal.',
    severalRecords_one:
      '{{name}} and 1 more are still on this phone. Open Tallywalk where there is a signal.',
    severalRecords_other:
      '{{name}} and {{count}} more are still on this phone. Open Tallywalk where there is a signal.',
  },
  refused: {
    title: 'Your work needs attention',
    oneRecord: '{{name}} could not be sent. Open Tallywalk to see why.',
    severalRecords_one: '{{name}} and 1 more could not be sent. Open Tallywalk to see why.',
    severalRecords_other:
      '{{name}} and {{count}} more could not be sent. Open Tallywalk to see why.',
  },
  prompt: {
    unsentWork: 'Get a reminder if your work is still unsent after an hour?',
    workOrders: 'Get a notification when a work order is assigned to you, or is nearly due?',
  },
  turnOn: 'Turn on',
  notNow: 'Not now',
  permissions: {
    granted: 'Notifications are on',
    requestable: 'Turn on notifications',
    blocked: 'Turn on notifications in settings',
  },
  summary: 'For unsent work, and for your new and nearly due work orders.',
} as const;
