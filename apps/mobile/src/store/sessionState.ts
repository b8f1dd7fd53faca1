import type { Locale } from '@tallywalk/core';
import type { StoreApi } from 'zustand/vanilla';
import type { RetainedWork } from '../database/retainedWorkIndex';
import type { StorageErrorCode } from '../database/storageError';
import type { DeviceErrorCode } from '../services/deviceErrors';
import type { ActionResult, FormResult } from './actionResult';
import type { DraftsState } from './draftsState';
import type { DueState } from './dueState';
import type { FormDraftsState } from './formDraftsState';
import type { InspectionsState } from './inspectionsState';
import type { NotificationsState } from './notificationsState';
import type { PhotosState } from './photosState';
import type { ReportsState } from './reportsState';
import type { RoundsState } from './roundsState';
import type { SetupState } from './setupState';
import type { SyncState, UnsentWork } from './syncState';
import type { WorkOrdersState } from './workOrdersState';

/**
 * The signed-in user's stores. In each of them an action keeps its identity, and a query (`get…`,
 * `search…`) gets a new one when its data changes, so a query is a valid `useMemo` dependency.
 */
export interface UserStores {
  setup: StoreApi<SetupState>;
  drafts: StoreApi<DraftsState>;
  formDrafts: StoreApi<FormDraftsState>;
  inspections: StoreApi<InspectionsState>;
  due: StoreApi<DueState>;
  rounds: StoreApi<RoundsState>;
  workOrders: StoreApi<WorkOrdersState>;
  photos: StoreApi<PhotosState>;
  sync: StoreApi<SyncState>;
  notifications: StoreApi<NotificationsState>;
  reports: StoreApi<ReportsState>;
}

export type AuthErrorCode =
  | 'invalid_server_url'
  | 'insecure_server_url'
  | 'invalid_credentials'
  | 'user_inactive'
  | 'no_organisation'
  | 'rate_limited'
  | 'upgrade_required'
  | 'console_only'
  | 'unreachable'
  | 'server_error'
  | DeviceErrorCode;

export type StartErrorCode = StorageErrorCode | DeviceErrorCode;

interface SignInInput {
  email: string;
  password: string;
  /** As typed. Ignored unless `isServerUrlEditable`; omitted, the last address is used. */
  serverUrl?: string;
}

export type AuthResult = FormResult<AuthErrorCode, 'email' | 'password'>;

export interface SessionState {
  phase: 'starting' | 'start_failed' | 'signed_out' | 'signed_in';
  /** Not `null` exactly when `phase` is `start_failed`. */
  startErrorCode: StartErrorCode | null;
  /** Not `null` exactly when `phase` is `signed_in`. */
  userStores: UserStores | null;
  /** Set when the app, not the user, ended the last session or refused a client's. */
  signOutReason: 'deactivated' | 'console_only' | null;
  /** What that session left on the phone. Set with `signOutReason`. */
  unsentWorkAtSignOut: UnsentWork | null;
  /** The users with unsent work on this phone, except the signed-in one. */
  retainedWork: readonly RetainedWork[];
  /** The user's choice of language. It outlasts a session that the user did not end themselves. */
  locale: Locale | null;
  /** The tokens have expired. Offline work goes on, and sync resumes after `signIn`. */
  needsSignIn: boolean;
  /** No new work can start. The app signs out when the queue has drained. */
  isDeactivated: boolean;
  /** The server's time minus the device's, as last measured. */
  clockOffsetMs: number;
  /** The build's address, else the one last signed in to, else `null`. */
  serverUrl: string | null;
  isServerUrlEditable: boolean;
  /** Also serves "Sign in again": for the same user, `userStores` keeps its identity. */
  signIn: (input: SignInInput) => Promise<AuthResult>;
  requestPasswordReset: (input: Omit<SignInInput, 'password'>) => Promise<AuthResult>;
  /** Clears the tokens and the caches, and keeps the user's own work. */
  signOut: () => Promise<ActionResult<DeviceErrorCode>>;
  /** For `start_failed`: opens the storage again. */
  retryStorage: () => Promise<void>;
  /** Deletes the unreadable work, after a confirmation. Does nothing for another `startErrorCode`. */
  resetStorage: () => Promise<ActionResult<DeviceErrorCode>>;
}
