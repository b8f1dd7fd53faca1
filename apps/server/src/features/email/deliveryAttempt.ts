import { cleanText, HOUR_MS, MINUTE_MS, truncateText, type EmailKind } from '@tallywalk/core';
import { gt } from 'drizzle-orm';
import { getTimestamp, type Clock } from '../../clock';
import type { AppContext } from '../../context';
import { isDatabaseOutage } from '../../db/errors';
import { emailDeliveries, type EmailDeliveryRow } from '../../db/schema';
import { serialiseError } from '../../logger';
import { MailThrottleError, type EmailContent } from './mailer';
import type { EmailRenderers } from './outbox';

/** Counted from the first attempt. */
const RETRY_DELAYS_MS = [5 * MINUTE_MS, 10 * MINUTE_MS, 15 * MINUTE_MS];
const LONG_RETRY_DELAYS_MS = [
  ...RETRY_DELAYS_MS,
  ...[1, 3, 6, 12, 18, 24, 30, 36, 42, 48, 54, 60, 66, 72].map((hourCount) => hourCount * HOUR_MS),
];
const RETRY_DELAYS_MS_BY_KIND: Partial<Record<EmailKind, number[]>> = {
  // The admin who asks for a test e-mail is waiting for its result.
  test: [],
  // These are still of use after an outage of the mail server.
  daily_summary: LONG_RETRY_DELAYS_MS,
  monthly_review: LONG_RETRY_DELAYS_MS,
  void_notice: LONG_RETRY_DELAYS_MS,
};
const OUTAGE_RETRY_DELAY_MS = 2000;
/** Throttling counts as a failed attempt once nothing has been accepted for this long. */
const THROTTLE_TIMEOUT_MS = HOUR_MS;
/** A delivery that is throttled this often in a row is delayed, so that it cannot block lower ranks. */
const THROTTLE_COUNT_PER_DELAY = 12;
const THROTTLED_DELIVERY_DELAY_MS = 5 * MINUTE_MS;
const MAX_ERROR_LENGTH = 500;

/** The columns that an attempt changes. */
export type DeliveryUpdate = Partial<typeof emailDeliveries.$inferInsert>;

export interface AttemptOutcome {
  update: DeliveryUpdate;
  /** Whether the worker must slow down. */
  isThrottled?: boolean;
}

function countAttempt(delivery: EmailDeliveryRow, clock: Clock) {
  return {
    attemptCount: delivery.attemptCount + 1,
    firstAttemptAt: delivery.firstAttemptAt ?? getTimestamp(clock),
  };
}

function countFailedAttempt(delivery: EmailDeliveryRow, clock: Clock): DeliveryUpdate {
  const attempt = countAttempt(delivery, clock);
  const delayMs = (RETRY_DELAYS_MS_BY_KIND[delivery.kind] ?? RETRY_DELAYS_MS)[
    delivery.attemptCount
  ];
  if (delayMs === undefined) return { ...attempt, status: 'failed' };
  const nextAttemptAt = new Date(Date.parse(attempt.firstAttemptAt) + delayMs).toISOString();
  return { ...attempt, nextAttemptAt };
}

/** Moves the delivery to the end of its rank, and leaves `attemptCount` unchanged. */
function deferDelivery(delivery: EmailDeliveryRow, clock: Clock): DeliveryUpdate {
  const throttleCount = (delivery.throttleCount + 1) % THROTTLE_COUNT_PER_DELAY;
  const delayMs = throttleCount === 0 ? THROTTLED_DELIVERY_DELAY_MS : 0;
  return { throttleCount, nextAttemptAt: getTimestamp(clock, delayMs) };
}

/** Reads the outbox rather than process state, so that it holds across processes and restarts. */
async function hasThrottlingTimedOut({ db, clock }: AppContext, delivery: EmailDeliveryRow) {
  const cutoff = getTimestamp(clock, -THROTTLE_TIMEOUT_MS);
  if (delivery.createdAt > cutoff) return false;
  const sentRows = await db
    .select({ id: emailDeliveries.id })
    .from(emailDeliveries)
    .where(gt(emailDeliveries.sentAt, cutoff))
    .limit(1);
  return sentRows.length === 0;
}

async function sendContent(
  context: AppContext,
  delivery: EmailDeliveryRow,
  content: EmailContent,
): Promise<AttemptOutcome> {
  const { mailer, clock, logger, settings } = context;
  try {
    const messageId = `<${delivery.id}@${new URL(settings.publicUrl).hostname}>`;
    await mailer.sendMessage({ ...content, messageId });
  } catch (error) {
    logger.warn({ err: error, deliveryId: delivery.id }, 'e-mail attempt failed');
    const lastError = truncateText(cleanText(serialiseError(error).message), MAX_ERROR_LENGTH);
    const errorCode = error instanceof MailThrottleError ? 'throttled' : 'send_failed';
    const isThrottled =
      errorCode === 'throttled' && !(await hasThrottlingTimedOut(context, delivery));
    const schedule = (isThrottled ? deferDelivery : countFailedAttempt)(delivery, clock);
    return { update: { ...schedule, errorCode, lastError }, isThrottled };
  }
  return {
    update: {
      ...countAttempt(delivery, clock),
      status: 'sent',
      sentAt: getTimestamp(clock),
      errorCode: null,
      lastError: null,
      skipReason: null,
    },
  };
}

/** Renders and sends one delivery. Never rejects. */
export async function attemptDelivery(
  context: AppContext,
  renderers: EmailRenderers,
  delivery: EmailDeliveryRow,
): Promise<AttemptOutcome> {
  const { clock, logger } = context;
  try {
    const content = await renderers[delivery.kind](context, delivery);
    if (typeof content === 'string') return { update: { status: 'skipped', skipReason: content } };
    const { update, isThrottled } = await sendContent(context, delivery, content);
    const { to: recipientEmail, subject } = content;
    return { update: { ...update, recipientEmail, subject }, isThrottled };
  } catch (error) {
    logger.warn({ err: error, deliveryId: delivery.id }, 'e-mail rendering failed');
    // A database outage is not a delivery failure, so `attemptCount` stays unchanged.
    const update: DeliveryUpdate = isDatabaseOutage(error)
      ? { nextAttemptAt: getTimestamp(clock, OUTAGE_RETRY_DELAY_MS) }
      : { ...countFailedAttempt(delivery, clock), errorCode: 'render_failed', lastError: null };
    return { update };
  }
}
