import {
  PRIORITIES,
  PRIORITY_LABELS,
  WORK_ORDER_STATUS_LABELS,
  WORK_ORDER_STATUSES,
} from '@tallywalk/core';
import compact from 'lodash/compact.js';
import { useSetupData } from '../../api/bootstrap';
import { FilterBar } from '../../filters/FilterBar';
import { FilterSegment, FilterSegments } from '../../filters/FilterSegments';
import type { UrlFilters } from '../../filters/useUrlFilters';
import type { WorkOrderFilters } from '../../filters/workOrderFilters';

const STATUS_OPTIONS = WORK_ORDER_STATUSES.map((id) => ({
  id,
  name: WORK_ORDER_STATUS_LABELS[id],
}));
const PRIORITY_OPTIONS = PRIORITIES.map((id) => ({ id, name: PRIORITY_LABELS[id] }));

function describeView({ status, overdue, escalated, inactiveAssignee }: WorkOrderFilters): string {
  const flagLabels = compact([
    overdue && 'Overdue',
    escalated && 'Escalated',
    inactiveAssignee && 'Needs reassigning',
  ]);
  return flagLabels.join(' · ') || (status ? '' : 'To do');
}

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
    <FilterBar
      filters={{ ...filters, status: status === 'all' ? undefined : status }}
      hasFilters={hasFilters}
      updateFilters={updateFilters}
      viewLabel={describeView(filters)}
      selects={[
        { name: 'status', label: 'Status', placeholder: 'Status', options: STATUS_OPTIONS },
        { name: 'siteId', label: 'Site', placeholder: 'All sites', options: sites },
        { name: 'assigneeId', label: 'Assignee', placeholder: 'All assignees', options: users },
        {
          name: 'priority',
          label: 'Priority',
          placeholder: 'Any priority',
          options: PRIORITY_OPTIONS,
        },
      ]}
    >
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
    </FilterBar>
  );
}
