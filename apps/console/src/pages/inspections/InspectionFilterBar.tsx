import { type DateRange, formatBand, isStaff } from '@tallywalk/core';
import { useMemo } from 'react';
import { useSiteAreas } from '../../api/areas';
import { useSetupData } from '../../api/bootstrap';
import { useCurrentUser } from '../../api/session';
import { FilterBar } from '../../filters/FilterBar';
import type { InspectionFilters } from '../../filters/inspectionFilters';
import { RangeControl } from '../../filters/RangeControl';
import { useLocationSelects } from '../../filters/useLocationSelects';
import type { UrlFilters } from '../../filters/useUrlFilters';
import { useI18n } from '../../hooks/useI18n';
import { useOwnSites } from '../../hooks/useOwnSites';

export function InspectionFilterBar(props: UrlFilters<InspectionFilters> & { range: DateRange }) {
  const i18n = useI18n();
  const { t } = i18n;
  const bands = [
    { id: 'pass', name: formatBand(i18n, true) },
    { id: 'fail', name: formatBand(i18n, false) },
  ];
  const { filters, updateFilters, range } = props;
  const { siteId, templateId, failingItemId } = filters;
  const { templates, currentAndFormerStaff, templateById } = useSetupData();
  const { areas } = useSiteAreas(siteId);
  const sites = useOwnSites();
  const locationSelects = useLocationSelects(sites, filters);
  const { role } = useCurrentUser();

  const itemOptions = useMemo(() => {
    const items = templateById.get(templateId ?? '')?.items;
    if (!items) return undefined;
    const options = items.map(({ id, label }) => ({
      id,
      name: t('console.inspections.filters.failedItem', { label }),
    }));
    return failingItemId && !items.some(({ id }) => id === failingItemId)
      ? [
          ...options,
          { id: failingItemId, name: t('console.inspections.filters.failedRemovedItem') },
        ]
      : options;
  }, [templateById, templateId, failingItemId, t]);

  return (
    <FilterBar
      {...props}
      selects={[
        ...locationSelects,
        {
          name: 'areaId',
          label: t('console.fields.area'),
          placeholder: t('console.inspections.filters.allAreas'),
          options: areas,
        },
        {
          name: 'templateId',
          label: t('console.fields.template'),
          placeholder: t('console.filters.allTemplates'),
          options: templates,
          dependentNames: ['failingItemId'],
        },
        {
          name: 'failingItemId',
          label: t('console.inspections.filters.failingItem'),
          placeholder: t('console.inspections.filters.allItems'),
          options: itemOptions,
        },
        {
          name: 'inspectorId',
          label: t('console.inspections.inspector'),
          placeholder: t('console.inspections.filters.allInspectors'),
          options: isStaff(role) ? currentAndFormerStaff : undefined,
        },
        {
          name: 'band',
          label: t('console.fields.result'),
          placeholder: t('console.inspections.filters.anyResult'),
          options: bands,
        },
      ]}
    >
      <RangeControl
        value={filters}
        initialCustomRange={range}
        onChange={updateFilters}
        allowsAllDates
      />
    </FilterBar>
  );
}
