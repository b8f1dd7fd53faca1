import attempt from 'lodash/attempt.js';
import { deleteCache, getPartitionId } from '../database/partition';
import type { PlatformAdapters } from '../platform/adapters';
import { saveWorkLocations } from '../services/sync/workLocations';
import type { StoredSession } from '../session/sessionRepository';
import { revokeSession } from '../session/signIn';
import type { UserSession } from '../session/userSession';
import type { UserStores } from './sessionState';
import { getUnsentWork } from './unsentWork';

/** Revokes the tokens and deletes the cache. The partition need not be open. */
export function releaseSession(adapters: PlatformAdapters, session: StoredSession): void {
  revokeSession(adapters, session);
  // A cache that cannot be deleted stays encrypted, and the user's next sign-in replaces it.
  attempt(deleteCache, adapters, session);
}

/** Closes and releases `userSession`, and returns the work that it leaves on the phone. */
export function endUserSession(
  adapters: PlatformAdapters,
  userSession: UserSession,
  userStores: UserStores,
) {
  const session = userSession.tokens.getSession();
  const unsentWork = getUnsentWork(userStores);
  const indexEntry = {
    partitionId: getPartitionId(session),
    userName: userStores.setup.getState().currentUser.name,
    draftCount: unsentWork.draftCount,
    pendingCount: unsentWork.pendingCount,
  };
  // A failure costs only the names of sites that the user loses before their next sign-in.
  attempt(saveWorkLocations, userSession);
  userSession.closeSession();
  releaseSession(adapters, session);
  return { unsentWork, indexEntry };
}
