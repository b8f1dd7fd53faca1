import compact from 'lodash/compact.js';
import flatten from 'lodash/flatten.js';
import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { createMessage } from '../../common';
import { createSpellingResolver, getAreaLabel, getMatchKey, type LocationBatch } from '../../setup';
import {
  createSkippedRow,
  findSkippedRow,
  groupEntries,
  isLeftOutByDefault,
  type FieldChange,
  type ImportPlan,
  type PlannedRow,
} from '../plans';
import { MEASUREMENT } from '../sheets/cellText';
import type { SourceRecord, SourceTable } from '../sheets/records';
import { matchAreas, type AreaMatch, type StoredArea } from './matchAreas';
import { findSimilarSites, type SimilarSite } from './similarSites';
import { createSiteFieldCollector, type StoredSite } from './siteFields';

type WrittenArea = LocationBatch['areas'][number];

export interface PlannedAreaRow extends PlannedRow {
  /** Absent for a problem and for a row that is left out. */
  match?: { siteName: string; areaName: string; code: string | null; archived: boolean };
}

/** `sites` and `areas` hold the new and the changed ones. */
export interface AreaImportPlan extends ImportPlan, LocationBatch {
  rows: PlannedAreaRow[];
  createdSiteCount: number;
  similarSites: SimilarSite[];
  /** Most new areas would be named by a number that looks like a size. */
  hasNumericNames: boolean;
}

type SitePlan = Pick<AreaImportPlan, 'rows' | 'sites' | 'areas'>;

interface StoredLocations {
  sites: StoredSite[];
  areas: StoredArea[];
}

interface PlanContext {
  createId: () => string;
  resolveClient: (name: string) => string;
  resolveType: (name: string) => string;
}

const PROPERTY_BY_FIELD = { code: 'code', group: 'groupName', type: 'typeName' } as const;
const CHANGEABLE_FIELDS = ['code', 'group', 'type'] as const;

/** A blank cell changes nothing, and neither does another spelling of the stored value. */
function listChanges({ record, stored }: AreaMatch): FieldChange[] {
  if (!stored) return [];
  return CHANGEABLE_FIELDS.flatMap((field) => {
    const from = stored[PROPERTY_BY_FIELD[field]] ?? '';
    const to = record.values[field] ?? from;
    return from === to || getMatchKey(from) === getMatchKey(to) ? [] : [{ field, from, to }];
  });
}

function planSite(
  { createId, resolveClient, resolveType }: PlanContext,
  records: SourceRecord[],
  storedSite: StoredSite | undefined,
  storedAreas: StoredArea[],
  hasSkippedRecipients: boolean,
): SitePlan {
  const plan: SitePlan = { rows: [], sites: [], areas: [] };
  const site = storedSite ?? {
    id: createId(),
    name: records[0]?.values.site ?? '',
    archived: false,
  };
  const siteFields = createSiteFieldCollector(storedSite, resolveClient);
  const resolveGroup = createSpellingResolver(storedAreas.map(({ groupName }) => groupName));
  let hasRejectedRecipients = false;
  const rowByMatch = new Map<AreaMatch, PlannedAreaRow>();

  function buildArea({
    record: { values },
    stored,
    name,
    code,
  }: AreaMatch): Omit<WrittenArea, 'id'> {
    return {
      siteId: site.id,
      name: stored?.name ?? name,
      code: stored?.code ?? code,
      groupName: values.group ? resolveGroup(values.group) : undefined,
      typeName: values.type ? resolveType(values.type) : undefined,
    };
  }

  for (const match of matchAreas(records, storedAreas)) {
    const { record, stored, original } = match;
    const changes = listChanges(match);
    if (match.isAmbiguous && changes.length > 0) {
      match.problem ??= createMessage('common.importing.ambiguousArea', { name: match.name });
    }
    match.problem ??= original?.problem ?? siteFields.addValues(record.values);
    if (match.problem) {
      plan.rows.push(createSkippedRow(record, 'problem', match.problem));
      if (record.values.recipients) hasRejectedRecipients = true;
      continue;
    }

    const area = buildArea(original ?? match);
    const archived = site.archived || (original ?? match).stored?.archived === true;
    const { client, recipients } = record.values;
    const row: PlannedAreaRow = {
      row: record.row,
      outcome: 'unchanged',
      title: getAreaLabel(area),
      details: compact([site.name, area.groupName, area.typeName, client, recipients]),
      changes,
      note: archived ? createMessage('common.importing.archived') : undefined,
      match: { siteName: site.name, areaName: area.name, code: area.code, archived },
    };
    if (original) {
      row.outcome = 'repeated';
      row.note = createMessage('common.importing.repeatedArea', { row: original.record.row });
    } else if (!stored || changes.length > 0) {
      row.outcome = stored ? 'updated' : 'created';
      plan.areas.push({ id: stored?.id ?? createId(), ...area });
    }
    rowByMatch.set(match, row);
    plan.rows.push(row);
  }

  const { fields, changes } = siteFields.getChangedFields(
    hasSkippedRecipients || hasRejectedRecipients,
  );
  if (storedSite ? changes.length === 0 : rowByMatch.size === 0) return plan;
  plan.sites.push({ id: site.id, name: site.name, ...fields });
  // A change to a stored site shows in the first row that asks for it.
  for (const change of storedSite ? changes : []) {
    const [, row] = [...rowByMatch].find(([{ record }]) => record.values[change.field]) ?? [];
    row?.changes.push(change);
    if (row?.outcome === 'unchanged') row.outcome = 'updated';
  }
  return plan;
}

