import { DrizzleQueryError } from 'drizzle-orm';
import get from 'lodash/get.js';
import pg from 'pg';
import { pino, type DestinationStream, type Level, type Logger } from 'pino';

export type { Logger };

interface SerialisedError {
  type: string;
  message: string;
  code?: unknown;
  stack?: string;
  cause?: SerialisedError;
}

/** SQLSTATE class 22, whose messages quote the offending parameter value. */
const DATA_EXCEPTION_CLASS = '22';

function getSafeMessage(error: Error): string {
  // The message of a DrizzleQueryError lists the query's parameter values.
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query.slice(0, 1000)}`;
  if (error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS)) {
    return `Data exception in ${error.routine}`;
  }
  return error.message;
}

/** Copies a fixed list of properties, since others (`params`, `detail`) hold row values. */
export function serialiseError(error: unknown): SerialisedError {
  if (!(error instanceof Error)) return { type: typeof error, message: String(error) };
  return {
    type: error.constructor.name,
    message: getSafeMessage(error),
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, ''),
    cause: error.cause === undefined ? undefined : serialiseError(error.cause),
  };
}

/** Pino, Fastify and its plugins default a line's message to that of its error. */
function replaceErrorMessage(args: unknown[]): unknown[] {
  const [fields, message] = args;
  const error: unknown = fields instanceof Error ? fields : get(fields, 'err');
  const hasErrorMessage = error instanceof Error && (message ?? error.message) === error.message;
  return hasErrorMessage ? [fields, getSafeMessage(error)] : args;
}

/** Creates a JSON logger. Log an error under the key `err`. */
export function createLogger(level: Level = 'info', destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      hooks: {
        logMethod(args, method) {
          method.apply(this, replaceErrorMessage(args) as typeof args);
        },
      },
      // Fastify's own `req` serialiser includes the URL, which can hold a link token.
      serializers: { err: serialiseError, req: ({ method }: { method: string }) => ({ method }) },
    },
    destination,
  );
}
