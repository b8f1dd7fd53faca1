import { sortByName, type UserResponsibilities } from '@tallywalk/core';
import { and, asc, eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { workOrders } from '../../db/schema';
import { listEscalationRules } from '../setup/setupQueries';
import { ACTIVE_CONDITION } from '../work-orders/workOrderQueries';
import { listUsers, type UserKey } from './userQueries';

const LISTED_WORK_ORDER_COUNT = 10;

export async function getUserResponsibilities(
  db: Database,
  { orgId, id }: UserKey,
): Promise<UserResponsibilities> {
  const openOrderCondition = and(
    eq(workOrders.orgId, orgId),
    eq(workOrders.assigneeId, id),
    ACTIVE_CONDITION,
  );
  const [openWorkOrderCount, openWorkOrders, rules, users] = await Promise.all([
    db.$count(workOrders, openOrderCondition),
    db
      .select({ id: workOrders.id, title: workOrders.title })
      .from(workOrders)
      .where(openOrderCondition)
      .orderBy(asc(workOrders.dueAt))
      .limit(LISTED_WORK_ORDER_COUNT),
    listEscalationRules(db, orgId),
    listUsers(db, orgId),
  ]);

  const otherActiveUserIds = new Set(
    users.filter((user) => user.active && user.id !== id).map((user) => user.id),
  );
  const escalationLevels = sortByName(rules).flatMap((rule) =>
    rule.levels.flatMap(({ notifyUserIds }, levelIndex) => {
      if (!notifyUserIds.includes(id)) return [];
      const hasOtherActiveUser = notifyUserIds.some((userId) => otherActiveUserIds.has(userId));
      return { ruleId: rule.id, ruleName: rule.name, level: levelIndex + 1, hasOtherActiveUser };
    }),
  );
  return { openWorkOrderCount, openWorkOrders, escalationLevels };
}
