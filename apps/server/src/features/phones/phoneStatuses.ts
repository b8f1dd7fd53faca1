import { MINUTE_MS, type PhoneStatus } from '@tallywalk/core';
import { and, eq } from 'drizzle-orm';
import isMatch from 'lodash/isMatch.js';
import { getTimestamp } from '../../clock';
import type { AppContext } from '../../context';
import { phoneStatuses } from '../../db/schema';

/** A phone pulls every minute. An unchanged status is written at this interval only. */
const WRITE_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_VERSION_LENGTH = 20;

/** Never rejects, so that a pull still works while the database is read-only. */
export async function recordPhoneStatus(
  { db, clock, logger }: AppContext,
  { orgId, id: userId }: { orgId: string; id: string },
  reported: { appVersion?: string; pendingCount?: number },
): Promise<void> {
  const fields = {
    appVersion: reported.appVersion?.slice(0, MAX_VERSION_LENGTH) ?? null,
    pendingCount: reported.pendingCount ?? null,
  };
  try {
    const [stored] = await db
      .select()
      .from(phoneStatuses)
      .where(and(eq(phoneStatuses.orgId, orgId), eq(phoneStatuses.userId, userId)));
    const isRecent = stored && stored.lastSyncAt > getTimestamp(clock, -WRITE_INTERVAL_MS);
    if (isRecent && isMatch(stored, fields)) return;
    const status: PhoneStatus = { userId, ...fields, lastSyncAt: getTimestamp(clock) };
    await db
      .insert(phoneStatuses)
      .values({ orgId, ...status })
      .onConflictDoUpdate({ target: [phoneStatuses.orgId, phoneStatuses.userId], set: status });
  } catch (error) {
    logger.warn({ err: error }, 'phone status not recorded');
  }
}
