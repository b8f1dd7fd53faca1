import type { SyncFailure } from '../../database/syncItem';
import type { ActionResult } from './actionResult';

export type { SyncFailure };

export interface PendingRecord {
  /** The inspection's or the work order's id. */
  id: string;
  entity: 'inspection' | 'workOrder';
  /** The area's name, or the order's title. */
  name: string;
  createdAt: string;
  /** `waiting` is a backoff. `flagged` is still retried unless `nextAttemptAt` is `null`. */
  status: 'queued' | 'sending' | 'waiting' | 'flagged';
  photoCount: number;
  uploadedPhotoCount: number;
  attempts: number;
  nextAttemptAt: string | null;
  lastError: SyncFailure | null;
  /** The server refused it, so `discardRecord` is allowed. */
  canDiscard: boolean;
  /** A photo's file is gone or was refused, so `sendWithoutFailedPhotos` is allowed. */
  canOmitPhotos: boolean;
}

export interface SentRecord {
  /** Unique in the list: an order has one entry for each write. */
  key: string;
  id: string;
  entity: PendingRecord['entity'];
  name: string;
  sentAt: string;
}

export interface SyncState {
  /** Inspections and work orders with anything unsent. Photos and drafts do not count. */
  pendingCount: number;
  flaggedCount: number;
  isSyncing: boolean;
  /** The server is unreachable: show the banner. */
  isOffline: boolean;
  lastSyncAt: string | null;
  /** Cleared by a run that leaves nothing failed. */
  lastError: (SyncFailure & { at: string }) | null;
  /** Oldest first. */
  getPendingRecords: () => readonly PendingRecord[];
  /** The last 50 sent, newest first. */
  getHistory: () => readonly SentRecord[];
  /** Always tries, and skips every backoff. Resolves when the run has ended. */
  syncNow: () => Promise<void>;
  retryRecord: (recordId: string) => Promise<void>;
  /** Deletes the refused item. Call it only after a confirmation that names it. */
  discardRecord: (recordId: string) => ActionResult<'not_allowed' | 'storage_failed'>;
  sendWithoutFailedPhotos: (recordId: string) => ActionResult<'not_allowed' | 'storage_failed'>;
}
