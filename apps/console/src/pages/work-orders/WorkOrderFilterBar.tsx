import {
  PRIORITIES,
  PRIORITY_LABELS,
  WORK_ORDER_STATUS_LABELS,
  WORK_ORDER_STATUSES,
} from '@tallywalk/core';
import { useSetupData } from '../../api/bootstrap';
import { FilterBar } from '../../filters/FilterBar';
import { FilterSegment, FilterSegments } from '../../filters/FilterSegments';
import { FilterSelect } from '../../filters/FilterSelect';
import type { UrlFilters } from '../../filters/useUrlFilters';
import type { WorkOrderFilters } from '../../filters/workOrderFilters';

const STATUS_OPTIONS = WORK_ORDER_STATUSES.map((id) => ({
  id,
  name: WORK_ORDER_STATUS_LABELS[id],
}));
const PRIORITY_OPTIONS = PRIORITIES.map((id) => ({ id, name: PRIORITY_LABELS[id] }));

export function WorkOrderFilterBar({
  filters,
  hasFilters,
  updateFilters,
}: UrlFilters<WorkOrderFilters>) {
  const { sites, users } = useSetupData();
  const { status, overdue = false, escalated = false } = filters;
  const hasFlag = overdue || escalated;

  function selectView(view: WorkOrderFilters) {
    updateFilters({ status: view.status, overdue: view.overdue, escalated: view.escalated });
  }

  return (
    <FilterBar hasFilters={hasFilters}>
      <FilterSegments label="View">
        <FilterSegment isSelected={!hasFlag && !status} onClick={() => selectView({})}>
          To do
        </FilterSegment>
        <FilterSegment isSelected={overdue} onClick={() => selectView({ overdue: true })}>
          Overdue
        </FilterSegment>
        <FilterSegment isSelected={escalated} onClick={() => selectView({ escalated: true })}>
          Escalated
        </FilterSegment>
        <FilterSegment
          isSelected={!hasFlag && Boolean(status)}
          onClick={() => selectView({ status: 'all' })}
        >
          All
        </FilterSegment>
      </FilterSegments>
      <FilterSelect
        label="Status"
        placeholder="Any status"
        options={STATUS_OPTIONS}
        value={status === 'all' ? undefined : status}
        onChange={(id) => updateFilters({ status: id ?? 'all' })}
      />
      <FilterSelect
        label="Site"
        placeholder="All sites"
        options={sites}
        value={filters.siteId}
        onChange={(siteId) => updateFilters({ siteId })}
      />
      <FilterSelect
        label="Assignee"
        placeholder="All assignees"
        options={users}
        value={filters.assigneeId}
        onChange={(assigneeId) => updateFilters({ assigneeId })}
      />
      <FilterSelect
        label="Priority"
        placeholder="Any priority"
        options={PRIORITY_OPTIONS}
        value={filters.priority}
        onChange={(priority) => updateFilters({ priority })}
      />
    </FilterBar>
  );
}
