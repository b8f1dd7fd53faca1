import type {
  WorkOrder,
  WorkOrderBody,
  WorkOrderCountsQuery,
  WorkOrderCountsReply,
  WorkOrderListQuery,
  WorkOrderListReply,
  WriteContext,
} from '@tallywalk/core';
import { keepPreviousData, queryOptions, useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as createId } from 'uuid';
import { requestJson, requestRecord } from './client';
import { useClockOffsetMs } from './clockOffset';

const REFETCH_INTERVAL_MS = 60_000;

export function fetchWorkOrders(query: Partial<WorkOrderListQuery>, signal?: AbortSignal) {
  return requestJson<WorkOrderListReply>('/workorders', { query, signal });
}

export function createWorkOrderListQuery(query: Partial<WorkOrderListQuery>) {
  return queryOptions({
    queryKey: ['workOrders', 'list', query],
    queryFn: ({ signal }) => fetchWorkOrders(query, signal),
    placeholderData: keepPreviousData,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function createWorkOrderCountsQuery(query: WorkOrderCountsQuery) {
  return queryOptions({
    queryKey: ['workOrders', 'counts', query],
    queryFn: ({ signal }) =>
      requestJson<WorkOrderCountsReply>('/workorders/counts', { query, signal }),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function createWorkOrderQuery(workOrderId: string) {
  return queryOptions({
    queryKey: ['workOrder', workOrderId.toLowerCase()],
    queryFn: ({ signal }) => requestRecord<WorkOrder>('/workorders', workOrderId, signal),
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

type WriteBuilder<Input> = (
  order: WorkOrder,
  input: Input,
  context: WriteContext,
) => WorkOrderBody | null;

/** Sends the write that `buildWrite`, one of core's builders, makes from the mutation's input. */
export function useWorkOrderWrite<Input>(order: WorkOrder, buildWrite: WriteBuilder<Input>) {
  const queryClient = useQueryClient();
  const clockOffsetMs = useClockOffsetMs();
  // A retry of the same input sends the same write, which the server ignores if only the reply was lost.
  const unconfirmedWrite = useRef<{ inputJson: string; body: WorkOrderBody | null }>(null);

  return useMutation({
    mutationFn: async (input: Input) => {
      const inputJson = JSON.stringify(input);
      if (unconfirmedWrite.current?.inputJson !== inputJson) {
        const body = buildWrite(order, input, { nowMs: Date.now() + clockOffsetMs, createId });
        unconfirmedWrite.current = { inputJson, body };
      }
      const { body } = unconfirmedWrite.current;
      if (!body) return order;
      return requestJson<WorkOrder>(`/workorders/${order.id}`, { method: 'PUT', body });
    },
    onSuccess: async (savedOrder) => {
      unconfirmedWrite.current = null;
      const { queryKey } = createWorkOrderQuery(order.id);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, savedOrder);
      void queryClient.invalidateQueries({ queryKey: ['workOrders'] });
    },
  });
}
