import { getUserLabels, sortByName } from '@tallywalk/core';
import memoize from 'lodash/memoize.js';
import type { Table } from '../database/recordStore';
import { createNameSearch } from './nameSearch';
import { createSavePreferences } from './preferences';
import type { SetupState } from './setupState';
import { createDerivedStore, memoiseByDependencies, type StoreContext } from './storeContext';

function memoiseByTable<Entry extends { id: string }, Value>(
  table: Table<Entry>,
  computeValue: (records: Entry[], recordById: Map<string, Entry>) => Value,
) {
  return memoiseByDependencies(
    () => [table.getRevision()],
    () => {
      const records = table.getRecords();
      return computeValue(records, new Map(records.map((record) => [record.id, record])));
    },
  );
}

export function createSetupStore(context: StoreContext) {
  const { cache, getAccount } = context;
  const savePreferences = createSavePreferences(context);
  const getSiteState = memoiseByTable(cache.sites, (sites, siteById) => ({
    siteById,
    searchSites: createNameSearch(() => sites),
  }));
  const getAreaState = memoiseByTable(cache.areas, (areas, areaById) => {
    const getSiteSearch = memoize((siteId: string) =>
      createNameSearch(() => areas.filter((area) => area.siteId === siteId)),
    );
    return {
      areaById,
      searchAreas: (siteId: string, query: string) => getSiteSearch(siteId)(query),
    };
  });
  const getTemplateState = memoiseByTable(cache.templates, (templates, templateById) => ({
    templateById,
    searchTemplates: createNameSearch(() => templates),
  }));
  const getUserState = memoiseByTable(cache.users, (users, userById) => ({
    userById,
    userLabelById: getUserLabels(users),
    activeUsers: sortByName(users.filter((user) => user.active)),
  }));
  const getRuleById = memoiseByTable(cache.escalationRules, (_, ruleById) => ruleById);

  return createDerivedStore<SetupState>(context, () => ({
    organisation: getAccount().organisation,
    currentUser: getAccount().user,
    savePreferences,
    escalationRuleById: getRuleById(),
    ...getSiteState(),
    ...getAreaState(),
    ...getTemplateState(),
    ...getUserState(),
  }));
}
