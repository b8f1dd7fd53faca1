import { hash } from 'node:crypto';
import {
  canReadWorkOrder,
  getWriteOutcome,
  idParamsSchema,
  itemFixesReplySchema,
  seenBodySchema,
  workOrderAcknowledgementSchema,
  workOrderCountsQuerySchema,
  workOrderCountsReplySchema,
  workOrderListQuerySchema,
  workOrderListReplySchema,
  type WorkOrderPutBody,
  workOrderRequestBodySchema,
  workOrderSchema,
} from '@tallywalk/core';
import omitBy from 'lodash/omitBy.js';
import { z } from 'zod';
import type { App, AppContext } from '../../context';
import { createWriteQueue } from '../../db/writeQueue';
import { getInspection } from '../inspections/inspectionQueries';
import { addAreaLabels } from '../setup/areaLabels';
import { listItemFixes } from './itemFixes';
import { markWorkOrderSeen } from './markSeen';
import { saveWorkOrder } from './saveWorkOrder';
import { countWorkOrders, listWorkOrders } from './workOrderList';
import { addDerivedFields, getWorkOrder } from './workOrderQueries';

const tags = ['Work orders'];

/** Identifies a write that has no `writeId` by its content. */
function addWriteId(body: WorkOrderPutBody): WorkOrderPutBody {
  if (body.writeId) return body;
  // Leaving out `null` keeps the digest stable when a release adds an optional field.
  const content = JSON.stringify(omitBy(body, (value) => value === null));
  return { ...body, writeId: hash('sha256', content, 'base64url') };
}

export function registerWorkOrderRoutes(app: App, context: AppContext): void {
  const runWrite = createWriteQueue();

  app.put(
    '/workorders/:id',
    {
      config: { access: 'usePhone', allowsInactiveUser: true },
      schema: {
        tags,
        summary: 'Create a work order, or merge one write into it',
        description:
          'The reply is the id alone for a sender who may no longer read the order, and for a new order at a site that was taken from them. `includesOutcome` adds `hasIgnoredTransition` and `hasUnlinkedFinding` to it.',
        params: idParamsSchema,
        body: workOrderRequestBodySchema,
        response: { 200: z.union([workOrderSchema, workOrderAcknowledgementSchema.strict()]) },
      },
    },
    async ({ user, params: { id }, body: { includesOutcome, ...body } }) => {
      const write = { workOrderId: id, sender: user, body: addWriteId(body) };
      const { workOrder, isNewAtRevokedSite } = await runWrite(user.orgId, () =>
        saveWorkOrder(context, write),
      );
      if (!user.active || isNewAtRevokedSite || !canReadWorkOrder(user, workOrder)) {
        return { id, ...(includesOutcome && getWriteOutcome(workOrder, body)) };
      }
      await addDerivedFields(context.db, user, [workOrder]);
      return workOrder;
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
    ({ user, params }) => getWorkOrder(context.db, user, params.id),
  );

  app.post(
    '/workorders/:id/seen',
    {
      config: { access: 'usePhone' },
      schema: {
        tags,
        summary: 'Record that the assignee has opened a work order',
        description: 'The earliest time is kept. It changes nothing for another reader.',
        params: idParamsSchema,
        body: seenBodySchema,
        response: { 200: workOrderSchema },
      },
    },
    async ({ user, params: { id }, body }) => {
      await markWorkOrderSeen(context, user, id, body?.seenAt);
      return getWorkOrder(context.db, user, id);
    },
  );

  app.get(
    '/inspections/:id/fixes',
    {
      config: { access: 'member' },
      schema: {
        tags,
        summary: 'Say which failing items are being fixed or fixed, with the After photos',
        params: idParamsSchema,
        response: { 200: itemFixesReplySchema },
      },
    },
    async ({ user, params }) => {
      const { orgId, id } = await getInspection(context.db, user, params.id);
      return { fixes: await listItemFixes(context.db, orgId, id) };
    },
  );

  app.get(
    '/workorders',
    {
      config: { access: 'manageAllWorkOrders' },
      schema: {
        tags,
        summary: 'List or search work orders',
        querystring: workOrderListQuerySchema,
        response: { 200: workOrderListReplySchema },
      },
    },
    async ({ user, query }) => {
      const { workOrders, nextCursor } = await listWorkOrders(context, user, query);
      return { workOrders: await addAreaLabels(context.db, user, workOrders), nextCursor };
    },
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
    ({ user, query }) => countWorkOrders(context, user, query),
  );
}
