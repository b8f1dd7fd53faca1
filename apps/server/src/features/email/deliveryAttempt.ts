import { cleanText, MINUTE_MS, truncateText } from '@tallywalk/core';
import { getTimestamp } from '../../clock';
import type { AppContext } from '../../context';
import { isDatabaseOutage } from '../../db/errors';
import type { EmailDeliveryRow } from '../../db/schema';
import { serialiseError } from '../../logger';
import type { EmailRenderers } from './outbox';

/** Counted from the first attempt. */
const RETRY_DELAYS_MS = [5 * MINUTE_MS, 10 * MINUTE_MS, 15 * MINUTE_MS];
const OUTAGE_RETRY_DELAY_MS = 2000;
const MAX_ERROR_LENGTH = 500;
const RENDER_ERROR_MESSAGE = 'The message could not be prepared. The server log has the cause.';

function recordFailure(
  delivery: EmailDeliveryRow & { firstAttemptAt: string },
  errorMessage: string,
): EmailDeliveryRow {
  const lastError = truncateText(cleanText(errorMessage), MAX_ERROR_LENGTH);
  // The admin who asks for a test e-mail is waiting for its result.
  const delayMs = delivery.kind === 'test' ? undefined : RETRY_DELAYS_MS[delivery.attemptCount - 1];
  if (delayMs === undefined) return { ...delivery, lastError, status: 'failed' };
  const nextAttemptAt = new Date(Date.parse(delivery.firstAttemptAt) + delayMs).toISOString();
  return { ...delivery, lastError, nextAttemptAt };
}

/** Renders and sends one delivery. Returns its new state, or `null` if it is obsolete. Never rejects. */
export async function attemptDelivery(
  context: AppContext,
  renderers: EmailRenderers,
  delivery: EmailDeliveryRow,
): Promise<EmailDeliveryRow | null> {
  const { mailer, clock, logger, settings } = context;
  const attempt = {
    ...delivery,
    attemptCount: delivery.attemptCount + 1,
    firstAttemptAt: delivery.firstAttemptAt ?? getTimestamp(clock),
  };
  let isRendered = false;
  try {
    const content = await renderers[delivery.kind](context, delivery);
    if (typeof content === 'string') return null;
    isRendered = true;
    attempt.subject = content.subject;
    await mailer.sendMessage({
      ...content,
      messageId: `<${delivery.id}@${new URL(settings.publicUrl).hostname}>`,
    });
    return { ...attempt, status: 'sent', sentAt: getTimestamp(clock), lastError: null };
  } catch (error) {
    const { id: deliveryId, attemptCount } = attempt;
    logger.warn({ err: error, deliveryId, attemptCount }, 'e-mail attempt failed');
    // A database outage is not a delivery failure, so `attemptCount` stays unchanged.
    if (!isRendered && isDatabaseOutage(error)) {
      return { ...delivery, nextAttemptAt: getTimestamp(clock, OUTAGE_RETRY_DELAY_MS) };
    }
    return recordFailure(
      attempt,
      isRendered ? serialiseError(error).message : RENDER_ERROR_MESSAGE,
    );
  }
}
