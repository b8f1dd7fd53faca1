import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS } from '@tallywalk/core';
import type { AppContext } from '../../context';
import type { EmailDeliveryRow } from '../../db/schema';
import { attemptDelivery, type DeliveryUpdate } from './deliveryAttempt';
import { claimDelivery, isUrgentDelivery, releaseDelivery, renewLease } from './deliveryLeases';
import type { EmailRenderers } from './outbox';
import { createSendThrottle } from './sendThrottle';

/** Finds due retries, and rows that another process has queued. */
const POLL_INTERVAL_MS = 1000;
/** How long the deliveries of a killed process wait for another. */
const LEASE_DURATION_MS = MINUTE_MS;
const RENEWAL_COUNT_PER_LEASE = 6;

/** Attempts each due delivery once, in series and with no pacing, for a caller that runs no worker. */
export async function sendDueDeliveries(context: AppContext, renderers: EmailRenderers) {
  for (;;) {
    const delivery = await claimDelivery(context, { leaseDurationMs: LEASE_DURATION_MS });
    if (!delivery) return;
    const { update, isThrottled } = await attemptDelivery(context, renderers, delivery);
    await releaseDelivery(context.db, delivery, update);
    if (isThrottled) return;
  }
}

/**
 * Sends the outbox until stopped, with one delivery in progress for each of the mailer's
 * connections. A third of them is reserved for urgent e-mails, which so pass a slow message.
 * `stop` resolves once the deliveries in progress are stored.
 */
export function startOutboxWorker(
  context: AppContext,
  renderers: EmailRenderers,
  { pollIntervalMs = POLL_INTERVAL_MS, leaseDurationMs = LEASE_DURATION_MS } = {},
): { stop(): Promise<void> } {
  const { db, clock, logger } = context;
  const { maxConnectionCount } = context.mailer;
  const maxNonUrgentCount = maxConnectionCount - Math.floor(maxConnectionCount / 3);
  const throttle = createSendThrottle(clock, maxConnectionCount);
  const taskByDelivery = new Map<EmailDeliveryRow, Promise<void>>();
  let claimLoop: Promise<void> | undefined;
  let isClaimRequested = false;
  // Set by the poll only, so that a flood of uploads costs no query for urgent e-mails.
  let isUrgentClaimDue = true;
  let isStopped = false;
  let lastDatabaseErrorMs = -Infinity;

  function handleDatabaseError(error: unknown): void {
    lastDatabaseErrorMs = clock.getTimeMs();
    logger.error({ err: error }, 'outbox query failed');
  }

  /** Retries until it succeeds, because an accepted message with no stored outcome would repeat. */
  async function storeUpdate(delivery: EmailDeliveryRow, update: DeliveryUpdate): Promise<void> {
    for (;;) {
      try {
        return await releaseDelivery(db, delivery, update);
      } catch (error) {
        handleDatabaseError(error);
        if (isStopped) return;
        await setTimeout(pollIntervalMs);
      }
    }
  }

  async function processDelivery(delivery: EmailDeliveryRow): Promise<void> {
    const renewalTimer = setInterval(
      () => void renewLease(db, delivery, leaseDurationMs).catch(handleDatabaseError),
      leaseDurationMs / RENEWAL_COUNT_PER_LEASE,
    );
    const { update, isThrottled } = await attemptDelivery(context, renderers, delivery);
    if (isThrottled) throttle.recordThrottling();
    if (update.status === 'sent') throttle.recordAcceptance();
    await storeUpdate(delivery, update);
    clearInterval(renewalTimer);
    taskByDelivery.delete(delivery);
    requestClaim();
  }

  async function claimNextDelivery(): Promise<EmailDeliveryRow | undefined> {
    if (isStopped || taskByDelivery.size >= throttle.getConcurrencyLimit()) return undefined;
    const urgentCount = [...taskByDelivery.keys()].filter(isUrgentDelivery).length;
    const isUrgentOnly = taskByDelivery.size - urgentCount >= maxNonUrgentCount;
    if (isUrgentOnly && !isUrgentClaimDue) return undefined;
    // During a database outage no process could renew its leases, so each gets the time to do so.
    const skipsExpiredLeases = clock.getTimeMs() - lastDatabaseErrorMs < leaseDurationMs;
    const options = { leaseDurationMs, isUrgentOnly, skipsExpiredLeases };
    const delivery = await claimDelivery(context, options);
    if (isUrgentOnly && !delivery) isUrgentClaimDue = false;
    return delivery;
  }

  async function runClaimLoop(): Promise<void> {
    for (;;) {
      isClaimRequested = false;
      const delivery = await claimNextDelivery();
      if (!delivery) return;
      taskByDelivery.set(delivery, processDelivery(delivery));
    }
  }

  function requestClaim(): void {
    isClaimRequested = true;
    claimLoop ??= runClaimLoop()
      .catch(handleDatabaseError)
      .then(() => {
        claimLoop = undefined;
        if (isClaimRequested) requestClaim();
      });
  }

  const pollTimer = setInterval(() => {
    isUrgentClaimDue = true;
    requestClaim();
  }, pollIntervalMs);
  db.commitEvents.on('emailQueued', requestClaim);
  requestClaim();

  return {
    async stop() {
      isStopped = true;
      clearInterval(pollTimer);
      db.commitEvents.off('emailQueued', requestClaim);
      await claimLoop;
      await Promise.all(taskByDelivery.values());
    },
  };
}
