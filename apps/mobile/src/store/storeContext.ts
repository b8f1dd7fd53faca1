import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { classifyDeviceError, type DeviceErrorCode } from '../services/deviceErrors';
import type { UserSession } from '../session/userSession';

export interface StoreContext extends UserSession {
  /** Brings every derived store up to date with the stored data. */
  refreshStores: () => void;
  onRefresh: (listener: () => void) => void;
}

/** Returns a getter that calls `computeValue` again only when a dependency has changed. */
export function memoiseByDependencies<Value>(
  getDependencies: () => unknown[],
  computeValue: () => Value,
): () => Value {
  let memo: { dependencies: unknown[]; value: Value } | undefined;
  return () => {
    const dependencies = getDependencies();
    if (!memo || !shallow(memo.dependencies, dependencies)) {
      memo = { dependencies, value: computeValue() };
    }
    return memo.value;
  };
}

/** Creates a store whose state is a function of the stored data, and notifies only on a change. */
export function createDerivedStore<State extends object>(
  context: StoreContext,
  deriveState: () => State,
): StoreApi<State> {
  const store = createStore<State>(deriveState);
  context.onRefresh(() => {
    const state = deriveState();
    if (!shallow(state, store.getState())) store.setState(state);
  });
  return store;
}

/** Runs a write that no derived store shows. Returns the cause of its failure, or `null`. */
export function tryWrite(
  { adapters }: StoreContext,
  writeData: () => void,
): DeviceErrorCode | null {
  try {
    writeData();
    return null;
  } catch (error) {
    return classifyDeviceError(adapters, error);
  }
}

/** Runs an action that writes to the storage, and refreshes the stores whatever it wrote. */
export function runWrite<Result extends { ok: boolean }>(
  context: StoreContext,
  writeData: () => Result,
): Result | { ok: false; errorCode: DeviceErrorCode } {
  try {
    return writeData();
  } catch (error) {
    return { ok: false, errorCode: classifyDeviceError(context.adapters, error) };
  } finally {
    context.refreshStores();
  }
}
