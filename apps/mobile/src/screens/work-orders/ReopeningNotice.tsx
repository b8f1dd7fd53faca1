import { findReopening, getWorkOrderHistory, type WorkOrder } from '@tallywalk/core';
import { Notice } from '../../components';
import { useWorkOrderFormatters } from './useWorkOrderText';

/** Says why finished work has come back, which the history has only at its end. */
export function ReopeningNotice({ workOrder }: { workOrder: WorkOrder }) {
  const formatters = useWorkOrderFormatters();
  const event = findReopening(workOrder);
  const entry =
    event && getWorkOrderHistory(workOrder, formatters).find(({ id }) => id === event.id);
  return entry && <Notice icon="replay" title={entry.title} message={entry.detail} />;
}
