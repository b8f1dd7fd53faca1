import type { FastifyRequest } from 'fastify';
import type { App } from '../../context';
import { createFairQueue } from '../../fairQueue';
import { getClientNetwork } from '../../http/clientNetwork';

declare module 'fastify' {
  interface FastifyInstance {
    /** Runs a task that hashes or verifies a password, in turn with other networks' tasks. */
    runPasswordTask<Result>(request: FastifyRequest, task: () => Promise<Result>): Promise<Result>;
  }
}

/** Argon2 runs on libuv's four threads, which photos and compression also need. */
const MAX_CONCURRENT_TASK_COUNT = 2;
export const PASSWORD_QUEUE_CAPACITY = { countPerKey: 50, totalCount: 500 };

export function registerPasswordQueue(app: App): void {
  const runTask = createFairQueue({
    concurrency: MAX_CONCURRENT_TASK_COUNT,
    capacity: { subject: 'password checks', ...PASSWORD_QUEUE_CAPACITY },
  });
  app.decorate('runPasswordTask', (request, task) => runTask(getClientNetwork(request), task));
}
