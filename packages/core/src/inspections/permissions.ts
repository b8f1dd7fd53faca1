import { hasPermission, type Role } from '../accounts';
import type { InspectionSummary } from './inspectionSchemas';

/** A voided inspection counts in no figure and towards no schedule. */
export function isVoided({ voidedAt }: Pick<InspectionSummary, 'voidedAt'>): boolean {
  return Boolean(voidedAt);
}

export function canSendScore(
  role: Role,
  inspection: Pick<InspectionSummary, 'isScoreWithheld' | 'isInternal' | 'voidedAt'>,
): boolean {
  if (inspection.isInternal || isVoided(inspection)) return false;
  return hasPermission(role, inspection.isScoreWithheld ? 'manageSetup' : 'sendScores');
}
