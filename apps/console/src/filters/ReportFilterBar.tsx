import type { DateRange } from '@tallywalk/core';
import { useSetupData } from '../api/bootstrap';
import { useI18n } from '../hooks/useI18n';
import { useOwnSites } from '../hooks/useOwnSites';
import type { CoverageFilters } from './coverageFilters';
import { FilterBar } from './FilterBar';
import { RangeControl } from './RangeControl';
import { useLocationSelects } from './useLocationSelects';
import type { UrlFilters } from './useUrlFilters';

interface ReportFilterBarProps extends UrlFilters<CoverageFilters> {
  range: DateRange;
  showsSchedules?: boolean;
  showsTemplates?: boolean;
}

export function ReportFilterBar({
  range,
  showsSchedules,
  showsTemplates,
  ...urlFilters
}: ReportFilterBarProps) {
  const { t } = useI18n();
  const { schedules, templates } = useSetupData();
  const { filters, updateFilters } = urlFilters;
  const locationSelects = useLocationSelects(useOwnSites(), filters);
  return (
    <FilterBar
      {...urlFilters}
      selects={[
        ...locationSelects,
        {
          name: 'scheduleId',
          label: t('console.schedules.schedule'),
          placeholder: t('console.coverage.allSchedules'),
          options: showsSchedules ? schedules : undefined,
        },
        {
          name: 'templateId',
          label: t('console.fields.template'),
          placeholder: t('console.filters.allTemplates'),
          options: showsTemplates ? templates : undefined,
        },
      ]}
    >
      <RangeControl value={filters} initialCustomRange={range} onChange={updateFilters} />
    </FilterBar>
  );
}
