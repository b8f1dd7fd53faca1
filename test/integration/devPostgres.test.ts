import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import pg from 'pg';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import {
  dropDatabase,
  ensureDevDatabase,
  findMaintenanceUrl,
  runStatement,
} from '../../dev/postgres';
import { createTestDatabase } from '../support/testDatabase';

afterEach(() => vi.unstubAllEnvs());

async function stubDatabaseUrl(urlParts) {
  const maintenanceUrl = await findMaintenanceUrl();
  vi.stubEnv('DATABASE_URL', Object.assign(new URL(maintenanceUrl), urlParts).href);
  return maintenanceUrl;
}

it('creates the database that DATABASE_URL names, and keeps it on the next run', async () => {
  const name = `tallywalk_test_${randomUUID().slice(0, 8)}`;
  const maintenanceUrl = await stubDatabaseUrl({ pathname: name });
  onTestFinished(() => dropDatabase(maintenanceUrl, name));

  await runStatement(await ensureDevDatabase(), 'create table marker ()');
  await expect(runStatement(await ensureDevDatabase(), 'table marker')).resolves.toBeUndefined();
});

it('drops a database that still has a connection', async () => {
  const { url, drop } = await createTestDatabase({ migrate: false });
  const client = new pg.Client(url).on('error', () => {});
  await client.connect();

  await drop();

  await expect(runStatement(url, 'select')).rejects.toMatchObject({ code: '3D000' });
});

it('gives the fix when no PostgreSQL server answers', async () => {
  const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void listener.close());
  await once(listener, 'listening');
  const host = `127.0.0.1:${listener.address().port}`;
  await stubDatabaseUrl({ host, search: '' });
  await expect(ensureDevDatabase()).rejects.toThrow(`No PostgreSQL server answers at ${host}`);
});

it('gives the fix when the login is refused', async () => {
  await stubDatabaseUrl({ username: 'tallywalk_unknown_role', password: randomUUID() });
  await expect(ensureDevDatabase()).rejects.toThrow('refused the login. Set DATABASE_URL');
});