/** A whole number can be a room's number, unless the row has another as its code. */
function hasNumericNames(rows: PlannedAreaRow[]): boolean {
  const newAreas = compact(rows.map(({ outcome, match }) => outcome === 'created' && match));
  const numericAreas = newAreas.filter(({ areaName }) => MEASUREMENT.test(areaName));
  return (
    numericAreas.length * 2 > newAreas.length &&
    numericAreas.some(
      ({ areaName, code }) => /\D/.test(areaName) || code?.includes(areaName) === false,
    )
  );
}

/** Returns `planSite` with a cache of each site's last plan. The stored records must not change. */
function createSitePlanner() {
  const lastPlanBySiteKey = new Map<string, { inputs: unknown[]; plan: SitePlan }>();

  return (siteKey: string, ...parameters: Parameters<typeof planSite>): SitePlan => {
    const [{ resolveClient, resolveType }, records, , , hasSkippedRecipients] = parameters;
    const listValues = (field: 'client' | 'type') =>
      compact(uniq(records.map(({ values }) => values[field])));
    // The spellings are the only inputs that depend on the rows of other sites.
    const inputs = [
      hasSkippedRecipients,
      ...records,
      ...listValues('client').map((name) => resolveClient(name)),
      ...listValues('type').map((name) => resolveType(name)),
    ];
    const last = lastPlanBySiteKey.get(siteKey);
    const isUnchanged =
      last?.inputs.length === inputs.length &&
      inputs.every((input, index) => input === last.inputs[index]);
    if (isUnchanged) return last.plan;
    const plan = planSite(...parameters);
    lastPlanBySiteKey.set(siteKey, { inputs, plan });
    return plan;
  };
}

/**
 * Returns a function that plans a table. It matches a site by its name, and an area by its code or
 * else by its group and name. A further call plans only the sites whose records were corrected.
 */
export function createAreaPlanner({ sites, areas }: StoredLocations, createId: () => string) {
  const getSiteKey = memoize(getMatchKey);
  const sitesByKey = groupEntries(sortBy(sites, 'archived'), ({ name }) => getSiteKey(name));
  const areasBySiteId = groupEntries(areas, ({ siteId }) => siteId);
  const getSitePlan = createSitePlanner();

  return (table: SourceTable): AreaImportPlan => {
    const context: PlanContext = {
      createId,
      resolveClient: createSpellingResolver(sites.map(({ clientName }) => clientName)),
      resolveType: createSpellingResolver(areas.map(({ typeName }) => typeName)),
    };
    const skippedRows: PlannedAreaRow[] = [];
    const validRecords: SourceRecord[] = [];
    /** Has the empty key for a row with no site, which could belong to any. */
    const skippedRecipientSiteKeys = new Set<string>();
    for (const record of table.records) {
      const skippedRow = findSkippedRow(table, record, ['site', 'area']);
      if (skippedRow) skippedRows.push(skippedRow);
      else validRecords.push(record);
      if (skippedRow && record.values.recipients && !isLeftOutByDefault(record))
        skippedRecipientSiteKeys.add(getSiteKey(record.values.site ?? ''));
    }

    const recordsBySiteKey = groupEntries(validRecords, ({ values }) =>
      getSiteKey(values.site ?? ''),
    );
    const sitePlans: SitePlan[] = [];
    const newSites = [];
    let createdSiteCount = 0;
    for (const [siteKey, records] of recordsBySiteKey) {
      const [site, duplicateSite] = sitesByKey.get(siteKey) ?? [];
      if (site && duplicateSite?.archived === site.archived) {
        const problem = createMessage('common.importing.ambiguousSite', { name: site.name });
        for (const record of records)
          skippedRows.push(createSkippedRow(record, 'problem', problem));
        continue;
      }
      const sitePlan = getSitePlan(
        siteKey,
        context,
        records,
        site,
        areasBySiteId.get(site?.id ?? '') ?? [],
        skippedRecipientSiteKeys.has(siteKey) || skippedRecipientSiteKeys.has(''),
      );
      sitePlans.push(sitePlan);
      if (site) continue;
      createdSiteCount += sitePlan.sites.length;
      const areaNames = records.map(({ values }) => values.area ?? '');
      newSites.push({ name: records[0]?.values.site ?? '', areaNames });
    }

    const unlistedSites = sites
      .filter(({ name }) => !recordsBySiteKey.has(getSiteKey(name)))
      .map(({ id, name }) => ({
        name,
        areaNames: areasBySiteId.get(id)?.map((area) => area.name) ?? [],
      }));
    const rows = flatten([skippedRows, ...sitePlans.map((plan) => plan.rows)]);
    rows.sort((first, second) => first.row - second.row);
    return {
      rows,
      sites: flatten(sitePlans.map((plan) => plan.sites)),
      areas: flatten(sitePlans.map((plan) => plan.areas)),
      createdSiteCount,
      similarSites: findSimilarSites(newSites, unlistedSites),
      hasNumericNames: hasNumericNames(rows),
    };
  };
}

export function planAreaImport(
  table: SourceTable,
  stored: StoredLocations,
  createId: () => string,
) {
  return createAreaPlanner(stored, createId)(table);
}
