import { type BootstrapReply, sortByName } from '@tallywalk/core';
import { queryOptions, useQueryClient } from '@tanstack/react-query';
import groupBy from 'lodash/groupBy.js';
import { createContext, use } from 'react';
import { requestJson } from './client';

const STALE_TIME_MS = 60_000;

function indexById<Entry extends { id: string }>(entries: Entry[]): Map<string, Entry> {
  return new Map(entries.map((entry) => [entry.id, entry]));
}

/** Sorts each list by name and indexes it, once for each reply. */
function createSetupData(reply: BootstrapReply) {
  const areas = sortByName(reply.areas);
  return {
    organisation: reply.organisation,
    sites: sortByName(reply.sites),
    areas,
    templates: sortByName(reply.templates),
    users: sortByName(reply.users),
    escalationRules: sortByName(reply.escalationRules),
    siteById: indexById(reply.sites),
    areaById: indexById(areas),
    templateById: indexById(reply.templates),
    userById: indexById(reply.users),
    escalationRuleById: indexById(reply.escalationRules),
    areasBySiteId: new Map(Object.entries(groupBy(areas, (area) => area.siteId))),
  };
}

export type SetupData = ReturnType<typeof createSetupData>;

export const bootstrapQuery = queryOptions({
  queryKey: ['bootstrap'],
  queryFn: ({ signal }) => requestJson<BootstrapReply>('/sync/bootstrap', { signal }),
  select: createSetupData,
  staleTime: STALE_TIME_MS,
});

export const SetupDataContext = createContext<SetupData | null>(null);

/** Returns the organisation's set-up records, archived and inactive ones included. */
export function useSetupData(): SetupData {
  const setupData = use(SetupDataContext);
  if (!setupData) throw new Error('useSetupData must be called below ConsoleLayout');
  return setupData;
}

/** Returns a function that resolves once `useSetupData` reflects the server again. */
export function useRefreshSetupData(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: bootstrapQuery.queryKey });
}
