import {
  addDays,
  type BootstrapReply,
  type ChangesReply,
  getCalendarDay,
  type User,
} from '@tallywalk/core';
import isEqual from 'lodash/isEqual.js';
import { type InspectionHeader, toInspectionHeader } from '../../database/syncItem';
import type { WorkDatabase } from '../../database/workDatabase';
import { getFailure } from '../api/syncError';
import { requeueDependentWrites } from './dependentWrites';
import type { SyncContext } from './syncContext';

type PullContext = Pick<SyncContext, 'adapters' | 'work' | 'cache'> & { getUser: () => User };

function saveAccount({ work, getUser }: PullContext, { organisation, users }: BootstrapReply) {
  // The server answers a pull only for an active user.
  const user = { ...(users.find(({ id }) => id === getUser().id) ?? getUser()), active: true };
  const account = { user, organisation };
  if (!isEqual(account, work.account.getValue())) work.account.setValue(account);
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
    recipient.status === 'sent'
      ? recipient
      : { email: recipient.email, status: changed.emailStatus || recipient.status },
  );
  return { ...changed, recipients };
}

function updateSentInspections({ queue }: WorkDatabase, page: ChangesReply): void {
  for (const changed of page.inspections) {
    const item = queue.getItem(changed.id);
    if (!item?.inspection || item.sentAt === null) continue;
    const inspection = mergeHeader(item.inspection, changed);
    if (!isEqual(inspection, item.inspection)) queue.updateItem(item.id, { inspection });
  }
}

export function applyBootstrap(context: PullContext, reply: BootstrapReply): void {
  const today = getCalendarDay(context.adapters.clock.getTimeMs(), reply.organisation.timeZone);
  context.cache.invalidateCursor();
  adoptEpoch(context.work, reply.epoch);
  requeueDependentWrites(context.work.queue);
  saveAccount(context, reply);
  // No day is complete until the first page of history arrives.
  context.cache.rebuildCache(reply, addDays(today, 1));
}

/** Pulls one page. `requeued` means that items may have been queued again, so a push should follow. */
export async function pullPage(
  context: PullContext & Pick<SyncContext, 'api'>,
): Promise<'complete' | 'incomplete' | 'requeued'> {
  const { api, work, cache, getUser } = context;
  const pullState = cache.getPullState();
  if (!pullState) {
    applyBootstrap(context, await api.getBootstrap());
    return 'requeued';
  }

  const page = await api.getChanges(pullState.cursor).catch((error: unknown) => {
    if (getFailure(error).code !== 'cursor_expired') throw error;
    // Forgetting the epoch also covers a restore after which nobody reset it.
    work.epoch.setValue(null);
    return null;
  });
  const { id: userId, role } = getUser();
  if (!page || page.users.some((user) => user.id === userId && user.role !== role)) {
    cache.invalidateCursor();
    return 'incomplete';
  }
  saveAccount(context, page);
  updateSentInspections(work, page);
  const changedOrderIds = [...page.workOrders.map(({ id }) => id), ...page.removedWorkOrderIds];
  const hasRequeuedWrites = requeueDependentWrites(work.queue, changedOrderIds);
  cache.applyChanges(page);
  if (hasRequeuedWrites) return 'requeued';
  return page.hasMore ? 'incomplete' : 'complete';
}
