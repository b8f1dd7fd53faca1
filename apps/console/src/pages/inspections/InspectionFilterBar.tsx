import { type DateRange, formatBand } from '@tallywalk/core';
import { useMemo } from 'react';
import { useSetupData } from '../../api/bootstrap';
import { FilterBar } from '../../filters/FilterBar';
import type { InspectionFilters } from '../../filters/inspectionFilters';
import { RangeControl } from '../../filters/RangeControl';
import type { UrlFilters } from '../../filters/useUrlFilters';

const BAND_OPTIONS = [
  { id: 'pass', name: formatBand(true) },
  { id: 'fail', name: formatBand(false) },
];

export function InspectionFilterBar(props: UrlFilters<InspectionFilters> & { range: DateRange }) {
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
        { name: 'band', label: 'Result', placeholder: 'Pass or fail', options: BAND_OPTIONS },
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
