export interface RequestOptions {
  /** Sent as the bearer token. */
  user?: { accessToken: string };
  /** `FormData`, a string or bytes are sent as they are; anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** Returns `request(method, path, options)`. A reply's `body` is its parsed JSON, if it is JSON. */
export function createHttpClient(baseUrl: string) {
  return async (method: string, path: string, { user, body, headers }: RequestOptions = {}) => {
    const isRawBody =
      body === undefined ||
      typeof body === 'string' ||
      body instanceof FormData ||
      body instanceof Uint8Array;
    const response = await fetch(baseUrl + path, {
      method,
      redirect: 'manual',
      body: isRawBody ? body : JSON.stringify(body),
      headers: {
        ...(!isRawBody && { 'content-type': 'application/json' }),
        ...(user && { authorization: `Bearer ${user.accessToken}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson && bytes.length > 0 ? JSON.parse(bytes.toString()) : undefined,
      bytes,
    };
  };
}

/** Returns `reply`, and throws with its body unless its status is 200. */
export function assertSuccess<Reply extends { status: number; bytes: Buffer }>(reply: Reply) {
  if (reply.status !== 200)
    throw new Error(`Expected status 200, got ${reply.status}: ${reply.bytes}`);
  return reply;
}
