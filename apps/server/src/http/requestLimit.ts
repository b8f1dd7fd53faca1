import type { FastifyReply, FastifyRequest } from 'fastify';
import type { App } from '../context';
import { createFairQueue } from '../fairQueue';

export const MAX_CONCURRENT_REQUEST_COUNT = 16;
export const MAX_WAITING_REQUEST_COUNT = 500;

function waitForClose(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const { socket } = request;
  return new Promise((resolve) => {
    // A pipelined reply that has not started gets no event when its socket closes.
    socket.once('close', resolve);
    reply.raw.once('close', () => {
      socket.off('close', resolve);
      resolve();
    });
  });
}

/**
 * Limits each caller's requests in progress, from before the body is read until the reply is sent.
 * That bounds the bodies, replies and temporary files that one caller can make the server hold.
 * A request for which `getCallerKey` returns `undefined` is not limited.
 */
export function registerRequestLimit(
  app: App,
  getCallerKey: (request: FastifyRequest) => string | undefined,
): void {
  const runRequest = createFairQueue({
    concurrency: Infinity,
    concurrencyPerKey: MAX_CONCURRENT_REQUEST_COUNT,
    capacity: { subject: 'requests', countPerKey: MAX_WAITING_REQUEST_COUNT, totalCount: 2000 },
  });

  app.addHook('onRequest', (request, reply, done) => {
    const callerKey = getCallerKey(request);
    if (callerKey === undefined) return done();
    runRequest(callerKey, async () => {
      // The caller disconnected while it waited, so the request is dropped.
      if (request.socket.destroyed) return;
      const closed = waitForClose(request, reply);
      done();
      await closed;
    }).catch(done);
  });
}
