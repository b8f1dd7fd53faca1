import type { Locale, PreferencesBody } from '@tallywalk/core';
import type { DeviceErrorCode } from '../services/deviceErrors';
import type { UserSession } from '../session/userSession';
import type { ActionResult } from './actionResult';
import { runWrite, type StoreContext } from './storeContext';

/** Takes effect at once, also offline, and reaches the server at the next sync. */
export type SavePreferences = (changes: PreferencesBody) => ActionResult<DeviceErrorCode>;

/** An unsent choice takes precedence over the server's copy. `null` follows the device. */
export function getChosenLocale({ work, getAccount }: UserSession): Locale | null {
  return { ...getAccount().user, ...work.pendingPreferences.getValue() }.locale ?? null;
}

export function createSavePreferences(context: StoreContext): SavePreferences {
  const { pendingPreferences } = context.work;
  return (changes) =>
    runWrite(context, () => {
      pendingPreferences.setValue({ ...pendingPreferences.getValue(), ...changes });
      context.reportStatus();
      void context.engine.requestRun();
      return { ok: true };
    });
}
