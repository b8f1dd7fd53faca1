export const RECOVERY_STRINGS = {
  crashTitle: 'Something went wrong',
  crashMessage: 'Your drafts and unsent work are still on this phone. Restart to carry on.',
  restart: 'Restart',
  unreadableTitle: "Your saved work can't be opened",
  unreadableMessage:
    'Nothing has been deleted. Unlock or restart your phone, check that it has free space, then try again.',
  retryFailed: "It still can't be opened.",
  reset: 'Reset the app',
  resetTitle: 'Delete the saved work?',
  resetMessage:
    "Drafts and anything not yet sent will be deleted from this phone. This can't be undone. Work that has synced stays on the server.",
  confirmReset: 'Delete and reset',
  resetFailed: "The app couldn't be reset. Restart your phone and try again.",
};
