import { isStaff, type Site } from '@tallywalk/core';
import { useMemo } from 'react';
import { useCurrentUser } from '../api/session';
import { useI18n } from '../hooks/useI18n';
import { listDistinctNames } from '../pages/setup/common/listDistinctNames';

/** Returns the client and site selects of a `FilterBar`. A chosen client narrows the sites. */
export function useLocationSelects(
  sites: readonly Site[],
  { clientName }: { clientName?: string },
) {
  const { t } = useI18n();
  const { role } = useCurrentUser();
  return useMemo(() => {
    const clientNames = listDistinctNames(sites.map((site) => site.clientName));
    // A client user has no use for a filter that offers only their own name.
    const showsClients = clientNames.length > (isStaff(role) || clientName ? 0 : 1);
    return [
      {
        name: 'clientName' as const,
        label: t('console.siteAccess.clientName'),
        placeholder: t('console.filters.allClients'),
        options: showsClients ? clientNames.map((name) => ({ id: name, name })) : undefined,
        dependentNames: ['siteId', 'areaId'],
      },
      {
        name: 'siteId' as const,
        label: t('console.fields.site'),
        placeholder: t('console.filters.allSites'),
        options: sites.filter((site) => !clientName || site.clientName === clientName),
        dependentNames: ['areaId'],
      },
    ];
  }, [sites, clientName, role, t]);
}
