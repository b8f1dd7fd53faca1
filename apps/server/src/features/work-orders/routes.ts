import { hash } from 'node:crypto';
import {
  acknowledgementSchema,
  ApiError,
  canReadWorkOrder,
  idParamsSchema,
  type WorkOrderBody,
  workOrderBodySchema,
  workOrderCountsQuerySchema,
  workOrderCountsReplySchema,
  workOrderListQuerySchema,
  workOrderListReplySchema,
  workOrderSchema,
} from '@tallywalk/core';
import omitBy from 'lodash/omitBy.js';
import { z } from 'zod';
import type { App, AppContext } from '../../context';
import { addDeliveryStatuses } from './deliveryStatuses';
import { saveWorkOrder } from './saveWorkOrder';
import { countWorkOrders, listWorkOrders } from './workOrderList';
import { loadWorkOrders } from './workOrderQueries';

const tags = ['Work orders'];

/** Identifies a write that has no `writeId` by its content. */
function addWriteId(body: WorkOrderBody): WorkOrderBody {
  if (body.writeId) return body;
  // Leaving out `null` keeps the digest stable when a release adds an optional field.
  const content = JSON.stringify(omitBy(body, (value) => value === null));
  return { ...body, writeId: hash('sha256', content, 'base64url') };
}

export function registerWorkOrderRoutes(app: App, context: AppContext): void {
  app.put(
    '/workorders/:id',
    {
      config: { access: 'usePhone', allowsInactiveUser: true },
      schema: {
        tags,
        summary: 'Create a work order, or merge one write into it',
        description: 'A deactivated user or a former assignee gets the id alone in reply.',
        params: idParamsSchema,
        body: workOrderBodySchema,
        response: { 200: z.union([workOrderSchema, acknowledgementSchema.strict()]) },
      },
    },
    async ({ user, params: { id }, body }) => {
      const write = { workOrderId: id, sender: user, body: addWriteId(body) };
      const order = await saveWorkOrder(context, write);
      if (!user.active || !canReadWorkOrder(user, order)) return { id };
      await addDeliveryStatuses(context.db, user.orgId, [order]);
      return order;
    },
  );

  app.get(
    '/workorders/:id',
    {
      config: { access: 'member' },
      schema: {
        tags,
        summary: 'Read a work order with its history',
        params: idParamsSchema,
        response: { 200: workOrderSchema },
      },
    },
    async ({ user, params: { id } }) => {
      const [order] = await loadWorkOrders(context.db, user.orgId, [id]);
      if (!order) throw new ApiError('not_found', `No work order has the id ${id}`);
      if (!canReadWorkOrder(user, order)) {
        throw new ApiError('forbidden', `User ${user.id} is neither the creator nor the assignee`);
      }
      return order;
    },
  );

  app.get(
    '/workorders',
    {
      config: { access: 'manageAllWorkOrders' },
      schema: {
        tags,
        summary: 'List work orders, newest first',
        querystring: workOrderListQuerySchema,
        response: { 200: workOrderListReplySchema },
      },
    },
    ({ user, query }) => listWorkOrders(context, user.orgId, query),
  );

  app.get(
    '/workorders/counts',
    {
      config: { access: 'manageAllWorkOrders' },
      schema: {
        tags,
        summary: 'Count active, overdue and escalated work orders by site',
        querystring: workOrderCountsQuerySchema,
        response: { 200: workOrderCountsReplySchema },
      },
    },
    ({ user, query }) => countWorkOrders(context, user.orgId, query),
  );
}
