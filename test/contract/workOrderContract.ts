import { randomUUID } from 'node:crypto';
import {
  buildEditWrite,
  buildNoteWrite,
  buildTransitionWrite,
  workOrderSchema,
} from '@tallywalk/core';
import { expect, it } from 'vitest';
import { expectError } from '../support/expectError';
import { createWorkOrder, createWriteContext, pullChanges } from './calls';

function sendWrite(organisation, user, buildWrite, workOrder, input) {
  const body = buildWrite(workOrder, input, createWriteContext(organisation));
  return organisation.request('PUT', `/workorders/${workOrder.id}`, { user, body });
}

export function defineWorkOrderTests() {
  it('accepts the stored record as a re-send that changes nothing', async ({ organisation }) => {
    const { request, inspector } = organisation;
    const workOrder = workOrderSchema.parse(await createWorkOrder(organisation));

    expect(workOrder).toMatchObject({
      status: 'open',
      createdById: inspector.id,
      escalationLevel: 0,
    });
    expect(
      (await request('PUT', `/workorders/${workOrder.id}`, { user: inspector, body: workOrder }))
        .body,
    ).toEqual(workOrder);
  });

  it("merges an edit with another user's transition from the same copy", async ({
    organisation,
  }) => {
    const { request, assignee, supervisor } = organisation;
    const workOrder = await createWorkOrder(organisation);
    await sendWrite(organisation, assignee, buildTransitionWrite, workOrder, {
      transition: 'start',
    });
    await sendWrite(organisation, supervisor, buildEditWrite, workOrder, { priority: 'urgent' });

    const reply = await request('GET', `/workorders/${workOrder.id}`, { user: assignee });
    expect(reply.body).toMatchObject({
      status: 'in_progress',
      priority: 'urgent',
      events: [{ type: 'created' }, { type: 'status', byUserId: assignee.id }],
    });
  });

  it('refuses a forbidden transition, an unknown assignee and a missing photo', async ({
    organisation,
  }) => {
    const { inspector } = organisation;
    const workOrder = await createWorkOrder(organisation);

    expectError(
      await sendWrite(organisation, inspector, buildTransitionWrite, workOrder, {
        transition: 'start',
      }),
      403,
      'forbidden',
    );
    expectError(
      await sendWrite(organisation, inspector, buildEditWrite, workOrder, {
        assigneeId: randomUUID(),
      }),
      422,
      'unknown_reference',
    );
    expectError(
      await sendWrite(organisation, inspector, buildNoteWrite, workOrder, {
        text: '',
        photoIds: [randomUUID()],
      }),
      422,
      'photo_missing',
    );
  });

  it("removes the order from a former assignee's feed, and still takes their note", async ({
    organisation,
  }) => {
    const { request, assignee, supervisor } = organisation;
    const workOrder = await createWorkOrder(organisation);
    const { cursor } = await pullChanges(organisation, assignee);
    await sendWrite(organisation, supervisor, buildEditWrite, workOrder, {
      assigneeId: supervisor.id,
    });

    const changes = await pullChanges(organisation, assignee, cursor);
    expect(changes.getRecords('workOrders')).toEqual([]);
    expect(changes.getRecords('removedWorkOrderIds')).toEqual([workOrder.id]);
    expectError(
      await request('GET', `/workorders/${workOrder.id}`, { user: assignee }),
      403,
      'forbidden',
    );
    expect(
      (
        await sendWrite(organisation, assignee, buildNoteWrite, workOrder, {
          text: 'Washer ordered',
        })
      ).body,
    ).toEqual({ id: workOrder.id });
  });
}
