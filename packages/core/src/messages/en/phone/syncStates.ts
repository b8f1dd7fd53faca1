export const syncStates = {
  labels: {
    waiting_for_signal: 'Waiting for a signal',
    waiting_for_server: 'Waiting for the server',
    waiting_for_sign_in: 'Sign-in needed',
    waiting_for_retry: 'Waiting to try again',
    queued: 'Sending soon',
    sending: 'Sending',
    refused: "Couldn't be sent",
    sent: 'Synced',
  },
  advice: {
    waiting_for_signal: 'Saved on this phone. Open the app when you have a signal.',
    waiting_for_server: 'Saved on this phone. The app keeps trying the server while it is open.',
    waiting_for_sign_in: 'Saved on this phone. Your sign-in has expired.',
    waiting_for_retry: 'Saved on this phone, which had a problem sending. The app will try again.',
    refused: "Saved on this phone. It can't be sent until a problem is solved.",
  },
  recordTitle: 'Nobody is told until it is sent',
  changesTitle: 'Nobody is told until your changes are sent',
  seeWhy: 'See why',
  connection: {
    offline: {
      short: "You're offline",
      full: "You're offline. Your work is saved on this phone.",
    },
    unreachable: {
      short: "Can't reach the server",
      full: "Can't reach the server. Your work is saved.",
    },
  },
} as const;
