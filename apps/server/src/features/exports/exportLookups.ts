import type { Area, ScoringTemplate } from '@tallywalk/core';
import { and, eq, inArray, sql } from 'drizzle-orm';
import pick from 'lodash/pick.js';
import type { AccessScope } from '../../access/accessScope';
import { matchAnyId } from '../../db/conditions';
import type { Queryable } from '../../db/database';
import { areas, sites, templates, templateVersions } from '../../db/schema';
import { loadInspectorLabels } from '../inspections/inspectorNames';

/** The references of an inspection row. */
export type References = {
  siteId: string;
  areaId: string;
  inspectorId: string;
  templateId: string;
  templateVersion: number;
};

export interface ReferencedRecords {
  site: { name: string };
  area: Pick<Area, 'name' | 'code' | 'groupName' | 'typeName'>;
  inspector: { label: string };
  template: { name: string };
  version: ScoringTemplate;
}

/** Caches the records that rows refer to, so that an export reads each of them once. */
function createRecordCache<Entry extends { key: string }>(
  getKey: (row: References) => string,
  loadRecords: (keys: string[]) => Promise<Entry[]>,
) {
  const recordByKey = new Map<string, Entry>();
  return {
    async loadMissing(rows: References[]): Promise<void> {
      const keys = [...new Set(rows.map(getKey))].filter((key) => !recordByKey.has(key));
      if (keys.length === 0) return;
      for (const record of await loadRecords(keys)) recordByKey.set(record.key, record);
    },
    getRecord(row: References): Entry {
      const record = recordByKey.get(getKey(row));
      if (!record) throw new Error(`An inspection refers to the unknown record ${getKey(row)}`);
      return record;
    },
  };
}

/** Resolves the references of rows that were selected with `scope`. */
export function createExportLookup(db: Queryable, scope: AccessScope) {
  const { orgId } = scope;
  const createNameCache = (
    field: 'siteId' | 'templateId',
    table: typeof sites | typeof templates,
  ) =>
    createRecordCache(
      (row) => row[field],
      (ids) =>
        db
          .select({ key: table.id, name: table.name })
          .from(table)
          .where(and(eq(table.orgId, orgId), matchAnyId(table.id, ids))),
    );
  const versionKey = sql<string>`${templateVersions.templateId} || ' ' || ${templateVersions.version}`;
  const caches = {
    site: createNameCache('siteId', sites),
    inspector: createRecordCache(
      (row) => row.inspectorId,
      async () => {
        const labelById = await loadInspectorLabels(db, scope);
        return [...labelById].map(([key, label]) => ({ key, label }));
      },
    ),
    template: createNameCache('templateId', templates),
    area: createRecordCache(
      (row) => row.areaId,
      (ids) =>
        db
          .select({ key: areas.id, ...pick(areas, 'name', 'code', 'groupName', 'typeName') })
          .from(areas)
          .where(and(eq(areas.orgId, orgId), matchAnyId(areas.id, ids))),
    ),
    version: createRecordCache(
      (row) => `${row.templateId} ${row.templateVersion}`,
      (keys) =>
        db
          .select({
            key: versionKey,
            items: templateVersions.items,
            passThreshold: templateVersions.passThreshold,
          })
          .from(templateVersions)
          .where(and(eq(templateVersions.orgId, orgId), inArray(versionKey, keys))),
    ),
  };

  return {
    async loadRecords(rows: References[]): Promise<void> {
      for (const cache of Object.values(caches)) await cache.loadMissing(rows);
    },
    /** `row` must have been passed to `loadRecords`. */
    getRecords: (row: References): ReferencedRecords => ({
      site: caches.site.getRecord(row),
      area: caches.area.getRecord(row),
      inspector: caches.inspector.getRecord(row),
      template: caches.template.getRecord(row),
      version: caches.version.getRecord(row),
    }),
  };
}
