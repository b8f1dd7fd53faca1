import { bootstrapReplySchema, timeReplySchema } from '@tallywalk/core';
import { expect, it } from 'vitest';
import { createWorkOrder, pullChanges, putInspection } from './calls';

export function defineSyncTests() {
  it("returns the server's time without a token", async ({ organisation }) => {
    const { body: inspection } = await putInspection(organisation);
    const { body } = await organisation.request('GET', '/sync/time');
    expect(timeReplySchema.parse(body)).toEqual({ time: inspection.updatedAt });
  });

  it("returns the organisation's set-up from bootstrap", async ({ organisation }) => {
    const { id, request, inspector, site, area, template } = organisation;
    const bootstrap = bootstrapReplySchema.parse(
      (await request('GET', '/sync/bootstrap', { user: inspector })).body,
    );

    expect(bootstrap).toMatchObject({
      organisation: { id },
      sites: [site],
      areas: [area],
      templates: [template],
    });
    expect(bootstrap.users.map((user) => user.id)).toContain(inspector.id);
  });

  it("delivers existing inspections and work orders from bootstrap's cursor", async ({
    organisation,
  }) => {
    const replies = await Promise.all([1, 2, 3].map(() => putInspection(organisation)));
    const workOrder = await createWorkOrder(organisation);

    const changes = await pullChanges(organisation, organisation.inspector);
    expect(new Set(changes.getRecords('inspections'))).toEqual(
      new Set(replies.map((reply) => reply.body)),
    );
    expect(changes.getRecords('workOrders')).toEqual([workOrder]);
    expect(changes.getRecords('sites')).toEqual([]);
  });

  it('delivers only the later changes from a later cursor', async ({ organisation }) => {
    const { inspector, template } = organisation;
    await putInspection(organisation);
    const { cursor } = await pullChanges(organisation, inspector);
    const { body: laterInspection } = await putInspection(organisation);
    await organisation.updateTemplate({ ...template, passThreshold: 90 });

    const changes = await pullChanges(organisation, inspector, cursor);
    expect(changes.getRecords('inspections')).toEqual([laterInspection]);
    expect(changes.getRecords('templates')).toEqual([
      { ...template, passThreshold: 90, version: 2 },
    ]);
  });
}
