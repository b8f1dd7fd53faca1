import { sortByName, type UserResponsibilities } from '@tallywalk/core';
import { asc } from 'drizzle-orm';
import { createStaffScope } from '../../access/accessScope';
import type { Database } from '../../db/database';
import { workOrders } from '../../db/schema';
import { listEscalationRules } from '../setup/setupQueries';
import { listRecipientSites } from '../setup/siteRecipients';
import { matchActiveAssignments } from '../work-orders/workOrderQueries';
import { listUsers, type UserRow } from '../users/userQueries';

const LISTED_WORK_ORDER_COUNT = 10;

export async function getUserResponsibilities(
  db: Database,
  { orgId, id, email }: UserRow,
): Promise<UserResponsibilities> {
  const scope = createStaffScope(orgId);
  const openOrderCondition = matchActiveAssignments({ orgId, id });
  const [openWorkOrderCount, openWorkOrders, recipientSites, rules, users] = await Promise.all([
    db.$count(workOrders, openOrderCondition),
    db
      .select({ id: workOrders.id, number: workOrders.number, title: workOrders.title })
      .from(workOrders)
      .where(openOrderCondition)
      .orderBy(asc(workOrders.dueAt))
      .limit(LISTED_WORK_ORDER_COUNT),
    listRecipientSites(db, { orgId, email }),
    listEscalationRules(db, scope),
    listUsers(db, scope),
  ]);

  const otherActiveUserIds = new Set(
    users.filter((user) => user.active && user.hasEmail && user.id !== id).map((user) => user.id),
  );
  const escalationLevels = sortByName(rules).flatMap((rule) =>
    rule.levels.flatMap(({ notifyUserIds }, levelIndex) => {
      if (!notifyUserIds.includes(id)) return [];
      const hasOtherActiveUser = notifyUserIds.some((userId) => otherActiveUserIds.has(userId));
      return { ruleId: rule.id, ruleName: rule.name, level: levelIndex + 1, hasOtherActiveUser };
    }),
  );
  return { openWorkOrderCount, openWorkOrders, recipientSites, escalationLevels };
}
