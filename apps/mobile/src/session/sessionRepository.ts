import { type Locale, localeSchema } from '@tallywalk/core';
import { z } from 'zod';
import { StorageError } from '../database/storageError';
import { createOperationQueue } from '../platform/operationQueue';
import type { SecretStorage } from '../platform/storage';

const SESSION_KEY = 'session';
const SERVER_URL_KEY = 'serverUrl';
const LOCALE_KEY = 'locale';

const storedSessionSchema = z.object({
  serverUrl: z.string(),
  orgId: z.string(),
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

export type SessionRepository = ReturnType<typeof createSessionRepository>;

function throwUnreadable(cause: unknown): never {
  throw new StorageError('unreadable', 'the stored session cannot be read', { cause });
}

/** Keeps the session in one secret, so its tokens and its user always change together. */
export function createSessionRepository(secrets: SecretStorage) {
  const runInSequence = createOperationQueue();

  async function readSession(): Promise<StoredSession | null> {
    const text = await secrets.getSecret(SESSION_KEY);
    return text === null ? null : storedSessionSchema.parse(JSON.parse(text));
  }

  const writeSession = (session: StoredSession) =>
    secrets.setSecret(SESSION_KEY, JSON.stringify(session));

  return {
    loadSession: () => runInSequence(readSession).catch(throwUnreadable),
    saveSession: (session: StoredSession) => runInSequence(() => writeSession(session)),
    deleteSession: () => runInSequence(() => secrets.deleteSecret(SESSION_KEY)),
    loadServerUrl: () => secrets.getSecret(SERVER_URL_KEY).catch(throwUnreadable),
    saveServerUrl: (serverUrl: string) => secrets.setSecret(SERVER_URL_KEY, serverUrl),
    loadLocale: () =>
      runInSequence(() => secrets.getSecret(LOCALE_KEY))
        .then((text) => localeSchema.parse(text))
        .catch(() => null),
    saveLocale: (locale: Locale | null) =>
      runInSequence(() =>
        locale ? secrets.setSecret(LOCALE_KEY, locale) : secrets.deleteSecret(LOCALE_KEY),
      ),

    /** Writes only if `previous` is still stored, so a late refresh cannot undo a sign-out. */
    replaceSession: (previous: StoredSession, next: StoredSession) =>
      runInSequence(async () => {
        if ((await readSession())?.refreshToken === previous.refreshToken) await writeSession(next);
      }),
  };
}
