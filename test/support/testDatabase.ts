import { randomBytes } from 'node:crypto';
import { createDatabase, type DatabaseOptions } from '../../apps/server/src/db/database';
import { migrateDatabase } from '../../apps/server/src/db/migrate';
import { createLogger } from '../../apps/server/src/logger';
import { createEmptyDatabase, dropDatabase, findMaintenanceUrl } from '../../dev/postgres';

/** Creates a database with a random name, and a pool on it. `drop` removes both. */
export async function createTestDatabase({
  migrate = true,
  ...options
}: DatabaseOptions & { migrate?: boolean } = {}) {
  const maintenanceUrl = await findMaintenanceUrl();
  const name = `tallywalk_test_${randomBytes(8).toString('hex')}`;
  const url = await createEmptyDatabase(maintenanceUrl, name);
  const logger = createLogger('error');
  const db = createDatabase(url, logger, { poolSize: 6, ...options });
  const applyMigrations = () => migrateDatabase(url, logger);

  async function drop() {
    await db.$client.end();
    await dropDatabase(maintenanceUrl, name);
  }

  try {
    if (migrate) await applyMigrations();
  } catch (error) {
    await drop();
    throw error;
  }
  return { name, url, maintenanceUrl, db, applyMigrations, drop };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;
