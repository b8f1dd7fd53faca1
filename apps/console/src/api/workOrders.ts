import {
  isUnseen,
  type ItemFixesReply,
  type WorkOrder,
  type WorkOrderBody,
  type WorkOrderCountsQuery,
  type WorkOrderCountsReply,
  type WorkOrderListQuery,
  type WorkOrderListReply,
  type WorkOrderSummary,
  type WriteContext,
} from '@tallywalk/core';
import {
  keepPreviousData,
  type QueryClient,
  queryOptions,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { v4 as createId } from 'uuid';
import { hasErrorCode, requestJson, requestRecord } from './client';
import { useClockOffsetMs } from './clockOffset';
import { useCurrentUser } from './session';

const REFETCH_INTERVAL_MS = 60_000;
const ORDER_REFUSAL_CODES = [
  'forbidden',
  'unknown_reference',
  'invalid_transition',
  'history_full',
];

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

export function createItemFixesQuery(inspectionId: string) {
  return queryOptions({
    queryKey: ['workOrders', 'fixes', inspectionId],
    queryFn: ({ signal }) =>
      requestJson<ItemFixesReply>(`/inspections/${inspectionId}/fixes`, { signal }),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

function putWorkOrder(id: string, body: WorkOrderBody) {
  return requestJson<WorkOrder>(`/workorders/${id}`, { method: 'PUT', body });
}

function useWriteContext(): () => WriteContext {
  const clockOffsetMs = useClockOffsetMs();
  return () => ({ nowMs: Date.now() + clockOffsetMs, createId });
}

async function storeSavedOrder(queryClient: QueryClient, savedOrder: WorkOrder) {
  const { queryKey } = createWorkOrderQuery(savedOrder.id);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, savedOrder);
  void queryClient.invalidateQueries({ queryKey: ['workOrders'] });
}

type WriteBuilder<Order, Input> = (
  order: Order,
  input: Input,
  context: WriteContext,
) => WorkOrderBody | null;

/** Sends the write that `buildWrite`, one of core's builders, makes from the mutation's input. */
export function useWorkOrderWrite<Order extends { id: string }, Input>(
  order: Order,
  buildWrite: WriteBuilder<Order, Input>,
) {
  const queryClient = useQueryClient();
  const getWriteContext = useWriteContext();
  // A retry of the same input sends the same write, which the server ignores if only the reply was lost.
  const unconfirmedWrite = useRef<{ inputJson: string; body: WorkOrderBody | null }>(null);

  return useMutation({
    mutationFn: async (input: Input) => {
      const inputJson = JSON.stringify(input);
      if (unconfirmedWrite.current?.inputJson !== inputJson) {
        unconfirmedWrite.current = { inputJson, body: buildWrite(order, input, getWriteContext()) };
      }
      const { body } = unconfirmedWrite.current;
      return body
        ? putWorkOrder(order.id, body)
        : requestJson<WorkOrder>(`/workorders/${order.id}`);
    },
    onSuccess: (savedOrder) => {
      unconfirmedWrite.current = null;
      return storeSavedOrder(queryClient, savedOrder);
    },
  });
}

/**
 * Sends one write for each order, and resolves to the saved ones. A refusal skips its order, and any
 * other failure ends the run.
 */
export function useBulkWrite<Input>(
  orders: readonly WorkOrderSummary[],
  buildWrite: WriteBuilder<WorkOrderSummary, Input>,
) {
  const queryClient = useQueryClient();
  const getWriteContext = useWriteContext();
  return useMutation({
    mutationFn: async (input: Input) => {
      const savedOrders: WorkOrderSummary[] = [];
      for (const order of orders) {
        const body = buildWrite(order, input, getWriteContext());
        try {
          savedOrders.push(body ? await putWorkOrder(order.id, body) : order);
        } catch (error) {
          if (!hasErrorCode(error, ...ORDER_REFUSAL_CODES)) throw error;
        }
      }
      return savedOrders;
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['workOrders'] }),
  });
}

/** Tells the server when `order` is shown to its assignee for the first time. */
export function useSeenReceipt({ id, assigneeId, status, seenAt }: WorkOrder): void {
  const queryClient = useQueryClient();
  const isFirstOpening = useCurrentUser().id === assigneeId && isUnseen({ status, seenAt });
  const { mutate: sendReceipt } = useMutation({
    mutationFn: () => requestJson<WorkOrder>(`/workorders/${id}/seen`, { method: 'POST' }),
    onSuccess: (savedOrder) => storeSavedOrder(queryClient, savedOrder),
  });
  useEffect(() => {
    if (isFirstOpening) sendReceipt();
  }, [isFirstOpening, sendReceipt]);
}
