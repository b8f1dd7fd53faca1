import type { SyncItem } from '../database/syncItem';
import { isRefused } from '../services/sync/retryPolicy';
import type { StoreContext } from './storeContext';
import type { Connection, UnsentState } from './syncState';

export function getConnection({ engine, adapters }: StoreContext): Connection {
  if (engine.getStatus().isReachable) return 'online';
  return adapters.isConnected.getValue() ? 'unreachable' : 'offline';
}

/**
 * Derives a record's state from `head`, its oldest queued item. Causes that need the user take
 * precedence, because a connection alone would not send the record.
 */
export function getUnsentState(context: StoreContext, head: SyncItem): UnsentState {
  const { engine, tokens } = context;
  if (isRefused(head)) return 'refused';
  if (!tokens.hasTokens()) return 'waiting_for_sign_in';
  const connection = getConnection(context);
  if (connection === 'offline') return 'waiting_for_signal';
  if (connection === 'unreachable') return 'waiting_for_server';
  if (engine.getStatus().sendingItemId === head.id) return 'sending';
  if (engine.getBackoffEndMs(head.id) === null) return 'queued';
  const isDeviceError = head.lastError?.kind === 'storage' || head.lastError?.kind === 'unexpected';
  return isDeviceError ? 'waiting_for_retry' : 'waiting_for_server';
}
