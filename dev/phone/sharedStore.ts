import { createStore, type StoreApi } from 'zustand/vanilla';

/** A store in localStorage. The `storage` event carries a change between the frame and its iframe. */
export function createSharedStore<State extends object>(
  storageKey: string,
  defaultState: State,
): StoreApi<State> {
  const readState = (): State => ({
    ...defaultState,
    ...(JSON.parse(localStorage.getItem(storageKey) ?? '{}') as Partial<State>),
  });
  const store = createStore(readState);
  let isReading = false;
  store.subscribe((state) => {
    if (!isReading) localStorage.setItem(storageKey, JSON.stringify(state));
    isReading = false;
  });
  window.addEventListener('storage', ({ key }) => {
    if (key !== storageKey) return;
    // Writing this state back could overwrite the other window's next change.
    isReading = true;
    store.setState(readState());
  });
  return store;
}
