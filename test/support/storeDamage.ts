import type { MemoryStore } from './memoryStorage';

/**
 * What MMKV 2.4 loads after a kill during its in-place compaction (`Core/MMKV_IO.cpp`): nothing, an
 * earlier state, or the entries that still decode. It reports no error. `extent` is from 0 to 1.
 */
export const STORE_DAMAGES = {
  emptyStore: ({ values }: MemoryStore, _extent: number) => values.clear(),

  rollBackStore({ values, undoLog = [] }: MemoryStore, extent: number) {
    const undoneWrites = undoLog.splice(Math.floor(undoLog.length * (1 - extent)));
    for (const [key, value] of undoneWrites.reverse()) {
      if (value === undefined) values.delete(key);
      else values.set(key, value);
    }
  },

  corruptStore({ values }: MemoryStore, extent: number) {
    const lostKeys = [...values.keys()].slice(0, Math.ceil(values.size * extent));
    for (const key of lostKeys) values.delete(key);
    values.set('\u0007\ufffdq', '\ufffd');
  },
};
