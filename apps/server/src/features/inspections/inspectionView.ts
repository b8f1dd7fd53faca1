import { getAreaLabel, getItemOutcomes, getUserLabels, type ItemOutcome } from '@tallywalk/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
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
import { TEMPLATE_VERSION_JOIN } from './inspectionQueries';

/** An inspection with its names, as the score e-mail, the recipient's page and the PDF show it. */
export interface InspectionView {
  id: string;
  orgId: string;
  organisationName: string;
  timeZone: string;
  siteName: string;
  areaLabel: string;
  templateName: string;
  inspectorLabel: string;
  submittedAt: string;
  scorePercent: number;
  passed: boolean;
  passThreshold: number;
  answeredCount: number;
  /** One for each item of the template version, in template order. */
  outcomes: ItemOutcome[];
}

// Prepared once for each pool, because planning the joins takes longer than running them.
const statementByDatabase = new WeakMap<Database, ReturnType<typeof prepareViewStatement>>();

function prepareViewStatement(db: Database) {
  const orgId = sql.placeholder('orgId');
  return db
    .select({
      organisationName: organisations.name,
      timeZone: organisations.timeZone,
      siteName: sites.name,
      area: { name: areas.name, code: areas.code },
      templateName: templates.name,
      inspector: { id: users.id, name: users.name },
      sameNameUsers: SAME_NAME_USERS,
      submittedAt: inspections.submittedAt,
      scoreTenths: inspections.scoreTenths,
      passed: inspections.passed,
      answeredCount: inspections.answeredCount,
      results: inspections.results,
      passThreshold: templateVersions.passThreshold,
      items: templateVersions.items,
    })
    .from(inspections)
    .innerJoin(organisations, eq(organisations.id, orgId))
    .innerJoin(sites, and(eq(sites.orgId, orgId), eq(sites.id, inspections.siteId)))
    .innerJoin(areas, and(eq(areas.orgId, orgId), eq(areas.id, inspections.areaId)))
    .innerJoin(users, and(eq(users.orgId, orgId), eq(users.id, inspections.inspectorId)))
    .innerJoin(templates, and(eq(templates.orgId, orgId), eq(templates.id, inspections.templateId)))
    .innerJoin(templateVersions, TEMPLATE_VERSION_JOIN)
    .where(and(eq(inspections.orgId, orgId), eq(inspections.id, sql.placeholder('inspectionId'))))
    .prepare('select_inspection_view');
}

export async function loadInspectionView(
  db: Database,
  orgId: string,
  inspectionId: string,
): Promise<InspectionView | null> {
  const statement = statementByDatabase.get(db) ?? prepareViewStatement(db);
  statementByDatabase.set(db, statement);
  const [row] = await statement.execute({ orgId, inspectionId });
  if (!row) return null;

  const { area, inspector, sameNameUsers, scoreTenths, results, items, ...fields } = row;
  return {
    ...fields,
    id: inspectionId,
    orgId,
    areaLabel: getAreaLabel(area),
    inspectorLabel: getUserLabels(sameNameUsers).get(inspector.id) ?? inspector.name,
    scorePercent: scoreTenths / 10,
    outcomes: getItemOutcomes({ items, passThreshold: fields.passThreshold }, results),
  };
}
