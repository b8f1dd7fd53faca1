import { randomUUID } from 'node:crypto';
import {
  createServiceLevel,
  getEscalationReasons,
  getNextEscalation,
  type NextEscalation,
  type ServiceLevel,
  type User,
  type WorkOrder,
  type WorkOrderEvent,
} from '@tallywalk/core';
import { and, eq, lt, sql } from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import union from 'lodash/union.js';
import { createStaffScope, type AccessScope } from '../../access/accessScope';
import { matchRecords } from '../../access/scopeConditions';
import { getTimestamp } from '../../clock';
import type { AppContext, DatabaseContext } from '../../context';
import { recordChanges } from '../../db/changeLog';
import { matchKey } from '../../db/conditions';
import type { Queryable, Transaction } from '../../db/database';
import { listUsers } from '../users/userQueries';
import { escalationRules, organisations, sites, workOrders } from '../../db/schema';
import { queueEmails, type QueuedEmail } from '../email/outbox';
import { loadServiceLevel, SITE_RULE_JOIN } from '../setup/serviceLevels';
import { ACTIVE_CONDITION } from '../work-orders/workOrderQueries';

/** Bounds how long a transaction holds order rows and the organisation's change counter. */
const BATCH_SIZE = 200;

type Candidate = Pick<WorkOrder, 'id' | 'status' | 'priority' | 'dueAt' | 'escalationLevel'>;
type LockedOrder = Awaited<ReturnType<typeof lockCandidates>>[number]['order'];

const SITE_JOIN = matchKey(sites, workOrders.orgId, workOrders.siteId);
const ORGANISATION_JOIN = eq(organisations.id, workOrders.orgId);

function findDueEscalation(order: Candidate, serviceLevel: ServiceLevel, now: string) {
  const next = getNextEscalation(order, serviceLevel);
  return next && next.thresholdMs < Date.parse(now) ? next : null;
}

/** Selects by elapsed time, which working time never exceeds. */
function selectOverdueOrders(db: Queryable, now: string) {
  const { orgId, id, siteId, status, priority, escalationLevel, dueAt } = workOrders;
  const minutesOverdue = sql`(${escalationRules.levels} -> ${escalationLevel} ->> 'afterMinutesOverdue')::int`;
  return db
    .select({
      orgId,
      id,
      siteId,
      status,
      priority,
      escalationLevel,
      dueAt,
      ruleId: escalationRules.id,
    })
    .from(workOrders)
    .innerJoin(sites, SITE_JOIN)
    .innerJoin(organisations, ORGANISATION_JOIN)
    .innerJoin(escalationRules, SITE_RULE_JOIN)
    .where(
      and(
        ACTIVE_CONDITION,
        lt(dueAt, now),
        sql`${dueAt} + make_interval(mins => ${minutesOverdue}) < ${now}`,
      ),
    )
    .orderBy(dueAt, id);
}

/** Narrows the search without locks. The decision is repeated once a row is locked. */
async function findCandidates(db: Queryable, now: string) {
  const overdueOrders = await selectOverdueOrders(db, now);
  const serviceLevelByRuleKey = new Map<string, ServiceLevel>();
  const candidates = [];
  for (const order of overdueOrders) {
    const ruleKey = order.orgId + order.ruleId;
    const serviceLevel =
      serviceLevelByRuleKey.get(ruleKey) ?? (await loadServiceLevel(db, order.orgId, order.siteId));
    serviceLevelByRuleKey.set(ruleKey, serviceLevel);
    if (findDueEscalation(order, serviceLevel, now)) candidates.push(order);
  }
  return candidates;
}

function lockCandidates(transaction: Transaction, scope: AccessScope, ids: string[]) {
  const order = {
    ...pick(
      workOrders,
      'id',
      'orgId',
      'assigneeId',
      'createdById',
      'siteId',
      'status',
      'priority',
      'dueAt',
      'escalationLevel',
      'escalatedToIds',
    ),
    latestEventAt: sql<string | null>`${workOrders.events} -> -1 ->> 'at'`,
  };
  // Locking in id order keeps concurrent runs from deadlocking.
  return transaction
    .select({ order, rule: escalationRules, timeZone: organisations.timeZone })
    .from(workOrders)
    .innerJoin(sites, SITE_JOIN)
    .innerJoin(organisations, ORGANISATION_JOIN)
    .innerJoin(escalationRules, SITE_RULE_JOIN)
    .where(matchRecords(workOrders, scope, ids))
    .orderBy(workOrders.id)
    .for('update', { of: workOrders });
}

