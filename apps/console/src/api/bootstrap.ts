import {
  type BootstrapReply,
  createSetupIndexes,
  getUserLabels,
  indexById,
  isStaff,
  SETUP_KIND_NAMES,
  type SetupKind,
  sortByName,
} from '@tallywalk/core';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, use, useCallback } from 'react';
import { type ConsoleTranslate, useI18n } from '../hooks/useI18n';
import { requestJson } from './client';

const STALE_TIME_MS = 60_000;

/** Indexes each list, sorts those that pages show, and gives each user a `label`. */
function createSetupData(t: ConsoleTranslate, reply: BootstrapReply) {
  const { areaById, ...indexes } = createSetupIndexes((kind) =>
    indexById<{ id: string }>(reply[kind]),
  );
  const userLabelById = getUserLabels(t, reply.users);
  const users = sortByName(reply.users).map((user) => ({
    ...user,
    label: userLabelById.get(user.id) ?? user.name,
  }));
  return {
    ...indexes,
    organisation: reply.organisation,
    sites: sortByName(reply.sites),
    templates: sortByName(reply.templates),
    users,
    staff: users.filter((user) => isStaff(user.role)),
    currentAndFormerStaff: users.filter((user) => isStaff(user.role) || user.wasStaff),
    escalationRules: sortByName(reply.escalationRules),
    schedules: sortByName(reply.schedules),
    userById: indexById(users),
  };
}

export type SetupData = ReturnType<typeof createSetupData>;

/** Matches every query from `createBootstrapQuery`. */
export const SETUP_QUERY_FILTER = { queryKey: ['bootstrap'] };

export function createBootstrapQuery(kinds: SetupKind[]) {
  return queryOptions({
    queryKey: [...SETUP_QUERY_FILTER.queryKey, kinds],
    queryFn: ({ signal }) =>
      requestJson<BootstrapReply>('/sync/bootstrap', { query: { kinds: kinds.join() }, signal }),
    staleTime: STALE_TIME_MS,
  });
}

/** Omits the areas, which can outweigh all other kinds. `areasQuery` loads them. */
export const bootstrapQuery = createBootstrapQuery(
  SETUP_KIND_NAMES.filter((kind) => kind !== 'areas'),
);

export function useSetupDataQuery() {
  const { t } = useI18n();
  const select = useCallback((reply: BootstrapReply) => createSetupData(t, reply), [t]);
  return useQuery({ ...bootstrapQuery, select });
}

export const SetupDataContext = createContext<SetupData | null>(null);

/** Returns the organisation's set-up records, archived and inactive ones included. */
export function useSetupData(): SetupData {
  const setupData = use(SetupDataContext);
  if (!setupData) throw new Error('useSetupData must be called below ConsoleLayout');
  return setupData;
}

/** Returns a function that resolves once `useSetupData` and `useAreas` reflect the server again. */
export function useRefreshSetupData(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries(SETUP_QUERY_FILTER);
}
