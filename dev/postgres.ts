import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { ConfigurationError } from '../apps/server/src/settings';

const ENV_FILE_URL = new URL('../.env', import.meta.url);
const DEFAULT_ADDRESS = '127.0.0.1:5432';
const MAINTENANCE_DATABASE = 'postgres';
const DEV_DATABASE = 'tallywalk_dev';
const CONNECTION_TIMEOUT_MS = 20_000;

const INVALID_AUTHORISATION_CLASS = '28';
const UNKNOWN_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

/** Reads `.env` into `process.env`. A variable that is already set keeps its value. */
export function loadEnvFile(): void {
  if (existsSync(ENV_FILE_URL)) process.loadEnvFile(ENV_FILE_URL);
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getSqlState(error: unknown): string {
  return (error instanceof pg.DatabaseError && error.code) || '';
}

function isLoginRefused(error: unknown): boolean {
  // pg throws the SASL error itself when the server asks for a password and the URL has none.
  return getSqlState(error).startsWith(INVALID_AUTHORISATION_CLASS) || /SASL/.test(String(error));
}

/** Runs one statement on a connection of its own. */
export async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Finds the database that DATABASE_URL names, or else the default one, with a login that works. */
async function findDevDatabase(): Promise<{ url: string; exists: boolean }> {
  loadEnvFile();
  const configuredUrl = process.env.DATABASE_URL?.trim();
  if (configuredUrl && !URL.canParse(configuredUrl)) {
    throw new ConfigurationError(
      `DATABASE_URL must be a URL like postgres://user:password@${DEFAULT_ADDRESS}/${DEV_DATABASE}.`,
    );
  }
  const candidateUrls = configuredUrl
    ? [configuredUrl]
    : ['postgres:postgres', encodeURIComponent(userInfo().username)].map(
        (login) => `postgres://${login}@${DEFAULT_ADDRESS}/${DEV_DATABASE}`,
      );
  const address = configuredUrl ? new URL(configuredUrl).host : DEFAULT_ADDRESS;

  for (const url of candidateUrls) {
    try {
      await runStatement(url, 'select');
      return { url, exists: true };
    } catch (error) {
      if (getSqlState(error) === UNKNOWN_DATABASE) return { url, exists: false };
      if (isLoginRefused(error)) continue;
      if (error instanceof pg.DatabaseError) throw error;
      throw new ConfigurationError(
        `No PostgreSQL server answers at ${address}. Start one, or set DATABASE_URL in .env (see the README).`,
      );
    }
  }
  throw new ConfigurationError(
    `PostgreSQL at ${address} refused the login. Set DATABASE_URL=postgres://USER:PASSWORD@${address}/${DEV_DATABASE} in .env (see the README).`,
  );
}

/** Returns a URL from which to create and drop databases on the configured server. */
export async function findMaintenanceUrl(): Promise<string> {
  const { url } = await findDevDatabase();
  return replaceDatabaseName(url, MAINTENANCE_DATABASE);
}

/** Creates an empty database, and returns its URL. */
export async function createEmptyDatabase(
  maintenanceUrl: string,
  databaseName: string,
): Promise<string> {
  try {
    await runStatement(
      maintenanceUrl,
      `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  } catch (error) {
    if (getSqlState(error) !== INSUFFICIENT_PRIVILEGE) throw error;
    const roleName = decodeURIComponent(new URL(maintenanceUrl).username) || userInfo().username;
    throw new ConfigurationError(
      `The PostgreSQL role ${roleName} cannot create databases. As a superuser, run: ALTER ROLE ${pg.escapeIdentifier(roleName)} CREATEDB;`,
    );
  }
  return replaceDatabaseName(maintenanceUrl, databaseName);
}

/** Avoids `with (force)`, which only a superuser may use while autovacuum runs in the database. */
export async function dropDatabase(maintenanceUrl: string, databaseName: string): Promise<void> {
  await runStatement(
    maintenanceUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = ${pg.escapeLiteral(databaseName)} and usename = current_user`,
  );
  await runStatement(maintenanceUrl, `drop database ${pg.escapeIdentifier(databaseName)}`);
}

/** Returns the URL of the development database, which it creates if it is missing. */
export async function ensureDevDatabase(): Promise<string> {
  const { url, exists } = await findDevDatabase();
  if (exists) return url;
  const databaseName = decodeURIComponent(new URL(url).pathname.slice(1));
  return createEmptyDatabase(replaceDatabaseName(url, MAINTENANCE_DATABASE), databaseName);
}
