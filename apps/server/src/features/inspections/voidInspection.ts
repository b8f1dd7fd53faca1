import type { Inspection } from '@tallywalk/core';
import { and } from 'drizzle-orm';
import type { AccessScope } from '../../access/accessScope';
import { matchRecords, NOT_VOIDED_CONDITION } from '../../access/scopeConditions';
import { getTimestamp } from '../../clock';
import type { DatabaseContext } from '../../context';
import { recordChanges } from '../../db/changeLog';
import { inspections } from '../../db/schema';
import { getInspection } from './inspectionQueries';
import { withdrawScore } from './voidNotice';

/** A repeated call changes nothing, so the first author and reason stay. */
export async function voidInspection(
  { db, clock }: DatabaseContext,
  user: AccessScope,
  id: string,
  voidReason: string,
): Promise<Inspection> {
  await db.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .update(inspections)
      .set({ voidedAt: getTimestamp(clock), voidedById: user.id, voidReason })
      .where(and(matchRecords(inspections, user, [id]), NOT_VOIDED_CONDITION));
    if (rowCount === 0) return;
    await withdrawScore(transaction, clock, user.orgId, id);
    await recordChanges(transaction, user.orgId, [{ entity: 'inspection', entityId: id }]);
  });
  return getInspection(db, user, id);
}
