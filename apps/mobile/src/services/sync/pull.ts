import {
  addDays,
  type BootstrapReply,
  type ChangesReply,
  type CursorExpiry,
  getCalendarDay,
  hasPermission,
  isVoided,
  type User,
} from '@tallywalk/core';
import isEqual from 'lodash/isEqual.js';
import { type InspectionHeader, toInspectionHeader } from '../../database/syncItem';
import type { WorkDatabase } from '../../database/workDatabase';
import type { PartialReply } from '../api/feedSchemas';
import { createConsoleOnlyError, getFailure } from '../api/syncError';
import { requeueDependentWrites } from './dependentWrites';
import { deleteInaccessibleRecords } from './inaccessibleRecords';
import { pullScheduleProgress } from './pullScheduleProgress';
import { getHeadItems } from './retryPolicy';
import type { SyncContext } from './syncContext';
import { restoreWorkLocations, saveWorkLocations } from './workLocations';

type PullContext = Pick<SyncContext, 'adapters' | 'work' | 'cache'> & { getUser: () => User };
type SyncReply = PartialReply<BootstrapReply>;

const ACCESS_CHANGED: CursorExpiry['reason'] = 'access_changed';

const canUsePhone = ({ role }: User) => hasPermission(role, 'usePhone');
const getAccess = ({ role, hasAllSites, siteIds }: User) => [role, hasAllSites, new Set(siteIds)];

function findUser({ getUser }: PullContext, { users }: SyncReply): User {
  const user = users.find(({ id }) => id === getUser().id) ?? getUser();
  // The server answers a pull only for an active user. On a phone, a client counts as inactive.
  return { ...user, active: canUsePhone(user) };
}

function saveAccount({ work }: PullContext, user: User, { organisation }: SyncReply): void {
  const account = { user, organisation };
  if (!isEqual(account, work.account.getValue())) work.account.setValue(account);
}

function reportSkippedRecords({ adapters, cache }: PullContext, { recordErrors }: SyncReply): void {
  if (recordErrors.length === 0) return;
  adapters.errorLog.logError('record_skipped', recordErrors[0]);
  cache.hasSkippedRecords.setValue(true);
}

/** After a restore the server may lack sent items. The epoch is stored once all are queued again. */
function adoptEpoch(work: WorkDatabase, epoch: string): void {
  if (work.epoch.getValue() === epoch) return;
  for (const item of work.queue.getAllItems()) work.queue.requeueItem(item.id);
  work.epoch.setValue(epoch);
}

function mergeHeader(
  stored: InspectionHeader,
  changed: ChangesReply['inspections'][number],
): InspectionHeader {
  if ('results' in changed) return toInspectionHeader(changed);
  const recipients = stored.recipients.map((recipient) =>
    recipient.status === 'sent' || recipient.isInSummary
      ? recipient
      : { email: recipient.email, status: changed.emailStatus || recipient.status },
  );
  // A void ends the e-mails that were not sent.
  return {
    ...changed,
    recipients: recipients.filter(({ status }) => status === 'sent' || !isVoided(changed)),
  };
}

function updateSentInspections({ queue }: WorkDatabase, page: ChangesReply): void {
  for (const changed of page.inspections) {
    const item = queue.getItem(changed.id);
    if (!item?.inspection || item.sentAt === null) continue;
    const inspection = mergeHeader(item.inspection, changed);
    if (!isEqual(inspection, item.inspection)) queue.updateItem(item.id, { inspection });
  }
}

export function applyBootstrap(context: PullContext, reply: SyncReply): void {
  const { adapters, work, cache } = context;
  const today = getCalendarDay(adapters.clock.getTimeMs(), reply.organisation.timeZone);
  const user = findUser(context, reply);
  cache.invalidateCursor();
  adoptEpoch(work, reply.epoch);
  requeueDependentWrites(work.queue);
  saveWorkLocations(context);
  saveAccount(context, user, reply);
  cache.hasSkippedRecords.setValue(false);
  reportSkippedRecords(context, reply);
  // No day is complete until the first page of history arrives.
  cache.rebuildCache(reply, user, addDays(today, 1));
  restoreWorkLocations(context, user);
}

/** Pulls one page. `requeued` means that items may have been queued again, so a push should follow. */
export async function pullPage(
  context: PullContext & Pick<SyncContext, 'api'>,
): Promise<'complete' | 'incomplete' | 'requeued'> {
  const { api, work, cache, getUser } = context;
  const cursor = cache.getCursor();
  if (!cursor || !canUsePhone(getUser())) {
    applyBootstrap(context, await api.getBootstrap());
    if (canUsePhone(getUser())) return 'requeued';
    deleteInaccessibleRecords(context, getUser());
    throw createConsoleOnlyError();
  }

  const pendingCount = getHeadItems(work.queue.getPendingItems()).length;
  const page = await api.getChanges(cursor, pendingCount).catch((error: unknown) => {
    const { code, reason } = getFailure(error);
    if (code !== 'cursor_expired') throw error;
    // Forgetting the epoch also covers a restore after which nobody reset it.
    if (reason !== ACCESS_CHANGED) work.epoch.setValue(null);
    return null;
  });
  const user = page ? findUser(context, page) : getUser();
  // Access can change between the server's check of the cursor and its reading of the page.
  if (!page || !isEqual(getAccess(user), getAccess(getUser()))) {
    cache.invalidateCursor();
    return 'incomplete';
  }
  saveAccount(context, user, page);
  reportSkippedRecords(context, page);
  updateSentInspections(work, page);
  const changedOrders = [...page.workOrders, ...page.itemOrders];
  const changedOrderIds = [...changedOrders.map(({ id }) => id), ...page.removedWorkOrderIds];
  const hasRequeuedWrites = requeueDependentWrites(work.queue, changedOrderIds);
  cache.applyChanges(page);
  if (hasRequeuedWrites) return 'requeued';
  if (page.hasMore) return 'incomplete';
  deleteInaccessibleRecords(context, user);
  const hasAllProgress = await pullScheduleProgress(context, page.organisation.timeZone);
  return hasAllProgress ? 'complete' : 'incomplete';
}
