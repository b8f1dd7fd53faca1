import { signIn } from './factories';
import { assertSuccess } from './httpClient';

/** Signs in for each call, because tests move the clock past the lifetime of a token. */
export async function requestAs(server, user, method: string, path: string, body?: unknown) {
  return server.request(method, path, { user: await signIn(server, user), body });
}

/** Returns the saved record. */
export async function putAs(server, user, path: string, body: unknown) {
  return assertSuccess(await requestAs(server, user, 'PUT', path, body)).body;
}
