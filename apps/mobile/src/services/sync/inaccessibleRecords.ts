import { hasSite, isStaff, type UserAccess } from '@tallywalk/core';
import attempt from 'lodash/attempt.js';
import isEqual from 'lodash/isEqual.js';
import { listOrdersOutsideSites } from '../../database/orderIndexes';
import type { Databases } from '../../database/partition';
import type { Table } from '../../database/recordStore';
import type { SyncItem } from '../../database/syncItem';
import { isLostAssignment } from './lostAssignments';
import { restoreWorkLocations, saveWorkLocations } from './workLocations';

/** An item stays while it is unsent, or its user has yet to see that it had no effect. */
function deleteSentItems({ work, cache }: Databases, user: UserAccess): void {
  const { queue } = work;
  const pendingIds = new Set(queue.getPendingItems().map((item) => item.entityId));

  function isAccessible({ id, entityId, inspection }: SyncItem): boolean {
    if (!isStaff(user.role)) return false;
    if (cache.workOrders.getRecord(entityId)) return true;
    const location = inspection ?? attempt(() => queue.getPayload(id).body);
    return !(location instanceof Error) && hasSite(user, location.siteId);
  }

  const items = queue
    .getAllItems()
    .filter((item) => !pendingIds.has(item.entityId) && !isLostAssignment(queue, item, user.id))
    .filter((item) => !isAccessible(item));
  for (const item of items) queue.deleteItem(item);
  work.releasePhotos(items.flatMap((item) => item.photoIds));
}

function retainRecords<Entry extends { id: string }>(
  table: Table<Entry>,
  isAccessible: (record: Entry) => boolean,
  savedRecords: readonly Entry[] = [],
): void {
  for (const record of table.getRecords()) {
    if (isAccessible(record) || savedRecords.some((saved) => isEqual(saved, record))) continue;
    table.deleteRecord(record.id);
  }
}

/** The feed sends a site, an area and a rule with an order, and does not say when the last one left. */
function deleteUnreferencedSetup(databases: Databases, user: UserAccess): void {
  const { work, cache } = databases;
  const orders = listOrdersOutsideSites(cache.workOrders, user);
  const orderLocationIds = new Set(orders.flatMap((order) => [order.siteId, order.areaId]));
  const isAccessible = (id: string, siteId: string) =>
    hasSite(user, siteId) || orderLocationIds.has(id);

  saveWorkLocations(databases);
  const saved = work.locations.getValue();
  retainRecords(cache.sites, ({ id }) => isAccessible(id, id), saved.sites);
  retainRecords(cache.areas, ({ id, siteId }) => isAccessible(id, siteId), saved.areas);
  restoreWorkLocations(databases, user);

  const ruleIds = new Set(cache.sites.getRecords().map((site) => site.escalationRuleId));
  ruleIds.add(work.account.getValue()?.organisation.defaultEscalationRuleId ?? null);
  retainRecords(cache.escalationRules, ({ id }) => ruleIds.has(id));
}

/** Deletes what `user` may no longer see. The cache must hold every order that they may read. */
export function deleteInaccessibleRecords(databases: Databases, user: UserAccess): void {
  if (user.hasAllSites) return;
  deleteSentItems(databases, user);
  deleteUnreferencedSetup(databases, user);
}
