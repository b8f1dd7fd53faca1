import { getPublicUserLabels, isStaff, type InspectionSummary } from '@tallywalk/core';
import { createStaffScope, type AccessScope } from '../../access/accessScope';
import { matchRecords } from '../../access/scopeConditions';
import type { Queryable } from '../../db/database';
import { users } from '../../db/schema';
import { API_I18N } from '../../i18n';
import { loadReaderI18n } from '../setup/setupQueries';

/** Maps all staff to their labels. Show a label only with an inspection that the reader may read. */
export async function loadInspectorLabels(db: Queryable, { orgId }: AccessScope, { t } = API_I18N) {
  const { id, name, role } = users;
  const condition = matchRecords(users, createStaffScope(orgId));
  return getPublicUserLabels(t, await db.select({ id, name, role }).from(users).where(condition));
}

/** Adds `inspectorName` and `voidedByName` for a client, who cannot resolve a user's id. */
export async function addInspectorNames<Summary extends InspectionSummary>(
  db: Queryable,
  scope: AccessScope,
  summaries: Summary[],
): Promise<Summary[]> {
  if (isStaff(scope.role) || summaries.length === 0) return summaries;
  const i18n = scope.languagePreferences && (await loadReaderI18n(db, scope));
  const labelById = await loadInspectorLabels(db, scope, i18n);
  return summaries.map((summary) => ({
    ...summary,
    inspectorName: labelById.get(summary.inspectorId),
    ...(summary.voidedById && { voidedByName: labelById.get(summary.voidedById) }),
  }));
}
