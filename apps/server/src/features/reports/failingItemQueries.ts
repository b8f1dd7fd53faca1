import { getNaturalSortKey, type FailingItem, type ReportQuery } from '@tallywalk/core';
import { and, count, eq, sql } from 'drizzle-orm';
import sortBy from 'lodash/sortBy.js';
import type { Queryable } from '../../db/database';
import { inspections, templates, templateVersions } from '../../db/schema';
import { matchInspections, type ReportScope } from './inspectionFilters';

function loadFailedCounts(db: Queryable, scope: ReportScope, query: ReportQuery) {
  const failures = db
    .select({
      templateId: inspections.templateId,
      itemId: sql<string>`unnest(${inspections.failingItemIds})`.as('item_id'),
    })
    .from(inspections)
    .where(matchInspections(scope, query))
    .as('failures');
  return db
    .select({ templateId: failures.templateId, itemId: failures.itemId, failedCount: count() })
    .from(failures)
    .groupBy(failures.templateId, failures.itemId);
}

/** Returns the template versions that the matching inspections used, oldest first. */
function loadUsedVersions(db: Queryable, scope: ReportScope, query: ReportQuery) {
  const usage = db
    .select({
      templateId: inspections.templateId,
      version: inspections.templateVersion,
      inspectionCount: count().as('inspection_count'),
    })
    .from(inspections)
    .where(matchInspections(scope, query))
    .groupBy(inspections.templateId, inspections.templateVersion)
    .as('usage');
  return db
    .select({
      templateId: usage.templateId,
      templateName: templates.name,
      items: templateVersions.items,
      inspectionCount: usage.inspectionCount,
    })
    .from(usage)
    .innerJoin(templates, and(eq(templates.orgId, scope.orgId), eq(templates.id, usage.templateId)))
    .innerJoin(
      templateVersions,
      and(
        eq(templateVersions.orgId, scope.orgId),
        eq(templateVersions.templateId, usage.templateId),
        eq(templateVersions.version, usage.version),
      ),
    )
    .orderBy(usage.version);
}

export async function loadFailingItems(
  db: Queryable,
  scope: ReportScope,
  query: ReportQuery,
  limit: number,
): Promise<FailingItem[]> {
  // Inspections are never deleted, so in this order `failedCount` cannot exceed `inspectionCount`.
  const failedCounts = await loadFailedCounts(db, scope, query);
  const versions = await loadUsedVersions(db, scope, query);

  // A copied template can share its item ids with the original.
  const usageByKey = new Map<
    string,
    Pick<FailingItem, 'templateName' | 'label' | 'inspectionCount'>
  >();
  for (const { templateId, templateName, items, inspectionCount } of versions) {
    for (const { id, label } of items) {
      const earlierCount = usageByKey.get(templateId + id)?.inspectionCount ?? 0;
      usageByKey.set(templateId + id, {
        templateName,
        label,
        inspectionCount: earlierCount + inspectionCount,
      });
    }
  }
  const failingItems = failedCounts.flatMap((row) => {
    const usage = usageByKey.get(row.templateId + row.itemId);
    return usage ? [{ ...row, ...usage }] : [];
  });
  return sortBy(
    failingItems,
    (item) => -item.failedCount,
    (item) => item.inspectionCount,
    (item) => getNaturalSortKey(item.label),
  ).slice(0, limit);
}
