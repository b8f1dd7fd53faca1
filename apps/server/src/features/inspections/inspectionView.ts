import {
  evaluateInspection,
  getAreaLabel,
  getUserLabels,
  hasSite,
  isStaff,
  projectInspection,
  type InspectionEvaluation,
} from '@tallywalk/core';
import { and, eq, sql } from 'drizzle-orm';
import pick from 'lodash/pick.js';
import { createRecipientScope, type AccessScope } from '../../access/accessScope';
import { RELEASED_CONDITION } from '../../access/scopeConditions';
import { matchKey } from '../../db/conditions';
import type { Database } from '../../db/database';
import { cacheStatement } from '../../db/preparedStatement';
import {
  areas,
  inspections,
  organisations,
  sites,
  templates,
  templateVersions,
  users,
} from '../../db/schema';
import { SAME_NAME_USERS } from '../../db/sameNameUsers';
import { createReaderI18n, type ReaderPreferences, type ServerI18n } from '../../i18n';
import { TEMPLATE_VERSION_JOIN, toInspection } from './inspectionQueries';

/** An inspection with its names, as the score e-mail, the recipient's page and the PDF show it. */
export interface InspectionView {
  id: string;
  orgId: string;
  organisationName: string;
  i18n: ServerI18n;
  siteName: string;
  areaLabel: string;
  /** `Staff kitchen (1.04), Harbour Office` */
  locationName: string;
  groupName: string | null;
  templateName: string;
  inspectorLabel: string;
  submittedAt: string;
  scorePercent: number;
  passed: boolean;
  passThreshold: number;
  evaluation: InspectionEvaluation;
  isInternal: boolean;
  voiding: { voidedAt: string; authorName: string; reason: string } | null;
}

// Planning the joins takes longer than running them.
const getViewStatement = cacheStatement((db: Database) => {
  const orgId = sql.placeholder('orgId');
  return db
    .select({
      organisationName: organisations.name,
      regionalSettings: pick(organisations, 'locale', 'timeZone'),
      siteName: sites.name,
      area: pick(areas, 'name', 'code', 'groupName'),
      templateName: templates.name,
      inspector: { id: users.id, name: users.name },
      sameNameUsers: SAME_NAME_USERS,
      stored: inspections,
      version: pick(templateVersions, 'items', 'passThreshold'),
      isReleased: RELEASED_CONDITION,
      voidedByName: sql<string | null>`(
        select name from users author
        where (author.org_id, author.id) = (inspections.org_id, inspections.voided_by_id))`,
    })
    .from(inspections)
    .innerJoin(organisations, eq(organisations.id, orgId))
    .innerJoin(sites, matchKey(sites, orgId, inspections.siteId))
    .innerJoin(areas, matchKey(areas, orgId, inspections.areaId))
    .innerJoin(users, matchKey(users, orgId, inspections.inspectorId))
    .innerJoin(templates, matchKey(templates, orgId, inspections.templateId))
    .innerJoin(templateVersions, TEMPLATE_VERSION_JOIN)
    .where(and(eq(inspections.orgId, orgId), eq(inspections.id, sql.placeholder('inspectionId'))))
    .prepare('select_inspection_view');
});

/** Returns `null` unless `scope` may read the inspection. Every reader gets a recipient's view of it. */
export async function loadInspectionView(
  db: Database,
  scope: AccessScope,
  inspectionId: string,
  reader: ReaderPreferences,
): Promise<InspectionView | null> {
  const { orgId } = scope;
  const [row] = await getViewStatement(db).execute({ orgId, inspectionId });
  if (!row) return null;

  const {
    stored,
    version,
    isReleased,
    voidedByName,
    area,
    inspector,
    sameNameUsers,
    regionalSettings,
    ...fields
  } = row;
  // A prepared statement cannot hold `matchRecords`, whose SQL depends on the scope.
  if (!hasSite(scope, stored.siteId) || !(isReleased || isStaff(scope.role))) return null;
  const inspection = projectInspection(
    createRecipientScope(orgId),
    toInspection({ ...stored, ...version, recipients: [] }),
  );
  const i18n = createReaderI18n(regionalSettings, reader);
  return {
    ...fields,
    i18n,
    ...pick(inspection, 'id', 'orgId', 'submittedAt', 'scorePercent', 'passed', 'passThreshold'),
    areaLabel: getAreaLabel(area),
    locationName: `${getAreaLabel(area)}, ${fields.siteName}`,
    groupName: area.groupName,
    inspectorLabel: getUserLabels(i18n.t, sameNameUsers).get(inspector.id) ?? inspector.name,
    evaluation: evaluateInspection(inspection, inspection.results),
    isInternal: stored.isInternal,
    voiding: stored.voidedAt
      ? {
          voidedAt: stored.voidedAt,
          authorName: voidedByName ?? '',
          reason: stored.voidReason ?? '',
        }
      : null,
  };
}
