import {
  getItemOutcomes,
  type ReadingSeries,
  type ReadingsQuery,
  type ReadingsReply,
} from '@tallywalk/core';
import { and, desc, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { inspections, templateVersions } from '../../db/schema';
import { matchInspections, type ReportScope } from '../inspections/inspectionFilters';
import { TEMPLATE_VERSION_JOIN } from '../inspections/inspectionQueries';

const MAX_INSPECTION_COUNT = 2000;
const READINGS_PATH = sql`'$[*] ? (@.value.type() == "number")'`;
const NUMBER_ITEMS_PATH = sql`'$[*] ? (@.type == "number")'`;

/** Returns the area's inspections that have a reading, newest first, with their number items only. */
function loadInspectionsWithReadings(db: Queryable, scope: ReportScope, query: ReadingsQuery) {
  const { results } = inspections;
  const { items, passThreshold } = templateVersions;
  return db
    .select({
      inspectionId: inspections.id,
      templateId: inspections.templateId,
      submittedAt: inspections.submittedAt,
      results: sql`jsonb_path_query_array(${results}, ${READINGS_PATH})`.mapWith(results),
      items: sql`jsonb_path_query_array(${items}, ${NUMBER_ITEMS_PATH})`.mapWith(items),
      passThreshold,
    })
    .from(inspections)
    .innerJoin(templateVersions, TEMPLATE_VERSION_JOIN)
    .where(and(matchInspections(scope, query), sql`${results} @? ${READINGS_PATH}`))
    .orderBy(desc(inspections.submittedAt), desc(inspections.id))
    .limit(MAX_INSPECTION_COUNT + 1);
}

/** A change of unit starts another series, because its values cannot share an axis. */
export async function loadReadings(
  db: Queryable,
  scope: ReportScope,
  query: ReadingsQuery,
): Promise<ReadingsReply> {
  const rows = await loadInspectionsWithReadings(db, scope, query);
  const seriesByKey = new Map<string, ReadingSeries>();
  for (const row of rows.slice(0, MAX_INSPECTION_COUNT)) {
    const { inspectionId, templateId, submittedAt } = row;
    for (const { item, distinctLabel, answer, isFailing } of getItemOutcomes(row, row.results)) {
      if (item.type !== 'number' || answer.type !== 'number') continue;
      const { id: itemId, unit, minValue, maxValue } = item;
      const key = [templateId, itemId, unit].join();
      const series = seriesByKey.get(key) ?? {
        templateId,
        itemId,
        label: distinctLabel,
        unit,
        minValue,
        maxValue,
        readings: [],
      };
      series.readings.push({ inspectionId, submittedAt, value: answer.value, isFailing });
      seriesByKey.set(key, series);
    }
  }
  for (const { readings } of seriesByKey.values()) readings.reverse();
  return { series: [...seriesByKey.values()], isTruncated: rows.length > MAX_INSPECTION_COUNT };
}