function buildEscalation(order: LockedOrder, next: NextEscalation, users: User[], now: string) {
  const { level } = next;
  const eventId = randomUUID();
  const reasonByUserId = getEscalationReasons(order, next.notifyUserIds, users);
  const noAddressIds = new Set(users.filter((user) => !user.hasEmail).map((user) => user.id));
  const latestEventAt = order.latestEventAt ?? now;
  const event: WorkOrderEvent = {
    id: eventId,
    workOrderId: order.id,
    type: 'escalated',
    byUserId: null,
    text: `Escalated to level ${level}`,
    // The event is appended, so its time must keep the history sorted.
    at: latestEventAt > now ? latestEventAt : now,
    fromStatus: null,
    toStatus: null,
    escalation: {
      level,
      recipients: [...reasonByUserId.keys()].map((userId) =>
        noAddressIds.has(userId)
          ? { userId, status: 'failed', hasEmail: false }
          : { userId, status: 'pending' },
      ),
    },
  };
  const emails = users.flatMap((user): QueuedEmail[] => {
    const reason = reasonByUserId.get(user.id);
    if (!reason || !user.hasEmail) return [];
    const recipient = { orgId: order.orgId, userId: user.id, recipientEmail: user.email };
    const escalation = { eventId, level, reason };
    return [{ ...recipient, kind: 'escalation', workOrderId: order.id, escalation }];
  });
  const namedUserIds = next.notifyUserIds.filter((userId) => reasonByUserId.has(userId));
  return { event, emails, readerIds: union(order.escalatedToIds, namedUserIds) };
}

/** Writes the levels, their events and their e-mails in one transaction. Returns the count. */
function escalateBatch(
  { db, clock }: DatabaseContext,
  orgId: string,
  candidates: Candidate[],
): Promise<number> {
  const scope = createStaffScope(orgId);
  const foundLevelById = new Map(candidates.map((order) => [order.id, order.escalationLevel]));

  return db.transaction(async (transaction) => {
    const users = await listUsers(transaction, scope);
    const rows = await lockCandidates(transaction, scope, [...foundLevelById.keys()]);
    const now = getTimestamp(clock);
    const escalations = rows.flatMap(({ order, rule, timeZone }) => {
      const next = findDueEscalation(order, createServiceLevel(rule, timeZone), now);
      if (!next) return [];
      const isRaisedByAnotherRun = order.escalationLevel !== foundLevelById.get(order.id);
      return isRaisedByAnotherRun ? [] : buildEscalation(order, next, users, now);
    });

    const events = escalations.map(({ event }) => event);
    const updates = escalations.map(({ event, readerIds }) => ({ event, readerIds }));
    await transaction.execute(sql`
      update work_orders
      set escalation_level = escalation_level + 1, events = events || event,
        escalated_to_ids = "readerIds"
      from jsonb_to_recordset(${JSON.stringify(updates)}::jsonb) as input (event jsonb, "readerIds" uuid[])
      where ${matchRecords(workOrders, scope, [...foundLevelById.keys()])}
        and id = (event ->> 'workOrderId')::uuid`);
    await queueEmails(
      transaction,
      clock,
      escalations.flatMap(({ emails }) => emails),
    );
    await recordChanges(
      transaction,
      orgId,
      events.map((event) => ({ entity: 'work_order', entityId: event.workOrderId })),
    );
    return escalations.length;
  });
}

/** Raises each order that is past its next level by one level, and returns their count. */
export async function runEscalations(context: DatabaseContext): Promise<number> {
  const candidates = await findCandidates(context.db, getTimestamp(context.clock));
  let escalatedCount = 0;
  for (const [orgId, orgCandidates] of Object.entries(groupBy(candidates, 'orgId'))) {
    for (const batch of chunk(orgCandidates, BATCH_SIZE)) {
      escalatedCount += await escalateBatch(context, orgId, batch);
    }
  }
  return escalatedCount;
}

export async function runEscalationJob(context: AppContext): Promise<void> {
  const escalatedCount = await runEscalations(context);
  if (escalatedCount > 0) context.logger.info({ escalatedCount }, 'work orders escalated');
}
