import { type DateRange, formatBand } from '@tallywalk/core';
import { useMemo } from 'react';
import { useSetupData } from '../../api/bootstrap';
import { FilterBar } from '../../filters/FilterBar';
import type { InspectionFilters } from '../../filters/inspectionFilters';
import { RangeControl } from '../../filters/RangeControl';
import type { UrlFilters } from '../../filters/useUrlFilters';
import { useI18n } from '../../hooks/useI18n';

export function InspectionFilterBar(props: UrlFilters<InspectionFilters> & { range: DateRange }) {
  const i18n = useI18n();
  const bands = [
    { id: 'pass', name: formatBand(i18n, true) },
    { id: 'fail', name: formatBand(i18n, false) },
  ];
  const { filters, updateFilters, range } = props;
  const { siteId, templateId, failingItemId } = filters;
  const { sites, templates, users, areasBySiteId, templateById } = useSetupData();

  const itemOptions = useMemo(() => {
    const items = templateById.get(templateId ?? '')?.items;
    if (!items) return undefined;
    const options = items.map(({ id, label }) => ({ id, name: `Failed: ${label}` }));
    return failingItemId && !items.some(({ id }) => id === failingItemId)
      ? [...options, { id: failingItemId, name: 'Failed: an item since removed' }]
      : options;
  }, [templateById, templateId, failingItemId]);

  return (
    <FilterBar
      {...props}
      selects={[
        {
          name: 'siteId',
          label: 'Site',
          placeholder: 'All sites',
          options: sites,
          dependentName: 'areaId',
        },
        {
          name: 'areaId',
          label: 'Area',
          placeholder: 'All areas',
          options: areasBySiteId.get(siteId ?? ''),
        },
        {
          name: 'templateId',
          label: 'Template',
          placeholder: 'All templates',
          options: templates,
          dependentName: 'failingItemId',
        },
        {
          name: 'failingItemId',
          label: 'Failing item',
          placeholder: 'All items',
          options: itemOptions,
        },
        { name: 'inspectorId', label: 'Inspector', placeholder: 'All inspectors', options: users },
        { name: 'band', label: 'Result', placeholder: 'Pass or fail', options: bands },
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
