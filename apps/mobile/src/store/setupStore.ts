import {
  createSetupIndexes,
  getUserLabels,
  hasSite,
  indexById,
  isActiveStaff,
  sortByName,
  sortInWalkingOrder,
  type SetupKind,
  type Translate,
} from '@tallywalk/core';
import memoize from 'lodash/memoize.js';
import type { Table } from '../database/recordStore';
import { createNameSearch } from './nameSearch';
import { createChangePassword } from './passwordChange';
import { createSavePreferences } from './preferences';
import type { SetupState } from './setupState';
import { createDerivedStore, memoiseByDependencies, type StoreContext } from './storeContext';

function memoiseByTable<Entry, Value>(
  table: Pick<Table<Entry>, 'getRevision' | 'getRecords'>,
  computeValue: (records: Entry[]) => Value,
) {
  return memoiseByDependencies(
    () => [table.getRevision()],
    () => computeValue(table.getRecords()),
  );
}

export function createSetupStore(context: StoreContext) {
  const { cache, getAccount } = context;
  const savePreferences = createSavePreferences(context);
  const changePassword = createChangePassword(context);
  const getIndexReader = memoize((kind: SetupKind) =>
    memoiseByTable<{ id: string }, Map<string, { id: string }>>(cache[kind], indexById),
  );
  // A change of the user's sites rebuilds the cache, and so changes this table's revision too.
  const getSiteState = memoiseByTable(cache.sites, (sites) => ({
    searchSites: createNameSearch(() => sites.filter(({ id }) => hasSite(getAccount().user, id))),
    searchWorkOrderSites: createNameSearch(() => sites),
  }));
  const getAreaSearch = memoiseByTable(cache.areas, (areas) => {
    const getSiteSearch = memoize((siteId: string) =>
      createNameSearch(() => areas.filter((area) => area.siteId === siteId), sortInWalkingOrder),
    );
    return (siteId: string, query: string) => getSiteSearch(siteId)(query);
  });
  const getTemplateSearch = memoiseByTable(cache.templates, (templates) =>
    createNameSearch(() => templates),
  );
  const getUserState = memoiseByTable(cache.users, (users) => ({
    getUserLabels: memoize((t: Translate) => getUserLabels(t, users)),
    activeUsers: sortByName(users.filter((user) => isActiveStaff(user))),
  }));

  return createDerivedStore<SetupState>(context, () => ({
    organisation: getAccount().organisation,
    currentUser: getAccount().user,
    savePreferences,
    changePassword,
    ...createSetupIndexes((kind) => getIndexReader(kind)()),
    ...getSiteState(),
    ...getUserState(),
    searchAreas: getAreaSearch(),
    searchTemplates: getTemplateSearch(),
  }));
}
