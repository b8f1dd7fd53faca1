import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
// SQLSTATEs for connection failures, a read-only database, the timeouts, exhausted resources,
// shutdown, I/O errors and a database that is closed to connections, then Node's socket error codes.
const OUTAGE_CODE =
  /^(08...|25006|25P03|5[378]...|55000|ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg gives these errors no code.
const OUTAGE_MESSAGE = /^Connection terminated|is not queryable$|^timeout exceeded when trying/;

function getDriverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isDatabaseOutage(error: unknown): boolean {
  const driverError = getDriverError(error);
  if (!(driverError instanceof Error)) return false;
  return 'code' in driverError
    ? OUTAGE_CODE.test(String(driverError.code))
    : OUTAGE_MESSAGE.test(driverError.message);
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  const driverError = getDriverError(error);
  return (
    driverError instanceof pg.DatabaseError &&
    driverError.code === UNIQUE_VIOLATION &&
    driverError.constraint === constraintName
  );
}
