import {
  chooseNextTemplate,
  getItemOutcomes,
  hasSite,
  type InspectionSummary,
  isVoided,
} from '@tallywalk/core';
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import reject from 'lodash/reject.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import {
  getTargetKey,
  type LatestInspection,
  mergeNewestFirst,
  RECENT_INSPECTION_COUNT,
} from '../database/inspectionCache';
import type { Table } from '../database/recordStore';
import { getLoadFailure } from './actionFailures';
import type { InspectionsState } from './inspectionsState';
import { createOwnInspectionReader, getOwnInspections } from './ownInspections';
import { createDerivedStore, memoiseByDependencies, type StoreContext } from './storeContext';

const RECENT_CHOICE_COUNT = 3;

type ArchivableTable = Pick<Table<{ archived: boolean }>, 'getRecord'>;

const isAvailable = (table: ArchivableTable, id: string) => table.getRecord(id)?.archived === false;

function getRecentChoices(table: ArchivableTable, ids: readonly string[]): string[] {
  return uniq(ids)
    .filter((id) => isAvailable(table, id))
    .slice(0, RECENT_CHOICE_COUNT);
}

export function createInspectionsStore(context: StoreContext) {
  const { work, cache, api } = context;
  const { sites, areas, templates, inspections } = cache;
  const readOwnInspection = createOwnInspectionReader(work.queue);
  const findInspection = (id: string) => readOwnInspection(id) ?? inspections.getDetail(id) ?? null;

  const isRepeatable = ({ siteId, areaId, templateId }: InspectionSummary) =>
    hasSite(context.getAccount().user, siteId) &&
    isAvailable(sites, siteId) &&
    isAvailable(templates, templateId) &&
    isAvailable(areas, areaId) &&
    areas.getRecord(areaId)?.siteId === siteId;

  const loadInspection: InspectionsState['loadInspection'] = async (inspectionId) => {
    if (findInspection(inspectionId)) return { ok: true };
    try {
      const inspection = await api.getInspection(inspectionId);
      // A pull may have stored a later copy during the call.
      if (!findInspection(inspectionId)) inspections.putOpenedDetail(inspection);
      context.refreshStores();
      return { ok: true };
    } catch (error) {
      return getLoadFailure(context.adapters, error);
    }
  };

  function deriveState(): InspectionsState {
    const { newest, ownNewestByTarget } = inspections.getIndex();
    const own = getOwnInspections(work.queue);
    const unsent = own.filter((inspection) => inspection.status === 'submitted');
    const recent = [...unsent, ...mergeNewestFirst(own.slice(0, RECENT_INSPECTION_COUNT), newest)];
    const recentTargets = uniqBy([...own, ...ownNewestByTarget], getTargetKey)
      .filter(isRepeatable)
      .map(({ siteId, areaId, templateId }) => ({ siteId, areaId, templateId }));
    const getOwnByAreaId = once(() => groupBy(reject(own, isVoided), 'areaId'));
    const getLatestInspections = (areaId: string) =>
      mergeNewestFirst<LatestInspection>(
        getOwnByAreaId()[areaId] ?? [],
        inspections.getLatestInspections(areaId),
      );
    // A picker asks for every area of a site, and they share a few types.
    const chooseForType = memoize(
      (typeName: string | null, roundTemplateId: string) =>
        chooseNextTemplate(templates.getRecords(), { typeName }, roundTemplateId),
      (...parameters) => parameters.join(),
    );
    const chooseTemplate = (areaId: string, roundTemplateId: string) =>
      chooseForType(areas.getRecord(areaId)?.typeName ?? null, roundTemplateId);

    function getLastInspection(areaId: string, roundTemplateId?: string) {
      const latestInspections = getLatestInspections(areaId);
      if (!roundTemplateId) return latestInspections[0] ?? null;
      const { template, typedTemplates } = chooseTemplate(areaId, roundTemplateId);
      const roundIds = (template ? [template] : typedTemplates).map(({ id }) => id);
      return latestInspections.find(({ templateId }) => roundIds.includes(templateId)) ?? null;
    }

    const siteIds = recentTargets.map((target) => target.siteId);
    const templateIds = recentTargets.map((target) => target.templateId);

    return {
      loadInspection,
      recentTargets,
      recentInspections: uniqBy(recent, 'id').slice(
        0,
        Math.max(RECENT_INSPECTION_COUNT, unsent.length),
      ),
      recentSiteIds: getRecentChoices(sites, siteIds),
      getRecentAreaIds: (siteId) =>
        getRecentChoices(
          areas,
          recentTargets.filter((target) => target.siteId === siteId).map((target) => target.areaId),
        ),
      getRecentTemplateIds: (areaId) =>
        getRecentChoices(templates, [
          ...getLatestInspections(areaId).map((latest) => latest.templateId),
          ...templateIds,
        ]),
      getNextTemplateId: (areaId, roundTemplateId) =>
        chooseTemplate(areaId, roundTemplateId).template?.id ?? null,
      getLastInspection,
      getPreviousFailingItemIds: (areaId, templateId) => {
        const latest = getLatestInspections(areaId).find(
          (entry) => entry.templateId === templateId,
        );
        const inspection = latest && findInspection(latest.id);
        const outcomes = inspection ? getItemOutcomes(inspection, inspection.results) : [];
        return new Set(outcomes.filter((item) => item.isFailing).map((item) => item.itemId));
      },
      getInspection: (id) => findInspection(id),
      getSummary: (id) => findInspection(id) ?? inspections.findSummary(id) ?? null,
    };
  }

  const getDependencies = () => [
    work.queue.getRevision('inspection'),
    inspections.getIndex(),
    inspections.getDetailRevision(),
    ...[sites, areas, templates].map((table) => table.getRevision()),
  ];
  return createDerivedStore(context, memoiseByDependencies(getDependencies, deriveState));
}
