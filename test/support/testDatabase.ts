import { randomBytes } from 'node:crypto';
import { createDatabase } from '../../apps/server/src/db/database';
import { migrateDatabase } from '../../apps/server/src/db/migrate';
import { createLogger } from '../../apps/server/src/logger';
import { createEmptyDatabase, dropDatabase, findMaintenanceUrl } from '../../dev/postgres';

/** Creates a database with a random name, and a pool on it. `drop` removes both. */
export async function createTestDatabase({ poolSize = 6, migrate = true } = {}) {
  const maintenanceUrl = await findMaintenanceUrl();
  const name = `tallywalk_test_${randomBytes(8).toString('hex')}`;
  const url = await createEmptyDatabase(maintenanceUrl, name);
  const db = createDatabase(url, createLogger('error'), poolSize);

  async function drop() {
    await db.$client.end();
    await dropDatabase(maintenanceUrl, name);
  }

  try {
    if (migrate) await migrateDatabase(db);
  } catch (error) {
    await drop();
    throw error;
  }
  return { name, url, maintenanceUrl, db, drop };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;
