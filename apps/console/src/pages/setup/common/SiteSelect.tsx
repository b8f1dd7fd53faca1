import type { MultiSelectProps } from '@mantine/core';
import groupBy from 'lodash/groupBy.js';
import { useSetupData } from '../../../api/bootstrap';
import { createOptionsFilter } from '../../../components/optionsFilter';
import { SearchableMultiSelect } from '../../../components/SearchableSelect';
import { useI18n } from '../../../hooks/useI18n';
import { useOwnSites } from '../../../hooks/useOwnSites';

interface SiteSelectProps extends Pick<MultiSelectProps, 'label' | 'error'> {
  siteIds: string[];
  emptyHint?: string;
  onChange: (siteIds: string[]) => void;
}

/** Also offers each client that has several sites, as a short cut to all of them. */
export function SiteSelect({ siteIds, emptyHint, onChange, ...inputProps }: SiteSelectProps) {
  const { t } = useI18n();
  const { siteById } = useSetupData();
  const sites = useOwnSites();
  const selectedIds = new Set(siteIds);
  const clientSites = sites.filter((site) => site.clientName && !site.archived);
  const clientOptions = Object.entries(groupBy(clientSites, 'clientName'))
    .map(([clientName, group]) => ({
      value: `client:${clientName}`,
      label: t('console.siteAccess.clientSites', { clientName, siteCount: group.length }),
      ids: group.map(({ id }) => id),
    }))
    .filter(({ ids }) => ids.length > 1 && ids.some((id) => !selectedIds.has(id)));
  const siteOptions = sites.map(({ id, name, archived }) => ({
    value: id,
    label: archived ? t('console.siteAccess.archivedSite', { name }) : name,
  }));

  function handleChange(values: string[]) {
    const idsByValue = new Map(clientOptions.map(({ value, ids }) => [value, ids]));
    onChange([...new Set(values.flatMap((value) => idsByValue.get(value) ?? value))]);
  }

  return (
    <SearchableMultiSelect
      {...inputProps}
      description={
        siteIds.length > 0
          ? t('console.siteAccess.siteCount', { count: siteIds.length })
          : emptyHint
      }
      placeholder={t('console.siteAccess.search')}
      selectFirstOptionOnChange
      clearable
      clearButtonProps={{ 'aria-label': t('console.siteAccess.clear') }}
      filter={createOptionsFilter(
        t,
        ({ value, label }) => `${label} ${siteById.get(value)?.clientName ?? ''}`,
      )}
      styles={{
        pillsList: { maxHeight: '10rem', overflowY: 'auto' },
        inputField: { minWidth: '13rem' },
      }}
      data={[...clientOptions, ...siteOptions].map(({ value, label }) => ({ value, label }))}
      value={siteIds}
      onChange={handleChange}
    />
  );
}
