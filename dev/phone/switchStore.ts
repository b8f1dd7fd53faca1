import { DEFAULT_SWITCHES, SWITCHES_STORAGE_KEY } from './contract';
import { createSharedStore } from './sharedStore';

export type SwitchStore = ReturnType<typeof createSwitchStore>;

export function createSwitchStore() {
  return createSharedStore(SWITCHES_STORAGE_KEY, DEFAULT_SWITCHES);
}
