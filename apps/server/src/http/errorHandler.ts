import type { IncomingMessage, OutgoingHttpHeaders } from 'node:http';
import type { Socket } from 'node:net';
import { Writable } from 'node:stream';
import { ApiError, type ErrorReply } from '@tallywalk/core';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { isDatabaseOutage } from '../db/errors';
import { parseFieldIssue } from '../fieldIssues';

const MAX_ISSUE_COUNT = 50;
const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;
/** For each chunk of up to 64 KB, so that refused bodies cannot saturate the event loop. */
const DISCARD_DELAY_MS = 10;

export function createValidationError(issues: { path: string; message: string }[]): ApiError {
  const details = issues
    .slice(0, MAX_ISSUE_COUNT)
    .map(({ path, message }) => parseFieldIssue(path, message));
  const [{ path, message } = { path: '', message: 'Invalid input' }] = details;
  return new ApiError('validation_failed', path ? `${path}: ${message}` : message, details);
}

/** Throws `validation_failed` unless `input` fits `schema`, as a route's own schema does. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw createValidationError(
    result.error.issues.map(({ path, message }) => ({ path: path.join('.'), message })),
  );
}

export function createPayloadTooLargeError(subject: string, maxByteCount: number): ApiError {
  const size =
    maxByteCount < BYTES_PER_MEGABYTE
      ? `${maxByteCount / BYTES_PER_KILOBYTE} KB`
      : `${maxByteCount / BYTES_PER_MEGABYTE} MB`;
  return new ApiError('payload_too_large', `${subject} must be at most ${size}`);
}

function createUnknownRouteError({ method }: FastifyRequest): ApiError {
  return new ApiError('not_found', `No route matches this ${method} request`);
}

function createErrorReply({ code, message, details }: ApiError): ErrorReply {
  return { error: { code, message, details } };
}

function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    return createValidationError(
      error.validation.map(({ instancePath, message = 'Invalid input' }) => ({
        path: instancePath.slice(1).replaceAll('/', '.'),
        message,
      })),
    );
  }
  switch (error.statusCode) {
    case 403:
      return new ApiError('forbidden', error.message);
    case 404:
      return new ApiError('not_found', error.message);
    case 413:
      return request.is404
        ? createUnknownRouteError(request)
        : createPayloadTooLargeError('The body', request.routeOptions.bodyLimit);
    case 415:
      return new ApiError('unsupported_media_type', 'Content-Type is not supported by this call');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return createValidationError([{ path: '', message: error.message }]);
  }
  return isDatabaseOutage(error)
    ? new ApiError('service_unavailable', 'The database is unavailable; retry the request')
    : new ApiError('internal_error', 'The server failed to handle the request');
}

export function discardBody(body: IncomingMessage): void {
  body
    .unpipe()
    .pipe(new Writable({ write: (_chunk, _encoding, done) => setTimeout(done, DISCARD_DELAY_MS) }));
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = convertToApiError(error, request);
  if (apiError.statusCode >= 500) request.log.error({ err: error }, 'request failed');
  if (apiError.code === 'unauthenticated') reply.header('www-authenticate', 'Bearer');
  // Closing on a client that is still sending would lose the reply.
  reply.removeHeader('connection');
  discardBody(request.raw);
  // A route that failed may already have set the headers of a download.
  reply
    .code(apiError.statusCode)
    .removeHeader('content-disposition')
    .removeHeader('content-encoding')
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(createErrorReply(apiError));
}

/** Answers a request that Node's HTTP parser refused, such as one with a space in its URL. */
export function handleClientError(
  error: ConnectionError,
  socket: Socket,
  securityHeaders: OutgoingHttpHeaders,
): void {
  // A request that was cut off or timed out gets no reply, so that its sender repeats it.
  const isMalformed = /^HPE_(?!INVALID_EOF_STATE)/.test(error.code);
  if (isMalformed && socket.writable) {
    const apiError = createValidationError([{ path: '', message: error.message }]);
    const body = JSON.stringify(createErrorReply(apiError));
    const headerLines = Object.entries({
      ...securityHeaders,
      'content-type': 'application/json; charset=utf-8',
      'content-length': Buffer.byteLength(body),
      connection: 'close',
    }).map(([name, value]) => `${name}: ${String(value)}`);
    socket.write(['HTTP/1.1 400 Bad Request', ...headerLines, '', body].join('\r\n'));
  }
  socket.destroy();
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw createUnknownRouteError(request);
}
