import type { WorkOrderTransition } from './permissions';
import type { Priority, WorkOrderStatus } from './workOrderSchemas';

export const PRIORITY_LABELS: Record<Priority, string> = {
  low: 'Low',
  normal: 'Normal',
  high: 'High',
  urgent: 'Urgent',
};

export const WORK_ORDER_STATUS_LABELS: Record<WorkOrderStatus, string> = {
  open: 'Open',
  in_progress: 'In progress',
  completed: 'Completed',
  closed: 'Closed',
  cancelled: 'Cancelled',
};

export const TRANSITION_LABELS: Record<WorkOrderTransition, string> = {
  start: 'Start',
  complete: 'Complete',
  close: 'Close',
  reopen: 'Reopen',
  cancel: 'Cancel work order',
};
