export const recovery = {
  startErrors: {
    unreadable: {
      title: "Your saved work can't be opened",
      message: 'Nothing has been deleted. Unlock or restart your phone, then try again.',
    },
    newer_version: {
      title: 'Update Tallywalk',
      message:
        "Your work was saved by a newer version of the app. It is safe, and opens once you update. Don't uninstall the app: that deletes unsent work.",
    },
    migration_failed: {
      title: "This update couldn't open your work",
      message:
        "Your work is still on this phone. Tell your admin, and install the next update. Don't uninstall the app: that deletes unsent work.",
    },
    storage_full: {
      title: 'This phone is full',
      message: 'Your work is safe. Delete some videos or other apps, then try again.',
    },
    unexpected: {
      title: 'Something went wrong',
      message:
        "Nothing has been deleted. Try again, and tell your admin if it keeps happening. Don't uninstall the app: that deletes unsent work.",
    },
  },
  crashTitle: 'Something went wrong',
  crashMessage: 'Your drafts and unsent work are still on this phone. Restart to carry on.',
  restart: 'Restart',
  retryFailed: "It still can't be opened.",
  signOutMessage:
    'Any unsent work stays on this phone. Nobody gets it until you sign in here again.',
  reset: 'Reset the app',
  resetTitle: "Delete what can't be opened?",
  resetMessage:
    "That may be all of your drafts, and anything not yet sent. This can't be undone. Work that has synced stays on the server.",
  confirmReset: 'Delete and reset',
  resetFailed: "The app couldn't be reset. Restart your phone and try again.",
} as const;
