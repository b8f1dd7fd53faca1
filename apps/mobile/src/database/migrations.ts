import type { KeyValueStore } from '../platform/storage';
import { migrateItemTypes } from './itemTypesMigration';
import { migratePendingForm } from './pendingFormMigration';
import { StorageError } from './storageError';

const VERSION_KEY = 'state/schemaVersion';
const FIRST_VERSION = 1;

/**
 * Must be idempotent: after a crash it runs again on partly migrated records. Must skip a record
 * that is not valid JSON, which is reported as unreadable afterwards.
 */
type Migration = (store: KeyValueStore) => void;

/** The entry at index `n` upgrades the user's own work from version `n + 1` to `n + 2`. */
export const WORK_MIGRATIONS: readonly Migration[] = [migratePendingForm, migrateItemTypes];

/** For a change of keys, which an entry may simply delete. A new field needs only its default. */
export const CACHE_MIGRATIONS: readonly Migration[] = [];

/** Throws, and changes nothing, when a later release of the app wrote `store`. */
export function migrateStore(store: KeyValueStore, migrations: readonly Migration[]): void {
  const latestVersion = FIRST_VERSION + migrations.length;
  const versionText = store.getString(VERSION_KEY);
  if (versionText === undefined) {
    store.setString(VERSION_KEY, String(latestVersion));
    return;
  }
  let version = Number(versionText);
  const message = `schemaVersion must be from 1 to ${latestVersion}, got ${versionText}`;
  if (!Number.isInteger(version) || version < FIRST_VERSION) {
    throw new StorageError('unreadable', message);
  }
  if (version > latestVersion) throw new StorageError('newer_version', message);
  for (const applyMigration of migrations.slice(version - FIRST_VERSION)) {
    try {
      applyMigration(store);
    } catch (cause) {
      throw new StorageError(
        'migration_failed',
        `the migration from schemaVersion ${version} failed`,
        { cause },
      );
    }
    store.setString(VERSION_KEY, String(++version));
  }
}
