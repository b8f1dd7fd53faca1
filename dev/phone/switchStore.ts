import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_SWITCHES, SWITCHES_STORAGE_KEY, type Switches } from './contract';

export type SwitchStore = StoreApi<Switches>;

function readSwitches(): Switches {
  const storedJson = localStorage.getItem(SWITCHES_STORAGE_KEY) ?? '{}';
  return { ...DEFAULT_SWITCHES, ...(JSON.parse(storedJson) as Partial<Switches>) };
}

/** The `storage` event carries a change from the frame's window to the app's iframe. */
export function createSwitchStore(): SwitchStore {
  const store = createStore(readSwitches);
  store.subscribe((switches) => {
    localStorage.setItem(SWITCHES_STORAGE_KEY, JSON.stringify(switches));
  });
  window.addEventListener('storage', () => store.setState(readSwitches()));
  return store;
}
