import { and, eq, isNull } from 'drizzle-orm';
import pick from 'lodash/pick.js';
import { NOT_VOIDED_CONDITION, RELEASED_CONDITION } from '../../access/scopeConditions';
import { matchKey } from '../../db/conditions';
import type { Queryable } from '../../db/database';
import { areas, inspections, sites, summaryEntries, templates } from '../../db/schema';
import { selectSkipReason } from '../email/recipientState';
import { createItemLabelLoader } from '../inspections/itemLabels';

export type SummaryRow = Awaited<ReturnType<typeof listSummaryRows>>[number];

function selectInspections(db: Queryable, deliveryId: string) {
  const { orgId } = summaryEntries;
  return db
    .select({
      ...pick(inspections, 'id', 'siteId', 'submittedAt', 'scoreTenths'),
      ...pick(inspections, 'passed', 'isPartial', 'failedCriticalItemIds'),
      ...pick(inspections, 'templateId', 'templateVersion', 'failingItemIds'),
      siteName: sites.name,
      area: pick(areas, 'name', 'code', 'groupName'),
      templateName: templates.name,
    })
    .from(summaryEntries)
    .innerJoin(inspections, matchKey(inspections, orgId, summaryEntries.inspectionId))
    .innerJoin(sites, matchKey(sites, orgId, inspections.siteId))
    .innerJoin(areas, matchKey(areas, orgId, inspections.areaId))
    .innerJoin(templates, matchKey(templates, orgId, inspections.templateId))
    .where(
      and(
        eq(summaryEntries.deliveryId, deliveryId),
        RELEASED_CONDITION,
        NOT_VOIDED_CONDITION,
        isNull(selectSkipReason(summaryEntries)),
      ),
    )
    .orderBy(inspections.scoreTenths, inspections.submittedAt, inspections.id);
}

/** Returns the inspections of a summary that its recipient may still get, lowest score first. */
export async function listSummaryRows(db: Queryable, delivery: { id: string; orgId: string }) {
  const loadLabels = createItemLabelLoader(db, delivery.orgId);
  const rows = [];
  for (const row of await selectInspections(db, delivery.id)) {
    const itemIds = [...row.failingItemIds, ...row.failedCriticalItemIds];
    rows.push({ ...row, failingLabels: await loadLabels(row, itemIds) });
  }
  return rows;
}
