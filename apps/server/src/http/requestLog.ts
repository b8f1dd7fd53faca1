import type { App } from '../context';

/** Logs one line for each request. It has the route pattern, because a URL can hold a link token. */
export function registerRequestLog(app: App): void {
  app.addHook('onResponse', (request, reply, done) => {
    const user: Partial<typeof request.user> = request.user ?? {};
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
        clientAddress: request.ip,
        orgId: user.orgId,
        userId: user.id,
      },
      'request completed',
    );
    done();
  });
}
