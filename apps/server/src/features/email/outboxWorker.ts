import clamp from 'lodash/clamp.js';
import type { AppContext } from '../../context';
import { sendDeliveryBatch } from './deliveryBatch';
import type { EmailRenderers } from './outbox';

/** Finds due retries, and rows that another process has queued. */
const POLL_INTERVAL_MS = 1000;
/** Not counting the batch that is reserved for urgent e-mails. */
const MAX_CONCURRENT_BATCH_COUNT = 2;
const MAX_PAUSED_POLL_COUNT = 900;

/**
 * Sends the outbox until stopped. Batches overlap, so one slow recipient does not stop the queue.
 * While all are busy, each poll may start one more for urgent e-mails only.
 * `stop` resolves once the batches in progress are stored.
 */
export function startOutboxWorker(
  context: AppContext,
  renderers: EmailRenderers,
): { stop(): Promise<void> } {
  const { db, logger } = context;
  // A batch holds one connection during SMTP, while its renderers and the routes need others.
  const maxBatchCount = clamp(
    Math.floor(db.$client.options.max / 3),
    1,
    MAX_CONCURRENT_BATCH_COUNT,
  );
  const runningBatches = new Set<Promise<void>>();
  let urgentBatch: Promise<void> | undefined;
  let isBatchRequested = false;
  let isStopped = false;
  let unstoredBatchCount = 0;
  let pausedPollCount = 0;

  async function runBatch(isUrgentOnly: boolean): Promise<void> {
    let hasClaimed = false;
    try {
      await sendDeliveryBatch(context, renderers, {
        isUrgentOnly,
        onClaim(isFullBatch) {
          hasClaimed = true;
          if (isFullBatch) requestBatch();
        },
      });
      if (hasClaimed) unstoredBatchCount = 0;
    } catch (error) {
      logger.error({ err: error }, 'e-mail batch failed');
      // A batch that was sent but not stored is sent again, so a lasting fault needs a backoff.
      if (hasClaimed) pausedPollCount = Math.min(2 ** unstoredBatchCount++, MAX_PAUSED_POLL_COUNT);
    }
  }

  const canStartBatch = () => !isStopped && pausedPollCount === 0;

  function requestBatch(): void {
    isBatchRequested = true;
    if (!canStartBatch() || runningBatches.size >= maxBatchCount) return;
    isBatchRequested = false;
    const batch = runBatch(false).then(() => {
      runningBatches.delete(batch);
      if (isBatchRequested) requestBatch();
    });
    runningBatches.add(batch);
  }

  const pollTimer = setInterval(() => {
    if (pausedPollCount > 0) pausedPollCount--;
    requestBatch();
    if (!isBatchRequested || !canStartBatch()) return;
    urgentBatch ??= runBatch(true).then(() => {
      urgentBatch = undefined;
    });
  }, POLL_INTERVAL_MS);
  db.commitEvents.on('emailQueued', requestBatch);
  requestBatch();

  return {
    async stop() {
      isStopped = true;
      clearInterval(pollTimer);
      db.commitEvents.off('emailQueued', requestBatch);
      await Promise.all(runningBatches);
      await urgentBatch;
    },
  };
}
