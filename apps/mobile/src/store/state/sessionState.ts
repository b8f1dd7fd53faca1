import type { StoreApi } from 'zustand/vanilla';
import type { ActionResult, FormResult } from './actionResult';
import type { DraftsState } from './draftsState';
import type { InspectionsState } from './inspectionsState';
import type { PhotosState } from './photosState';
import type { ReportsState } from './reportsState';
import type { SetupState } from './setupState';
import type { SyncState } from './syncState';
import type { WorkOrdersState } from './workOrdersState';

/**
 * The signed-in user's stores. In each of them an action keeps its identity, and a query (`get…`,
 * `search…`) gets a new one when its data changes, so a query is a valid `useMemo` dependency.
 */
export interface UserStores {
  setup: StoreApi<SetupState>;
  drafts: StoreApi<DraftsState>;
  inspections: StoreApi<InspectionsState>;
  workOrders: StoreApi<WorkOrdersState>;
  photos: StoreApi<PhotosState>;
  sync: StoreApi<SyncState>;
  reports: StoreApi<ReportsState>;
}

export type AuthErrorCode =
  | 'invalid_server_url'
  | 'insecure_server_url'
  | 'invalid_credentials'
  | 'user_inactive'
  | 'no_organisation'
  | 'rate_limited'
  | 'unreachable'
  | 'server_error'
  | 'storage_failed';

interface SignInInput {
  email: string;
  password: string;
  /** As typed. Ignored unless `isServerUrlEditable`; omitted, the last address is used. */
  serverUrl?: string;
}

export type AuthResult = FormResult<AuthErrorCode, 'email' | 'password'>;

export interface SessionState {
  phase: 'starting' | 'storage_unreadable' | 'signed_out' | 'signed_in';
  /** Not `null` exactly when `phase` is `signed_in`. */
  userStores: UserStores | null;
  /** Set when the app, not the user, ended the last session. */
  signOutReason: 'deactivated' | null;
  /** The tokens have expired. Offline work goes on, and sync resumes after `signIn`. */
  needsSignIn: boolean;
  /** No new work can start. The app signs out when the queue has drained. */
  isDeactivated: boolean;
  /** The build's address, else the one last signed in to, else `null`. */
  serverUrl: string | null;
  isServerUrlEditable: boolean;
  /** Also serves "Sign in again": for the same user, `userStores` keeps its identity. */
  signIn: (input: SignInInput) => Promise<AuthResult>;
  requestPasswordReset: (input: Omit<SignInInput, 'password'>) => Promise<AuthResult>;
  /** Clears the tokens and the caches, and keeps the user's own work. */
  signOut: () => Promise<ActionResult<'storage_failed'>>;
  /** For `storage_unreadable`: opens the storage again. */
  retryStorage: () => Promise<void>;
  /** For `storage_unreadable`: deletes the unreadable work. Call it only after a confirmation. */
  resetStorage: () => Promise<ActionResult<'storage_failed'>>;
}
