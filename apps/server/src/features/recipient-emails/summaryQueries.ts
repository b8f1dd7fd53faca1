import { and, eq, isNull, sql } from 'drizzle-orm';
import pick from 'lodash/pick.js';
import { NOT_VOIDED_CONDITION, RELEASED_CONDITION } from '../../access/scopeConditions';
import { matchKey } from '../../db/conditions';
import type { Queryable } from '../../db/database';
import { areas, inspections, sites, summaryEntries, templates } from '../../db/schema';
import { selectSkipReason } from '../email/recipientState';

const FAILING_LABELS = sql<string[]>`array(
  select item ->> 'label' from template_versions, jsonb_array_elements(items) as item
  where inspections.failing_item_ids || inspections.failed_critical_item_ids <> '{}'
    and (org_id, template_id, version)
      = (inspections.org_id, inspections.template_id, inspections.template_version)
    and (item ->> 'id')::uuid = any(inspections.failing_item_ids || inspections.failed_critical_item_ids))`;

export type SummaryRow = Awaited<ReturnType<typeof listSummaryRows>>[number];

/** Returns the inspections of a summary that its recipient may still get, lowest score first. */
export function listSummaryRows(db: Queryable, deliveryId: string) {
  const { orgId } = summaryEntries;
  return db
    .select({
      ...pick(inspections, 'id', 'siteId', 'submittedAt', 'scoreTenths'),
      ...pick(inspections, 'passed', 'isPartial', 'failedCriticalItemIds'),
      siteName: sites.name,
      area: pick(areas, 'name', 'code', 'groupName'),
      templateName: templates.name,
      failingLabels: FAILING_LABELS,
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
