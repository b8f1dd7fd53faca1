import { ApiError, idSchema } from '@tallywalk/core';
import { ZodError } from 'zod';
import { createFakeCalls } from './fakeServerCalls';
import { createFakeRecords } from './fakeServerRecords';
import { createFakeSessions } from './fakeServerSessions';

const UPLOAD_ROUTES = ['POST /photos/:id', 'PUT /inspections/:id', 'PUT /workorders/:id'];

function createJsonResponse(status, payload) {
  return {
    status,
    contentType: 'application/json',
    body: payload === undefined ? '' : JSON.stringify(payload),
  };
}

function createErrorResponse({ statusCode, code, message, details }) {
  return createJsonResponse(statusCode, { error: { code, message, details } });
}

/**
 * An in-memory server for the phone's calls. `test/contract/` runs one suite on it and on the real
 * server.
 */
export function createFakeServer({ clock, pageSize = 100 }) {
  const records = createFakeRecords();
  const sessions = createFakeSessions(records.collections, clock);
  const { signedInRoutes, finishDeliveries } = createFakeCalls(records, clock, pageSize);
  const requestLog = [];
  const switches = {
    /** Slow: each request waits this long on `clock`. */
    delayMs: 0,
    /** Offline: each request rejects. */
    isOffline: false,
    /** Refusing: each request gets this error code. */
    refusalCode: null,
  };
  const publicRoutes = {
    'GET /health': () => createJsonResponse(200, { status: 'ok' }),
    'GET /sync/time': () => createJsonResponse(200, { time: new Date(clock.getTimeMs()) }),
    'POST /auth/login': (body) => createJsonResponse(200, sessions.logIn(body)),
    'POST /auth/refresh': (body) => createJsonResponse(200, sessions.refreshSession(body)),
    'POST /auth/logout': (body) => createJsonResponse(204, sessions.logOut(body)),
    'POST /auth/password-reset': () => createJsonResponse(202, {}),
  };

  function routeRequest({ method, url, headers, body: bodyText, file }) {
    if (switches.refusalCode) throw new ApiError(switches.refusalCode, 'refusalCode is set');
    const { pathname, searchParams } = new URL(url, 'http://localhost');
    const [, collectionPath, idText] =
      /^(\/(?:photos|inspections|workorders))\/([^/]+)$/.exec(pathname) ?? [];
    const route = `${method} ${idText ? `${collectionPath}/:id` : pathname}`;
    const body = bodyText && JSON.parse(bodyText);
    if (route in publicRoutes) return publicRoutes[route](body);
    if (!(route in signedInRoutes)) throw new ApiError('not_found', `no route for ${route}`);

    const user = sessions.authenticateUser(new Headers(headers).get('authorization'));
    if (!user.active && !UPLOAD_ROUTES.includes(route)) {
      throw new ApiError('user_inactive', 'the user is deactivated');
    }
    const reply = signedInRoutes[route]({
      user,
      id: idText && idSchema.parse(idText),
      searchParams,
      body,
      file,
    });
    if (reply instanceof Uint8Array)
      return { status: 200, contentType: 'image/jpeg', body: '', bytes: reply };
    return createJsonResponse(200, user.active ? reply : { id: reply.id, sha256: reply.sha256 });
  }

  async function handleRequest(request) {
    if (switches.delayMs > 0)
      await new Promise((resolve) => clock.startTimer(resolve, switches.delayMs));
    if (switches.isOffline) throw new TypeError('Network request failed');
    requestLog.push(`${request.method} ${new URL(request.url, 'http://localhost').pathname}`);
    try {
      return routeRequest(request);
    } catch (error) {
      if (error instanceof ZodError)
        return createErrorResponse(new ApiError('validation_failed', error.message));
      if (error instanceof ApiError) return createErrorResponse(error);
      throw error;
    }
  }

  return {
    handleRequest,
    switches,
    requestLog,
    organisation: records.organisation,
    records: records.collections,
    ...records.setupWriters,
    resetEpoch: records.resetEpoch,
    expireAccessTokens: sessions.expireAccessTokens,
    revokeSessions: sessions.revokeSessions,
    finishDeliveries,
  };
}
