const LOCK_NAME = 'tallywalk-phone';

/**
 * Each tab keeps its own copy of the stored data in memory, so two would overwrite each other.
 * Resolves once this is the only tab that runs the app.
 */
export async function acquireTabLock(): Promise<void> {
  const notice = document.createElement('p');
  notice.textContent =
    'This phone is open in another tab. Close that tab, or use a private window for a second phone.';
  if ((await navigator.locks.query()).held?.length) document.body.prepend(notice);
  await new Promise((resolve) => {
    // The callback's promise never settles, so the lock is held until the page closes.
    void navigator.locks.request(LOCK_NAME, () => new Promise(() => resolve(undefined)));
  });
  notice.remove();
}
