import { type DateRange, PRIORITIES, type Translate, WORK_ORDER_STATUSES } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import { useSetupData } from '../../api/bootstrap';
import { FilterBar } from '../../filters/FilterBar';
import { FilterSegment, FilterSegments } from '../../filters/FilterSegments';
import { RangeControl } from '../../filters/RangeControl';
import { useLocationSelects } from '../../filters/useLocationSelects';
import type { UrlFilters } from '../../filters/useUrlFilters';
import { getStatusView, type WorkOrderFilters } from '../../filters/workOrderFilters';
import { useI18n } from '../../hooks/useI18n';
import { WorkOrderSearch } from './WorkOrderSearch';

function describeView(
  { status, overdue, escalated, inactiveAssignee }: WorkOrderFilters,
  t: Translate<'console'>,
): string {
  const flagLabels = compact([
    overdue && t('console.workOrders.views.overdue'),
    escalated && t('console.workOrders.views.escalated'),
    inactiveAssignee && t('common.workOrders.needsReassigning'),
  ]);
  return (
    flagLabels.join(' · ') || (status !== 'active' ? '' : t('console.workOrders.views.active'))
  );
}

export function WorkOrderFilterBar({
  filters,
  hasFilters,
  updateFilters,
  range,
}: UrlFilters<WorkOrderFilters> & { range: DateRange }) {
  const { t, formatDateRange } = useI18n();
  const { sites, currentAndFormerStaff } = useSetupData();
  const locationSelects = useLocationSelects(sites, filters);
  const { search, overdue = false, escalated = false } = filters;
  const status = getStatusView(filters);
  const hasFlag = overdue || escalated;
  const statusOptions = WORK_ORDER_STATUSES.map((id) => ({
    id,
    name: t(`common.workOrders.statuses.${id}`),
  }));
  const priorityOptions = PRIORITIES.map((id) => ({
    id,
    name: t(`common.workOrders.priorities.${id}`),
  }));

  function selectView(view: WorkOrderFilters) {
    updateFilters({ status: view.status, overdue: view.overdue, escalated: view.escalated });
  }

  return (
    <FilterBar
      filters={{ ...filters, status: statusOptions.find(({ id }) => id === status)?.id }}
      hasFilters={hasFilters}
      updateFilters={updateFilters}
      viewLabel={compact([
        describeView({ ...filters, status }, t),
        (filters.days ?? filters.from) && formatDateRange(range),
        search && `“${search}”`,
      ]).join(' · ')}
      selects={[
        {
          name: 'status',
          label: t('common.workOrders.fields.status'),
          placeholder: t('common.workOrders.fields.status'),
          options: statusOptions,
        },
        ...locationSelects,
        {
          name: 'assigneeId',
          label: t('common.workOrders.fields.assignee'),
          placeholder: t('console.workOrders.filters.allAssignees'),
          options: currentAndFormerStaff,
        },
        {
          name: 'priority',
          label: t('common.workOrders.fields.priority'),
          placeholder: t('console.workOrders.filters.anyPriority'),
          options: priorityOptions,
        },
      ]}
    >
      <FilterSegments label={t('console.workOrders.views.label')}>
        <FilterSegment
          isSelected={!hasFlag && status === 'active'}
          onClick={() => selectView({ status: search ? 'active' : undefined })}
        >
          {t('console.workOrders.views.active')}
        </FilterSegment>
        <FilterSegment isSelected={overdue} onClick={() => selectView({ overdue: true })}>
          {t('console.workOrders.views.overdue')}
        </FilterSegment>
        <FilterSegment isSelected={escalated} onClick={() => selectView({ escalated: true })}>
          {t('console.workOrders.views.escalated')}
        </FilterSegment>
        <FilterSegment
          isSelected={!hasFlag && status !== 'active'}
          onClick={() => selectView({ status: 'all' })}
        >
          {t('console.workOrders.views.all')}
        </FilterSegment>
      </FilterSegments>
      <WorkOrderSearch search={search} onSearch={(text) => updateFilters({ search: text })} />
      <RangeControl
        value={filters}
        initialCustomRange={range}
        onChange={updateFilters}
        allowsAllDates
        allDatesLabel={t('console.workOrders.filters.anyDate')}
      />
    </FilterBar>
  );
}
