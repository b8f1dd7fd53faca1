import {
  type DueWorkSource,
  hasSite,
  isVoided,
  listDueWork,
  listRunningWork,
} from '@tallywalk/core';
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import { getSiteTemplateKey } from '../database/scheduleCache';
import type { DueState } from './dueState';
import { getOwnInspections } from './ownInspections';
import type { UserStores } from './sessionState';
import { createDerivedStore, memoiseByDependencies, type StoreContext } from './storeContext';

function createSource({ work, cache, getAccount }: StoreContext): Omit<DueWorkSource, 'today'> {
  const { createTimeReader, getStoredCount } = cache.scheduleProgress;
  const { timeZone } = getAccount().organisation;
  const own = getOwnInspections(work.queue).filter((inspection) => !isVoided(inspection));
  const ownByKey = groupBy(own, getSiteTemplateKey);
  return {
    schedules: cache.schedules.getRecords(),
    timeZone,
    getInspectionTimes: createTimeReader(own),
    // A stored count has only the inspections that the phone has pulled.
    getKnownCount: (schedule, siteId, period) =>
      getSiteTemplateKey({ siteId, templateId: period.terms.templateId }) in ownByKey
        ? undefined
        : getStoredCount(schedule, siteId, period, timeZone),
  };
}

export function createDueStore(context: StoreContext, { setup }: Pick<UserStores, 'setup'>) {
  const { work, cache, getAccount } = context;

  function deriveState(): DueState {
    const { user } = getAccount();
    const { userById, siteById } = setup.getState();
    const getSource = once(() => createSource(context));
    return {
      getDueWork: memoize((today: string) =>
        listDueWork({ ...getSource(), today }, user, userById, siteById),
      ),
      getSiteWork: memoize(
        (siteId: string, today: string) =>
          listRunningWork(
            { ...getSource(), today },
            (_schedule, id) => id === siteId && hasSite(user, id),
          ),
        (...parameters) => parameters.join(),
      ),
      getInspectionTimes: (...parameters) => getSource().getInspectionTimes(...parameters),
    };
  }

  const getDependencies = () => [
    getAccount(),
    work.queue.getRevision('inspection'),
    ...[cache.scheduleProgress, cache.schedules, cache.sites, cache.areas, cache.users].map(
      (table) => table.getRevision(),
    ),
  ];
  return createDerivedStore(context, memoiseByDependencies(getDependencies, deriveState));
}
