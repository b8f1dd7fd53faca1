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

/** Sends a request with the session cookie. Every failure is thrown as a `RequestError`. */
export async function sendRequest<Reply>(
  url: string,
  init: RequestInit,
  readReply: (response: Response) => Promise<Reply>,
): Promise<Reply> {
  try {
    const response = await fetch(url, init);
    if (response.ok) return await readReply(response);
    const { code, message, details } = errorReplySchema.parse(await response.json()).error;
    throw new RequestError(code, message, details);
  } catch (error) {
    if (error instanceof RequestError) throw error;
    throw new RequestError('network_error', `Request to ${url} failed: ${String(error)}`);
  }
}

/** A reply with no body gives `undefined`. */
export function requestJson<Reply = undefined>(
  path: string,
  { method = 'GET', query, body, signal }: RequestOptions = {},
): Promise<Reply> {
  const timeoutSignal = AbortSignal.timeout(TIMEOUT_MS);
  const init: RequestInit = {
    method,
    headers: body === undefined ? {} : { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
  };
  return sendRequest(buildUrl(path, query), init, async (response) => {
    const text = await response.text();
    // The server that serves this bundle validates its replies against core's schemas.
    return (text ? JSON.parse(text) : undefined) as Reply;
  });
}

/** Omits empty fields. It has no timeout, because a photo can take minutes on a slow connection. */
export function sendForm<Reply>(
  method: 'POST' | 'PUT',
  path: string,
  fields: Record<string, string | File | null>,
): Promise<Reply> {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value) body.append(name, value);
  return sendRequest(path, { method, body }, (response) => response.json() as Promise<Reply>);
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
