import type { EditableWorkOrderField, WorkOrderStatus } from '@tallywalk/core';
import type { SyncFailure } from '../database/syncItem';
import type { DeviceErrorCode } from '../services/deviceErrors';
import type { ActionResult } from './actionResult';

export type { SyncFailure };

/** `offline`: the phone has no network. `unreachable`: it has one, and the server does not answer. */
export type Connection = 'online' | 'offline' | 'unreachable';

/** What must happen next for a record to reach the server. */
export type UnsentState =
  | 'waiting_for_signal'
  | 'waiting_for_server'
  | 'waiting_for_sign_in'
  /** In a backoff after an error on the phone itself, such as a full disk. */
  | 'waiting_for_retry'
  | 'queued'
  | 'sending'
  /** Not retried until the user acts, or a write that it depends on arrives. */
  | 'refused';

export type RecordSyncState = UnsentState | 'sent';

/** One queued write of a work order. */
export interface PendingChange {
  itemId: string;
  isCreation: boolean;
  toStatus: WorkOrderStatus | null;
  editedFields: EditableWorkOrderField[];
  note: string;
  photoCount: number;
}

export interface UnsentWork {
  entries: {
    id: string;
    type: PendingRecord['entity'] | 'draft' | 'unsavedDraft' | 'formDraft';
    name: string;
  }[];
  pendingCount: number;
  draftCount: number;
}

export interface PendingRecord {
  /** The inspection's or the work order's id. */
  id: string;
  entity: 'inspection' | 'workOrder';
  /** The area's name, or the order's number and title. */
  name: string;
  createdAt: string;
  /** The id of the record's oldest queued item, which its other fields describe. */
  headItemId: string;
  state: UnsentState;
  /** Refused, or failed 5 times. Only a refused record is no longer retried. */
  isFlagged: boolean;
  photoCount: number;
  uploadedPhotoCount: number;
  attempts: number;
  nextAttemptAt: string | null;
  lastError: SyncFailure | null;
  /** A photo is missing or was refused, and the write has other content to send. */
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
  /** The server sends this release nothing. Capture and uploads go on. */
  needsUpdate: boolean;
  /** The phone lacks records that only a later release can read. */
  hasSkippedRecords: boolean;
  connection: Connection;
  /** `false` from a sign-in or a rebuild of the cache until the first complete pull. */
  isDownloadComplete: boolean;
  lastSyncAt: string | null;
  /** Cleared by a run that leaves nothing failed. */
  lastError: (SyncFailure & { at: string }) | null;
  /** The one source of what screens say about an inspection or a work order. Usable in a selector. */
  getRecordState: (recordId: string) => RecordSyncState;
  /** A work order's queued writes, oldest first. Empty for an inspection. */
  getPendingChanges: (recordId: string) => PendingChange[];
  /** Oldest first. */
  getPendingRecords: () => readonly PendingRecord[];
  /** The last 50 sent, newest first. */
  getHistory: () => readonly SentRecord[];
  /** Always tries, and skips every backoff. Resolves when the run has ended. */
  syncNow: () => Promise<void>;
  retryRecord: (recordId: string) => Promise<void>;
  /** Deletes the refused item, and with a work order's creation its later writes. Confirm first. */
  discardRecord: (recordId: string) => ActionResult<'not_allowed' | DeviceErrorCode>;
  sendWithoutFailedPhotos: (recordId: string) => ActionResult<'not_allowed' | DeviceErrorCode>;
}
