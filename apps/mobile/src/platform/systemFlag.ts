import { createStore } from 'zustand/vanilla';
import type { SystemFlag } from './system';

/** `connectSource` may report the same value repeatedly; listeners see changes only. */
export function createSystemFlag(
  initialValue: boolean,
  connectSource: (setValue: (value: boolean) => void) => void,
): SystemFlag {
  const store = createStore<boolean>(() => initialValue);
  connectSource((value) => store.setState(value));
  return {
    getValue: store.getState,
    subscribe: (listener) => store.subscribe((value) => listener(value)),
  };
}
