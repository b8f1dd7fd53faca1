import {
  type BootstrapReply,
  createSetupIndexes,
  getAreaLabel,
  getUserLabels,
  indexById,
  isStaff,
  sortByName,
  sortInWalkingOrder,
} from '@tallywalk/core';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import groupBy from 'lodash/groupBy.js';
import { createContext, use, useCallback } from 'react';
import { type ConsoleTranslate, useI18n } from '../hooks/useI18n';
import { requestJson } from './client';

const STALE_TIME_MS = 60_000;

/** Indexes each list, sorts those that pages show, and gives each area and user a `label`. */
function createSetupData(t: ConsoleTranslate, { epoch, cursor, ...reply }: BootstrapReply) {
  const areas = sortInWalkingOrder(reply.areas).map((area) => ({
    ...area,
    label: getAreaLabel(area),
  }));
  const userLabelById = getUserLabels(t, reply.users);
  const users = sortByName(reply.users).map((user) => ({
    ...user,
    label: userLabelById.get(user.id) ?? user.name,
  }));
  return {
    ...reply,
    ...createSetupIndexes((kind) => indexById<{ id: string }>(reply[kind])),
    sites: sortByName(reply.sites),
    areas,
    templates: sortByName(reply.templates),
    users,
    staff: users.filter((user) => isStaff(user.role)),
    currentAndFormerStaff: users.filter((user) => isStaff(user.role) || user.wasStaff),
    escalationRules: sortByName(reply.escalationRules),
    schedules: sortByName(reply.schedules),
    areaById: indexById(areas),
    userById: indexById(users),
    areasBySiteId: new Map(Object.entries(groupBy(areas, (area) => area.siteId))),
  };
}

export type SetupData = ReturnType<typeof createSetupData>;

export const bootstrapQuery = queryOptions({
  queryKey: ['bootstrap'],
  queryFn: ({ signal }) => requestJson<BootstrapReply>('/sync/bootstrap', { signal }),
  staleTime: STALE_TIME_MS,
});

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

/** Returns a function that resolves once `useSetupData` reflects the server again. */
export function useRefreshSetupData(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: bootstrapQuery.queryKey });
}
