import type { SyncContext } from './syncContext';

/** Sends the preferences that the user changed on this phone. A failure leaves them pending. */
export async function pushPreferences({ api, work }: SyncContext): Promise<void> {
  const preferences = work.pendingPreferences.getValue();
  if (!preferences) return;
  await api.putPreferences(preferences);
  // Only the sent fields are applied, because the pull compares the others to detect a change of role.
  const account = work.account.getValue();
  if (account) work.account.setValue({ ...account, user: { ...account.user, ...preferences } });
  // A change made while the request was in flight stays pending.
  if (work.pendingPreferences.getValue() === preferences) work.pendingPreferences.setValue(null);
}
