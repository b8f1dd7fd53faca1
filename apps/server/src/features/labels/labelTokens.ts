import { ApiError, type Area } from '@tallywalk/core';
import type { AccessScope } from '../../access/accessScope';
import { matchRecords } from '../../access/scopeConditions';
import { recordChanges } from '../../db/changeLog';
import type { Database } from '../../db/database';
import { areas, RANDOM_LABEL_TOKEN } from '../../db/schema';
import { runSetupTransaction } from '../setup/setupQueries';

/** The label that holds the previous token stops working. */
export function replaceLabelToken(db: Database, scope: AccessScope, id: string): Promise<Area> {
  return runSetupTransaction(db, scope.orgId, async (transaction) => {
    const [area] = await transaction
      .update(areas)
      .set({ labelToken: RANDOM_LABEL_TOKEN })
      .where(matchRecords(areas, scope, [id]))
      .returning();
    if (!area) throw new ApiError('not_found', `No area has the id ${id}`);
    await recordChanges(transaction, scope.orgId, [{ entity: 'area', entityId: id }]);
    return area;
  });
}
