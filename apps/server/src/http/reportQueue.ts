import type { App } from '../context';
import { createFairQueue } from '../fairQueue';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The handler can scan an organisation's whole history, so it runs in the report queue. */
    isReport?: boolean;
  }
}

/** A report takes up to 6 of the pool's 16 connections. */
const MAX_CONCURRENT_REPORT_COUNT = 2;

/**
 * Makes reports wait in the process, where no pool or statement timeout runs. Organisations take
 * turns, and a user's backlog stays behind the reports of their colleagues.
 */
export function registerReportQueue(app: App): void {
  const runForOrganisation = createFairQueue({ concurrency: MAX_CONCURRENT_REPORT_COUNT });
  const runForUser = createFairQueue({
    concurrency: Infinity,
    concurrencyPerKey: MAX_CONCURRENT_REPORT_COUNT,
  });

  app.addHook('onRoute', (route) => {
    if (!route.config?.isReport) return;
    const { handler } = route;
    route.handler = function (request, reply) {
      const { orgId, id } = request.user;
      return runForUser(orgId + id, () =>
        // The console aborts a report when its filters change.
        runForOrganisation(orgId, async () =>
          request.socket.destroyed ? void reply.hijack() : handler.call(this, request, reply),
        ),
      );
    };
  });
}
