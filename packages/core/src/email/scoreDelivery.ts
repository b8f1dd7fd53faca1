import { hasCriticalFailure, type Inspection, type InspectionSummary } from '../inspections';
import { listRecipientSettings, type DeliveryMode, type SiteRecipients } from '../setup';

export type ScoreResult = Pick<
  InspectionSummary,
  'passed' | 'failedCriticalItemIds' | 'isInternal'
>;

function getScoreTiming(deliveryMode: DeliveryMode, result: ScoreResult) {
  if (result.isInternal || deliveryMode === 'none') return null;
  if (deliveryMode === 'failures' && result.passed) return null;
  return deliveryMode === 'daily' && !hasCriticalFailure(result) ? 'summary' : 'immediate';
}

/** Predicts the `recipients` of an upload, for screens. The server's `selectScoreDeliveries` decides. */
export function listScoreRecipients(
  site: SiteRecipients | undefined,
  result: ScoreResult,
): Inspection['recipients'] {
  return (site ? listRecipientSettings(site) : []).flatMap(({ email, deliveryMode }) => {
    const timing = getScoreTiming(deliveryMode, result);
    if (!timing) return [];
    return {
      email,
      status: 'pending' as const,
      ...(timing === 'summary' && { isInSummary: true }),
    };
  });
}
