import { ApiError } from '@tallywalk/core';
import type { AppContext } from '../../context';
import { recordChanges } from '../../db/changeLog';
import { matchRecords } from '../../db/conditions';
import { inspections } from '../../db/schema';
import { queueScoreForRecipients } from '../email/scoreDeliveries';

/** E-mails a stored inspection's score to its site's current recipients. Returns the queued count. */
export function sendScore(
  { db, clock }: Pick<AppContext, 'db' | 'clock'>,
  orgId: string,
  id: string,
): Promise<number> {
  return db.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .update(inspections)
      .set({ isScoreWithheld: false })
      .where(matchRecords(inspections, orgId, [id]));
    if (rowCount === 0) throw new ApiError('not_found', `No inspection has the id ${id}`);
    const queuedCount = await queueScoreForRecipients(transaction, clock, orgId, id);
    await recordChanges(transaction, orgId, [{ entity: 'inspection', entityId: id }]);
    return queuedCount;
  });
}
