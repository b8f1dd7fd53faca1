import { type DateRange, formatBand } from '@tallywalk/core';
import { useMemo } from 'react';
import { useSetupData } from '../../api/bootstrap';
import { FilterBar } from '../../filters/FilterBar';
import { FilterSelect } from '../../filters/FilterSelect';
import type { InspectionFilters } from '../../filters/inspectionFilters';
import { RangeControl } from '../../filters/RangeControl';
import type { UrlFilters } from '../../filters/useUrlFilters';

const BAND_OPTIONS = [
  { id: 'pass', name: formatBand(true) },
  { id: 'fail', name: formatBand(false) },
] as const;

export function InspectionFilterBar(props: UrlFilters<InspectionFilters> & { range: DateRange }) {
  const { filters, hasFilters, updateFilters, range } = props;
  const { siteId, templateId, failingItemId } = filters;
  const { sites, templates, users, areasBySiteId, templateById } = useSetupData();

  const itemOptions = useMemo(() => {
    const items = templateById.get(templateId ?? '')?.items ?? [];
    const options = items.map(({ id, label }) => ({ id, name: `Failed: ${label}` }));
    return failingItemId && !items.some(({ id }) => id === failingItemId)
      ? [...options, { id: failingItemId, name: 'Failed: an item since removed' }]
      : options;
  }, [templateById, templateId, failingItemId]);

  return (
    <FilterBar hasFilters={hasFilters}>
      <RangeControl
        value={filters}
        initialCustomRange={range}
        onChange={updateFilters}
        allowsAllDates
      />
      <FilterSelect
        label="Site"
        placeholder="All sites"
        options={sites}
        value={siteId}
        onChange={(id) => updateFilters({ siteId: id, areaId: undefined })}
      />
      {siteId && (
        <FilterSelect
          label="Area"
          placeholder="All areas"
          options={areasBySiteId.get(siteId) ?? []}
          value={filters.areaId}
          onChange={(areaId) => updateFilters({ areaId })}
        />
      )}
      <FilterSelect
        label="Template"
        placeholder="All templates"
        options={templates}
        value={templateId}
        onChange={(id) => updateFilters({ templateId: id, failingItemId: undefined })}
      />
      {templateId && (
        <FilterSelect
          label="Failing item"
          placeholder="All items"
          options={itemOptions}
          value={failingItemId}
          onChange={(id) => updateFilters({ failingItemId: id })}
        />
      )}
      <FilterSelect
        label="Inspector"
        placeholder="All inspectors"
        options={users}
        value={filters.inspectorId}
        onChange={(inspectorId) => updateFilters({ inspectorId })}
      />
      <FilterSelect
        label="Result"
        placeholder="Pass or fail"
        options={BAND_OPTIONS}
        value={filters.band}
        onChange={(band) => updateFilters({ band })}
      />
    </FilterBar>
  );
}
