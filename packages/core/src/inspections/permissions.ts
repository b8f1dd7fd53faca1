import { hasPermission, type Role } from '../accounts';
import type { InspectionSummary } from './inspectionSchemas';

export function canSendScore(
  role: Role,
  { isScoreWithheld }: Pick<InspectionSummary, 'isScoreWithheld'>,
): boolean {
  return hasPermission(role, isScoreWithheld ? 'manageSetup' : 'sendScores');
}
