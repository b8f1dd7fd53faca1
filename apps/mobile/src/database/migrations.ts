import type { KeyValueStore } from '../platform/storage';

const VERSION_KEY = 'state/schemaVersion';
const FIRST_VERSION = 1;

/** Must be idempotent: after a crash it runs again on partly migrated records. */
type Migration = (store: KeyValueStore) => void;

/** The entry at index `n` upgrades the user's own work from version `n + 1` to `n + 2`. */
export const WORK_MIGRATIONS: readonly Migration[] = [];

/** The cache is replaceable, so an entry here may simply delete the keys that it outdates. */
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
  if (!(version >= FIRST_VERSION && version <= latestVersion)) {
    throw new Error(`schemaVersion must be from 1 to ${latestVersion}, got ${versionText}`);
  }
  for (const applyMigration of migrations.slice(version - FIRST_VERSION)) {
    applyMigration(store);
    store.setString(VERSION_KEY, String(++version));
  }
}
