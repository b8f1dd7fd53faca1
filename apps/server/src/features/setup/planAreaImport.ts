import { randomUUID } from 'node:crypto';
import {
  type Area,
  type AreaImportRow,
  createMessage,
  getAreaMatchKey,
  getMatchKey,
  type Site,
} from '@tallywalk/core';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import type { AreaRow, RowError } from './parseAreaRows';

type SiteReference = Pick<Site, 'id' | 'name' | 'archived'>;

export interface AreaImportPlan {
  createdSites: SiteReference[];
  /** New areas, and stored areas that gain a code. */
  writtenAreas: Area[];
  rows: AreaImportRow[];
  issues: RowError[];
}

const NEW_AREA_FIELDS = { groupName: null, typeName: null, labelToken: '', archived: false };

// The prefix keeps numeric names in insertion order as object keys.
const getNameKey = (name: string) => `name:${getMatchKey(name)}`;

function planSiteRows(plan: AreaImportPlan, site: SiteReference, rows: AreaRow[], areas: Area[]) {
  const rowsByKey = groupBy(rows, (row) => getAreaMatchKey({ name: row.areaName, code: row.code }));
  const areasByKey = groupBy(sortBy(areas, 'archived'), getAreaMatchKey);
  // Lets a list that was imported without its codes match the same list with them, and vice versa.
  const unmatchedAreas = groupBy(
    Object.entries(areasByKey).flatMap(([key, group]) => (key in rowsByKey ? [] : group)),
    (area) => `${area.code === null}:${getNameKey(area.name)}`,
  );

  for (const [key, [firstRow, ...repeatedRows]] of Object.entries(rowsByKey)) {
    if (!firstRow) continue;
    const { areaName: name, code } = firstRow;
    let area =
      areasByKey[key]?.[0] ?? unmatchedAreas[`${code !== null}:${getNameKey(name)}`]?.pop();
    let outcome: AreaImportRow['outcome'] = 'unchanged';
    if (!area || (area.code === null && code !== null)) {
      outcome = area ? 'updated' : 'created';
      area = { ...NEW_AREA_FIELDS, id: randomUUID(), siteId: site.id, name, ...area, code };
      plan.writtenAreas.push(area);
    }

    const match = {
      siteName: site.name,
      areaName: area.name,
      code: area.code,
      archived: site.archived || area.archived,
    };
    plan.rows.push({ ...match, row: firstRow.row, outcome });
    for (const { row, areaName } of repeatedRows) {
      if (getMatchKey(areaName) === getMatchKey(name)) {
        plan.rows.push({ ...match, row, outcome: 'repeated' });
      } else {
        const message = createMessage('common.areaImport.repeatedCode', {
          code: code ?? '',
          name,
          row: firstRow.row,
        });
        plan.issues.push({ row, ...message });
      }
    }
  }
}

/** Matches `rows` to the stored records: a site by name, an area by its code or else its name. */
export function planAreaImport(
  rows: AreaRow[],
  sites: SiteReference[],
  areas: Area[],
): AreaImportPlan {
  const plan: AreaImportPlan = { createdSites: [], writtenAreas: [], rows: [], issues: [] };
  const sitesByKey = groupBy(sortBy(sites, 'archived'), (site) => getNameKey(site.name));
  const areasBySiteId = groupBy(areas, 'siteId');

  for (const [key, siteRows] of Object.entries(groupBy(rows, (row) => getNameKey(row.siteName)))) {
    const [storedSite, duplicateSite] = sitesByKey[key] ?? [];
    if (duplicateSite && duplicateSite.archived === storedSite?.archived) {
      const message = createMessage('common.areaImport.ambiguousSite', {
        name: duplicateSite.name,
      });
      for (const { row } of siteRows) plan.issues.push({ row, ...message });
      continue;
    }
    const site = storedSite ?? {
      id: randomUUID(),
      name: siteRows[0]?.siteName ?? '',
      archived: false,
    };
    if (!storedSite) plan.createdSites.push(site);
    planSiteRows(plan, site, siteRows, areasBySiteId[site.id] ?? []);
  }
  return plan;
}
