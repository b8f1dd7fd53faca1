import { createFairQueue, type FairQueue } from '../fairQueue';

/** An organisation's commits are serial. Further writes would only hold connections while they wait. */
export const MAX_CONCURRENT_WRITE_COUNT = 3;

/** Returns the queue for one kind of upload. Its key is the organisation's id. */
export function createWriteQueue(): FairQueue {
  return createFairQueue({ concurrency: Infinity, concurrencyPerKey: MAX_CONCURRENT_WRITE_COUNT });
}
