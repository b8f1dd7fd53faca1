import { Group, MultiSelect, Radio } from '@mantine/core';
import { isStaff, type Role, type SiteAccess } from '@tallywalk/core';
import groupBy from 'lodash/groupBy.js';
import { useSetupData } from '../../../api/bootstrap';
import { createOptionsFilter } from '../../../components/optionsFilter';
import { useI18n } from '../../../hooks/useI18n';

interface SiteSelectProps {
  siteIds: string[];
  emptyHint: string;
  onChange: (siteIds: string[]) => void;
}

/** Also offers each client that has several sites, as a short cut to all of them. */
function SiteSelect({ siteIds, emptyHint, onChange }: SiteSelectProps) {
  const { t } = useI18n();
  const { sites, siteById } = useSetupData();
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
    <MultiSelect
      label={t('console.siteAccess.chosenSites')}
      description={
        siteIds.length > 0
          ? t('console.siteAccess.siteCount', { count: siteIds.length })
          : emptyHint
      }
      placeholder={t('console.siteAccess.search')}
      searchable
      hidePickedOptions
      selectFirstOptionOnChange
      clearable
      clearButtonProps={{ 'aria-label': t('console.siteAccess.clear') }}
      filter={createOptionsFilter(
        t,
        ({ value, label }) => `${label} ${siteById.get(value)?.clientName ?? ''}`,
      )}
      nothingFoundMessage={t('console.search.noMatches')}
      comboboxProps={{ keepMounted: false, shadow: 'md' }}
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

interface SiteAccessFieldsProps {
  values: SiteAccess & { role: Role };
  onChange: (changes: Partial<SiteAccess>) => void;
}

/** An admin always has all sites, and a client never does. */
export function SiteAccessFields({ values, onChange }: SiteAccessFieldsProps) {
  const { t } = useI18n();
  const { role, hasAllSites } = values;
  if (role === 'admin') return null;
  return (
    <>
      {isStaff(role) && (
        <Radio.Group
          label={t('console.siteAccess.sites')}
          description={hasAllSites && t('console.siteAccess.allSitesHint')}
          inputWrapperOrder={['label', 'input', 'description']}
          value={hasAllSites ? 'all' : 'some'}
          onChange={(value) => onChange({ hasAllSites: value === 'all' })}
        >
          <Group gap="0 1.5rem">
            <Radio value="all" label={t('console.siteAccess.allSites')} py={6} />
            <Radio value="some" label={t('console.siteAccess.someSites')} py={6} />
          </Group>
        </Radio.Group>
      )}
      {!hasAllSites && (
        <SiteSelect
          siteIds={values.siteIds}
          emptyHint={
            isStaff(role)
              ? t('console.siteAccess.staffWithoutSites')
              : t('console.siteAccess.clientWithoutSites')
          }
          onChange={(siteIds) => onChange({ siteIds })}
        />
      )}
    </>
  );
}
