import { getAreaLabel, hasSite, PRIORITIES, type User } from '@tallywalk/core';
import sortBy from 'lodash/sortBy.js';
import { useMemo } from 'react';
import { useI18n, useSetup } from '../../hooks';
import type { WorkOrderFields } from '../../store/formDraftsState';

/** Keeps the selected record in the list after it is archived or deactivated. */
function includeSelected<Entry>(
  entries: readonly Entry[],
  entryById: ReadonlyMap<string, Entry>,
  selectedId: string | null,
): readonly Entry[] {
  const selectedEntry = selectedId === null ? undefined : entryById.get(selectedId);
  return selectedEntry && !entries.includes(selectedEntry) ? [selectedEntry, ...entries] : entries;
}

export function useFormOptions({ siteId, areaId, assigneeId }: WorkOrderFields) {
  const { t } = useI18n();
  const setup = useSetup((state) => state);
  return useMemo(() => {
    const sites = includeSelected(setup.searchWorkOrderSites(''), setup.siteById, siteId);
    const areas = includeSelected(
      siteId ? setup.searchAreas(siteId, '') : [],
      setup.areaById,
      areaId,
    );
    const defaultAssigneeId = siteId && setup.siteById.get(siteId)?.defaultAssigneeId;
    const isOtherStaff = (user: User) =>
      siteId !== null && !hasSite(user, siteId) && user.id !== defaultAssigneeId;
    // Colleagues' `siteIds` name only the sites that the user has too.
    const knowsSitePeople = siteId !== null && hasSite(setup.currentUser, siteId);
    const users = includeSelected(
      sortBy(setup.activeUsers, isOtherStaff),
      setup.userById,
      assigneeId,
    );
    return {
      siteOptions: sites.map(({ id, name }) => ({ value: id, label: name })),
      areaOptions: [
        { value: '', label: t('phone.workOrders.wholeSite') },
        ...areas.map((area) => ({ value: area.id, label: getAreaLabel(area) })),
      ],
      assigneeOptions: users.map((user) => {
        const { id, name, active } = user;
        const label = setup.getUserLabels(t).get(id) ?? name;
        return {
          value: id,
          label: active ? label : t('common.workOrders.inactiveUser', { name: label }),
          detail: knowsSitePeople && isOtherStaff(user) ? t('phone.access.otherStaff') : undefined,
        };
      }),
      priorityOptions: PRIORITIES.map((value) => ({
        value,
        label: t(`common.workOrders.priorities.${value}`),
      })),
    };
  }, [t, setup, siteId, areaId, assigneeId]);
}
