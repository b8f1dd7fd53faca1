import { errorReplySchema, idSchema } from '@tallywalk/core';

const TIMEOUT_MS = 30_000;

export type QueryParameters = Record<string, string | number | boolean | null | undefined>;

interface RequestOptions {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  query?: QueryParameters;
  body?: unknown;
  signal?: AbortSignal;
}

/** A failed call. `code` is an API error code, or `network_error` when no API reply arrived. */
export class RequestError extends Error {
  override readonly name = 'RequestError';
  readonly code: string;
  readonly details: unknown;

  constructor(code: string, message: string, details?: unknown) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}

/** Appends `query` to `path`, omitting `null`, `undefined` and empty values. */
export function buildUrl(path: string, query: QueryParameters = {}): string {
  const searchParams = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if ((value ?? '') !== '') searchParams.set(name, String(value));
  }
  const search = searchParams.toString();
  return search ? `${path}?${search}` : path;
}

/** Calls the API with the session cookie. A reply with no body gives `undefined`. */
export async function requestJson<Reply = undefined>(
  path: string,
  { method = 'GET', query, body, signal }: RequestOptions = {},
): Promise<Reply> {
  const timeoutSignal = AbortSignal.timeout(TIMEOUT_MS);
  try {
    const response = await fetch(buildUrl(path, query), {
      method,
      headers: body === undefined ? {} : { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    });
    const text = await response.text();
    const reply: unknown = text ? JSON.parse(text) : undefined;
    // The server that serves this bundle validates its replies against core's schemas.
    if (response.ok) return reply as Reply;
    const { code, message, details } = errorReplySchema.parse(reply).error;
    throw new RequestError(code, message, details);
  } catch (error) {
    if (error instanceof RequestError) throw error;
    throw new RequestError('network_error', `${method} ${path} failed: ${String(error)}`);
  }
}

/** Loads the record whose `id` comes from a URL. A malformed `id` must not select another route. */
export async function requestRecord<Reply>(
  collectionPath: string,
  id: string,
  signal: AbortSignal,
): Promise<Reply> {
  if (!idSchema.safeParse(id).success) {
    throw new RequestError('not_found', `id must be a UUID, got ${id}`);
  }
  return requestJson<Reply>(`${collectionPath}/${id}`, { signal });
}
