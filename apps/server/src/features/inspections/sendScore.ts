import { ApiError, canSendScore } from '@tallywalk/core';
import { matchRecords } from '../../access/scopeConditions';
import type { DatabaseContext } from '../../context';
import { recordChanges } from '../../db/changeLog';
import { inspections } from '../../db/schema';
import type { AuthenticatedUser } from '../auth/authenticator';
import { queueScoreForRecipients } from '../email/scoreDeliveries';

/** E-mails a stored inspection's score to its site's current recipients. Returns the queued count. */
export function sendScore(
  { db, clock }: DatabaseContext,
  user: AuthenticatedUser,
  id: string,
): Promise<number> {
  const { orgId, role } = user;
  return db.transaction(async (transaction) => {
    const condition = matchRecords(inspections, user, [id]);
    const { isScoreWithheld, isInternal, voidedAt } = inspections;
    const [inspection] = await transaction
      .select({ isScoreWithheld, isInternal, voidedAt })
      .from(inspections)
      .where(condition)
      .for('no key update');
    if (!inspection) throw new ApiError('not_found', `No inspection has the id ${id}`);
    if (inspection.isInternal || inspection.voidedAt) {
      throw new ApiError(
        'conflict',
        `Inspection ${id} is internal or voided, so its score cannot be sent`,
      );
    }
    if (!canSendScore(role, inspection)) {
      throw new ApiError('forbidden', `Role ${role} cannot send a score with isScoreWithheld`);
    }
    if (inspection.isScoreWithheld) {
      await transaction.update(inspections).set({ isScoreWithheld: false }).where(condition);
    }
    const queuedCount = await queueScoreForRecipients(transaction, clock, orgId, id);
    await recordChanges(transaction, orgId, [{ entity: 'inspection', entityId: id }]);
    return queuedCount;
  });
}
