import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { getFailure } from '../services/api/syncError';
import type { UserSession } from '../session/userSession';
import type { ActionResult, LoadErrorCode } from './state';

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

/** Runs an action that writes to the storage, and refreshes the stores whatever it wrote. */
export function runWrite<Result extends { ok: boolean }>(
  context: StoreContext,
  writeData: () => Result,
): Result | { ok: false; errorCode: 'storage_failed' } {
  try {
    return writeData();
  } catch {
    return { ok: false, errorCode: 'storage_failed' };
  } finally {
    context.refreshStores();
  }
}

export function getLoadFailure(error: unknown): ActionResult<LoadErrorCode, never> {
  const { kind } = getFailure(error);
  if (kind === 'unauthenticated') return { ok: false, errorCode: 'needs_sign_in' };
  const isUnavailable = kind === 'refused' || kind === 'storage';
  return { ok: false, errorCode: isUnavailable ? 'unavailable' : 'unreachable' };
}

/** Keeps the first message for each field. */
export function getInputFailure(error: z.ZodError) {
  const fieldErrors: Record<string, string> = {};
  for (const { path, message } of error.issues) fieldErrors[String(path[0])] ??= message;
  return { ok: false, errorCode: 'invalid_input', fieldErrors } as const;
}
